import { nameSchema, type ApplianceType, type Hub, type KeyRole } from '@hearthbeam/contract';
import { APPLIANCE_TYPE_LABELS, KEY_LABELS } from '../labels';

const COMMON_ROOMS = ['Living room', 'Bedroom', 'Kitchen', 'Office'];

function isSameName(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

/** `rooms`, then the common rooms. Names that differ only in case appear once. */
export function listRoomChoices(rooms: readonly string[]): string[] {
  const names = [...rooms, ...COMMON_ROOMS].filter(name => name !== '');
  return names.filter((name, index) => names.findIndex(other => isSameName(other, name)) === index);
}

/** Appends the lowest number that makes `baseName` unique. Empty if the result is not a valid name. */
function createUniqueName(baseName: string, existing: readonly { name: string }[]): string {
  let name = baseName;
  for (let number = 2; existing.some(item => isSameName(item.name, name)); number++) {
    name = `${baseName} ${number}`;
  }
  return nameSchema.safeParse(name).data ?? '';
}

/** The first room without a hub, since a hub reaches only its own room. */
export function suggestHubRoom(hubs: readonly Hub[]): string {
  return COMMON_ROOMS.find(room => !hubs.some(hub => isSameName(hub.room, room))) ?? '';
}

export function suggestHubName(room: string, hubs: readonly { name: string }[]): string {
  return room && createUniqueName(`${room} hub`, hubs);
}

export function suggestApplianceName(
  type: ApplianceType,
  appliances: readonly { name: string }[],
): string {
  return type === 'other' ? '' : createUniqueName(APPLIANCE_TYPE_LABELS[type], appliances);
}

export function suggestKeyLabel(role: KeyRole | null): string {
  return role === null ? '' : KEY_LABELS[role];
}
