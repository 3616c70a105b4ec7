import { routes } from '@hearthbeam/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { matchAny } from '../db/set-queries';
import { acquireLock, runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import type { JobQueues } from '../jobs/job-queues';
import { convertToNotice } from './notice-rows';
import type { PushSender } from './types';

/** One job per phone, so that a retry never repeats a push that another phone received. */
interface PushJob {
  noticeId: string;
  sessionId: string;
}

interface PushDelivery {
  queuePushes(transaction: Transaction, noticeIds: string[]): Promise<void>;
}

export function startPushDelivery(
  { api, db, clock }: ServerContext,
  { jobs, pushSender }: { jobs: JobQueues; pushSender: PushSender },
): PushDelivery {
  /** Skips a push that has gone stale or been muted, or whose session has ended. */
  async function sendPushes(batch: PushJob[]): Promise<PromiseSettledResult<void>[]> {
    const rows = await db
      .selectFrom('notices')
      .innerJoin('users', 'users.id', 'notices.userId')
      .innerJoin('sessions', 'sessions.userId', 'notices.userId')
      .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .selectAll(['notices', 'pushTokens'])
      .where('notices.id', '=', matchAny(batch.map(job => job.noticeId)))
      .where('notices.staleAt', '>', clock.now())
      .where(sql<boolean>`notices.topic <> all(users.muted_notice_topics)`)
      .execute();
    const rowsByJobKey = new Map(rows.map(row => [`${row.id}:${row.sessionId}`, row]));

    return Promise.allSettled(
      batch.map(async ({ noticeId, sessionId }) => {
        const row = rowsByJobKey.get(`${noticeId}:${sessionId}`);
        if (!row) return;
        const { platform, token, staleAt } = row;
        const result = await pushSender.sendPush(
          { platform, token },
          convertToNotice(row),
          staleAt,
        );
        if (result === 'token_invalid')
          await db.deleteFrom('pushTokens').where('token', '=', token).execute();
      }),
    );
  }

  const pushQueue = jobs.openQueue('push', sendPushes);

  api.handle(routes.registerPushToken, async ({ sessionId, body }) => {
    await runTransaction(db, async transaction => {
      await acquireLock(transaction, `push-token:${body.token}`);
      const session = await transaction.db
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sessionId)
        .forKeyShare()
        .executeTakeFirst();
      if (!session) throw new ApiError('unauthorized', 'Sign in to continue.');
      // A phone that signed out while offline must stop receiving its previous user's notices.
      await transaction.db.deleteFrom('pushTokens').where('token', '=', body.token).execute();
      await transaction.db
        .insertInto('pushTokens')
        .values({ ...body, sessionId })
        .onConflict(conflict => conflict.column('sessionId').doUpdateSet(body))
        .execute();
    });
    return {};
  });

  return {
    async queuePushes(transaction, noticeIds) {
      const pushJobs = await transaction.db
        .selectFrom('notices')
        .innerJoin('sessions', 'sessions.userId', 'notices.userId')
        .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
        .select(['notices.id as noticeId', 'pushTokens.sessionId'])
        .where('notices.id', '=', matchAny(noticeIds))
        .execute();
      await pushQueue.addJobs(transaction, pushJobs);
    },
  };
}
