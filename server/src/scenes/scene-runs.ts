import { HOUR_MS, type SceneRun } from '@hearthbeam/contract';
import { sql } from 'kysely';
import type { Engine } from '../automation/engine';
import { continueRuns, createRuns } from '../automation/runs';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { addMilliseconds } from '../runtime/clock';
import { listSceneActions, loadRuns, type SceneRow } from './scene-rows';

/** How long a superseded run is kept, so that its `clientId` is still recognized. */
const RUN_RETENTION_MS = 24 * HOUR_MS;

/** The run that `clientId` started or, failing that, one in progress. */
async function findExistingRun(
  db: Database,
  sceneId: string,
  clientId: string,
): Promise<SceneRun | undefined> {
  const { rows } = await sql<{ id: string }>`
    select id from runs
    where scene_id = ${sceneId} and (client_id = ${clientId} or (
      select bool_or(status in ('waiting', 'running')) and bool_and(status <> 'skipped')
      from run_steps where run_id = runs.id
    ))
    order by client_id = ${clientId} desc nulls last, id desc
    limit 1
  `.execute(db);
  const [run] = await loadRuns(
    db,
    rows.map(row => row.id),
  );
  return run;
}

export async function startSceneRun(
  engine: Engine,
  transaction: Transaction,
  scene: SceneRow,
  clientId: string,
): Promise<SceneRun> {
  const { db } = transaction;
  const existingRun = await findExistingRun(db, scene.id, clientId);
  if (existingRun) return existingRun;

  const actions = await listSceneActions(db, [scene.id]);
  if (actions.length === 0) {
    throw new ApiError('conflict', 'This scene has no actions left. Add one first.');
  }
  const { id: sceneId, ownerId, name } = scene;
  await createRuns(engine, transaction, [
    { sceneId, ownerId, name, clientId, origin: 'scene', startedAt: engine.clock.now(), actions },
  ]);
  const run = await findExistingRun(db, sceneId, clientId);
  if (!run) throw new Error(`The run with clientId ${clientId} was not stored`);
  return run;
}

/** Skips the waiting steps. A step whose command is already queued still gets its result. */
export async function stopSceneRuns(
  engine: Engine,
  transaction: Transaction,
  sceneId: string,
): Promise<void> {
  const { db } = transaction;
  const skippedSteps = await db
    .updateTable('runSteps')
    .set({ status: 'skipped', dueAt: null })
    .where('runId', 'in', db.selectFrom('runs').select('id').where('sceneId', '=', sceneId))
    .where('status', '=', 'waiting')
    .returning('runId')
    .execute();
  await continueRuns(engine, transaction, skippedSteps);
}

/** Keeps each scene's latest run. */
export async function pruneSceneRuns({ db, clock }: Engine): Promise<void> {
  await sql`
    delete from runs
    where started_at < ${addMilliseconds(clock.now(), -RUN_RETENTION_MS)}
      and exists (select from runs later where later.scene_id = runs.scene_id and later.id > runs.id)
  `.execute(db);
}
