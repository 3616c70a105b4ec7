import { routes, type Schedule, type ScheduleInput } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';

export type ScheduleChanges = Partial<Pick<Schedule, 'enabled' | 'skipNext'>>;

export async function listSchedules(): Promise<Schedule[]> {
  return (await callApi(routes.listSchedules)).schedules;
}

export function saveSchedule(schedule: ScheduleInput): Promise<Schedule> {
  return callApi(routes.saveSchedule, { body: schedule });
}

export function updateSchedule(id: string, changes: ScheduleChanges): Promise<Schedule> {
  return callApi(routes.updateSchedule, { params: { id }, body: changes });
}

export async function deleteSchedule(id: string): Promise<void> {
  await callApi(routes.deleteSchedule, { params: { id } });
}

export function setOffTimer(applianceId: string, minutes: number): Promise<Schedule> {
  return callApi(routes.setOffTimer, { params: { id: applianceId }, body: { minutes } });
}
