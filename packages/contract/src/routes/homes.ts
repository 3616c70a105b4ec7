import { z } from 'zod';
import { emptySchema, idSchema, nameSchema } from '../schemas/common';
import { homeSchema } from '../schemas/homes';
import { hubSchema } from '../schemas/hubs';
import type { Route } from './route';

function createHexSchema(byteCount: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/[\s:-]/g, '').toLowerCase())
    .regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`), `Expected ${byteCount} bytes as hex.`);
}

export const homeRoutes = {
  listHomes: {
    method: 'GET',
    path: '/homes',
    summary: "List the user's own home, then the homes that share appliances with them",
    response: z.object({ homes: z.array(homeSchema) }),
  },
  updateHome: {
    method: 'PATCH',
    path: '/homes/:id',
    summary: 'Rename a home',
    body: z.object({ name: nameSchema }),
    response: emptySchema,
  },
  createHub: {
    method: 'POST',
    path: '/hubs',
    summary: 'Start pairing a hub',
    body: z.object({ serial: createHexSchema(6), fingerprint: createHexSchema(16) }),
    response: hubSchema,
  },
  getHub: {
    method: 'GET',
    path: '/hubs/:id',
    summary: 'Get a hub',
    response: hubSchema,
  },
  updateHub: {
    method: 'PATCH',
    path: '/hubs/:id',
    summary: 'Rename a hub or move it; a new room name adds that room',
    body: z.object({ name: nameSchema, room: nameSchema }).partial(),
    response: hubSchema,
  },
  restartHub: {
    method: 'POST',
    path: '/hubs/:id/restart',
    summary: 'Restart an online hub',
    response: emptySchema,
  },
  deleteHub: {
    method: 'DELETE',
    path: '/hubs/:id',
    summary: 'Reset and remove a hub; its appliances move to moveToHubId, or are deleted',
    query: z.object({ moveToHubId: idSchema.optional() }),
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
