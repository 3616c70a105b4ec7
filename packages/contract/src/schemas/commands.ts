import { z } from 'zod';
import { applianceStateSchema, missionAdjustmentSchema } from './appliances';
import { acModeSchema, keyRoleSchema } from './capabilities';
import { idSchema, timestampSchema } from './common';

const setParamsSchema = z
  .strictObject({
    power: z.boolean(),
    mode: acModeSchema,
    /** Clamped, not rejected, when outside the appliance's range. */
    setTempC: z.int(),
    fanSpeed: z.int().min(0),
    swing: z.boolean(),
    level: z.int().min(1),
  })
  .partial()
  .refine(params => Object.keys(params).length > 0, 'Choose at least one setting.');
export type SetParams = z.infer<typeof setParamsSchema>;

const setAction = z.object({ action: z.literal('set'), params: setParamsSchema });
const pressAction = z.object({
  action: z.literal('press'),
  params: z.object({ key: keyRoleSchema }),
});
const pressLearnedAction = z.object({
  action: z.literal('pressLearned'),
  params: z.object({ keyId: idSchema }),
});
/** Corrects the believed power state without transmitting. */
const markAction = z.object({
  action: z.literal('mark'),
  params: z.object({ power: z.boolean() }),
});
/** Issued only by the server. A null `adjustment` restores the stored temperature. */
const missionAction = z.object({
  action: z.literal('mission'),
  params: z.object({
    adjustment: missionAdjustmentSchema.nullable(),
    /** `adjustment` replaces an applied one, so it is skipped if an override has ended that one. */
    isChange: z.boolean().optional(),
  }),
});

const userActionSchema = z.discriminatedUnion('action', [
  setAction,
  pressAction,
  pressLearnedAction,
  markAction,
]);
export type UserAction = z.infer<typeof userActionSchema>;

const commandActionSchema = z.discriminatedUnion('action', [
  ...userActionSchema.options,
  missionAction,
]);
export type CommandAction = z.infer<typeof commandActionSchema>;

const targetShape = { applianceId: idSchema };
export const commandTargetSchema = z.discriminatedUnion('action', [
  setAction.extend(targetShape),
  pressAction.extend(targetShape),
  pressLearnedAction.extend(targetShape),
  markAction.extend(targetShape),
]);
export type CommandTarget = z.infer<typeof commandTargetSchema>;

/** `scene` is a scene that a person ran; a scheduled scene is `schedule`. `remote` is the original remote. */
const commandOriginSchema = z.enum(['user', 'scene', 'schedule', 'mission', 'remote']);
export type CommandOrigin = z.infer<typeof commandOriginSchema>;

/** The values of a failed command's `error`, shown to users as they are. */
export const COMMAND_ERRORS = {
  noResponse: "Hub didn't respond",
  hubOffline: 'Hub offline',
  transmitFailed: "Hub couldn't send it",
  unsupported: 'Not available on this appliance',
  noAccess: 'No longer available to you',
} as const;

export const commandSchema = z
  .object({
    id: idSchema,
    applianceId: idSchema,
    userId: idSchema,
    status: z.enum(['queued', 'sent', 'acked', 'failed']),
    error: z.string().nullable(),
    /** Why an acked command transmitted nothing, for example "Already off". */
    note: z.string().nullable(),
    origin: commandOriginSchema,
    /** The name of the person, scene or schedule; null for a mission or the original remote. */
    originName: z.string().nullable(),
    /** The state that the command produced; null until the hub acknowledges it. */
    resultState: applianceStateSchema.nullable(),
    createdAt: timestampSchema,
  })
  .and(commandActionSchema);
export type Command = z.infer<typeof commandSchema>;
