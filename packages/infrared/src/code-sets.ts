import type { ApplianceType, Capabilities, KeyRole } from '@hearthbeam/contract';
import { getAcCapabilities, getAcProtocolName } from './ac';
import { encodePress } from './keys/encode';
import { findPowerKey, findSecondKey, listKeys, parseKeySetId } from './keys/key-set';
import type { Frame } from './types';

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
