import { MINUTE_MS, type Scene, type SceneRun, type SceneRunStep } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../../domain/automation/format-timing';
import {
  describeRunResult,
  findCurrentStep,
  getRemainingDelayMs,
} from '../../../domain/automation/scenes';
import { formatCount } from '../../../domain/format-text';
import { formatCountdown } from '../../../domain/format-time';
import { HeroCard } from '../../components/HeroCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerNow } from '../../hooks/useNow';
import { useIsOffline } from '../../store/connection.store';
import { stopScene } from '../../store/scenes.store';

interface RunSummaryProps {
  scene: Scene;
  run: SceneRun | null;
  isStarting: boolean;
}

export function RunSummary({ scene, run, isStarting }: RunSummaryProps): ReactElement {
  if (!run) {
    return (
      <HeroCard
        caption={isStarting ? 'Starting…' : 'Ready to run'}
        figure={formatCount(scene.actions.length, 'action')}
      />
    );
  }
  const step = findCurrentStep(run);
  return step ? <RunProgress run={run} step={step} /> : <RunResult run={run} />;
}

/** Stop is here and never replaces Run, so that a late tap on it cannot start the scene again. */
function RunProgress({ run, step }: { run: SceneRun; step: SceneRunStep }): ReactElement {
  const remainingMs = getRemainingDelayMs(step, useServerNow());
  const isOffline = useIsOffline();
  const [stopRun, isStopping] = useAsyncAction(() => stopScene(run.sceneId));
  return (
    <HeroCard
      caption={`Running · action ${run.steps.indexOf(step) + 1} of ${run.steps.length}`}
      figure={remainingMs > 0 ? `Next in ${formatCountdown(remainingMs)}` : 'Sending…'}
      action={{
        label: 'Stop',
        loading: isStopping || run.status === 'stopped',
        disabled: isOffline,
        onPress: stopRun,
      }}
    />
  );
}

function RunResult({ run }: { run: SceneRun }): ReactElement {
  const time = formatDayAndTime(run.startedAt, useServerNow(MINUTE_MS));
  const doneCount = run.steps.filter(step => step.status === 'ok').length;
  useAnnouncement(describeRunResult(run));
  return (
    <HeroCard
      caption={`${run.status === 'stopped' ? 'Stopped' : 'Last run'} · ${time}`}
      figure={`${doneCount} of ${run.steps.length} done`}
    />
  );
}
