import { LIMITS, type Hub } from '@hearthbeam/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';

type HubRow = Omit<Hub, 'lastSeenAt'> & { lastSeenAt: Date | null };

export function selectOwnedHubs(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'hubs' | 'homes', HubRow> {
  return db
    .selectFrom('hubs')
    .innerJoin('homes', 'homes.id', 'hubs.homeId')
    .select(['hubs.id', 'homeId', 'serial', 'hubs.name', 'room'])
    .select(['firmware', 'status', 'lastSeenAt'])
    .where('ownerId', '=', userId)
    .orderBy('sequenceNumber');
}

export function toHub(row: HubRow): Hub {
  return { ...row, lastSeenAt: row.lastSeenAt?.toISOString() ?? null };
}

export async function requireOwnedHub(db: Database, userId: string, hubId: string): Promise<Hub> {
  const row = await selectOwnedHubs(db, userId).where('hubs.id', '=', hubId).executeTakeFirst();
  if (!row) throw new ApiError('not_found', 'That hub is no longer in your home.');
  return toHub(row);
}

export async function listApplianceIds(db: Database, hubId: string): Promise<string[]> {
  const rows = await db.selectFrom('appliances').select('id').where('hubId', '=', hubId).execute();
  return rows.map(row => row.id);
}

/** Checks that the user's hub can take `addedCount` more appliances. Call it under the home's lock. */
export async function requireHubCapacity(
  db: Database,
  userId: string,
  hubId: string,
  addedCount: number,
): Promise<void> {
  const hub = await requireOwnedHub(db, userId, hubId);
  // A pairing that expires is deleted, and would take its appliances with it.
  if (hub.status === 'pairing') {
    throw new ApiError('conflict', 'That hub has not connected yet. Finish setting it up first.');
  }
  const applianceIds = await listApplianceIds(db, hubId);
  if (applianceIds.length + addedCount > LIMITS.appliancesPerHub) {
    throw new ApiError(
      'limit_reached',
      `A hub can control up to ${LIMITS.appliancesPerHub} appliances. Choose another hub.`,
    );
  }
}
