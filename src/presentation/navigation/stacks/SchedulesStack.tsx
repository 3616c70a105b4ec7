import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScheduleEditorScreen } from '../../screens/schedules/ScheduleEditorScreen';
import { SchedulesScreen } from '../../screens/schedules/SchedulesScreen';
import type { SchedulesStackParamList } from '../params/schedules';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<SchedulesStackParamList>();

export function SchedulesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Schedules" component={SchedulesScreen} />
      <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
    </Stack.Navigator>
  );
}
