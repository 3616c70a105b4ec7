import { COMMAND_ERRORS, DAY_MS, DURATIONS_MS, HOUR_MS, MINUTE_MS } from '@hearthbeam/contract';
import { sql, type QueryResult } from 'kysely';
import { getViewerIds } from '../appliances/queries';
import type { ServerContext } from '../context';
import { addMilliseconds } from '../runtime/clock';
import type { AnnounceSettled } from './announcer';
import type { Dispatcher } from './dispatcher';
import { COMMAND_COLUMNS, HISTORY_LENGTH, toCommand, type CommandRow } from './rows';

/** Bounds a queue that keeps moving but is filled faster than its hub can transmit. */
const MAX_QUEUE_AGE_MS = 5 * MINUTE_MS;
const RETENTION_MS = 7 * DAY_MS;
const PRUNE_PAGE_SIZE = 200;
const MAX_PRUNED_PER_PAGE = 100_000;

interface SweepDependencies {
  replicaId: string;
  dispatcher: Dispatcher;
  announceSettled: AnnounceSettled;
}

/** Fails every pending command of each hub that has missed an ack or whose queue has stalled. */
async function failStalledCommands(
  { db, clock }: ServerContext,
  announceSettled: AnnounceSettled,
): Promise<void> {
  const now = clock.now();
  const { rows } = await sql<CommandRow>`
    with queue as (
      select hub_id, min(created_at) as oldest_created_at, min(sent_at) as sent_at,
        (select last_dequeued_at from hubs where hubs.id = hub_id)
      from commands where status in ('queued', 'sent') group by hub_id
    ), stalled as (
      select hub_id from queue
      where coalesce(sent_at, greatest(oldest_created_at, last_dequeued_at))
          <= ${addMilliseconds(now, -DURATIONS_MS.ackTimeout)}
        or oldest_created_at <= ${addMilliseconds(now, -MAX_QUEUE_AGE_MS)}
    )
    update commands set status = 'failed', error = ${COMMAND_ERRORS.noResponse}
    where id = any(array(
      select id from commands
      where hub_id = any(array(select hub_id from stalled)) and status in ('queued', 'sent')
        and (sent_at is null or sent_at <= ${addMilliseconds(now, -DURATIONS_MS.ackTimeout)})
      for no key update skip locked
    ))
    returning ${sql.raw(COMMAND_COLUMNS)}
  `.execute(db);
  if (rows.length === 0) return;
  const viewerIds = await getViewerIds(
    db,
    rows.map(row => row.applianceId),
  );
  for (const row of rows) announceSettled(toCommand(row), viewerIds.get(row.applianceId) ?? []);
}

/** Finds the queues that a lost notification or a failed claim has left waiting. */
async function listWaitingHubIds({ db }: ServerContext, replicaId: string): Promise<string[]> {
  const { rows } = await sql<{ hubId: string }>`
    select hub_id from commands where status in ('queued', 'sent') group by hub_id
    having every(status = 'queued')
      and (select replica_id from hubs where hubs.id = hub_id) = ${replicaId}
  `.execute(db);
  return rows.map(row => row.hubId);
}

/** Works through the appliances in pages, so that no statement runs for long. */
async function pruneCommands({ db, clock }: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -RETENTION_MS);
  let lastApplianceId: string | null = '';
  while (lastApplianceId !== null) {
    const { rows }: QueryResult<{ id: string | null }> = await sql<{ id: string | null }>`
      with page as (
        select id from appliances where id > ${lastApplianceId} order by id limit ${PRUNE_PAGE_SIZE}
      ), deleted as (
        delete from commands where id = any(array(
          select older.id from page cross join lateral (
            select id, created_at from commands where appliance_id = page.id
            order by sequence_number desc offset ${HISTORY_LENGTH}
          ) as older
          where older.created_at < ${cutoff} limit ${MAX_PRUNED_PER_PAGE}
        ))
      )
      select max(id) as id from page
    `.execute(db);
    lastApplianceId = rows[0]?.id ?? null;
  }
}

export function startSweep(
  context: ServerContext,
  { replicaId, dispatcher, announceSettled }: SweepDependencies,
): void {
  const { bus, tasks } = context;
  const sweep = tasks.add('sweep-commands', async () => {
    await failStalledCommands(context, announceSettled);
    for (const hubId of await listWaitingHubIds(context, replicaId)) dispatcher.notifyQueued(hubId);
  });
  bus.onReconnect(() => void sweep.trigger());
  // What timed out while the server was down must not hold up, or fail, new commands.
  void sweep.trigger();
  tasks.add('prune-commands', () => pruneCommands(context), HOUR_MS);
}
