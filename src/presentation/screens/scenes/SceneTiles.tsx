import { getTotalDelaySec, type Scene } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { describeRunResult } from '../../../domain/automation/scenes';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useResource } from '../../hooks/useResource';
import type { HomeStackParamList } from '../../navigation/params/home';
import type { StackNavigation } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { runScene, useRunPhase, useScenesStore, waitForRunEnd } from '../../store/scenes.store';
import { SCENE_ICON_PROPS } from './scene-icons';

const MAX_TILE_COUNT = 8;

export function SceneTiles(): ReactElement | null {
  const navigation = useNavigation<StackNavigation<HomeStackParamList>>();
  const scenes = useResource(useScenesStore).data?.filter(scene => scene.actions.length > 0);
  if (!scenes?.length) return null;
  const shownScenes = scenes.slice(0, MAX_TILE_COUNT);
  // Three or six scenes fill rows of three.
  const columnCount = shownScenes.length % 3 === 0 ? 3 : 4;
  return (
    <Section
      title="Scenes"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all scenes',
        onPress: () => navigation.navigate('ScenesTab'),
      }}
    >
      <TileGrid columns={columnCount}>
        {shownScenes.map(scene => (
          <SceneTile key={scene.id} scene={scene} />
        ))}
      </TileGrid>
    </Section>
  );
}

/** A tap runs the scene. While it runs, a tap opens its progress. */
function SceneTile({ scene }: { scene: Scene }): ReactElement {
  const { id: sceneId, name } = scene;
  const navigation = useNavigation<StackNavigation<HomeStackParamList>>();
  const isOffline = useIsOffline();
  const phase = useRunPhase(scene);

  function openRun(): void {
    navigation.navigate('ScenesTab', { screen: 'SceneRun', params: { sceneId }, initial: false });
  }

  const [runAndReport] = useAsyncAction(async () => {
    const action = { label: 'Details', onPress: openRun };
    await runScene(sceneId);
    if (getTotalDelaySec(scene.actions) > 0) showSnackbar(`Running “${name}”.`, { action });
    const run = await waitForRunEnd(sceneId);
    if (run && run.status !== 'stopped')
      showSnackbar(`“${name}”: ${describeRunResult(run)}.`, { action });
  });

  return (
    <Tile
      {...SCENE_ICON_PROPS[scene.icon]}
      label={name}
      aria-label={phase === 'idle' ? `Run ${name}` : `${name}, running`}
      busy={phase !== 'idle'}
      disabled={isOffline}
      onPress={phase === 'running' ? openRun : runAndReport}
    />
  );
}
