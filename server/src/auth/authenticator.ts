import { DAY_MS, MINUTE_MS } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import type { Authenticate, Caller } from '../http/api';
import { createBatcher } from '../runtime/batcher';
import { addMilliseconds } from '../runtime/clock';
import { hashSecret } from './hash-secret';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_USED_RESOLUTION_MS = 5 * MINUTE_MS;
/** Bounds the cache's size, and its staleness if a replica dies before announcing a sign-out. */
const CACHE_LIFETIME_MS = MINUTE_MS;

export interface Authenticator {
  authenticate: Authenticate;
  /** Makes every replica stop accepting these sessions. Call it after their rows are deleted. */
  evictSessions(sessionIds: readonly string[]): void;
}

interface SessionCache {
  callersByToken: Map<string, Caller>;
  /** Also overrides the result of a lookup that was in flight when its session ended. */
  endedSessionIds: Set<string>;
  expiresAt: Date;
}

export function createAuthenticator({
  db,
  clock,
  bus,
}: Pick<ServerContext, 'db' | 'clock' | 'bus'>): Authenticator {
  function createCache(): SessionCache {
    return {
      callersByToken: new Map(),
      endedSessionIds: new Set(),
      expiresAt: addMilliseconds(clock.now(), CACHE_LIFETIME_MS),
    };
  }

  // Batched, so that a flood of unknown tokens occupies one pooled connection at most.
  const findSession = createBatcher(async (tokenHashes: string[]) => {
    const sessions = await db
      .selectFrom('sessions')
      .select(['id', 'userId', 'tokenHash', 'lastUsedAt'])
      .where('tokenHash', 'in', tokenHashes)
      .where('lastUsedAt', '>', addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS))
      .execute();
    const sessionsByTokenHash = new Map(sessions.map(session => [session.tokenHash, session]));
    return tokenHashes.map(tokenHash => sessionsByTokenHash.get(tokenHash));
  });

  async function loadCaller(token: string, now: Date): Promise<Caller | null> {
    const session = await findSession(hashSecret(token));
    if (!session) return null;
    if (addMilliseconds(session.lastUsedAt, LAST_USED_RESOLUTION_MS) <= now)
      await db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('id', '=', session.id)
        .execute();
    return { userId: session.userId, sessionId: session.id };
  }

  let cache = createCache();
  const sessionEndTopic = bus.openTopic<string>('session-end');
  sessionEndTopic.subscribe(sessionId => cache.endedSessionIds.add(sessionId));
  bus.onReconnect(() => {
    cache = createCache();
  });

  return {
    async authenticate(token) {
      const now = clock.now();
      // Without the bus, a sign-out on another replica would go unnoticed.
      if (!bus.isConnected) return loadCaller(token, now);
      if (cache.expiresAt <= now) cache = createCache();
      const { callersByToken, endedSessionIds } = cache;
      const caller = callersByToken.get(token) ?? (await loadCaller(token, now));
      if (!caller || endedSessionIds.has(caller.sessionId)) return null;
      callersByToken.set(token, caller);
      return caller;
    },

    evictSessions(sessionIds) {
      for (const sessionId of sessionIds) sessionEndTopic.publish(sessionId);
    },
  };
}
