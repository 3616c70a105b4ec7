import type { ApplianceType, Capabilities, KeyRole } from '@hearthbeam/contract';
import { getAcCapabilities, getAcProtocolName, identifyAc } from './ac';
import { decodeKeyCodes } from './keys/decode';
import { encodePress } from './keys/encode';
import { findPowerKey, findSecondKey, listKeys, parseKeySetId } from './keys/key-set';
import { isSameKeyCode } from './keys/protocol';
import type { AcMatch, Frame, KeyMatch } from './types';

/** Returns null for a malformed id. */
export function getCapabilities(codeSet: string): Capabilities | null {
  const keySet = parseKeySetId(codeSet);
  if (keySet) return { keys: listKeys(keySet).map(({ role }) => role), ac: null };
  const ac = getAcCapabilities(codeSet);
  return ac ? { keys: [], ac } : null;
}

/** Whether `codeSet` is well formed and of the kind that an appliance of `type` takes. */
export function isCodeSetOfType(codeSet: string, type: ApplianceType): boolean {
  return (type === 'ac' ? getAcProtocolName(codeSet) : parseKeySetId(codeSet)) !== null;
}

/** Returns null when the set lacks `key`. Toggle bits follow `pressCount`. */
export function renderKey(codeSet: string, key: KeyRole, pressCount: number): Frame | null {
  const code = parseKeySetId(codeSet)?.[key];
  return code ? encodePress(code, pressCount) : null;
}

/** Returns the keys that test whether an appliance obeys a key set. */
export function getTestKeys(codeSet: string): Record<'power' | 'secondKey', KeyRole | null> {
  const keySet = parseKeySetId(codeSet) ?? {};
  return {
    power: findPowerKey(keySet)?.role ?? null,
    secondKey: findSecondKey(keySet)?.role ?? null,
  };
}

/** Returns what an appliance of `codeSet` would understand from `timings`, or null for nothing. */
export function decodeForCodeSet(codeSet: string, timings: number[]): AcMatch | KeyMatch | null {
  const keySet = parseKeySetId(codeSet);
  if (!keySet) {
    const protocol = getAcProtocolName(codeSet);
    const match = identifyAc(timings).find(candidate => candidate.protocol === protocol);
    return match ? { ...match, codeSet } : null;
  }
  const heardCodes = decodeKeyCodes(timings);
  const key = listKeys(keySet).find(({ code }) =>
    heardCodes.some(heard => isSameKeyCode(heard, code)),
  );
  return key ? { codeSet, protocol: key.code.protocol.name, key: key.role } : null;
}
