import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';

import {selectActingEmployee, selectPermissions} from '../features/staff/selectors';
import {useAppSelector} from '../hooks/redux';
import {MainNavigator} from './MainNavigator';
import {NotPermittedScreen} from './NotPermittedScreen';
import {findPermittedRoutes, OVERLAYS, STACK_SCREENS} from './registry';
import {PermittedRoutesContext} from './useCanOpen';
import {useRejectionToast} from './useRejectionToast';

const Stack = createNativeStackNavigator();

/**
 * The screens of an open store. A change of the acting employee drops every open screen, and while
 * nobody is acting only the employee switch exists.
 */
export function StoreNavigator() {
  const permissions = useAppSelector(selectPermissions);
  const employeeId = useAppSelector(state => selectActingEmployee(state)?.id);
  const hasActingEmployee = employeeId !== undefined;
  const permittedRoutes = useMemo(() => findPermittedRoutes(permissions), [permissions]);
  const screens = STACK_SCREENS.filter(({name}) => hasActingEmployee || name === 'EmployeeSwitch');
  useRejectionToast();

  return (
    <PermittedRoutesContext value={permittedRoutes}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Group navigationKey={employeeId ?? 'switchedOut'}>
          {hasActingEmployee && <Stack.Screen name="Main" component={MainNavigator} />}
          {screens.map(({name, component: Component}) => (
            <Stack.Screen key={name} name={name}>
              {() => (permittedRoutes.has(name) ? <Component /> : <NotPermittedScreen />)}
            </Stack.Screen>
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {OVERLAYS.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </PermittedRoutesContext>
  );
}
