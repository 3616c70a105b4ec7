import type { Schedule } from '@hearthbeam/contract';
import { formatLocalTime, getNextRun } from '@hearthbeam/contract/next-run';
import { sql } from 'kysely';
import type { Engine } from '../automation/engine';
import { matchAny, updateRows } from '../db/set-queries';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import type { ScheduleRow } from './schedule-rows';

type ScheduleWithTarget = ScheduleRow & {
  /** Null if the schedule has no action left. */
  homeTimeZone: string | null;
  hasAccess: boolean | null;
};

/** The schedules of any user that act on one of `applianceIds`, directly or through a scene. */
export function listSchedulesByAppliance(
  db: Database,
  applianceIds: readonly string[],
): Promise<ScheduleRow[]> {
  const scheduleIds = db
    .selectFrom('scheduleActions')
    .select('scheduleId')
    .where('applianceId', '=', matchAny(applianceIds));
  return db
    .selectFrom('schedules')
    .selectAll()
    .where('id', 'in', scheduleIds)
    .orderBy('id')
    .execute();
}

/** An off timer cannot be enabled again, so it is deleted instead. */
async function disableSchedules(
  { live }: Engine,
  transaction: Transaction,
  schedules: readonly ScheduleRow[],
  disabledReason: Schedule['disabledReason'],
): Promise<void> {
  if (schedules.length === 0) return;
  const { db } = transaction;
  const ids = matchAny(schedules.map(schedule => schedule.id));
  await db.deleteFrom('schedules').where('id', '=', ids).where('isTimer', '=', true).execute();
  await db
    .updateTable('schedules')
    .set({ dueAt: null, skipNext: false, disabledReason })
    .where('id', '=', ids)
    .execute();
  const ownerIds = schedules.map(schedule => schedule.ownerId);
  transaction.afterCommit(() => live.invalidate(ownerIds, 'schedules'));
}

/** An off timer keeps its instant, and so does an occurrence that is already due. */
function moveToTimeZone(
  schedule: ScheduleRow,
  timeZone: string,
  now: Date,
): Pick<ScheduleRow, 'timeZone' | 'timeLocal' | 'dueAt'> {
  const { dueAt, timeLocal, days } = schedule;
  if (dueAt && schedule.isTimer)
    return { timeZone, timeLocal: formatLocalTime(dueAt, timeZone), dueAt };
  if (!dueAt || dueAt <= now || timeZone === schedule.timeZone)
    return { timeZone, timeLocal, dueAt };
  return { timeZone, timeLocal, dueAt: getNextRun({ timeLocal, days, timeZone }, now) };
}

/**
 * Brings schedules up to date with their targets. One with no action, or with an appliance that
 * its owner cannot access, is disabled. The others take the time zone of their first appliance.
 */
export async function refreshSchedules(
  engine: Engine,
  transaction: Transaction,
  schedules: readonly { id: string }[],
): Promise<void> {
  if (schedules.length === 0) return;
  const { rows } = await sql<ScheduleWithTarget>`
    select schedules.*, target.* from schedules, lateral (
      select (array_agg(users.time_zone order by action_index))[1] as home_time_zone,
        bool_and(users.id = schedules.owner_id or members.user_id is not null) as has_access
      from schedule_actions actions
      join appliances on appliances.id = actions.appliance_id
      join users on users.id = appliances.owner_id
      left join appliance_members members
        on members.appliance_id = appliances.id and members.user_id = schedules.owner_id
      where actions.schedule_id = schedules.id
    ) target
    where schedules.id = any(${schedules.map(schedule => schedule.id)})
  `.execute(transaction.db);

  const emptySchedules = rows.filter(row => row.homeTimeZone === null);
  await disableSchedules(engine, transaction, emptySchedules, 'target_deleted');
  const revokedSchedules = rows.filter(row => row.hasAccess === false);
  await disableSchedules(engine, transaction, revokedSchedules, 'access_revoked');

  const now = engine.clock.now();
  await updateRows(
    transaction.db,
    'schedules',
    'id',
    rows.flatMap(row =>
      row.hasAccess && row.homeTimeZone
        ? [{ id: row.id, disabledReason: null, ...moveToTimeZone(row, row.homeTimeZone, now) }]
        : [],
    ),
  );
  const ownerIds = rows.map(row => row.ownerId);
  transaction.afterCommit(() => engine.live.invalidate(ownerIds, 'schedules'));
}
