import type { SceneAction, Schedule } from '@hearthbeam/contract';
import { getNextRun } from '@hearthbeam/contract/next-run';
import { canAccess, filterByOwner, requireById } from '../access';
import type { FakeState, StoredSchedule } from '../state';
import { startRun } from './run-engine';

export function getTargetSceneId({ targetRef }: StoredSchedule): string | undefined {
  return targetRef && 'sceneId' in targetRef ? targetRef.sceneId : undefined;
}

export function listScheduleActions(
  state: FakeState,
  { ownerId, targetRef }: StoredSchedule,
): SceneAction[] {
  if (!targetRef) return [];
  if ('applianceId' in targetRef) return [{ ...targetRef, delaySec: 0 }];
  return requireById(filterByOwner(state.scenes, ownerId), targetRef.sceneId).actions;
}

function disableSchedule(schedule: StoredSchedule, reason: Schedule['disabledReason']): void {
  Object.assign(schedule, { dueAt: null, skipNext: false, disabledReason: reason });
}

/** Derives a schedule's `disabledReason` and `timeZone` from its target. */
export function refreshSchedule(state: FakeState, schedule: StoredSchedule): void {
  const applianceIds = listScheduleActions(state, schedule).map(action => action.applianceId);
  if (!applianceIds[0]) return disableSchedule(schedule, 'target_deleted');
  if (!applianceIds.every(id => canAccess(state, schedule.ownerId, id))) {
    return disableSchedule(schedule, 'access_revoked');
  }
  schedule.disabledReason = null;

  const { ownerId } = requireById(state.appliances, applianceIds[0]);
  const { timeZone } = requireById(state.users, ownerId);
  if (timeZone === schedule.timeZone) return;
  schedule.timeZone = timeZone;
  if (schedule.dueAt && !schedule.isTimer) schedule.dueAt = getNextRun(schedule, state.clock.now());
}

export function advanceSchedules(state: FakeState): void {
  for (const schedule of state.schedules) {
    refreshSchedule(state, schedule);
    const { ownerId, name, days, dueAt, skipNext } = schedule;
    if (!dueAt || !state.hasPassed(dueAt)) continue;
    if (!skipNext) {
      const source = { ownerId, name, schedule, sceneId: getTargetSceneId(schedule) };
      startRun(state, source, listScheduleActions(state, schedule));
    }
    schedule.skipNext = false;
    schedule.dueAt = days.length > 0 ? getNextRun(schedule, state.clock.now()) : null;
  }
  state.schedules = state.schedules.filter(schedule => !schedule.isTimer || schedule.dueAt);
}
