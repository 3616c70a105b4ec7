import {
  getRunResult,
  groupBy,
  type Scene,
  type SceneAction,
  type SceneRun,
  type SceneRunStep,
} from '@hearthbeam/contract';
import type { Selectable } from 'kysely';
import type { RunAction } from '../automation/runs';
import { matchAny } from '../db/set-queries';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';

export type SceneRow = Selectable<Tables['scenes']>;

export async function requireOwnedScene(
  db: Database,
  ownerId: string,
  clientId: string,
): Promise<SceneRow> {
  const scene = await db
    .selectFrom('scenes')
    .selectAll()
    .where(filter => filter.and({ ownerId, clientId }))
    .executeTakeFirst();
  if (!scene) throw new ApiError('not_found', 'That scene no longer exists.');
  return scene;
}

export function listSceneActions(
  db: Database,
  sceneIds: readonly string[],
): Promise<Selectable<Tables['sceneActions']>[]> {
  return db
    .selectFrom('sceneActions')
    .selectAll()
    .where('sceneId', '=', matchAny(sceneIds))
    .orderBy('actionIndex')
    .execute();
}

function serializeAction({ applianceId, userAction, delaySec }: RunAction): SceneAction {
  return { applianceId, ...userAction, delaySec };
}

function getRunStatus(steps: readonly SceneRunStep[]): SceneRun['status'] {
  const statuses = steps.map(step => step.status);
  if (statuses.includes('skipped')) return 'stopped';
  if (statuses.includes('waiting') || statuses.includes('running')) return 'running';
  return getRunResult(statuses.filter(status => status === 'ok').length, steps.length);
}

/** Omits a run whose appliances have all been deleted. */
export async function loadRuns(db: Database, runIds: readonly string[]): Promise<SceneRun[]> {
  const rows = await db
    .selectFrom('runSteps')
    .innerJoin('runs', 'runs.id', 'runSteps.runId')
    .innerJoin('scenes', 'scenes.id', 'runs.sceneId')
    .selectAll('runSteps')
    .select(['runs.startedAt', 'scenes.clientId as sceneClientId'])
    .where('runId', '=', matchAny(runIds))
    .orderBy('runSteps.id')
    .execute();
  return [...groupBy(rows, row => row.runId).values()].map(stepRows => {
    const [{ runId, sceneClientId, startedAt }] = stepRows;
    const steps = stepRows.map(step => ({
      ...serializeAction(step),
      status: step.status,
      error: step.error,
      dueAt: step.dueAt?.toISOString() ?? null,
    }));
    return {
      id: runId,
      sceneId: sceneClientId,
      status: getRunStatus(steps),
      startedAt: startedAt.toISOString(),
      steps,
    };
  });
}

/** The scenes that match `filter`, in order of creation, each with its latest run. */
export async function loadScenes(
  db: Database,
  filter: { ownerId: string } | { id: string },
): Promise<Scene[]> {
  const scenes = await db
    .selectFrom('scenes')
    .selectAll()
    .select(query =>
      query
        .selectFrom('runs')
        .select(({ fn }) => fn.max('runs.id').as('id'))
        .whereRef('runs.sceneId', '=', 'scenes.id')
        .as('lastRunId'),
    )
    .where(query => query.and(filter))
    .orderBy('id')
    .execute();
  const actions = await listSceneActions(
    db,
    scenes.map(scene => scene.id),
  );
  const actionsBySceneId = groupBy(actions, action => action.sceneId);
  const lastRuns = await loadRuns(
    db,
    scenes.flatMap(scene => scene.lastRunId ?? []),
  );
  return scenes.map(({ id, clientId, ownerId, name, icon }) => ({
    id: clientId,
    ownerId,
    name,
    icon,
    actions: actionsBySceneId.get(id)?.map(serializeAction) ?? [],
    lastRun: lastRuns.find(run => run.sceneId === clientId) ?? null,
  }));
}

export async function loadScene(db: Database, id: string): Promise<Scene> {
  const [scene] = await loadScenes(db, { id });
  if (!scene) throw new Error(`No scene has id ${id}`);
  return scene;
}
