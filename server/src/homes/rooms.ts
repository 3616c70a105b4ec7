import type { Database } from '../db/database';

const caseInsensitiveCollator = new Intl.Collator('en', { sensitivity: 'accent' });

/** A room exists while an appliance or a hub is in it. */
export function listRooms(occupants: readonly { room: string }[]): string[] {
  return [...new Set(occupants.map(occupant => occupant.room))].filter(room => room !== '');
}

/**
 * Returns the existing spelling of `room` in the owner's home, or `room` itself if it is new. The
 * hub or appliance `occupantId` is left out, so a room's only occupant can change its spelling.
 */
export async function resolveRoomName(
  db: Database,
  ownerId: string,
  occupantId: string,
  room: string,
): Promise<string> {
  const rows = await db
    .selectFrom('appliances')
    .select('room')
    .where('ownerId', '=', ownerId)
    .where('id', '<>', occupantId)
    .union(
      db
        .selectFrom('hubs')
        .innerJoin('homes', 'homes.id', 'hubs.homeId')
        .select('room')
        .where('ownerId', '=', ownerId)
        .where('hubs.id', '<>', occupantId),
    )
    .execute();
  return listRooms(rows).find(name => caseInsensitiveCollator.compare(name, room) === 0) ?? room;
}
