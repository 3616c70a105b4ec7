import { LIMITS, MINUTE_MS } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import type { ScenesStackParamList } from '../../navigation/params/scenes';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { useScenesStore } from '../../store/scenes.store';
import { SPACING } from '../../theme';
import { SceneRow } from './SceneRow';

export function ScenesScreen({
  navigation,
}: ScreenProps<ScenesStackParamList, 'Scenes'>): ReactElement {
  const resource = useResource(useScenesStore);
  const isOffline = useIsOffline();
  const nowMs = useNow(MINUTE_MS);
  const sceneCount = resource.data?.length ?? 0;

  function addScene(): void {
    if (sceneCount < LIMITS.scenesPerUser) navigation.navigate('SceneEditor');
    else showSnackbar(`You can have up to ${LIMITS.scenesPerUser} scenes. Delete one first.`);
  }

  const addButtonProps = { label: 'Add scene', onPress: addScene, disabled: isOffline };
  return (
    <Screen
      title="Scenes"
      onRefresh={resource.refresh}
      fab={sceneCount > 0 ? addButtonProps : undefined}
    >
      <ResourceView resource={resource}>
        {scenes =>
          scenes.length > 0 ? (
            <View style={styles.list}>
              {scenes.map(scene => (
                <SceneRow key={scene.id} scene={scene} nowMs={nowMs} />
              ))}
            </View>
          ) : (
            <EmptyState
              icon="auto-awesome"
              title="No scenes"
              message="A scene sets several appliances with one tap, such as everything off at bedtime."
            >
              <Button {...addButtonProps} icon="add" />
            </EmptyState>
          )
        }
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
