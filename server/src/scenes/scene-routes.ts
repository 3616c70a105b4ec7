import { routes } from '@hearthbeam/contract';
import { runUserTransaction, type Engine } from '../automation/engine';
import type { Transaction } from '../db/transaction';
import type { PeriodicTask } from '../runtime/periodic-tasks';
import { deleteScene, saveScene } from './save-scene';
import { loadScene, loadScenes, requireOwnedScene } from './scene-rows';
import { startSceneRun, stopSceneRuns } from './scene-runs';

export function registerSceneRoutes(engine: Engine, batchTask: PeriodicTask): void {
  const { api, db, live } = engine;

  async function changeScenes<Result>(
    userId: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await runUserTransaction(engine, userId, work);
    live.invalidate([userId], 'scenes');
    return result;
  }

  api.handle(routes.listScenes, async ({ userId }) => ({
    scenes: await loadScenes(db, { ownerId: userId }),
  }));

  api.handle(routes.saveScene, ({ userId, body }) =>
    changeScenes(userId, transaction => saveScene(engine, transaction, userId, body)),
  );

  api.handle(routes.deleteScene, ({ userId, params }) =>
    changeScenes(userId, async transaction => {
      const scene = await requireOwnedScene(transaction.db, userId, params.id);
      await deleteScene(engine, transaction, scene.id);
      return {};
    }),
  );

  api.handle(routes.runScene, ({ userId, params, body }) =>
    changeScenes(userId, async transaction => {
      const scene = await requireOwnedScene(transaction.db, userId, params.id);
      transaction.afterCommit(() => void batchTask.trigger());
      return startSceneRun(engine, transaction, scene, body.clientId);
    }),
  );

  api.handle(routes.stopScene, ({ userId, params }) =>
    changeScenes(userId, async transaction => {
      const scene = await requireOwnedScene(transaction.db, userId, params.id);
      await stopSceneRuns(engine, transaction, scene.id);
      return loadScene(transaction.db, scene.id);
    }),
  );
}
