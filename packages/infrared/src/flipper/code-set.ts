import { KEY_ROLES, type ApplianceType, type KeyRole } from '@hearthbeam/contract';
import { identifyAc } from '../ac';
import { findPowerKey, formatKeySetId, isPowerRole, type KeySet } from '../keys/key-set';
import { isSameKeyCode } from '../keys/protocol';
import { findRoleByName } from './key-names';
import type { FlipperSignal } from './parse-file';

const AUDIO_ROLES: KeyRole[] = ['volumeUp', 'volumeDown', 'mute', 'input', 'playPause'];

/** Besides the power roles. An amplifier's "Dimmer", for example, is not a brightness key. */
const ROLES_BY_TYPE: Record<Exclude<ApplianceType, 'ac'>, readonly KeyRole[]> = {
  tv: [...AUDIO_ROLES, 'channelUp', 'channelDown'],
  speaker: AUDIO_ROLES,
  fan: ['speed', 'speedUp', 'speedDown'],
  light: ['brightnessUp', 'brightnessDown'],
  other: KEY_ROLES,
};

/** "Light off" is a light's power key, but not a ceiling fan's. */
const DEVICE_WORDS: Partial<Record<ApplianceType, RegExp>> = {
  tv: /tv/i,
  fan: /fan/i,
  light: /led|lamp|light/i,
};

/** The first entry whose role a remote has decides its type. */
const TYPE_BY_ROLE: [KeyRole, ApplianceType][] = [
  ['channelUp', 'tv'],
  ['volumeUp', 'speaker'],
  ['brightnessDown', 'light'],
  ['speed', 'fan'],
  ['speedUp', 'fan'],
];

interface ConvertedRemote {
  /** Null without a power key, or for an air conditioner without a settings frame, that is readable. */
  codeSet: string | null;
  /** Keys that have a role but were left out because their protocol is unknown. */
  unreadableSignals: FlipperSignal[];
}

function findAcCodeSet(signals: readonly FlipperSignal[]): string | null {
  for (const { timings } of signals) {
    const [match] = identifyAc(timings);
    if (match?.state.mode && match.state.power !== false) return match.codeSet;
  }
  return null;
}

/** One code for both on and off is a toggle, which must not be sent to an appliance that is already off. */
function mergeEqualPowerKeys(keySet: KeySet): KeySet {
  const { powerOn, powerOff, ...otherKeys } = keySet;
  return powerOn && powerOff && isSameKeyCode(powerOn, powerOff)
    ? { power: powerOn, ...otherKeys }
    : keySet;
}

export function inferTypeFromSignals(signals: readonly FlipperSignal[]): ApplianceType {
  if (findAcCodeSet(signals.filter(({ code }) => !code))) return 'ac';
  const roles = new Set(signals.map(({ name }) => findRoleByName(name)));
  return TYPE_BY_ROLE.find(([role]) => roles.has(role))?.[1] ?? 'other';
}

/** Builds the code set of a remote. Of several keys with one role, the first readable one is used. */
export function convertToCodeSet(
  signals: readonly FlipperSignal[],
  type: ApplianceType,
): ConvertedRemote {
  if (type === 'ac') return { codeSet: findAcCodeSet(signals), unreadableSignals: [] };
  const keySet: KeySet = {};
  const unreadableSignals: FlipperSignal[] = [];
  for (const signal of signals) {
    const role =
      findRoleByName(signal.name) ??
      findRoleByName(signal.name.replace(DEVICE_WORDS[type] ?? '', ''));
    if (!role || keySet[role] || !(isPowerRole(role) || ROLES_BY_TYPE[type].includes(role)))
      continue;
    if (signal.code) keySet[role] = signal.code;
    else unreadableSignals.push(signal);
  }
  const codeSet = findPowerKey(keySet) ? formatKeySetId(mergeEqualPowerKeys(keySet)) : null;
  return { codeSet, unreadableSignals };
}
