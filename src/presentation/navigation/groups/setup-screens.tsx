import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddApplianceScreen } from '../../screens/add-appliance/AddApplianceScreen';
import { AddHubScreen } from '../../screens/add-hub/AddHubScreen';
import { HubWifiScreen } from '../../screens/add-hub/HubWifiScreen';
import { EditApplianceScreen } from '../../screens/edit-appliance/EditApplianceScreen';
import { EditKeyScreen } from '../../screens/edit-appliance/EditKeyScreen';
import { HubSettingsScreen } from '../../screens/hubs/HubSettingsScreen';
import { HubsScreen } from '../../screens/hubs/HubsScreen';
import { LearnKeyScreen } from '../../screens/learn/LearnKeyScreen';
import type { SetupParamList } from '../params/setup';

const Stack = createNativeStackNavigator<SetupParamList>();

export const setupScreens = (
  <Stack.Group>
    <Stack.Screen name="AddHub" component={AddHubScreen} />
    <Stack.Screen name="Hubs" component={HubsScreen} />
    <Stack.Screen name="HubSettings" component={HubSettingsScreen} />
    <Stack.Screen name="HubWifi" component={HubWifiScreen} />
    <Stack.Screen name="AddAppliance" component={AddApplianceScreen} />
    <Stack.Screen name="EditAppliance" component={EditApplianceScreen} />
    <Stack.Screen name="LearnKey" component={LearnKeyScreen} />
    <Stack.Screen name="EditKey" component={EditKeyScreen} />
  </Stack.Group>
);
