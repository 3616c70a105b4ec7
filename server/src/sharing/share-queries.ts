import type { Share } from '@hearthbeam/contract';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';

export type ShareFilter = (eb: ExpressionBuilder<Tables, 'shares'>) => Expression<SqlBool>;

/** Matches the shares that are accepted or can still be accepted at `now`. */
export function isActiveAt(now: Date): ShareFilter {
  return eb =>
    eb.or([
      eb('shares.status', '=', 'accepted'),
      eb('shares.status', '=', 'pending').and('shares.expiresAt', '>', now),
    ]);
}

/** Returns the shares that match `filter`, newest first. */
export async function listShares(db: Database, now: Date, filter: ShareFilter): Promise<Share[]> {
  const rows = await db
    .selectFrom('shares')
    .where(filter)
    .innerJoin('users as owners', 'owners.id', 'shares.ownerId')
    .innerJoin('shareAppliances', 'shareAppliances.shareId', 'shares.id')
    .innerJoin('appliances', 'appliances.id', 'shareAppliances.applianceId')
    .select([
      'shares.id',
      'shares.ownerId',
      'owners.displayName as ownerName',
      'owners.email as ownerEmail',
      'shares.memberEmail',
      'shares.memberId',
      'shares.status',
      'shares.expiresAt',
      sql<string[]>`array_agg(appliances.id order by appliances.sequence_number)`.as(
        'applianceIds',
      ),
      sql<string[]>`array_agg(appliances.name order by appliances.sequence_number)`.as(
        'applianceNames',
      ),
    ])
    .groupBy(['shares.id', 'owners.id'])
    .orderBy('shares.createdAt', 'desc')
    .orderBy('shares.id')
    .execute();
  return rows.map(row => ({
    ...row,
    status: row.status === 'pending' && row.expiresAt <= now ? 'expired' : row.status,
    expiresAt: row.expiresAt.toISOString(),
  }));
}

export async function requireShare(db: Database, now: Date, filter: ShareFilter): Promise<Share> {
  const [share] = await listShares(db, now, filter);
  if (!share) throw new ApiError('not_found', 'That invitation is no longer available.');
  return share;
}

/** Returns the owners of the shares that match `filter`, and the invitees who have an account. */
export async function listParticipantIds(db: Database, filter: ShareFilter): Promise<string[]> {
  const rows = await db
    .selectFrom('shares')
    .where(filter)
    .leftJoin('users', 'users.email', 'shares.memberEmail')
    .select(['shares.ownerId', 'users.id as inviteeId'])
    .execute();
  return rows.flatMap(({ ownerId, inviteeId }) => (inviteeId ? [ownerId, inviteeId] : [ownerId]));
}
