import { DAY_MS, HOUR_MS, routes } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import { matchAny } from '../db/set-queries';
import type { Database } from '../db/database';
import type { JobQueues } from '../jobs/job-queues';
import { addMilliseconds } from '../runtime/clock';
import { convertToNotice } from './notice-rows';
import { startPushDelivery } from './push-delivery';
import type { NoticeRequest, NoticeService, PushSender } from './types';

const INBOX_SIZE = 100;
const NOTICE_RETENTION_MS = 90 * DAY_MS;

/** Skips notices whose deduplication key is taken. Returns, by stored id, whether it is muted. */
async function insertNotices(
  db: Database,
  createdAt: Date,
  notices: (NoticeRequest & { id: string })[],
): Promise<Map<string, boolean>> {
  // The row lock makes this skip a user who is being deleted, instead of failing the whole batch.
  const { rows } = await sql<{ id: string; isMuted: boolean }>`
    with inserted as (
      insert into notices
        (id, user_id, sender_id, deduplication_key, topic, title, body, link, stale_at, created_at)
      select notice.*, ${createdAt}::timestamptz
      from json_to_recordset(${JSON.stringify(notices)}) as notice (
        id text, "userId" text, "senderId" text, "deduplicationKey" text,
        topic text, title text, body text, link text, "staleAt" timestamptz
      )
      where exists (select from users where users.id = notice."userId" for key share)
      on conflict (user_id, deduplication_key) do nothing
      returning id, user_id, topic
    )
    select inserted.id, inserted.topic = any(users.muted_notice_topics) as is_muted
    from inserted join users on users.id = inserted.user_id
  `.execute(db);
  return new Map(rows.map(row => [row.id, row.isMuted]));
}

function registerInboxRoutes({ api, db, live }: ServerContext): void {
  api.handle(routes.listNotices, async ({ userId }) => {
    const rows = await db
      .selectFrom('notices')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('sequenceNumber', 'desc')
      .limit(INBOX_SIZE)
      .execute();
    return { notices: rows.map(convertToNotice) };
  });

  api.handle(routes.markNoticesRead, async ({ userId, body }) => {
    const { numUpdatedRows } = await db
      .updateTable('notices')
      .set({ read: true })
      .where(eb => eb.and({ userId, read: false }))
      .where('id', '=', matchAny(body.ids))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) live.invalidate([userId], 'notices');
    return {};
  });
}

export function startNotices(
  context: ServerContext,
  dependencies: { jobs: JobQueues; pushSender: PushSender },
): NoticeService {
  const { db, clock, live, tasks } = context;
  const { queuePushes } = startPushDelivery(context, dependencies);
  registerInboxRoutes(context);
  tasks.add(
    'prune-notices',
    () =>
      db
        .deleteFrom('notices')
        .where('createdAt', '<', addMilliseconds(clock.now(), -NOTICE_RETENTION_MS))
        .execute(),
    HOUR_MS,
  );

  return {
    async createNotices(transaction, requests) {
      if (requests.length === 0) return;
      const createdAt = clock.now();
      const notices = requests.map(request => ({ ...request, id: nanoid() }));
      const isMutedById = await insertNotices(transaction.db, createdAt, notices);
      const storedNotices = notices.filter(({ id }) => isMutedById.has(id));
      const unmutedNotices = storedNotices.filter(({ id }) => !isMutedById.get(id));
      const mutedUserIds = storedNotices
        .filter(({ id }) => isMutedById.get(id))
        .map(({ userId }) => userId);

      await queuePushes(
        transaction,
        unmutedNotices.map(({ id }) => id),
      );
      transaction.afterCommit(() => {
        live.invalidate(mutedUserIds, 'notices');
        for (const notice of unmutedNotices)
          live.publish([notice.userId], {
            type: 'notice',
            notice: convertToNotice({ ...notice, read: false, createdAt }),
          });
      });
    },
  };
}
