import { sql } from 'kysely';
import type { Transaction } from '../db/transaction';
import { listSchedulesByAppliance, refreshSchedules } from '../schedules/schedule-targets';
import { lockEngine, type Engine } from './engine';
import { continueRuns, invalidateScenes } from './runs';
import { matchAny } from '../db/set-queries';

/** Keeps scenes and schedules consistent with changes that other features make in `transaction`. */
export interface ApplianceDependents {
  beforeAppliancesDeleted(transaction: Transaction, applianceIds: readonly string[]): Promise<void>;
  onLearnedKeyDeleted(transaction: Transaction, applianceId: string, keyId: string): Promise<void>;
  /** Call after `appliance_members` has been updated. */
  onAccessChanged(
    transaction: Transaction,
    memberId: string,
    applianceIds: readonly string[],
  ): Promise<void>;
  /** Call after `users.time_zone` has been updated. */
  onTimeZoneChanged(transaction: Transaction, ownerId: string): Promise<void>;
  /** Only the owner's own scenes and schedules: a member's are private. */
  listDependents(
    ownerId: string,
    applianceId: string,
  ): Promise<{ sceneNames: string[]; scheduleNames: string[] }>;
}

/** Removes the actions on `applianceIds` that match `actionFilter` from all scenes and schedules. */
async function deleteActions(
  engine: Engine,
  transaction: Transaction,
  applianceIds: readonly string[],
  actionFilter = sql<boolean>`true`,
): Promise<void> {
  const { db } = transaction;
  const schedules = await listSchedulesByAppliance(db, applianceIds);
  const deletedActions = await db
    .deleteFrom('sceneActions')
    .using('scenes')
    .whereRef('scenes.id', '=', 'sceneId')
    .where('applianceId', '=', matchAny(applianceIds))
    .where(actionFilter)
    .returning(['sceneId', 'ownerId'])
    .execute();
  invalidateScenes(engine, transaction, deletedActions);

  await db
    .updateTable('schedules')
    .set({ applianceId: null, userAction: null })
    .where('applianceId', '=', matchAny(applianceIds))
    .where(actionFilter)
    .execute();
  await refreshSchedules(engine, transaction, schedules);
}

export function createApplianceDependents(engine: Engine): ApplianceDependents {
  return {
    async beforeAppliancesDeleted(transaction, applianceIds) {
      await lockEngine(engine, transaction);
      const { db } = transaction;
      const deletedSteps = await db
        .deleteFrom('runSteps')
        .where('applianceId', '=', matchAny(applianceIds))
        .where('status', 'in', ['waiting', 'running'])
        .returning('runId')
        .execute();
      await continueRuns(engine, transaction, deletedSteps);

      await deleteActions(engine, transaction, applianceIds);
    },

    async onLearnedKeyDeleted(transaction, applianceId, keyId) {
      await lockEngine(engine, transaction);
      const pressesKey = sql<boolean>`user_action -> 'params' ->> 'keyId' = ${keyId}`;
      await deleteActions(engine, transaction, [applianceId], pressesKey);
    },

    async onAccessChanged(transaction, memberId, applianceIds) {
      await lockEngine(engine, transaction);
      const schedules = await listSchedulesByAppliance(transaction.db, applianceIds);
      const memberSchedules = schedules.filter(schedule => schedule.ownerId === memberId);
      await refreshSchedules(engine, transaction, memberSchedules);
    },

    async onTimeZoneChanged(transaction, ownerId) {
      await lockEngine(engine, transaction);
      const { db } = transaction;
      const appliances = await db
        .selectFrom('appliances')
        .select('id')
        .where('ownerId', '=', ownerId)
        .execute();
      const applianceIds = appliances.map(appliance => appliance.id);
      await refreshSchedules(engine, transaction, await listSchedulesByAppliance(db, applianceIds));
    },

    async listDependents(ownerId, applianceId) {
      const { db } = engine;
      const sceneIds = db
        .selectFrom('sceneActions')
        .select('sceneId')
        .where('applianceId', '=', applianceId);
      const scenes = await db
        .selectFrom('scenes')
        .select('name')
        .where('ownerId', '=', ownerId)
        .where('id', 'in', sceneIds)
        .orderBy('id')
        .execute();
      const schedules = await listSchedulesByAppliance(db, [applianceId]);
      return {
        sceneNames: scenes.map(scene => scene.name),
        scheduleNames: schedules
          .filter(schedule => schedule.ownerId === ownerId)
          .map(schedule => schedule.name),
      };
    },
  };
}
