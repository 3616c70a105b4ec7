import type { ApplianceSettings } from '../schemas/appliances';
import type { KeyRole } from '../schemas/capabilities';
import type { SetParams } from '../schemas/commands';
import { planUnchangedPower, type CommandPlan, type ControlledAppliance } from './command-plan';

type LevelKeys = { up: KeyRole; down: KeyRole } | { cycle: KeyRole };

const LEVEL_KEYS: LevelKeys[] = [
  { up: 'speedUp', down: 'speedDown' },
  { up: 'brightnessUp', down: 'brightnessDown' },
  { cycle: 'speed' },
];

function findLevelKeys({ capabilities }: ControlledAppliance): LevelKeys | undefined {
  return LEVEL_KEYS.find(keys => Object.values(keys).every(key => capabilities.keys.includes(key)));
}

/** Whether the appliance has the keys to reach any speed or brightness level. */
export function hasLevelControl(appliance: ControlledAppliance): boolean {
  return appliance.levelCount !== null && findLevelKeys(appliance) !== undefined;
}

/** The settings after one press of `key`. Level keys have no effect while the appliance is off. */
export function applyKeyPress(
  appliance: ControlledAppliance,
  current: ApplianceSettings,
  key: KeyRole,
): ApplianceSettings {
  if (key === 'power') return { ...current, power: !current.power };
  if (key === 'powerOn' || key === 'powerOff') return { ...current, power: key === 'powerOn' };
  if (!current.power) {
    return key === 'speed' && isStartedBySpeedKey(appliance)
      ? { ...current, power: true }
      : current;
  }

  const { level } = current;
  const { levelCount } = appliance;
  if (level === null || levelCount === null) return current;
  switch (key) {
    case 'speed':
      return { ...current, level: (level % levelCount) + 1 };
    case 'speedUp':
    case 'brightnessUp':
      return { ...current, level: Math.min(levelCount, level + 1) };
    case 'speedDown':
    case 'brightnessDown':
      return { ...current, level: Math.max(1, level - 1) };
    default:
      return current;
  }
}

/** Some fan remotes have an off key and a combined on/speed key. */
function isStartedBySpeedKey({ capabilities: { keys } }: ControlledAppliance): boolean {
  return keys.includes('speed') && !keys.includes('power') && !keys.includes('powerOn');
}

/** A discrete code is always sent; a toggle only when the believed state differs. */
function getPowerPresses(
  appliance: ControlledAppliance,
  isOn: boolean,
  shouldBeOn: boolean,
): KeyRole[] | null {
  const { keys } = appliance.capabilities;
  const discreteKey = shouldBeOn ? 'powerOn' : 'powerOff';
  if (keys.includes(discreteKey)) return [discreteKey];
  if (keys.includes('power')) return isOn === shouldBeOn ? [] : ['power'];
  if (shouldBeOn && isStartedBySpeedKey(appliance)) return isOn ? [] : ['speed'];
  return null;
}

function getLevelPresses(
  appliance: ControlledAppliance,
  currentLevel: number | null,
  requestedLevel: number,
): KeyRole[] | null {
  const keys = findLevelKeys(appliance);
  const { levelCount } = appliance;
  if (!keys || levelCount === null || currentLevel === null) return null;
  const distance = Math.min(requestedLevel, levelCount) - currentLevel;
  if ('cycle' in keys) return Array<KeyRole>((distance + levelCount) % levelCount).fill(keys.cycle);
  return Array<KeyRole>(Math.abs(distance)).fill(distance > 0 ? keys.up : keys.down);
}

/** Setting a level switches the appliance on first, unless the same action switches it off. */
export function planKeySettings(
  appliance: ControlledAppliance,
  current: ApplianceSettings,
  params: SetParams,
): CommandPlan | null {
  const { power, level, ...acParams } = params;
  if (Object.values(acParams).some(value => value !== undefined)) return null;

  const shouldBeOn = power ?? true;
  const powerPresses =
    power === undefined && current.power
      ? []
      : getPowerPresses(appliance, current.power, shouldBeOn);
  const levelPresses =
    level !== undefined && shouldBeOn ? getLevelPresses(appliance, current.level, level) : [];
  if (!powerPresses || !levelPresses) return null;

  const presses = [...powerPresses, ...levelPresses];
  if (presses.length === 0 && level === undefined) return planUnchangedPower(current);
  return {
    transmissions: presses.map(key => ({ kind: 'key', key })),
    settings: presses.reduce((settings, key) => applyKeyPress(appliance, settings, key), current),
  };
}
