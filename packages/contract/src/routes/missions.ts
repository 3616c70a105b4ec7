import { z } from 'zod';
import { missionOverviewSchema } from '../schemas/missions';
import type { Route } from './route';

export const missionRoutes = {
  getMissions: {
    method: 'GET',
    path: '/missions',
    summary: 'Get the opt-in, the units, the events and their results',
    response: missionOverviewSchema,
  },
  setMissionOptIn: {
    method: 'PUT',
    path: '/missions/optin',
    summary: 'Opt in to missions, or out of all of them',
    body: z.object({ missionOptIn: z.boolean() }),
    response: missionOverviewSchema,
  },
  setEventOptOut: {
    method: 'PUT',
    path: '/missions/:id/optout',
    summary: 'Opt out of one event, or back in before it starts',
    body: z.object({ optedOut: z.boolean() }),
    response: missionOverviewSchema,
  },
  setMissionUnit: {
    method: 'PUT',
    path: '/missions/units/:id',
    summary: 'Include an air conditioner in missions, or leave it out',
    body: z.object({ included: z.boolean() }),
    response: missionOverviewSchema,
  },
} as const satisfies Record<string, Route>;
