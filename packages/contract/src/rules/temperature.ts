import { LIMITS } from '../limits';
import type { AcCapabilities, AcMode, TemperatureRange } from '../schemas/capabilities';

export const DEFAULT_MISSION_OFFSET_C = 2;

/** The product's range narrowed to the model's; null when `mode` has no set temperature. */
export function getTemperatureRange(ac: AcCapabilities, mode: AcMode): TemperatureRange | null {
  const range = ac.modes[mode];
  if (!range) return null;
  return {
    minC: Math.max(range.minC, LIMITS.minTempC),
    maxC: Math.min(range.maxC, LIMITS.maxTempC),
  };
}

export function clampTemperature(tempC: number, range: TemperatureRange): number {
  return Math.min(range.maxC, Math.max(range.minC, Math.round(tempC)));
}

/** Heating is lowered and every other mode raised, so that the unit always uses less energy. */
export function getMissionTarget(
  tempC: number,
  mode: AcMode,
  offsetC: number,
  range: TemperatureRange,
): number {
  return clampTemperature(mode === 'heat' ? tempC - offsetC : tempC + offsetC, range);
}

export function convertToFahrenheit(tempC: number): number {
  return Math.round((tempC * 9) / 5 + 32);
}
