import { z } from 'zod';
import { LIMITS } from '../limits';
import { emailSchema, emptySchema, idSchema } from '../schemas/common';
import { shareSchema } from '../schemas/shares';
import type { Route } from './route';

export const shareRoutes = {
  listShares: {
    method: 'GET',
    path: '/shares',
    summary: 'List the shares that the user made, and their pending and accepted invitations',
    response: z.object({ sent: z.array(shareSchema), received: z.array(shareSchema) }),
  },
  createShare: {
    method: 'POST',
    path: '/shares',
    summary: 'Invite someone by e-mail',
    body: z.object({
      applianceIds: z
        .array(idSchema)
        .min(1, 'Choose at least one appliance.')
        .max(LIMITS.hubsPerHome * LIMITS.appliancesPerHub)
        .overwrite(ids => [...new Set(ids)]),
      memberEmail: emailSchema,
    }),
    response: shareSchema,
  },
  acceptShare: {
    method: 'POST',
    path: '/shares/:id/accept',
    summary: 'Accept an invitation',
    response: shareSchema,
  },
  declineShare: {
    method: 'POST',
    path: '/shares/:id/decline',
    summary: 'Decline an invitation',
    response: emptySchema,
  },
  deleteShare: {
    method: 'DELETE',
    path: '/shares/:id',
    summary: 'Revoke a share as its owner, or leave it as its member',
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
