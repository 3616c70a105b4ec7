import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  acModeSchema,
  applianceTypeSchema,
  capabilitiesSchema,
  keyRoleSchema,
} from './capabilities';
import { idSchema, nameSchema, timestampSchema } from './common';
import { hubStatusSchema } from './hubs';

export const missionAdjustmentSchema = z.object({ offsetC: z.int(), endAt: timestampSchema });
export type MissionAdjustment = z.infer<typeof missionAdjustmentSchema>;

const applianceSettingsSchema = z.object({
  power: z.boolean(),
  mode: acModeSchema.nullable(),
  /** The temperature that frames carry: `modeTemps[mode]` with any mission offset applied. */
  setTempC: z.int().nullable(),
  fanSpeed: z.int().nullable(),
  swing: z.boolean().nullable(),
  /** A fan's speed or a light's brightness, from 1 to the appliance's `levelCount`. */
  level: z.int().nullable(),
  /** Each mode's remembered temperature. A mission offset is never written here. */
  modeTemps: z.partialRecord(acModeSchema, z.int()),
  mission: missionAdjustmentSchema.nullable(),
});
export type ApplianceSettings = z.infer<typeof applianceSettingsSchema>;

export const applianceStateSchema = applianceSettingsSchema.extend({
  applianceId: idSchema,
  /** Increases with each change, so that clients can discard out-of-order updates. */
  version: z.int(),
  updatedAt: timestampSchema,
  source: z.enum(['user', 'schedule', 'scene', 'mission']),
});
export type ApplianceState = z.infer<typeof applianceStateSchema>;

export const irCodeSchema = z
  .string()
  .min(1, 'Paste a code.')
  .max(16_000, 'That code is too long for a hub to send.');

export const learnedKeyInputSchema = z.object({
  label: nameSchema,
  irCode: irCodeSchema,
  /** A key with a role replaces the code set's key of that role. */
  role: keyRoleSchema.nullable().default(null),
});

const learnedKeySchema = z.object({
  id: idSchema,
  label: z.string(),
  irCode: z.string(),
  role: keyRoleSchema.nullable(),
});
export type LearnedKey = z.infer<typeof learnedKeySchema>;

export const levelCountSchema = z.int().min(2).max(LIMITS.levelCount);

export const applianceSchema = z.object({
  id: idSchema,
  hubId: idSchema,
  ownerId: idSchema,
  name: z.string(),
  type: applianceTypeSchema,
  brand: z.string(),
  codeSetId: z.string().nullable(),
  learnedKeys: z.array(learnedKeySchema),
  room: z.string(),
  /** The number of speed or brightness steps; null for types without levels. */
  levelCount: levelCountSchema.nullable(),
  /** The code set's capabilities plus the roles of the learned keys. */
  capabilities: capabilitiesSchema,
  hubStatus: hubStatusSchema,
  state: applianceStateSchema,
});
export type Appliance = z.infer<typeof applianceSchema>;
