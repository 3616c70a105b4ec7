import { randomBytes } from 'node:crypto';
import { DURATIONS_MS, LIMITS } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { addMilliseconds } from '../runtime/clock';

const HUB_ID_BYTES = 16;

/**
 * Returns the id to write to the hub. A retry with the same fingerprint renews the unfinished
 * pairing instead of adding one. Call it under the home's lock.
 */
export async function startPairing(
  db: Database,
  ownerId: string,
  { serial, fingerprint }: { serial: string; fingerprint: string },
  now: Date,
): Promise<string> {
  const home = await db
    .selectFrom('homes')
    .select('id')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!home) throw new ApiError('not_found', 'Your home is no longer available.');

  const renewed = await db
    .updateTable('hubs')
    .set({ serial, createdAt: now })
    .where('homeId', '=', home.id)
    .where('fingerprint', '=', fingerprint)
    .where('status', '=', 'pairing')
    .returning('id')
    .executeTakeFirst();
  if (renewed) return renewed.id;

  const hubs = await db.selectFrom('hubs').select('id').where('homeId', '=', home.id).execute();
  if (hubs.length >= LIMITS.hubsPerHome) {
    throw new ApiError(
      'limit_reached',
      `A home can have up to ${LIMITS.hubsPerHome} hubs. Remove one to add another.`,
    );
  }
  const id = randomBytes(HUB_ID_BYTES).toString('hex');
  const name = `Hub ${serial.slice(-4).toUpperCase()}`;
  await db
    .insertInto('hubs')
    .values({ id, homeId: home.id, serial, fingerprint, name, createdAt: now })
    .execute();
  return id;
}

export async function deleteExpiredPairings({ db, clock, live }: ServerContext): Promise<void> {
  const homes = await db
    .deleteFrom('hubs')
    .using('homes')
    .whereRef('homes.id', '=', 'hubs.homeId')
    .where('status', '=', 'pairing')
    .where('createdAt', '<=', addMilliseconds(clock.now(), -DURATIONS_MS.pairingLifetime))
    .returning('ownerId')
    .execute();
  live.invalidate(
    homes.map(home => home.ownerId),
    'homes',
  );
}
