import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {CodeScreen} from '../screens/signIn/CodeScreen';
import {EmailScreen} from '../screens/signIn/EmailScreen';
import type {SignInParams} from '../screens/signIn/routes';
import {WelcomeScreen} from '../screens/signIn/WelcomeScreen';

const Stack = createNativeStackNavigator<SignInParams>();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
