import { z } from 'zod';
import { LIMITS } from '../limits';
import { commandSchema, commandTargetSchema } from '../schemas/commands';
import { idSchema } from '../schemas/common';
import type { Route } from './route';

const commandListSchema = z.object({ commands: z.array(commandSchema) });

export const commandRoutes = {
  createCommands: {
    method: 'POST',
    path: '/commands',
    summary: 'Create one command per target; repeating a clientId returns the same commands',
    body: z.object({
      clientId: idSchema,
      targets: z.array(commandTargetSchema).min(1).max(LIMITS.targetsPerRequest),
    }),
    response: commandListSchema,
  },
  getCommand: {
    method: 'GET',
    path: '/commands/:id',
    summary: 'Get a command',
    response: commandSchema,
  },
  listApplianceHistory: {
    method: 'GET',
    path: '/appliances/:id/history',
    summary: "List an appliance's last 20 commands, newest first",
    response: commandListSchema,
  },
} as const satisfies Record<string, Route>;
