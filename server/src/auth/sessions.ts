import { HOUR_MS, routes } from '@hearthbeam/contract';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { ServerContext } from '../context';
import type { Tables } from '../db/tables';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { addMilliseconds } from '../runtime/clock';
import { SESSION_IDLE_TIMEOUT_MS, type Authenticator } from './authenticator';

export interface SessionService {
  /**
   * Deletes the sessions that match `filter`, with their push tokens, and returns their count. Once
   * `transaction` commits, every replica refuses their tokens and closes their live connections.
   */
  endSessions(
    transaction: Transaction,
    filter: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
  ): Promise<number>;
}

export function startSessions(
  { api, db, clock, live, tasks }: ServerContext,
  authenticator: Authenticator,
): SessionService {
  const endSessions: SessionService['endSessions'] = async (transaction, filter) => {
    const sessions = await transaction.db
      .deleteFrom('sessions')
      .where(filter)
      .returning(['id', 'userId'])
      .execute();
    const sessionIds = sessions.map(session => session.id);
    const userIds = sessions.map(session => session.userId);
    transaction.afterCommit(() => {
      authenticator.evictSessions(sessionIds);
      live.disconnectSessions(sessionIds);
      live.invalidate(userIds, 'account');
    });
    return sessions.length;
  };

  function getIdleCutoff(): Date {
    return addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS);
  }

  api.handle(routes.listSessions, async ({ userId, sessionId }) => {
    const rows = await db
      .selectFrom('sessions')
      .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', userId)
      .where('lastUsedAt', '>', getIdleCutoff())
      .orderBy(eb => eb('id', '=', sessionId), 'desc')
      .orderBy('lastUsedAt', 'desc')
      .execute();
    return {
      sessions: rows.map(row => ({
        ...row,
        current: row.id === sessionId,
        createdAt: row.createdAt.toISOString(),
        lastUsedAt: row.lastUsedAt.toISOString(),
      })),
    };
  });

  api.handle(routes.signOut, async ({ sessionId }) => {
    await runTransaction(db, transaction =>
      endSessions(transaction, eb => eb('id', '=', sessionId)),
    );
    return {};
  });

  api.handle(routes.deleteSession, async ({ userId, params }) => {
    const endedCount = await runTransaction(db, transaction =>
      endSessions(transaction, eb => eb.and({ id: params.id, userId })),
    );
    if (endedCount === 0) throw new ApiError('not_found', 'That device is already signed out.');
    return {};
  });

  tasks.add(
    'end-idle-sessions',
    () =>
      runTransaction(db, transaction =>
        endSessions(transaction, eb => eb('lastUsedAt', '<=', getIdleCutoff())),
      ),
    HOUR_MS,
  );

  return { endSessions };
}
