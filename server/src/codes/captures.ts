import { COMMAND_ERRORS, DURATIONS_MS, HOUR_MS, routes, type Capture } from '@hearthbeam/contract';
import { parseIrCode } from '@hearthbeam/infrared';
import type { Selectable } from 'kysely';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';
import { requireOwnedHub } from '../hubs/access';
import { addMilliseconds } from '../runtime/clock';
import { toCodeSetOption, type LoadLibrary } from './library';

const MAX_MATCH_COUNT = 5;

type CaptureRow = Selectable<Tables['captures']>;

export async function isHubListening(db: Database, hubId: string, now: Date): Promise<boolean> {
  const row = await db
    .selectFrom('captures')
    .select('id')
    .where('hubId', '=', hubId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row !== undefined;
}

/** Ends the hub's open capture, if any, with `irCode` as its result. */
export async function finishListening(
  db: Database,
  hubId: string,
  now: Date,
  irCode: string | null,
): Promise<void> {
  await db
    .updateTable('captures')
    .set({ irCode, expiresAt: now })
    .where('hubId', '=', hubId)
    .where('expiresAt', '>', now)
    .execute();
}

async function requireOwnedCapture(db: Database, userId: string, id: string): Promise<CaptureRow> {
  const row = await db
    .selectFrom('captures')
    .innerJoin('hubs', 'hubs.id', 'captures.hubId')
    .innerJoin('homes', 'homes.id', 'hubs.homeId')
    .selectAll('captures')
    .where('captures.id', '=', id)
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (!row) throw new ApiError('not_found', 'The hub has stopped listening. Try again.');
  return row;
}

export function registerCaptureRoutes(
  { api, db, clock, tasks }: ServerContext,
  loadLibrary: LoadLibrary,
): void {
  async function toCapture({ id, type, brand, irCode, expiresAt }: CaptureRow): Promise<Capture> {
    const capture = { id, irCode, expiresAt: expiresAt.toISOString() };
    if (irCode === null) {
      return { ...capture, status: expiresAt > clock.now() ? 'listening' : 'expired', matches: [] };
    }
    const matches = (await loadLibrary())
      .identifyFrame(type, parseIrCode(irCode).timings, brand)
      .slice(0, MAX_MATCH_COUNT)
      .map(({ codeSet }) => toCodeSetOption(type, codeSet));
    return { ...capture, status: 'captured', matches };
  }

  api.handle(routes.startCapture, async ({ userId, params, body: { type, brand = '' } }) => {
    const hub = await requireOwnedHub(db, userId, params.id);
    if (hub.status !== 'online') throw new ApiError('hub_offline', COMMAND_ERRORS.hubOffline);
    const now = clock.now();
    await finishListening(db, hub.id, now, null);
    const expiresAt = addMilliseconds(now, DURATIONS_MS.captureTimeout);
    const row = { id: nanoid(), hubId: hub.id, type, brand, irCode: null, expiresAt };
    await db.insertInto('captures').values(row).execute();
    return toCapture(row);
  });

  api.handle(routes.getCapture, async ({ userId, params }) =>
    toCapture(await requireOwnedCapture(db, userId, params.id)),
  );

  api.handle(routes.cancelCapture, async ({ userId, params }) => {
    const { id } = await requireOwnedCapture(db, userId, params.id);
    const now = clock.now();
    await db
      .updateTable('captures')
      .set({ expiresAt: now })
      .where('id', '=', id)
      .where('expiresAt', '>', now)
      .execute();
    return {};
  });

  tasks.add(
    'prune-captures',
    () =>
      db
        .deleteFrom('captures')
        .where('expiresAt', '<', addMilliseconds(clock.now(), -HOUR_MS))
        .execute(),
    HOUR_MS,
  );
}
