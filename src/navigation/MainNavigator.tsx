import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../context/ThemeContext';
import {useLayout} from '../hooks/useLayout';
import {DrawerContent} from './DrawerContent';
import {NotPermittedScreen} from './NotPermittedScreen';
import {TABS} from './registry';
import {TabBar} from './TabBar';
import {useCanOpen} from './useCanOpen';

const MAX_DRAWER_WIDTH = 320;

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderDrawerContent = (props: DrawerContentComponentProps) => <DrawerContent {...props} />;

function TabNavigator() {
  const canOpen = useCanOpen();
  const permittedTabs = TABS.filter(tab => canOpen(tab.name));
  if (permittedTabs.length === 0) {
    return <NotPermittedScreen isTab />;
  }
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {permittedTabs.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** The drawer, with the tabs as its only screen. */
export function MainNavigator() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width} = useLayout();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: Math.min(width - 48, MAX_DRAWER_WIDTH),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}>
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
