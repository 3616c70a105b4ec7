import {
  DURATIONS_MS,
  getTotalDelaySec,
  LIMITS,
  SECOND_MS,
  type Scene,
  type SceneAction,
  type SceneRun,
  type SceneRunStep,
} from '@hearthbeam/contract';
import { z } from 'zod';
import { summarizeResults } from '../commands';
import { formatCount } from '../format-text';
import { formatDuration } from './format-timing';

/** Bounds the wait for a step that is due, in case the phone's clock is behind the server's. */
const MAX_POLL_DELAY_MS = 5 * SECOND_MS;

/** "3 actions" or "3 actions · 1 min 30 s". */
export function describeActions(actions: readonly SceneAction[]): string {
  if (actions.length === 0) return 'No actions left';
  const totalDelaySec = getTotalDelaySec(actions);
  const count = formatCount(actions.length, 'action');
  return totalDelaySec > 0 ? `${count} · ${formatDuration(totalDelaySec)}` : count;
}

export function listSettledSteps(run: SceneRun | null): SceneRunStep[] {
  return run?.steps.filter(({ status }) => status === 'ok' || status === 'failed') ?? [];
}

/** "2 succeeded, 1 failed", or "Stopped". */
export function describeRunResult(run: SceneRun): string {
  return run.status === 'stopped' ? 'Stopped' : summarizeResults(listSettledSteps(run));
}

/** The first step without a result. A stopped run has one until its last command settles. */
export function findCurrentStep(run: SceneRun | null): SceneRunStep | undefined {
  return run?.steps.find(({ status }) => status === 'waiting' || status === 'running');
}

/** At most the step's delay, whatever the difference between the phone's and the server's clocks. */
export function getRemainingDelayMs(step: SceneRunStep, nowMs: number): number {
  if (step.status !== 'waiting' || step.dueAt === null) return 0;
  return Math.max(0, Math.min(step.delaySec * SECOND_MS, Date.parse(step.dueAt) - nowMs));
}

/** Null when no run is in progress. Polling slows down while every run is in a delay. */
export function getPollDelayMs(scenes: readonly Scene[], nowMs: number): number | null {
  const steps = scenes.flatMap(scene => findCurrentStep(scene.lastRun) ?? []);
  if (steps.length === 0) return null;
  const delaysMs = steps.map(step => getRemainingDelayMs(step, nowMs));
  return Math.max(DURATIONS_MS.commandPollInterval, Math.min(MAX_POLL_DELAY_MS, ...delaysMs));
}

function serializeActions(actions: readonly SceneAction[]): string {
  return JSON.stringify(
    actions.map(({ applianceId, action, params, delaySec }) => [
      applianceId,
      action,
      params,
      delaySec,
    ]),
  );
}

/** The last run, unless it has ended and the scene's actions have changed since. */
export function getDisplayedRun({ actions, lastRun }: Scene): SceneRun | null {
  if (!lastRun || lastRun.status === 'running') return lastRun;
  return serializeActions(lastRun.steps) === serializeActions(actions) ? lastRun : null;
}

/** Parses a typed delay. `availableSec` is what the scene's other actions leave of the limit. */
export function createDelaySchema(availableSec: number): z.ZodType<number, string> {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d*$/, 'Enter a whole number of seconds.')
    .transform(Number)
    .refine(
      delaySec => delaySec <= availableSec,
      `Enter ${availableSec} or less. A scene's delays add up to ${LIMITS.sceneDelaySec} seconds at most.`,
    );
}
