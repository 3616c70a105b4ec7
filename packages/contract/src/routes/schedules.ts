import { z } from 'zod';
import { emptySchema } from '../schemas/common';
import { scheduleInputSchema, scheduleSchema } from '../schemas/schedules';
import type { Route } from './route';

export const scheduleRoutes = {
  listSchedules: {
    method: 'GET',
    path: '/schedules',
    summary: 'List schedules and off timers',
    response: z.object({ schedules: z.array(scheduleSchema) }),
  },
  saveSchedule: {
    method: 'PUT',
    path: '/schedules',
    summary: 'Create or replace one schedule by id',
    body: scheduleInputSchema,
    response: scheduleSchema,
  },
  updateSchedule: {
    method: 'PATCH',
    path: '/schedules/:id',
    summary: 'Enable or disable a schedule, or skip its next run',
    body: z.object({ enabled: z.boolean(), skipNext: z.boolean() }).partial(),
    response: scheduleSchema,
  },
  deleteSchedule: {
    method: 'DELETE',
    path: '/schedules/:id',
    summary: 'Delete a schedule or off timer',
    response: emptySchema,
  },
  setOffTimer: {
    method: 'PUT',
    path: '/appliances/:id/off-timer',
    summary: "Turn an appliance off after a delay, replacing the user's previous timer for it",
    body: z.object({
      minutes: z
        .int()
        .min(1)
        .max(24 * 60),
    }),
    response: scheduleSchema,
  },
} as const satisfies Record<string, Route>;
