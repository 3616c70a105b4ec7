import {
  LIMITS,
  MINUTE_MS,
  type Schedule,
  type ScheduleInput,
  type UserAction,
} from '@hearthbeam/contract';
import { formatLocalTime, getNextRun } from '@hearthbeam/contract/next-run';
import { nanoid } from 'nanoid';
import { requireAccessibleAppliance } from '../appliances/access';
import { requireSupportedAction } from '../automation/action-validation';
import type { Engine } from '../automation/engine';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { addMilliseconds } from '../runtime/clock';
import { requireOwnedScene } from '../scenes/scene-rows';
import { listOwnedSchedules, requireOwnedSchedule, serializeSchedule } from './schedule-rows';
import { refreshSchedules } from './schedule-targets';

/** A new row's zone until `refreshSchedules` sets that of the target's home. */
const INITIAL_TIME_ZONE = 'UTC';

const POWER_OFF: UserAction = { action: 'set', params: { power: false } };

const DISABLED_MESSAGES = {
  target_deleted: 'This schedule has nothing to run. Choose a scene or an action for it.',
  access_revoked: 'This schedule uses an appliance that is no longer shared with you.',
};

function requireFreeSlot(scheduleCount: number): void {
  if (scheduleCount < LIMITS.schedulesPerUser) return;
  throw new ApiError(
    'limit_reached',
    `You can have up to ${LIMITS.schedulesPerUser} schedules and timers. Delete one first.`,
  );
}

async function resolveTarget(
  db: Database,
  ownerId: string,
  input: ScheduleInput,
): Promise<Record<'sceneId' | 'applianceId' | 'userAction', string | null>> {
  if (input.targetType === 'scene') {
    const scene = await requireOwnedScene(db, ownerId, input.targetRef.sceneId);
    return { sceneId: scene.id, applianceId: null, userAction: null };
  }
  const { applianceId, ...userAction } = input.targetRef;
  const appliance = await requireAccessibleAppliance(db, ownerId, applianceId);
  requireSupportedAction(appliance, userAction, 'targetRef');
  return { sceneId: null, applianceId, userAction: JSON.stringify(userAction) };
}

export async function updateSchedule(
  { clock, live }: Engine,
  transaction: Transaction,
  ownerId: string,
  changes: { id: string; enabled?: boolean; skipNext?: boolean },
): Promise<Schedule> {
  const schedule = await requireOwnedSchedule(transaction.db, ownerId, changes.id);
  if (schedule.isTimer) throw new ApiError('conflict', "A timer can't be edited. Set a new one.");
  const isEnabled = changes.enabled ?? schedule.dueAt !== null;
  if (isEnabled && schedule.disabledReason) {
    throw new ApiError('conflict', DISABLED_MESSAGES[schedule.disabledReason]);
  }
  if (changes.skipNext && (!isEnabled || schedule.days.length === 0)) {
    throw new ApiError('conflict', 'Only a repeating schedule that is switched on can skip a run.');
  }
  const timing = {
    dueAt: isEnabled ? (schedule.dueAt ?? getNextRun(schedule, clock.now())) : null,
    skipNext: isEnabled && (changes.skipNext ?? schedule.skipNext),
  };
  await transaction.db.updateTable('schedules').set(timing).where('id', '=', schedule.id).execute();
  transaction.afterCommit(() => live.invalidate([ownerId], 'schedules'));
  return serializeSchedule({ ...schedule, ...timing });
}

/** Keeps the pending occurrence, and a skip of it, unless the time or days change. */
export async function saveSchedule(
  engine: Engine,
  transaction: Transaction,
  ownerId: string,
  input: ScheduleInput,
): Promise<Schedule> {
  const { db } = transaction;
  const schedules = await listOwnedSchedules(db, ownerId);
  const previous = schedules.find(schedule => schedule.clientId === input.id);
  if (!previous) requireFreeSlot(schedules.length);

  const { name, timeLocal, days, targetType } = input;
  const values = {
    name,
    timeLocal,
    days,
    targetType,
    ...(await resolveTarget(db, ownerId, input)),
  };
  const hasSameTiming = previous?.timeLocal === timeLocal && previous.days.join() === days.join();
  const savedRows = await db
    .insertInto('schedules')
    .values({ ...values, ownerId, clientId: input.id, timeZone: INITIAL_TIME_ZONE })
    .onConflict(conflict =>
      conflict
        .columns(['ownerId', 'clientId'])
        .doUpdateSet(hasSameTiming ? values : { ...values, dueAt: null, skipNext: false }),
    )
    .returning('id')
    .execute();
  await refreshSchedules(engine, transaction, savedRows);
  return updateSchedule(engine, transaction, ownerId, input);
}

export async function setOffTimer(
  engine: Engine,
  transaction: Transaction,
  ownerId: string,
  { applianceId, minutes }: { applianceId: string; minutes: number },
): Promise<Schedule> {
  const { db } = transaction;
  const appliance = await requireAccessibleAppliance(db, ownerId, applianceId);
  requireSupportedAction(appliance, POWER_OFF);
  await db
    .deleteFrom('schedules')
    .where(filter => filter.and({ ownerId, applianceId, isTimer: true }))
    .execute();
  requireFreeSlot((await listOwnedSchedules(db, ownerId)).length);

  const clientId = nanoid();
  const dueAt = addMilliseconds(engine.clock.now(), minutes * MINUTE_MS);
  const savedRows = await db
    .insertInto('schedules')
    .values({
      ownerId,
      clientId,
      name: `Turn off ${appliance.name}`,
      timeLocal: formatLocalTime(dueAt, INITIAL_TIME_ZONE),
      days: [],
      timeZone: INITIAL_TIME_ZONE,
      targetType: 'action',
      applianceId,
      userAction: JSON.stringify(POWER_OFF),
      isTimer: true,
      dueAt,
    })
    .returning('id')
    .execute();
  await refreshSchedules(engine, transaction, savedRows);
  return serializeSchedule(await requireOwnedSchedule(db, ownerId, clientId));
}
