import { NOTICE_TOPICS, type User } from '@hearthbeam/contract';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';

export function convertToUser(row: Selectable<Tables['users']>): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    timeZone: row.timeZone,
    missionOptIn: row.missionOptIn,
    noticeSettings: Object.fromEntries(
      NOTICE_TOPICS.map(topic => [topic, !row.mutedNoticeTopics.includes(topic)]),
    ) as User['noticeSettings'],
    createdAt: row.createdAt.toISOString(),
  };
}

/** Refuses with `unauthorized` if the account was deleted after the request was authenticated. */
export async function requireUser(db: Database, userId: string): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!row) throw new ApiError('unauthorized', 'Sign in to continue.');
  return convertToUser(row);
}
