import { sceneSchema, type Scene, type SceneInput, type SceneRun } from '@hearthbeam/contract';
import { z } from 'zod';
import { getPollDelayMs, listSettledSteps } from '../../domain/automation/scenes';
import { reconcileById, removeById, upsertById } from '../../domain/list-updates';
import * as scenesService from '../../infrastructure/services/scenes.service';
import { createResourceStore } from './create-resource-store';
import { createUserStore } from './create-user-store';
import { useHomesStore } from './homes.store';

export const useScenesStore = createResourceStore({
  cacheKey: 'scenes',
  schema: z.array(sceneSchema),
  load: scenesService.listScenes,
  invalidatedBy: 'scenes',
  reconcile: reconcileById,
  // Each step of a run invalidates the list, and back-to-back loads would delay a tap on Stop.
  reloadDelayMs: 400,
});

/** Whether a request to run the scene is in flight, by scene id. */
const useStartingStore = createUserStore<Partial<Record<string, boolean>>>(() => ({}));

export function useScene(sceneId: string | undefined): Scene | undefined {
  return useScenesStore(({ data }) => data?.find(scene => scene.id === sceneId));
}

export function useRunPhase(scene: Scene): 'idle' | 'starting' | 'running' {
  const isStarting = useStartingStore(state => state[scene.id]);
  if (scene.lastRun?.status === 'running') return 'running';
  return isStarting ? 'starting' : 'idle';
}

function storeScene(scene: Scene): void {
  useScenesStore.getState().update(scenes => upsertById(scenes, scene));
}

export async function saveScene(input: SceneInput): Promise<void> {
  storeScene(await scenesService.saveScene(input));
}

export async function stopScene(sceneId: string): Promise<void> {
  storeScene(await scenesService.stopScene(sceneId));
}

export async function deleteScene(sceneId: string): Promise<void> {
  await scenesService.deleteScene(sceneId);
  useScenesStore.getState().update(scenes => removeById(scenes, sceneId));
}

/** Resolves once the server has started the run. */
export async function runScene(sceneId: string): Promise<void> {
  useStartingStore.setState({ [sceneId]: true });
  try {
    const lastRun = await scenesService.runScene(sceneId);
    // A live update can bring a later state of the same run before this response arrives.
    const lacksRun = (scene: Scene): boolean =>
      scene.id === sceneId && scene.lastRun?.id !== lastRun.id;
    useScenesStore
      .getState()
      .update(scenes => scenes.map(scene => (lacksRun(scene) ? { ...scene, lastRun } : scene)));
  } finally {
    useStartingStore.setState({ [sceneId]: false });
  }
}

/** Resolves to the scene's last run once it has ended, or to null on deletion or sign-out. */
export function waitForRunEnd(sceneId: string): Promise<SceneRun | null> {
  return new Promise(resolve => {
    const unsubscribe = useScenesStore.subscribe(resolveIfEnded);
    function resolveIfEnded(): void {
      const run = useScenesStore.getState().data?.find(({ id }) => id === sceneId)?.lastRun;
      if (run?.status === 'running') return;
      unsubscribe();
      resolve(run ?? null);
    }
    resolveIfEnded();
  });
}

function countSettledSteps(): number {
  return (
    useScenesStore.getState().data?.flatMap(scene => listSettledSteps(scene.lastRun)).length ?? 0
  );
}

async function pollRuns(): Promise<void> {
  const previousCount = countSettledSteps();
  await useScenesStore.getState().refresh();
  // A result that only polling found means that the appliance's live state was missed too.
  if (countSettledSteps() > previousCount) await useHomesStore.getState().refresh();
}

let pollTimer: ReturnType<typeof setTimeout> | undefined;

// Every load, failed or not, changes the store and so schedules the next poll.
useScenesStore.subscribe(({ data }) => {
  clearTimeout(pollTimer);
  const delayMs = getPollDelayMs(data ?? [], Date.now());
  if (delayMs !== null) pollTimer = setTimeout(() => void pollRuns(), delayMs);
});
