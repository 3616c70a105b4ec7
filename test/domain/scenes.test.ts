import type { Scene, SceneAction, SceneRun, SceneRunStep } from '@hearthbeam/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createDelaySchema,
  getDisplayedRun,
  getPollDelayMs,
  getRemainingDelayMs,
} from '../../src/domain/automation/scenes';

const NOW_MS = Date.parse('2027-07-05T12:00:00Z');
const ACTION: SceneAction = {
  applianceId: 'tv',
  action: 'set',
  params: { power: false },
  delaySec: 60,
};

function createStep(status: SceneRunStep['status'], dueInMs = 0): SceneRunStep {
  return { ...ACTION, status, error: null, dueAt: new Date(NOW_MS + dueInMs).toISOString() };
}

function createScene(status: SceneRun['status'], step: SceneRunStep, actions = [ACTION]): Scene {
  const startedAt = new Date(NOW_MS).toISOString();
  const lastRun = { id: 'run', sceneId: 'scene', status, startedAt, steps: [step] };
  return { id: 'scene', ownerId: 'owner', name: 'Night', icon: 'night', actions, lastRun };
}

describe('a typed delay', () => {
  test.each([
    ['45', 45],
    [' 045 ', 45],
    ['４５', 45],
    ['', 0],
    ['300', 300],
  ])('%j is %i seconds', (text, expected) => {
    expect(createDelaySchema(300).parse(text)).toBe(expected);
  });

  test.each(['301', '-1', '1.5', '1,5', '1e2', '1:30'])('%j is refused', text => {
    expect(createDelaySchema(300).safeParse(text).success).toBe(false);
  });
});

test("a countdown stays within the step's delay whatever the phone's clock says", () => {
  fc.assert(
    fc.property(fc.integer(), clockSkewMs => {
      const remainingMs = getRemainingDelayMs(createStep('waiting', 30_000), NOW_MS + clockSkewMs);
      return remainingMs >= 0 && remainingMs <= 60_000;
    }),
  );
});

test.each([
  ['stops once the run has ended', createScene('ok', createStep('ok')), null],
  ['repeats each second while a step is sent', createScene('running', createStep('running')), 1000],
  [
    "continues until a stopped run's command settles",
    createScene('stopped', createStep('running')),
    1000,
  ],
  ['waits for a step that is due soon', createScene('running', createStep('waiting', 3000)), 3000],
  ['slows to 5 s during a long delay', createScene('running', createStep('waiting', 60_000)), 5000],
])('polling %s', (_title, scene, expected) => {
  expect(getPollDelayMs([scene], NOW_MS)).toBe(expected);
});

describe("after a scene's actions are edited", () => {
  const editedActions = [{ ...ACTION, delaySec: 5 }];

  test('the results of an ended run are hidden', () => {
    expect(getDisplayedRun(createScene('ok', createStep('ok'), editedActions))).toBeNull();
  });

  test('a run in progress stays visible', () => {
    const scene = createScene('running', createStep('waiting'), editedActions);
    expect(getDisplayedRun(scene)).toBe(scene.lastRun);
  });
});
