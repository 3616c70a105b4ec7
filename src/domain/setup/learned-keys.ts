import {
  KEY_ROLES,
  type Appliance,
  type ApplianceType,
  type KeyRole,
  type LearnedKey,
} from '@hearthbeam/contract';

export type KeyDraft = Omit<LearnedKey, 'id'>;

/** The keys that most remotes of a type have, power first. */
export const COMMON_ROLES: Record<ApplianceType, readonly [KeyRole, ...KeyRole[]]> = {
  ac: ['powerOn', 'powerOff'],
  fan: ['power', 'speed'],
  tv: ['power', 'volumeUp', 'volumeDown', 'mute', 'channelUp', 'channelDown', 'input'],
  speaker: ['power', 'volumeUp', 'volumeDown', 'mute', 'playPause'],
  light: ['power', 'brightnessUp', 'brightnessDown'],
  other: ['power'],
};

const OTHER_ROLES: Record<ApplianceType, readonly KeyRole[]> = {
  ac: ['power'],
  fan: ['powerOn', 'powerOff', 'speedUp', 'speedDown'],
  tv: ['powerOn', 'powerOff', 'playPause'],
  speaker: ['powerOn', 'powerOff', 'input'],
  light: ['powerOn', 'powerOff'],
  other: KEY_ROLES,
};

export function listTypeRoles(type: ApplianceType): KeyRole[] {
  return KEY_ROLES.filter(
    role => COMMON_ROLES[type].includes(role) || OTHER_ROLES[type].includes(role),
  );
}

/** An air conditioner's code set sends its whole state in each frame, so no key can be replaced. */
export function listApplianceRoles({ type, capabilities }: Appliance): KeyRole[] {
  return capabilities.ac ? [] : listTypeRoles(type);
}

/** Replaces the key at `index`, or appends `savedKey`. It takes its role from any other key. */
export function saveKeyDraft(
  keys: readonly KeyDraft[],
  savedKey: KeyDraft,
  index = keys.length,
): KeyDraft[] {
  const updatedKeys = keys.map(key => (key.role === savedKey.role ? { ...key, role: null } : key));
  updatedKeys[index] = savedKey;
  return updatedKeys;
}
