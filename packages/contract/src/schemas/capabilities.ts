import { z } from 'zod';

export const APPLIANCE_TYPES = ['ac', 'fan', 'tv', 'speaker', 'light', 'other'] as const;
export const applianceTypeSchema = z.enum(APPLIANCE_TYPES);
export type ApplianceType = z.infer<typeof applianceTypeSchema>;

export const AC_MODES = ['cool', 'heat', 'dry', 'fan', 'auto'] as const;
export const acModeSchema = z.enum(AC_MODES);
export type AcMode = z.infer<typeof acModeSchema>;

/** `power` toggles and `speed` cycles; `powerOn` and `powerOff` are discrete codes. */
export const KEY_ROLES = [
  'power',
  'powerOn',
  'powerOff',
  'volumeUp',
  'volumeDown',
  'mute',
  'channelUp',
  'channelDown',
  'input',
  'playPause',
  'speed',
  'speedUp',
  'speedDown',
  'brightnessUp',
  'brightnessDown',
] as const;
export const keyRoleSchema = z.enum(KEY_ROLES);
export type KeyRole = z.infer<typeof keyRoleSchema>;

const temperatureRangeSchema = z.object({ minC: z.int(), maxC: z.int() });
export type TemperatureRange = z.infer<typeof temperatureRangeSchema>;

const acCapabilitiesSchema = z.object({
  /** A missing mode is unsupported. A null range means that the mode has no set temperature. */
  modes: z.partialRecord(acModeSchema, temperatureRangeSchema.nullable()),
  /** Ascending. 0 is auto, 1 is the slowest. */
  fanSpeeds: z.array(z.int()),
  /** The modes that carry only some of `fanSpeeds`, or none. Their first replaces a missing one. */
  modeFanSpeeds: z.partialRecord(acModeSchema, z.array(z.int())),
  hasSwing: z.boolean(),
  /** True when frames toggle power instead of stating on or off. */
  hasPowerToggle: z.boolean(),
});
export type AcCapabilities = z.infer<typeof acCapabilitiesSchema>;

/** What a code set can transmit. `ac` is null unless its frames carry air-conditioner state. */
export const capabilitiesSchema = z.object({
  keys: z.array(keyRoleSchema),
  ac: acCapabilitiesSchema.nullable(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

/** The settings in one air-conditioner frame. A field is absent when the frame does not carry it. */
export interface AcFrameState {
  power?: boolean;
  mode?: AcMode;
  setTempC?: number;
  fanSpeed?: number;
  swing?: boolean;
}
