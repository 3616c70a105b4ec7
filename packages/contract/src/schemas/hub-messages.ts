import { z } from 'zod';

/** What a hub accepts in one `send` message. */
export const FRAME_LIMITS = {
  timingCount: 1024,
  durationUs: 2_000_000,
  minCarrierHz: 30_000,
  maxCarrierHz: 60_000,
} as const;

const messageIdSchema = z.string().regex(/^[\w.-]{1,40}$/);

/** Milliseconds since the hub booted, modulo 2^32. */
const uptimeSchema = z.uint32();

/** Published by the server on `hub/<id>/cmd`. `exp` is a deadline in hub uptime. */
export type HubCommandMessage = { id: string; exp: number } & (
  { op: 'send'; hz: number; us: number[] } | { op: 'restart' | 'reset' }
);

/** Published by a hub on `hub/<id>/ack`. */
export const hubAckSchema = z.object({
  id: messageIdSchema,
  result: z.enum(['ok', 'duplicate', 'expired', 'invalid', 'tx_failed']),
});
export type HubAck = z.infer<typeof hubAckSchema>;

/** Published by a hub on `hub/<id>/beat`. */
export const hubBeatSchema = z.object({ up: uptimeSchema, fw: z.string().regex(/^[ -~]{1,40}$/) });
export type HubBeat = z.infer<typeof hubBeatSchema>;

/** Published by a hub on `hub/<id>/heard`. */
export const hubHeardSchema = z.object({
  up: uptimeSchema,
  us: z.array(z.int().min(1).max(FRAME_LIMITS.durationUs)).min(1).max(FRAME_LIMITS.timingCount),
});
export type HubHeard = z.infer<typeof hubHeardSchema>;
