import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { setupScreens } from '../groups/setup-screens';
import { sharingScreens } from '../groups/sharing-screens';
import type { ProfileStackParamList } from '../params/profile';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<ProfileStackParamList>();

export function ProfileStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      {setupScreens}
      {sharingScreens}
    </Stack.Navigator>
  );
}
