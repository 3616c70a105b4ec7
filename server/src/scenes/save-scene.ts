import { LIMITS, type Scene, type SceneInput } from '@hearthbeam/contract';
import { getViewerIds, selectAppliances, toAppliance } from '../appliances/queries';
import { requireSupportedAction } from '../automation/action-validation';
import type { Engine } from '../automation/engine';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { refreshSchedules } from '../schedules/schedule-targets';
import { loadScene } from './scene-rows';
import { stopSceneRuns } from './scene-runs';

function listSchedulesByScene(db: Database, sceneId: string): Promise<{ id: string }[]> {
  return db.selectFrom('schedules').select('id').where('sceneId', '=', sceneId).execute();
}

async function validateScene(db: Database, ownerId: string, input: SceneInput): Promise<void> {
  const otherScenes = await db
    .selectFrom('scenes')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('clientId', '<>', input.id)
    .execute();
  if (otherScenes.length >= LIMITS.scenesPerUser) {
    throw new ApiError(
      'limit_reached',
      `You can have up to ${LIMITS.scenesPerUser} scenes. Delete one first.`,
    );
  }
  const applianceIds = input.actions.map(action => action.applianceId);
  const appliances = await selectAppliances(db)
    .where('appliances.id', 'in', applianceIds)
    .execute();
  const viewerIds = await getViewerIds(db, applianceIds);
  input.actions.forEach((action, index) => {
    const field = `actions.${index}`;
    const appliance = appliances.find(candidate => candidate.id === action.applianceId);
    if (!appliance || !viewerIds.get(appliance.id)?.includes(ownerId)) {
      const message = `The appliance in action ${index + 1} is no longer available. Remove that action.`;
      throw new ApiError('not_found', message, field);
    }
    requireSupportedAction(toAppliance(appliance), action, field);
  });
}

export async function saveScene(
  engine: Engine,
  transaction: Transaction,
  ownerId: string,
  input: SceneInput,
): Promise<Scene> {
  const { db } = transaction;
  await validateScene(db, ownerId, input);
  const { name, icon } = input;
  const { id: sceneId } = await db
    .insertInto('scenes')
    .values({ ownerId, clientId: input.id, name, icon })
    .onConflict(conflict => conflict.columns(['ownerId', 'clientId']).doUpdateSet({ name, icon }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.deleteFrom('sceneActions').where('sceneId', '=', sceneId).execute();
  await db
    .insertInto('sceneActions')
    .values(
      input.actions.map(({ applianceId, delaySec, ...userAction }, actionIndex) => ({
        sceneId,
        actionIndex,
        applianceId,
        userAction: JSON.stringify(userAction),
        delaySec,
      })),
    )
    .execute();
  await refreshSchedules(engine, transaction, await listSchedulesByScene(db, sceneId));
  return loadScene(db, sceneId);
}

export async function deleteScene(
  engine: Engine,
  transaction: Transaction,
  sceneId: string,
): Promise<void> {
  const schedules = await listSchedulesByScene(transaction.db, sceneId);
  await stopSceneRuns(engine, transaction, sceneId);
  await transaction.db.deleteFrom('scenes').where('id', '=', sceneId).execute();
  await refreshSchedules(engine, transaction, schedules);
}
