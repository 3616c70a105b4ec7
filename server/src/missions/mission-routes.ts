import { routes, type MissionOverview } from '@hearthbeam/contract';
import { requireOwnedAppliance } from '../appliances/access';
import { runUserTransaction, type Engine } from '../automation/engine';
import { matchAny } from '../db/set-queries';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { PeriodicTask } from '../runtime/periodic-tasks';
import { getStatus, PARTICIPATING_STATUSES } from './mission-rows';
import { loadOverview } from './overview';

/** Takes the matching units out of their active missions, so that the engine restores them. */
async function withdrawUnits(
  db: Database,
  now: Date,
  filter: { applianceId: string } | { userId: string; missionId: string },
): Promise<void> {
  const units = await db
    .updateTable('missionUnits')
    .set({ status: 'withdrawn' })
    .where(query => query.and(filter))
    .where('status', 'in', PARTICIPATING_STATUSES)
    .where('missionId', 'in', db.selectFrom('missions').select('id').where('phase', '=', 'active'))
    .returning('applianceId')
    .execute();
  await db
    .updateTable('missionAdjustments')
    .set({ dueAt: now })
    .where('applianceId', '=', matchAny(units.map(unit => unit.applianceId)))
    .execute();
}

async function setOptOut(
  db: Database,
  now: Date,
  { userId, missionId, optedOut }: { userId: string; missionId: string; optedOut: boolean },
): Promise<void> {
  await db
    .insertInto('missionParticipations')
    .values({ userId, missionId, optedOut })
    .onConflict(conflict => conflict.columns(['userId', 'missionId']).doUpdateSet({ optedOut }))
    .execute();
  if (optedOut) await withdrawUnits(db, now, { userId, missionId });
}

/** A user who is not opted in leaves the missions under way, and gets no result for later ones. */
async function leaveMissionsUnlessOptedIn(db: Database, now: Date, userId: string): Promise<void> {
  const participations = await db
    .selectFrom('missionParticipations')
    .innerJoin('missions', 'missions.id', 'missionId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['missionId', 'isEnrolled'])
    .where(filter => filter.and({ userId, missionOptIn: false, optedOut: false }))
    .where('phase', '<>', 'ended')
    .execute();
  for (const { missionId, isEnrolled } of participations) {
    if (isEnrolled) {
      await setOptOut(db, now, { userId, missionId, optedOut: true });
    } else {
      await db
        .deleteFrom('missionParticipations')
        .where(filter => filter.and({ userId, missionId }))
        .execute();
    }
  }
}

export function registerMissionRoutes(engine: Engine, batchTask: PeriodicTask): void {
  const { api, clock, live } = engine;

  async function changeParticipation(
    userId: string,
    work: (db: Database, now: Date) => Promise<unknown>,
  ): Promise<MissionOverview> {
    await runUserTransaction(engine, userId, async ({ db }) => {
      await work(db, clock.now());
      await leaveMissionsUnlessOptedIn(db, clock.now(), userId);
    });
    live.invalidate([userId], 'missions');
    void batchTask.trigger();
    return loadOverview(engine.db, userId, clock.now());
  }

  api.handle(routes.getMissions, ({ userId }) => loadOverview(engine.db, userId, clock.now()));

  api.handle(routes.setMissionOptIn, async ({ userId, body }) => {
    const overview = await changeParticipation(userId, db =>
      db.updateTable('users').set(body).where('id', '=', userId).execute(),
    );
    live.invalidate([userId], 'account');
    return overview;
  });

  api.handle(routes.setEventOptOut, ({ userId, params, body: { optedOut } }) =>
    changeParticipation(userId, async (db, now) => {
      const mission = await db
        .selectFrom('missions')
        .selectAll()
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!mission) throw new ApiError('not_found', 'That event no longer exists.');
      const status = getStatus(mission, now);
      if (status === 'ended') throw new ApiError('conflict', 'That event has already ended.');
      if (status === 'active' && !optedOut) {
        throw new ApiError('conflict', "That event has started, so it's too late to join it.");
      }
      await setOptOut(db, now, { userId, missionId: mission.id, optedOut });
    }),
  );

  api.handle(routes.setMissionUnit, ({ userId, params: { id: applianceId }, body }) =>
    changeParticipation(userId, async (db, now) => {
      const { type } = await requireOwnedAppliance(db, userId, applianceId);
      if (type !== 'ac')
        throw new ApiError('invalid_input', 'Only air conditioners take part in missions.');
      await db.deleteFrom('missionExclusions').where('applianceId', '=', applianceId).execute();
      if (body.included) return;
      await db.insertInto('missionExclusions').values({ applianceId }).execute();
      await withdrawUnits(db, now, { applianceId });
    }),
  );
}
