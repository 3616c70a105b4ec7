import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SceneEditorScreen } from '../../screens/scenes/SceneEditorScreen';
import { SceneRunScreen } from '../../screens/scenes/SceneRunScreen';
import { ScenesScreen } from '../../screens/scenes/ScenesScreen';
import type { ScenesStackParamList } from '../params/scenes';
import { STACK_OPTIONS } from '../stack-options';

const Stack = createNativeStackNavigator<ScenesStackParamList>();

export function ScenesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Scenes" component={ScenesScreen} />
      <Stack.Screen name="SceneRun" component={SceneRunScreen} />
      <Stack.Screen name="SceneEditor" component={SceneEditorScreen} />
    </Stack.Navigator>
  );
}
