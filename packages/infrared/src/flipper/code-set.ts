import { KEY_ROLES, type ApplianceType, type KeyRole } from '@hearthbeam/contract';
import { identifyAc } from '../ac';
import { findPowerKey, formatKeySetId, isPowerRole, type KeySet } from '../keys/key-set';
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
    const role = findRoleByName(signal.name);
    if (!role || keySet[role] || !(isPowerRole(role) || ROLES_BY_TYPE[type].includes(role)))
      continue;
    if (signal.code) keySet[role] = signal.code;
    else unreadableSignals.push(signal);
  }
  return { codeSet: findPowerKey(keySet) ? formatKeySetId(keySet) : null, unreadableSignals };
}
