import { KEY_ROLES, type KeyRole } from '@hearthbeam/contract';
import { isValidKeyCode, type KeyCode } from './protocol';
import { KEY_PROTOCOLS } from './protocols';

export type KeySet = Partial<Record<KeyRole, KeyCode>>;

interface Key {
  role: KeyRole;
  code: KeyCode;
}

const ID_PREFIX = 'keys:';
const KEY_CODE_PATTERN = /^(?:([a-z\d]+)\.([\da-f]{1,7})\.)?([\da-f]{1,7})$/;
const PROTOCOLS_BY_NAME = new Map(KEY_PROTOCOLS.map(protocol => [protocol.name, protocol]));

/** In order of preference for the first test of a candidate. */
const POWER_ROLES: readonly KeyRole[] = ['power', 'powerOn', 'powerOff'];

/** In order of preference for the second test: keys whose effect is plain to see or hear. */
const SECOND_KEY_ROLES: readonly KeyRole[] = [
  'volumeUp',
  'speed',
  'speedUp',
  'brightnessDown',
  'brightnessUp',
  'volumeDown',
  'speedDown',
  'mute',
  'input',
  'channelUp',
  'playPause',
];

export function listKeys(keySet: KeySet, roles: readonly KeyRole[] = KEY_ROLES): Key[] {
  return roles.flatMap(role => (keySet[role] ? { role, code: keySet[role] } : []));
}

export function isPowerRole(role: KeyRole): boolean {
  return POWER_ROLES.includes(role);
}

export function findPowerKey(keySet: KeySet): Key | undefined {
  return listKeys(keySet, POWER_ROLES)[0];
}

export function findSecondKey(keySet: KeySet): Key | undefined {
  return listKeys(keySet, SECOND_KEY_ROLES)[0];
}

function formatHex(value: number): string {
  return value.toString(16).padStart(2, '0');
}

/** Returns `protocol.address.command` in hex, or the command alone if `previous` has the rest. */
export function formatKeyCode({ protocol, address, command }: KeyCode, previous?: KeyCode): string {
  return previous?.protocol === protocol && previous.address === address
    ? formatHex(command)
    : `${protocol.name}.${formatHex(address)}.${formatHex(command)}`;
}

/** The inverse of `formatKeyCode`. Returns null for malformed text or an out-of-range number. */
export function parseKeyCode(text: string, previous?: KeyCode): KeyCode | null {
  const [, name, addressHex, commandHex] = KEY_CODE_PATTERN.exec(text) ?? [];
  const protocol = name ? PROTOCOLS_BY_NAME.get(name) : previous?.protocol;
  const address = addressHex ? parseInt(addressHex, 16) : previous?.address;
  if (!protocol || address === undefined || !commandHex) return null;
  const code = { protocol, address, command: parseInt(commandHex, 16) };
  return isValidKeyCode(code) ? code : null;
}

/**
 * Returns an id that spells out every key, such as `keys:power=nec.04.08,volumeUp=02`. It renders
 * without a lookup, so it keeps its meaning however the tables change.
 */
export function formatKeySetId(keySet: KeySet): string {
  const entries = listKeys(keySet).map(
    ({ role, code }, index, keys) => `${role}=${formatKeyCode(code, keys[index - 1]?.code)}`,
  );
  return ID_PREFIX + entries.join(',');
}

/** The inverse of `formatKeySetId`. Returns null for a malformed id. */
export function parseKeySetId(id: string): KeySet | null {
  if (!id.startsWith(ID_PREFIX)) return null;
  const keySet: KeySet = {};
  let previous: KeyCode | undefined;
  for (const entry of id.slice(ID_PREFIX.length).split(',')) {
    const separatorIndex = entry.indexOf('=');
    const name = entry.slice(0, separatorIndex);
    const role = KEY_ROLES.find(candidate => candidate === name);
    const code = parseKeyCode(entry.slice(separatorIndex + 1), previous);
    if (!role || !code || keySet[role]) return null;
    keySet[role] = code;
    previous = code;
  }
  return keySet;
}
