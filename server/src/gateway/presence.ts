import { DURATIONS_MS, SECOND_MS, type HubStatus } from '@hearthbeam/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { addMilliseconds } from '../runtime/clock';
import { createBatcher } from '../runtime/batcher';
import type { HubConnection } from './hub-connection';

/** After an outage of the server or the database, hubs get this long to report before any is offline. */
const RECOVERY_GRACE_MS = 30 * SECOND_MS;
const HEARTBEAT_DELAY_MS_PER_HUB = 0.25;
const MAX_HEARTBEAT_DELAY_MS = 500;

interface StatusChange {
  hubId: string;
  viewerIds: string[];
}

/** The owner of the `hubs` row, and the members of its appliances. */
const HUB_VIEWER_IDS = sql`array(
  select owner_id from homes where homes.id = hubs.home_id
  union
  select user_id from appliances join appliance_members on appliance_id = appliances.id
  where appliances.hub_id = hubs.id
)`;

interface Presence {
  /**
   * Stores the connection's current state. `onStored` follows, unless the connection has been
   * superseded or revoked, in which case it is closed.
   */
  storeConnection(connection: HubConnection): void;
  /** Stores a routine heartbeat. The more hubs are connected, the longer it waits to share a write. */
  storeLater(connection: HubConnection, connectionCount: number): void;
  /** Resolves when every write requested so far has ended. */
  flushConnections(): Promise<void>;
}

/** Keeps each hub's status, last heartbeat and replica in the database. */
export function startPresence(
  { db, clock, log, bus, live, tasks }: ServerContext,
  replicaId: string,
  onStored: (connection: HubConnection) => void,
): Presence {
  const unstoredConnections = new Set<HubConnection>();
  let delayTimer: NodeJS.Timeout | undefined;
  let lastWrite = Promise.resolve();
  let recoveredAt = clock.now();

  function publishStatus(changes: StatusChange[], status: HubStatus): void {
    for (const { hubId, viewerIds } of changes) {
      live.publish(viewerIds, { type: 'hubStatus', hubId, status });
    }
  }

  async function updateHubs(connections: HubConnection[]): Promise<boolean[]> {
    const reports = connections.map(({ login, lastBeat, isReady }) => ({
      id: login.hubId,
      epoch: login.epoch,
      firmware: lastBeat?.fw,
      seen_at: lastBeat?.receivedAt,
      is_ready: isReady,
    }));
    // Every statement that updates several hubs locks them in id order, to avoid deadlocks.
    const { rows } = await sql<StatusChange & { epoch: number }>`
      with previous as (
        select id, status from hubs where id = any(${reports.map(report => report.id)})
        order by id for no key update
      )
      update hubs set
        firmware = report.firmware,
        last_seen_at = report.seen_at,
        status = case when report.is_ready then 'online' else hubs.status end,
        replica_id = case when report.is_ready then ${replicaId} end
      from previous join json_to_recordset(${JSON.stringify(reports)}) as report(
        id text, epoch integer, firmware text, seen_at timestamptz, is_ready boolean
      ) using (id)
      where hubs.id = previous.id and hubs.epoch = report.epoch
      returning hubs.id as hub_id, hubs.epoch,
        case when hubs.status = previous.status then '{}' else ${HUB_VIEWER_IDS} end as viewer_ids
    `.execute(db);
    publishStatus(rows, 'online');
    const epochsByHubId = new Map(rows.map(row => [row.hubId, row.epoch]));
    return connections.map(({ login }) => epochsByHubId.get(login.hubId) === login.epoch);
  }

  const updateHub = createBatcher((connections: HubConnection[]) =>
    updateHubs(connections).catch((error: unknown) => {
      log.warn({ err: error }, 'Storing hub heartbeats failed');
      return [];
    }),
  );

  async function storePresence(connection: HubConnection): Promise<void> {
    unstoredConnections.delete(connection);
    const isCurrent = await updateHub(connection);
    if (isCurrent === undefined) unstoredConnections.add(connection);
    else if (isCurrent) onStored(connection);
    else connection.close();
  }

  function storeConnection(connection: HubConnection): void {
    lastWrite = storePresence(connection);
  }

  function flushConnections(): Promise<void> {
    clearTimeout(delayTimer);
    delayTimer = undefined;
    unstoredConnections.forEach(storeConnection);
    return lastWrite;
  }

  async function markSilentHubsOffline(): Promise<void> {
    const now = clock.now();
    if (!bus.isConnected || now < addMilliseconds(recoveredAt, RECOVERY_GRACE_MS)) return;
    const { rows } = await sql<StatusChange>`
      update hubs set status = 'offline'
      where id = any(array(
        select id from hubs
        where status = 'online'
          and last_seen_at <= ${addMilliseconds(now, -DURATIONS_MS.heartbeatTimeout)}
        for no key update skip locked
      ))
      returning id as hub_id, ${HUB_VIEWER_IDS} as viewer_ids
    `.execute(db);
    publishStatus(rows, 'offline');
  }

  bus.onReconnect(() => {
    recoveredAt = clock.now();
  });
  tasks.add('hub-presence', async () => {
    await flushConnections();
    await markSilentHubsOffline();
  });

  return {
    storeConnection,
    storeLater(connection, connectionCount) {
      unstoredConnections.add(connection);
      const delayMs = Math.min(
        connectionCount * HEARTBEAT_DELAY_MS_PER_HUB,
        MAX_HEARTBEAT_DELAY_MS,
      );
      delayTimer ??= setTimeout(() => void flushConnections(), delayMs);
    },
    flushConnections,
  };
}
