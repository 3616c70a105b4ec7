import { z } from 'zod';
import { applianceStateSchema } from './appliances';
import { commandSchema } from './commands';
import { idSchema } from './common';
import { hubStatusSchema } from './hubs';
import { noticeSchema } from './notices';

/** The socket.io event whose argument is an array of live events. Clients pass `auth: { token }`. */
export const LIVE_EVENTS_NAME = 'events';

const liveResourceSchema = z.enum([
  'homes',
  'scenes',
  'schedules',
  'missions',
  'shares',
  'account',
  'notices',
]);
export type LiveResource = z.infer<typeof liveResourceSchema>;

export const liveEventSchema = z.discriminatedUnion('type', [
  /** A command became acked or failed. Its `resultState` is the appliance's new state. */
  z.object({ type: z.literal('command'), command: commandSchema }),
  /** A state change that no `command` event carries. */
  z.object({ type: z.literal('state'), state: applianceStateSchema }),
  z.object({ type: z.literal('hubStatus'), hubId: idSchema, status: hubStatusSchema }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
  /** The resource changed, and the client should fetch it again. */
  z.object({ type: z.literal('invalidate'), resource: liveResourceSchema }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
