import type { Schedule } from '@hearthbeam/contract';
import { getNextRun } from '@hearthbeam/contract/next-run';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';

export type ScheduleRow = Selectable<Tables['schedules']>;

export type OwnedSchedule = ScheduleRow & { sceneClientId: string | null };

export function listOwnedSchedules(db: Database, ownerId: string): Promise<OwnedSchedule[]> {
  return db
    .selectFrom('schedules')
    .leftJoin('scenes', 'scenes.id', 'schedules.sceneId')
    .selectAll('schedules')
    .select('scenes.clientId as sceneClientId')
    .where('schedules.ownerId', '=', ownerId)
    .orderBy('schedules.id')
    .execute();
}

export async function requireOwnedSchedule(
  db: Database,
  ownerId: string,
  clientId: string,
): Promise<OwnedSchedule> {
  const schedules = await listOwnedSchedules(db, ownerId);
  const schedule = schedules.find(candidate => candidate.clientId === clientId);
  if (!schedule) throw new ApiError('not_found', 'That schedule no longer exists.');
  return schedule;
}

function getTargetRef(schedule: OwnedSchedule): Schedule['targetRef'] {
  const { sceneClientId, applianceId, userAction } = schedule;
  if (sceneClientId) return { sceneId: sceneClientId };
  return applianceId && userAction ? { applianceId, ...userAction } : null;
}

export function serializeSchedule(schedule: OwnedSchedule): Schedule {
  const { dueAt, skipNext } = schedule;
  const nextRunAt = dueAt && skipNext ? getNextRun(schedule, dueAt) : dueAt;
  return {
    id: schedule.clientId,
    ownerId: schedule.ownerId,
    name: schedule.name,
    timeLocal: schedule.timeLocal,
    days: schedule.days,
    timeZone: schedule.timeZone,
    targetType: schedule.targetType,
    targetRef: getTargetRef(schedule),
    enabled: dueAt !== null,
    disabledReason: schedule.disabledReason,
    isTimer: schedule.isTimer,
    skipNext,
    nextRunAt: nextRunAt?.toISOString() ?? null,
    lastRunAt: schedule.lastRunAt?.toISOString() ?? null,
    lastResult: schedule.lastResult,
  };
}
