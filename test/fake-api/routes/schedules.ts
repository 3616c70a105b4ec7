import { LIMITS, MINUTE_MS, type CommandTarget, type Schedule } from '@hearthbeam/contract';
import { formatLocalTime, getNextRun } from '@hearthbeam/contract/next-run';
import { nanoid } from 'nanoid';
import { requireSupportedAction } from '../../../server/src/automation/action-validation';
import { ApiError } from '../../../server/src/http/api-error';
import {
  filterByOwner,
  requireAccessibleAppliance,
  requireById,
  requireWithinLimit,
} from '../access';
import { listScheduleActions, refreshSchedule } from '../engines/scheduler';
import type { Handlers } from '../handler';
import type { FakeState, StoredSchedule } from '../state';
import { serializeAppliance } from './appliances';

const SCHEDULE_DEFAULTS = {
  timeZone: 'UTC',
  dueAt: null,
  disabledReason: null,
  isTimer: false,
  skipNext: false,
  lastRunAt: null,
  lastResult: null,
};

function serializeSchedule(schedule: StoredSchedule): Schedule {
  const { dueAt, skipNext } = schedule;
  const nextRunAt = dueAt && skipNext ? getNextRun(schedule, dueAt) : dueAt;
  return { ...schedule, enabled: dueAt !== null, nextRunAt: nextRunAt?.toISOString() ?? null };
}

function requireOwnedSchedule(state: FakeState, userId: string, id: string): StoredSchedule {
  return requireById(filterByOwner(state.schedules, userId), id);
}

/** Stores `schedule` in place of `previous`, or as a new row. */
function storeSchedule(
  state: FakeState,
  schedule: StoredSchedule,
  previous: StoredSchedule | undefined,
): Schedule {
  if (previous) return serializeSchedule(Object.assign(previous, schedule));
  const scheduleCount = filterByOwner(state.schedules, schedule.ownerId).length;
  requireWithinLimit(scheduleCount + 1, LIMITS.schedulesPerUser);
  state.schedules.push(schedule);
  return serializeSchedule(schedule);
}

function updateTiming(
  state: FakeState,
  schedule: StoredSchedule,
  { enabled = schedule.dueAt !== null, skipNext }: { enabled?: boolean; skipNext?: boolean },
): void {
  if (schedule.isTimer) throw new ApiError('conflict', "A timer can't be edited.");
  if (enabled && schedule.disabledReason) {
    throw new ApiError('conflict', 'This schedule has nothing that it can run.');
  }
  if (skipNext && (!enabled || schedule.days.length === 0)) {
    throw new ApiError('conflict', "This schedule can't skip a run.");
  }
  schedule.dueAt = enabled ? getNextRun(schedule, state.clock.now()) : null;
  schedule.skipNext = enabled && (skipNext ?? schedule.skipNext);
}

export const scheduleHandlers = {
  listSchedules: ({ state, user }) => ({
    schedules: filterByOwner(state.schedules, user.id).map(serializeSchedule),
  }),

  saveSchedule({ state, user, body }) {
    if (body.targetType === 'action') {
      const appliance = requireAccessibleAppliance(state, user.id, body.targetRef.applianceId);
      requireSupportedAction(serializeAppliance(state, appliance), body.targetRef, 'targetRef');
    }
    const previous = filterByOwner(state.schedules, user.id).find(({ id }) => id === body.id);
    const schedule: StoredSchedule = {
      ...SCHEDULE_DEFAULTS,
      ...previous,
      ...body,
      ownerId: user.id,
    };
    schedule.skipNext &&=
      previous?.timeLocal === body.timeLocal && previous.days.join() === body.days.join();
    refreshSchedule(state, schedule);
    updateTiming(state, schedule, body);
    return storeSchedule(state, schedule, previous);
  },

  updateSchedule({ state, user, params, body }) {
    const schedule = requireOwnedSchedule(state, user.id, params.id);
    updateTiming(state, schedule, body);
    return serializeSchedule(schedule);
  },

  deleteSchedule({ state, user, params }) {
    const schedule = requireOwnedSchedule(state, user.id, params.id);
    state.schedules = state.schedules.filter(other => other !== schedule);
    return {};
  },

  setOffTimer({ state, user, params: { id: applianceId }, body }) {
    const appliance = requireAccessibleAppliance(state, user.id, applianceId);
    const targetRef: CommandTarget = { applianceId, action: 'set', params: { power: false } };
    requireSupportedAction(serializeAppliance(state, appliance), targetRef);

    const { timeZone } = requireById(state.users, appliance.ownerId);
    const dueAt = new Date(state.getTimestamp(body.minutes * MINUTE_MS));
    const timer: StoredSchedule = {
      ...SCHEDULE_DEFAULTS,
      id: nanoid(),
      ownerId: user.id,
      name: `Turn off ${appliance.name}`,
      timeLocal: formatLocalTime(dueAt, timeZone),
      days: [],
      timeZone,
      targetType: 'action',
      targetRef,
      isTimer: true,
      dueAt,
    };
    const previousTimer = filterByOwner(state.schedules, user.id).find(
      schedule =>
        schedule.isTimer && listScheduleActions(state, schedule)[0]?.applianceId === applianceId,
    );
    return storeSchedule(state, timer, previousTimer);
  },
} satisfies Partial<Handlers>;
