import { DAY_MS, HOUR_MS, MISSION_LIMITS } from '@hearthbeam/contract';
import { sql, type Selectable } from 'kysely';
import { nanoid } from 'nanoid';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { acquireLock, runTransaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { addMilliseconds } from '../runtime/clock';
import { getStatus, MISSION_ENGINE_NAME, type Mission } from './mission-rows';

const MISSION_RETENTION_MS = 90 * DAY_MS;
/** How long an id is remembered, so that a late notification cannot revive a cancelled event. */
const EVENT_RETENTION_MS = 365 * DAY_MS;

export type MissionWindow = Pick<Mission, 'startAt' | 'endAt' | 'offsetC'>;

export interface SupplierEvent {
  id: string;
  operation: 'create' | 'change' | 'cancel';
  /** The whole event: ascending and not overlapping. Empty for a cancellation. */
  windows: readonly MissionWindow[];
  /** The supplier's time of this version, which orders notifications. */
  modifiedAt?: Date;
  /** Identifies a repeat, whose `windows` differ if they are relative to the time of receipt. */
  contentHash?: string;
}

export type SupplierEventResult =
  'applied' | 'outdated' | 'unchanged' | 'already_cancelled' | 'no_missions';

function findWindowError({ startAt, endAt, offsetC }: MissionWindow, now: Date): string | null {
  const { minOffsetC, maxOffsetC, durationHours, leadTimeDays } = MISSION_LIMITS;
  const [start, end] = [startAt.toISOString(), endAt.toISOString()];
  if (endAt <= startAt) return `The end ${end} is not after the start ${start}.`;
  if (endAt <= now) return `The end ${end} is in the past.`;
  if (endAt > addMilliseconds(startAt, durationHours * HOUR_MS)) {
    return `${start} to ${end} is longer than the limit of ${durationHours} hours.`;
  }
  if (startAt > addMilliseconds(now, leadTimeDays * DAY_MS)) {
    return `The start ${start} is more than ${leadTimeDays} days ahead.`;
  }
  if (!Number.isInteger(offsetC) || offsetC < minOffsetC || offsetC > maxOffsetC) {
    return `The offset ${offsetC} is not a whole number from ${minOffsetC} to ${maxOffsetC} °C.`;
  }
  return null;
}

function validateWindows(windows: readonly MissionWindow[], now: Date): void {
  if (windows.length > MISSION_LIMITS.windowsPerEvent) {
    throw new ApiError(
      'invalid_input',
      `The event has ${windows.length} separate periods; the limit is ${MISSION_LIMITS.windowsPerEvent}.`,
    );
  }
  for (const window of windows) {
    const error = findWindowError(window, now);
    if (error) throw new ApiError('invalid_input', error);
  }
}

/** Without distinct modification times, only the creation of a known event is known to be old. */
function isOutdated(event: SupplierEvent, known: Selectable<Tables['supplierEvents']>): boolean {
  const ageMs =
    event.modifiedAt && known.modifiedAt
      ? known.modifiedAt.getTime() - event.modifiedAt.getTime()
      : 0;
  return ageMs === 0 ? event.operation === 'create' : ageMs > 0;
}

/**
 * Pairs missions with their new windows. An active mission continues only in a window that has
 * begun. An upcoming one takes a window that overlaps it or, failing that, any that is left.
 */
function matchWindows(
  missions: readonly Mission[],
  windows: readonly MissionWindow[],
  now: Date,
): Map<Mission, MissionWindow> {
  const matches = new Map<Mission, MissionWindow>();
  const unmatchedWindows = new Set(windows);
  function matchBy(
    status: string,
    isMatch: (window: MissionWindow, mission: Mission) => boolean,
  ): void {
    for (const mission of missions) {
      if (matches.has(mission) || getStatus(mission, now) !== status) continue;
      const window = [...unmatchedWindows].find(candidate => isMatch(candidate, mission));
      if (!window) continue;
      matches.set(mission, window);
      unmatchedWindows.delete(window);
    }
  }
  matchBy('active', window => window.startAt <= now);
  matchBy(
    'upcoming',
    (window, { startAt, endAt }) => window.startAt < endAt && window.endAt > startAt,
  );
  matchBy('upcoming', () => true);
  return matches;
}

function getMissionChanges(
  mission: Mission,
  window: MissionWindow | undefined,
  now: Date,
): Partial<Mission> {
  if (getStatus(mission, now) === 'upcoming') return window ?? { isCancelled: true };
  return window ? { endAt: window.endAt, offsetC: window.offsetC } : { endAt: now };
}

/** Whoever opted out of another mission of the same event stays out, as after a late extension. */
async function createMission(
  db: Database,
  supplierEventId: string,
  window: MissionWindow,
): Promise<void> {
  const id = nanoid();
  await db
    .insertInto('missions')
    .values({ ...window, id, supplierEventId })
    .execute();
  await sql`
    insert into mission_participations (user_id, mission_id, opted_out)
    select distinct user_id, ${id}, true
    from mission_participations join missions on missions.id = mission_id
    where supplier_event_id = ${supplierEventId} and opted_out
  `.execute(db);
}

async function replaceMissions(
  db: Database,
  { id, windows }: SupplierEvent,
  now: Date,
): Promise<SupplierEventResult> {
  const missions = await db
    .selectFrom('missions')
    .selectAll()
    .where('supplierEventId', '=', id)
    .orderBy('startAt')
    .execute();
  const openMissions = missions.filter(mission => getStatus(mission, now) !== 'ended');
  const matches = matchWindows(openMissions, windows, now);
  for (const mission of openMissions) {
    await db
      .updateTable('missions')
      .set({ ...getMissionChanges(mission, matches.get(mission), now), isPublished: false })
      .where('id', '=', mission.id)
      .execute();
  }
  const matchedWindows = new Set(matches.values());
  for (const window of windows) {
    if (!matchedWindows.has(window)) await createMission(db, id, window);
  }
  return openMissions.length + windows.length > 0 ? 'applied' : 'no_missions';
}

/**
 * Creates, changes or cancels an event's missions. It only writes rows, so any process can call it:
 * a replica's engine acts on them within a second. Throws `ApiError`, changing nothing, if a window
 * is outside `MISSION_LIMITS`.
 */
export function applySupplierEvent(
  db: Database,
  event: SupplierEvent,
  now: Date,
): Promise<SupplierEventResult> {
  return runTransaction(db, async transaction => {
    await acquireLock(transaction, MISSION_ENGINE_NAME);
    const known = await transaction.db
      .selectFrom('supplierEvents')
      .selectAll()
      .where('id', '=', event.id)
      .executeTakeFirst();
    if (known?.isCancelled) return 'already_cancelled';
    const isCancelled = event.operation === 'cancel';
    if (known && !isCancelled && isOutdated(event, known)) return 'outdated';

    const version = {
      modifiedAt: event.modifiedAt ?? known?.modifiedAt ?? null,
      contentHash: event.contentHash ?? known?.contentHash ?? null,
      isCancelled,
      receivedAt: now,
    };
    await transaction.db
      .insertInto('supplierEvents')
      .values({ ...version, id: event.id })
      .onConflict(conflict => conflict.column('id').doUpdateSet(version))
      .execute();
    if (event.contentHash && event.contentHash === known?.contentHash) return 'unchanged';

    validateWindows(event.windows, now);
    return replaceMissions(transaction.db, event, now);
  });
}

export async function pruneSupplierEvents(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('missions')
    .where('endAt', '<', addMilliseconds(now, -MISSION_RETENTION_MS))
    .where('phase', '=', 'ended')
    .where('userCursor', 'is', null)
    .execute();
  await db
    .deleteFrom('supplierEvents')
    .where('receivedAt', '<', addMilliseconds(now, -EVENT_RETENTION_MS))
    .execute();
}
