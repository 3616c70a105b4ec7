import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { useSessionStore } from '../store/session.store';
import { STACK_OPTIONS } from './stack-options';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement | null {
  const status = useSessionStore(state => state.status);
  if (status === 'restoring') return null;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {status === 'signedIn' ? (
        <Stack.Screen name="Main" component={TabNavigator} />
      ) : (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ animationTypeForReplace: 'pop' }}
        />
      )}
    </Stack.Navigator>
  );
}
