import { z } from 'zod';
import { keyRoleSchema } from './capabilities';
import { idSchema, timestampSchema } from './common';

export const codeSetIdSchema = z.string().regex(/^[!-~]{1,1000}$/, 'That is not a code set id.');

const codeSetOptionSchema = z.object({
  codeSetId: codeSetIdSchema,
  /** What the `secondKey` test transmits; null when the set has only power keys. */
  secondKey: z.union([keyRoleSchema, z.literal('temperature')]).nullable(),
});
export type CodeSetOption = z.infer<typeof codeSetOptionSchema>;

export const codeCandidateSchema = codeSetOptionSchema.extend({
  /** Sets with the same power code, to try when the second key gets no response. */
  alternatives: z.array(codeSetOptionSchema),
});
export type CodeCandidate = z.infer<typeof codeCandidateSchema>;

/** One window in which a hub listens for the original remote. */
export const captureSchema = z.object({
  id: idSchema,
  status: z.enum(['listening', 'captured', 'expired']),
  expiresAt: timestampSchema,
  irCode: z.string().nullable(),
  /** The code sets that contain the captured frame, best first. */
  matches: z.array(codeSetOptionSchema),
});
export type Capture = z.infer<typeof captureSchema>;
