import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SchedulesScreen } from '../../screens/schedules/SchedulesScreen';
import type { SchedulesStackParamList } from '../params/schedules';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<SchedulesStackParamList>();

export function SchedulesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Schedules" component={SchedulesScreen} />
    </Stack.Navigator>
  );
}
