import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { MissionsScreen } from '../../screens/missions/MissionsScreen';
import type { MissionsStackParamList } from '../params/missions';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<MissionsStackParamList>();

export function MissionsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Missions" component={MissionsScreen} />
    </Stack.Navigator>
  );
}
