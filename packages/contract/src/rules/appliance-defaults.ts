import type { ApplianceSettings, LearnedKey } from '../schemas/appliances';
import {
  AC_MODES,
  KEY_ROLES,
  type ApplianceType,
  type Capabilities,
} from '../schemas/capabilities';
import { deriveSetTemperature } from './ac-control';

const DEFAULT_LEVEL_COUNTS: Partial<Record<ApplianceType, number>> = { fan: 3, light: 5 };

export function getDefaultLevelCount(type: ApplianceType): number | null {
  return DEFAULT_LEVEL_COUNTS[type] ?? null;
}

/** Adds the roles of `learnedKeys` to a code set's capabilities, which are null without a code set. */
export function mergeCapabilities(
  codeSet: Capabilities | null,
  learnedKeys: readonly Pick<LearnedKey, 'role'>[],
): Capabilities {
  return {
    ac: codeSet?.ac ?? null,
    keys: KEY_ROLES.filter(
      role => codeSet?.keys.includes(role) || learnedKeys.some(key => key.role === role),
    ),
  };
}

/** A new air conditioner starts in cool, a fan at its lowest speed and a light at full brightness. */
export function createInitialSettings(
  type: ApplianceType,
  { ac }: Capabilities,
  power: boolean,
): ApplianceSettings {
  const settings: ApplianceSettings = {
    power,
    mode: AC_MODES.find(mode => ac?.modes[mode] !== undefined) ?? null,
    setTempC: null,
    fanSpeed: ac?.fanSpeeds[0] ?? null,
    swing: ac?.hasSwing ? false : null,
    level: type === 'fan' ? 1 : getDefaultLevelCount(type),
    modeTemps: {},
    mission: null,
  };
  return ac ? deriveSetTemperature(ac, settings) : settings;
}
