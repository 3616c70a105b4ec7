import type { ApplianceSettings, MissionAdjustment } from '../schemas/appliances';
import type { AcCapabilities, AcMode } from '../schemas/capabilities';
import type { CommandOrigin, SetParams } from '../schemas/commands';
import { planUnchangedPower, type CommandPlan, type Transmission } from './command-plan';
import { clampTemperature, getMissionTarget, getTemperatureRange } from './temperature';

const DEFAULT_TEMPS_C: Record<AcMode, number> = { cool: 24, heat: 22, dry: 24, fan: 24, auto: 24 };

/** Derives `setTempC` from the mode's remembered temperature, so mission offsets cannot stack. */
export function deriveSetTemperature(
  ac: AcCapabilities,
  settings: ApplianceSettings,
): ApplianceSettings {
  const { mode, mission } = settings;
  const range = mode && getTemperatureRange(ac, mode);
  if (!mode || !range) return { ...settings, setTempC: null };
  const storedTempC = clampTemperature(settings.modeTemps[mode] ?? DEFAULT_TEMPS_C[mode], range);
  const setTempC = mission
    ? getMissionTarget(storedTempC, mode, mission.offsetC, range)
    : storedTempC;
  return { ...settings, setTempC, modeTemps: { ...settings.modeTemps, [mode]: storedTempC } };
}

function createTransmission(previous: ApplianceSettings, next: ApplianceSettings): Transmission {
  return {
    kind: 'ac',
    previousPower: previous.power,
    state: {
      power: next.power,
      mode: next.mode ?? undefined,
      setTempC: next.setTempC ?? undefined,
      fanSpeed: next.fanSpeed ?? undefined,
      swing: next.swing ?? undefined,
    },
  };
}

function isSupported(ac: AcCapabilities, params: SetParams): boolean {
  return (
    params.level === undefined &&
    (params.mode === undefined || ac.modes[params.mode] !== undefined) &&
    (params.fanSpeed === undefined || ac.fanSpeeds.includes(params.fanSpeed)) &&
    (params.swing === undefined || ac.hasSwing)
  );
}

/**
 * During a mission, a schedule's temperature replaces the stored one and keeps the offset. A
 * person's change of mode or temperature ends the offset, and repeating the current values does not.
 */
function applyModeAndTemperature(
  ac: AcCapabilities,
  current: ApplianceSettings,
  params: SetParams,
  origin: CommandOrigin,
): ApplianceSettings {
  const mode = params.mode ?? current.mode;
  if (!mode) return current;
  const range = getTemperatureRange(ac, mode);
  const tempC =
    range && params.setTempC !== undefined ? clampTemperature(params.setTempC, range) : null;
  const modeTemps = tempC === null ? current.modeTemps : { ...current.modeTemps, [mode]: tempC };
  if (!current.mission || origin === 'schedule') return { ...current, mode, modeTemps };

  const isOverride = mode !== current.mode || (tempC !== null && tempC !== current.setTempC);
  return isOverride ? { ...current, mode, modeTemps, mission: null } : current;
}

export function planAcSettings(
  ac: AcCapabilities,
  current: ApplianceSettings,
  params: SetParams,
  origin: CommandOrigin,
): CommandPlan | null {
  if (!isSupported(ac, params)) return null;
  const { power = current.power, ...otherParams } = params;
  const isPowerOnly = Object.values(otherParams).every(value => value === undefined);
  if (ac.hasPowerToggle && isPowerOnly && power === current.power)
    return planUnchangedPower(current);

  const settings = deriveSetTemperature(ac, {
    ...applyModeAndTemperature(ac, current, params, origin),
    power,
    fanSpeed: params.fanSpeed ?? current.fanSpeed,
    swing: params.swing ?? current.swing,
  });
  // Settings made while the unit is off are only stored, because their frame would start it.
  const sendsOff = params.power === false && (current.power || !ac.hasPowerToggle);
  return {
    settings,
    transmissions: power || sendsOff ? [createTransmission(current, settings)] : [],
  };
}

export function planMissionAdjustment(
  ac: AcCapabilities,
  current: ApplianceSettings,
  { adjustment, isChange }: { adjustment: MissionAdjustment | null; isChange?: boolean },
): CommandPlan {
  const canJoin = !isChange && current.power && current.setTempC !== null;
  if (adjustment && !current.mission && !canJoin) {
    return { transmissions: [], settings: current, note: 'Skipped' };
  }
  const settings = deriveSetTemperature(ac, { ...current, mission: adjustment });
  // A restore always transmits: the unit may have obeyed an adjustment whose ack was lost.
  const needsFrame = settings.power && (!adjustment || settings.setTempC !== current.setTempC);
  return { settings, transmissions: needsFrame ? [createTransmission(current, settings)] : [] };
}
