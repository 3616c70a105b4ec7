import type { Scene, SceneRunStep } from '@hearthbeam/contract';
import { memo, type ReactElement } from 'react';
import { getDisplayedRun } from '../../../domain/automation/scenes';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RemovedScreen } from '../../components/RemovedScreen';
import { RunStatusChip } from '../../components/RunStatusChip';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRefreshOnFocus } from '../../hooks/useResource';
import type { ScenesStackParamList } from '../../navigation/params/scenes';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { runScene, useRunPhase, useScene, useScenesStore } from '../../store/scenes.store';
import { ActionCard } from './ActionCard';
import { RunSummary } from './RunSummary';

export function SceneRunScreen({
  navigation,
  route,
}: ScreenProps<ScenesStackParamList, 'SceneRun'>): ReactElement {
  const scene = useScene(route.params.sceneId);
  useRefreshOnFocus(useScenesStore);
  if (!scene) return <RemovedScreen title="Scene" message="This scene was deleted." />;
  return (
    <SceneRunContent
      scene={scene}
      onEdit={() => navigation.navigate('SceneEditor', route.params)}
    />
  );
}

function SceneRunContent({ scene, onEdit }: { scene: Scene; onEdit: () => void }): ReactElement {
  const isOffline = useIsOffline();
  const refresh = useScenesStore(state => state.refresh);
  const phase = useRunPhase(scene);
  const [startRun] = useAsyncAction(() => runScene(scene.id));
  const isStarting = phase === 'starting';
  const run = isStarting ? null : getDisplayedRun(scene);

  return (
    <Screen
      title={scene.name}
      action={<IconButton icon="edit" label="Edit scene" disabled={isOffline} onPress={onEdit} />}
      onRefresh={refresh}
      footer={
        <Button
          label="Run"
          icon="play-arrow"
          loading={isStarting}
          disabled={isOffline || phase === 'running'}
          onPress={startRun}
        />
      }
    >
      <RunSummary scene={scene} run={run} isStarting={isStarting} />
      <Section title="Actions">
        {run
          ? run.steps.map((step, index) => <StepCard key={index} step={step} />)
          : scene.actions.map((action, index) => <ActionCard key={index} action={action} />)}
      </Section>
    </Screen>
  );
}

/** Steps are compared by value, because each load of a run creates them anew. */
const StepCard = memo(
  function StepCard({ step }: { step: SceneRunStep }): ReactElement {
    return (
      <ActionCard action={step} accessory={<RunStatusChip status={step.status} />}>
        {step.error ? (
          <Text variant="label" color="error">
            {step.error}
          </Text>
        ) : null}
      </ActionCard>
    );
  },
  (previous, next) => JSON.stringify(previous.step) === JSON.stringify(next.step),
);
