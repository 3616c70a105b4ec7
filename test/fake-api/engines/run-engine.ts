import { getRunResult, SECOND_MS, type SceneAction } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { addNotice } from '../routes/notices';
import type { FakeState, StoredRun } from '../state';
import { advanceCommands, enqueueCommand, isPending } from './command-queue';

export function startRun(
  state: FakeState,
  source: Omit<StoredRun, 'id' | 'status' | 'startedAt' | 'steps'>,
  actions: SceneAction[],
): StoredRun {
  const run: StoredRun = {
    ...source,
    id: nanoid(),
    status: 'running',
    startedAt: state.getTimestamp(),
    steps: actions.map(action => ({ ...action, status: 'waiting', error: null, dueAt: null })),
  };
  state.runs.push(run);
  return run;
}

/** Returns whether the step has finished. */
function advanceStep(state: FakeState, run: StoredRun, step: StoredRun['steps'][number]): boolean {
  if (step.status === 'skipped') return true;
  step.dueAt ??= state.getTimestamp(step.delaySec * SECOND_MS);
  if (!state.hasPassed(step.dueAt)) return false;

  const origin = run.schedule ? 'schedule' : 'scene';
  step.command ??= enqueueCommand(state, step, {
    userId: run.ownerId,
    origin,
    originName: run.name,
  });
  step.status = 'running';
  advanceCommands(state);
  if (isPending(step.command)) return false;

  step.error = step.command.error;
  step.status = step.error ? 'failed' : 'ok';
  return true;
}

function finishRun(state: FakeState, run: StoredRun): void {
  const { steps, schedule } = run;
  const result = getRunResult(steps.filter(step => step.status === 'ok').length, steps.length);
  run.status = steps.some(step => step.status === 'skipped') ? 'stopped' : result;
  if (!schedule) return;

  Object.assign(schedule, { lastRunAt: run.startedAt, lastResult: result });
  if (run.status === 'failed') {
    addNotice(state, {
      userId: run.ownerId,
      topic: 'schedules',
      link: 'schedules',
      title: `“${run.name}” didn't run`,
      body: `${steps[0]?.error}.`,
    });
  }
}

export function advanceRuns(state: FakeState): void {
  for (const run of state.runs.filter(({ status }) => status === 'running')) {
    const hasFinished = run.steps.every(step => advanceStep(state, run, step));
    if (hasFinished) finishRun(state, run);
  }
}
