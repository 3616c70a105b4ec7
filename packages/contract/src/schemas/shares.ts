import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const shareSchema = z.object({
  id: idSchema,
  applianceIds: z.array(idSchema),
  /** In the order of `applianceIds`. */
  applianceNames: z.array(z.string()),
  ownerId: idSchema,
  ownerName: z.string(),
  ownerEmail: z.string(),
  memberEmail: z.string(),
  /** Null until the invitation is accepted. */
  memberId: idSchema.nullable(),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked', 'expired']),
  expiresAt: timestampSchema,
});
export type Share = z.infer<typeof shareSchema>;
