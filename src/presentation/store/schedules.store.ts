import { scheduleSchema, type Schedule, type ScheduleInput } from '@hearthbeam/contract';
import { z } from 'zod';
import { isOffTimerFor } from '../../domain/automation/schedules';
import { reconcileById, removeById, upsertById } from '../../domain/list-updates';
import * as schedulesService from '../../infrastructure/services/schedules.service';
import { createResourceStore } from './create-resource-store';

/** Schedules and off timers, in order of creation. */
export const useSchedulesStore = createResourceStore({
  cacheKey: 'schedules',
  schema: z.array(scheduleSchema),
  load: schedulesService.listSchedules,
  invalidatedBy: 'schedules',
  reconcile: reconcileById,
});

export function useSchedule(scheduleId: string | undefined): Schedule | undefined {
  return useSchedulesStore(({ data }) => data?.find(schedule => schedule.id === scheduleId));
}

export function useOffTimer(applianceId: string): Schedule | undefined {
  return useSchedulesStore(({ data }) => data?.find(item => isOffTimerFor(item, applianceId)));
}

function storeSchedule(schedule: Schedule): void {
  useSchedulesStore.getState().update(schedules => upsertById(schedules, schedule));
}

export async function saveSchedule(input: ScheduleInput): Promise<Schedule> {
  const schedule = await schedulesService.saveSchedule(input);
  storeSchedule(schedule);
  return schedule;
}

export async function updateSchedule(
  scheduleId: string,
  changes: schedulesService.ScheduleChanges,
): Promise<void> {
  storeSchedule(await schedulesService.updateSchedule(scheduleId, changes));
}

export async function deleteSchedule(scheduleId: string): Promise<void> {
  await schedulesService.deleteSchedule(scheduleId);
  useSchedulesStore.getState().update(schedules => removeById(schedules, scheduleId));
}

/** Replaces the appliance's previous timer, which has a different id. */
export async function setOffTimer(applianceId: string, minutes: number): Promise<void> {
  const timer = await schedulesService.setOffTimer(applianceId, minutes);
  useSchedulesStore
    .getState()
    .update(schedules => [...schedules.filter(item => !isOffTimerFor(item, applianceId)), timer]);
}
