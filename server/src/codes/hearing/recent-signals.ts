import { containsPress, sumDurations } from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../../context';
import type { HubIdentity } from '../../gateway/hub-connection';

/** How long after its end a signal counts as recent. It covers the network and the batching delay. */
const RETENTION_MS = 1500;
const REPLY_TIMEOUT_MS = 2000;

interface RecentSignal {
  hubId: string;
  direction: 'sent' | 'heard';
  timings: number[];
  expiresAtMs: number;
}

/** Asks whether any hub of the home has just sent `timings`, or one of `heardByHubIds` just heard it. */
interface SignalQuery {
  homeId: string;
  timings: number[];
  heardByHubIds: string[];
}

export interface RecentSignals {
  recordSignal(hub: HubIdentity, direction: RecentSignal['direction'], timings: number[]): void;
  /** Also true when a replica does not reply, since a press of unknown origin must change nothing. */
  hasMatch(query: SignalQuery): Promise<boolean>;
}

/**
 * Each replica keeps its own hubs' signals in memory, and the others ask for them. Frames are sent
 * far more often than remotes are pressed, so sending costs no message between replicas.
 */
export function createRecentSignals(
  { db, bus, clock, tasks }: ServerContext,
  ownReplicaId: string,
): RecentSignals {
  const signalsByHome = new Map<string, RecentSignal[]>();
  const replyListeners = new Map<string, (hasMatch: boolean) => void>();
  const queryTopic = bus.openTopic<{ id: string; replicaId: string; query: SignalQuery }>(
    'signal-query',
  );
  const replyTopic = bus.openTopic<{ id: string; hasMatch: boolean }>('signal-reply');

  function listSignals(homeId: string): RecentSignal[] {
    const nowMs = clock.now().getTime();
    return signalsByHome.get(homeId)?.filter(signal => signal.expiresAtMs > nowMs) ?? [];
  }

  function hasLocalMatch({ homeId, timings, heardByHubIds }: SignalQuery): boolean {
    return listSignals(homeId).some(
      signal =>
        (signal.direction === 'sent' || heardByHubIds.includes(signal.hubId)) &&
        // Either side may have missed a part of the signal.
        (containsPress(signal.timings, timings) || containsPress(timings, signal.timings)),
    );
  }

  function queryReplica(replicaId: string, query: SignalQuery): Promise<boolean> {
    const id = nanoid();
    let timer: NodeJS.Timeout;
    return new Promise<boolean>(resolve => {
      replyListeners.set(id, resolve);
      timer = setTimeout(() => resolve(true), REPLY_TIMEOUT_MS);
      queryTopic.publish({ id, replicaId, query });
    }).finally(() => {
      clearTimeout(timer);
      replyListeners.delete(id);
    });
  }

  async function listOtherReplicaIds(homeId: string): Promise<string[]> {
    const rows = await db
      .selectFrom('hubs')
      .select('replicaId')
      .distinct()
      .where('homeId', '=', homeId)
      .where('status', '=', 'online')
      .where('replicaId', '<>', ownReplicaId)
      .execute();
    return rows.flatMap(({ replicaId }) => replicaId ?? []);
  }

  queryTopic.subscribe(({ id, replicaId, query }) => {
    if (replicaId === ownReplicaId) replyTopic.publish({ id, hasMatch: hasLocalMatch(query) });
  });
  replyTopic.subscribe(({ id, hasMatch }) => replyListeners.get(id)?.(hasMatch));
  tasks.add('prune-recent-signals', () => {
    for (const homeId of signalsByHome.keys()) {
      if (listSignals(homeId).length === 0) signalsByHome.delete(homeId);
    }
    return Promise.resolve();
  });

  return {
    recordSignal({ hubId, homeId }, direction, timings) {
      const remainingMs = direction === 'sent' ? sumDurations(timings) / 1000 : 0;
      const expiresAtMs = clock.now().getTime() + remainingMs + RETENTION_MS;
      signalsByHome.set(homeId, [
        ...listSignals(homeId),
        { hubId, direction, timings, expiresAtMs },
      ]);
    },
    async hasMatch(query) {
      if (hasLocalMatch(query)) return true;
      const replicaIds = await listOtherReplicaIds(query.homeId);
      const replies = await Promise.all(
        replicaIds.map(replicaId => queryReplica(replicaId, query)),
      );
      return replies.includes(true);
    },
  };
}
