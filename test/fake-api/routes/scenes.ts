import { LIMITS, type Scene } from '@hearthbeam/contract';
import { requireSupportedAction } from '../../../server/src/automation/action-validation';
import { ApiError } from '../../../server/src/http/api-error';
import {
  filterByOwner,
  requireAccessibleAppliance,
  requireById,
  requireWithinLimit,
} from '../access';
import { advanceRuns, startRun } from '../engines/run-engine';
import { getTargetSceneId } from '../engines/scheduler';
import type { Handlers } from '../handler';
import type { FakeState, StoredRun } from '../state';
import { serializeAppliance } from './appliances';

type StoredScene = FakeState['scenes'][number];

function requireOwnedScene(state: FakeState, userId: string, sceneId: string): StoredScene {
  return requireById(filterByOwner(state.scenes, userId), sceneId);
}

function listRuns(state: FakeState, scene: StoredScene): StoredRun[] {
  return filterByOwner(state.runs, scene.ownerId).filter(run => run.sceneId === scene.id);
}

function serializeScene(state: FakeState, scene: StoredScene): Scene {
  const lastRun = listRuns(state, scene).at(-1);
  return { ...scene, lastRun: lastRun ? { ...lastRun, sceneId: scene.id } : null };
}

function stopRuns(state: FakeState, scene: StoredScene): void {
  for (const step of listRuns(state, scene).flatMap(run => run.steps)) {
    if (step.status === 'waiting') Object.assign(step, { status: 'skipped', dueAt: null });
  }
  advanceRuns(state);
}

export const sceneHandlers = {
  listScenes: ({ state, user }) => ({
    scenes: filterByOwner(state.scenes, user.id).map(scene => serializeScene(state, scene)),
  }),

  saveScene({ state, user, body }) {
    body.actions.forEach((action, index) => {
      const appliance = requireAccessibleAppliance(state, user.id, action.applianceId);
      requireSupportedAction(serializeAppliance(state, appliance), action, `actions.${index}`);
    });
    const scenes = filterByOwner(state.scenes, user.id);
    const existingScene = scenes.find(({ id }) => id === body.id);
    if (existingScene) return serializeScene(state, Object.assign(existingScene, body));

    requireWithinLimit(scenes.length + 1, LIMITS.scenesPerUser);
    const scene = { ...body, ownerId: user.id };
    state.scenes.push(scene);
    return serializeScene(state, scene);
  },

  deleteScene({ state, user, params }) {
    const scene = requireOwnedScene(state, user.id, params.id);
    stopRuns(state, scene);
    state.scenes = state.scenes.filter(other => other !== scene);
    for (const schedule of filterByOwner(state.schedules, user.id)) {
      if (getTargetSceneId(schedule) === scene.id) schedule.targetRef = null;
    }
    return {};
  },

  runScene({ state, user, params, body: { clientId } }) {
    const scene = requireOwnedScene(state, user.id, params.id);
    const { id: sceneId, ownerId, name, actions } = scene;
    if (actions.length === 0) throw new ApiError('conflict', 'This scene has no actions left.');
    const existingRun = listRuns(state, scene).find(
      run => run.clientId === clientId || run.status === 'running',
    );
    const run = existingRun ?? startRun(state, { sceneId, ownerId, name, clientId }, actions);
    return { ...run, sceneId };
  },

  stopScene({ state, user, params }) {
    const scene = requireOwnedScene(state, user.id, params.id);
    stopRuns(state, scene);
    return serializeScene(state, scene);
  },
} satisfies Partial<Handlers>;
