import type { Scene } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { describeActions } from '../../../domain/automation/scenes';
import { formatDayAndTime } from '../../../domain/automation/format-timing';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LastRunLine } from '../../components/LastRunLine';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScenesStackParamList } from '../../navigation/params/scenes';
import type { StackNavigation } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { runScene, useRunPhase } from '../../store/scenes.store';
import { SCENE_ICON_PROPS } from './scene-icons';

export const SceneRow = memo(function SceneRow({
  scene,
  nowMs,
}: {
  scene: Scene;
  nowMs: number;
}): ReactElement {
  const { id: sceneId, name, actions, lastRun } = scene;
  const navigation = useNavigation<StackNavigation<ScenesStackParamList>>();
  const isOffline = useIsOffline();
  const phase = useRunPhase(scene);
  const [run] = useAsyncAction(() => {
    navigation.navigate('SceneRun', { sceneId });
    return runScene(sceneId);
  });
  const hasActions = actions.length > 0;

  return (
    <Card flush testID="scene-row">
      <ListRow
        {...SCENE_ICON_PROPS[scene.icon]}
        title={name}
        detail={describeActions(actions)}
        onPress={() => navigation.navigate(hasActions ? 'SceneRun' : 'SceneEditor', { sceneId })}
        control={
          hasActions && (
            <IconButton
              icon="play-arrow"
              label={`Run ${name}`}
              variant="tonal"
              loading={phase !== 'idle'}
              disabled={isOffline}
              onPress={run}
            />
          )
        }
      >
        {lastRun && (
          <LastRunLine status={lastRun.status} text={formatDayAndTime(lastRun.startedAt, nowMs)} />
        )}
      </ListRow>
    </Card>
  );
});
