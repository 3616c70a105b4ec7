import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ApplianceScreen } from '../../screens/appliance/ApplianceScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { setupScreens } from '../groups/setup-screens';
import { sharingScreens } from '../groups/sharing-screens';
import type { HomeStackParamList } from '../params/home';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<HomeStackParamList>();

export function HomeStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Appliance" component={ApplianceScreen} />
      {setupScreens}
      {sharingScreens}
    </Stack.Navigator>
  );
}
