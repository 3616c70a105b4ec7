import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScenesScreen } from '../../screens/scenes/ScenesScreen';
import type { ScenesStackParamList } from '../params/scenes';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<ScenesStackParamList>();

export function ScenesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Scenes" component={ScenesScreen} />
    </Stack.Navigator>
  );
}
