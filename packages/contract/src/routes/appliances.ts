import { z } from 'zod';
import { LIMITS } from '../limits';
import { applianceSchema, learnedKeyInputSchema, levelCountSchema } from '../schemas/appliances';
import { applianceTypeSchema, keyRoleSchema } from '../schemas/capabilities';
import { codeSetIdSchema } from '../schemas/codes';
import { emptySchema, idSchema, nameSchema } from '../schemas/common';
import type { Route } from './route';

export const applianceRoutes = {
  createAppliance: {
    method: 'POST',
    path: '/appliances',
    summary: 'Add an appliance; a new room name adds that room',
    body: z.object({
      hubId: idSchema,
      name: nameSchema,
      room: nameSchema,
      type: applianceTypeSchema,
      brand: nameSchema.or(z.literal('')).default(''),
      codeSetId: codeSetIdSchema.nullable().default(null),
      learnedKeys: z.array(learnedKeyInputSchema).max(LIMITS.learnedKeysPerAppliance).default([]),
      /** Whether the appliance is on now. */
      power: z.boolean().default(false),
    }),
    response: applianceSchema,
  },
  updateAppliance: {
    method: 'PATCH',
    path: '/appliances/:id',
    summary: "Change an appliance's name, room, hub or number of steps",
    body: z
      .object({ name: nameSchema, room: nameSchema, hubId: idSchema, levelCount: levelCountSchema })
      .partial(),
    response: applianceSchema,
  },
  getApplianceDependents: {
    method: 'GET',
    path: '/appliances/:id/dependents',
    summary: "List the members, and the owner's scenes and schedules, that deletion would affect",
    response: z.object({
      memberEmails: z.array(z.string()),
      sceneNames: z.array(z.string()),
      scheduleNames: z.array(z.string()),
    }),
  },
  deleteAppliance: {
    method: 'DELETE',
    path: '/appliances/:id',
    summary: 'Delete an appliance with its shares, scene actions and schedule targets',
    response: emptySchema,
  },
  createLearnedKey: {
    method: 'POST',
    path: '/appliances/:id/keys',
    summary: 'Add a learned key',
    body: learnedKeyInputSchema,
    response: applianceSchema,
  },
  updateLearnedKey: {
    method: 'PATCH',
    path: '/appliances/:id/keys/:keyId',
    summary: "Change a learned key's label or role",
    body: z.object({ label: nameSchema, role: keyRoleSchema.nullable() }).partial(),
    response: applianceSchema,
  },
  deleteLearnedKey: {
    method: 'DELETE',
    path: '/appliances/:id/keys/:keyId',
    summary: 'Remove a learned key',
    response: applianceSchema,
  },
} as const satisfies Record<string, Route>;
