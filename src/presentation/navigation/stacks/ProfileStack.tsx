import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { PasskeysScreen } from '../../screens/profile/PasskeysScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { SignedInDevicesScreen } from '../../screens/profile/SignedInDevicesScreen';
import { setupScreens } from '../groups/setup-screens';
import { sharingScreens } from '../groups/sharing-screens';
import type { ProfileStackParamList } from '../params/profile';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<ProfileStackParamList>();

export function ProfileStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="SignedInDevices" component={SignedInDevicesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {setupScreens}
      {sharingScreens}
    </Stack.Navigator>
  );
}
