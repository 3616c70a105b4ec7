import {
  AC_MODES,
  clampTemperature,
  getTemperatureRange,
  hasLevelControl,
  KEY_ROLES,
  planCommand,
  type AcCapabilities,
  type AcMode,
  type Appliance,
  type KeyRole,
  type LearnedKey,
  type SetParams,
  type TemperatureRange,
  type UserAction,
} from '@hearthbeam/contract';

const POWER_KEYS: readonly KeyRole[] = ['power', 'powerOn', 'powerOff'];

export function createPowerAction(power: boolean): UserAction {
  return { action: 'set', params: { power } };
}

export function supportsAction(appliance: Appliance, action: UserAction): boolean {
  return planCommand(appliance, appliance.state, action, 'user') !== null;
}

/**
 * Everything believed to be on, and every reachable appliance with a discrete off code, which may
 * have been switched on without the hub noticing.
 */
export function listAllOffTargets(appliances: readonly Appliance[]): Appliance[] {
  return appliances.filter(appliance => {
    if (appliance.state.power) return true;
    const plan = planCommand(appliance, appliance.state, createPowerAction(false), 'user');
    return appliance.hubStatus === 'online' && Boolean(plan?.transmissions.length);
  });
}

/** What every appliance of a selection can do. */
export interface SharedActions {
  /** The supported values of `power`. */
  powerStates: boolean[];
  /** Null unless every appliance is an air conditioner with a code set. */
  ac: AcCapabilities | null;
  /** Null unless the appliances are all fans, or all lights, with level keys. */
  levelCount: number | null;
  /** Excludes the power keys, which `powerStates` covers. */
  keys: KeyRole[];
  /** Empty for more than one appliance. Keys with a role appear in `keys` instead. */
  learnedKeys: LearnedKey[];
}

/** Without a `mode`, every speed: the unit's mode when the action runs is not known yet. */
export function listFanSpeeds(ac: AcCapabilities, mode: AcMode | null | undefined): number[] {
  return (mode && ac.modeFanSpeeds[mode]) ?? ac.fanSpeeds;
}

/** The speed that a frame in `mode` carries for the stored `fanSpeed`, if it carries any. */
export function getEffectiveFanSpeed(
  ac: AcCapabilities,
  mode: AcMode | null | undefined,
  fanSpeed: number | null,
): number | undefined {
  const fanSpeeds = listFanSpeeds(ac, mode);
  return fanSpeeds.find(speed => speed === fanSpeed) ?? fanSpeeds[0];
}

function intersectAcCapabilities(first: AcCapabilities, second: AcCapabilities): AcCapabilities {
  const modes: AcCapabilities['modes'] = {};
  for (const mode of AC_MODES) {
    const [a, b] = [first.modes[mode], second.modes[mode]];
    if (a === undefined || b === undefined) continue;
    modes[mode] = a && b && { minC: Math.max(a.minC, b.minC), maxC: Math.min(a.maxC, b.maxC) };
  }
  // A manual speed's number means the same only on models with the same speeds.
  const hasSameSpeeds = first.fanSpeeds.join() === second.fanSpeeds.join();
  const listSharedSpeeds = (mode?: AcMode): number[] =>
    listFanSpeeds(first, mode).filter(
      speed => (hasSameSpeeds || speed === 0) && listFanSpeeds(second, mode).includes(speed),
    );
  const limitedModes = AC_MODES.filter(
    mode => first.modeFanSpeeds[mode] ?? second.modeFanSpeeds[mode],
  );
  return {
    ...first,
    modes,
    fanSpeeds: listSharedSpeeds(),
    modeFanSpeeds: Object.fromEntries(limitedModes.map(mode => [mode, listSharedSpeeds(mode)])),
    hasSwing: first.hasSwing && second.hasSwing,
  };
}

export function getSharedActions(appliances: readonly Appliance[]): SharedActions {
  const [first] = appliances;
  if (!first) return { powerStates: [], ac: null, levelCount: null, keys: [], learnedKeys: [] };
  const hasLevels = appliances.every(item => item.type === first.type && hasLevelControl(item));
  return {
    powerStates: [false, true].filter(power =>
      appliances.every(item => supportsAction(item, createPowerAction(power))),
    ),
    ac: appliances
      .map(item => item.capabilities.ac)
      .reduce((a, b) => a && b && intersectAcCapabilities(a, b)),
    levelCount: hasLevels ? Math.min(...appliances.map(item => item.levelCount ?? 0)) : null,
    keys: KEY_ROLES.filter(
      key =>
        !POWER_KEYS.includes(key) && appliances.every(item => item.capabilities.keys.includes(key)),
    ),
    learnedKeys: appliances.length === 1 ? first.learnedKeys.filter(key => !key.role) : [],
  };
}

export function listModes(ac: AcCapabilities): AcMode[] {
  return AC_MODES.filter(mode => ac.modes[mode] !== undefined);
}

/** Without a `mode`, the span of all modes: the unit's mode when the action runs is not known yet. */
export function getSelectableRange(
  ac: AcCapabilities,
  mode: AcMode | undefined,
): TemperatureRange | null {
  const ranges = (mode ? [mode] : AC_MODES).flatMap(item => getTemperatureRange(ac, item) ?? []);
  if (ranges.length === 0) return null;
  return {
    minC: Math.min(...ranges.map(range => range.minC)),
    maxC: Math.max(...ranges.map(range => range.maxC)),
  };
}

/** Applies `changes`, where undefined removes a setting, and fits the result to its mode. */
export function mergeSetParams(
  params: SetParams,
  changes: SetParams,
  ac: AcCapabilities | null,
): SetParams {
  const merged = { ...params, ...changes };
  if (ac && merged.setTempC !== undefined) {
    const range = getSelectableRange(ac, merged.mode);
    merged.setTempC = range ? clampTemperature(merged.setTempC, range) : undefined;
  }
  if (ac && merged.fanSpeed !== undefined) {
    merged.fanSpeed = getEffectiveFanSpeed(ac, merged.mode, merged.fanSpeed);
  }
  return Object.fromEntries(Object.entries(merged).filter(([, value]) => value !== undefined));
}

/** False for no action, and for a `set` action with no settings chosen. */
export function isCompleteAction(action: UserAction | null): action is UserAction {
  return action !== null && Object.keys(action.params).length > 0;
}
