import { DAY_MS, HOUR_MS, routes, type User } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { requireUser } from '../account/users';
import type { ServerContext } from '../context';
import { matchAny } from '../db/set-queries';
import type { Transaction } from '../db/transaction';
import { addMilliseconds } from '../runtime/clock';
import {
  deleteInvitationNotices,
  registerInvitationRoute,
  type InvitationDependencies,
} from './invitations';
import { registerMembershipRoutes, type MembershipDependencies } from './memberships';
import { isActiveAt, listParticipantIds, listShares, type ShareFilter } from './share-queries';

/** Counts from `expiresAt`, for shares that are expired, declined or revoked. */
const ENDED_SHARE_RETENTION_MS = 30 * DAY_MS;

export interface SharingService {
  /** Call it before deleting appliances. Deletes the shares that would be left with none. */
  releaseAppliances(transaction: Transaction, applianceIds: readonly string[]): Promise<void>;
  /** Call it before deleting `user`. Deletes the shares addressed to them. */
  deleteReceivedShares(transaction: Transaction, user: User): Promise<void>;
}

export function startSharing(
  context: ServerContext,
  dependencies: InvitationDependencies & MembershipDependencies,
): SharingService {
  const { api, db, clock, live, tasks } = context;
  registerInvitationRoute(context, dependencies);
  registerMembershipRoutes(context, dependencies);

  api.handle(routes.listShares, async ({ userId }) => {
    const { email } = await requireUser(db, userId);
    const now = clock.now();
    return {
      sent: await listShares(db, now, eb => eb('shares.ownerId', '=', userId)),
      received: await listShares(db, now, eb =>
        eb('shares.memberEmail', '=', email).and(isActiveAt(now)(eb)),
      ),
    };
  });

  tasks.add(
    'prune-shares',
    () =>
      db
        .deleteFrom('shares')
        .where('status', '<>', 'accepted')
        .where('expiresAt', '<', addMilliseconds(clock.now(), -ENDED_SHARE_RETENTION_MS))
        .execute(),
    HOUR_MS,
  );

  return {
    async releaseAppliances(transaction, applianceIds) {
      const rows = await transaction.db
        .deleteFrom('shareAppliances')
        .where('applianceId', '=', matchAny(applianceIds))
        .returning('shareId')
        .execute();
      if (rows.length === 0) return;
      const isAffected: ShareFilter = eb =>
        eb('shares.id', 'in', [...new Set(rows.map(row => row.shareId))]);
      const userIds = await listParticipantIds(transaction.db, eb =>
        eb.and([isAffected(eb), isActiveAt(clock.now())(eb)]),
      );
      const deletedShares = await transaction.db
        .deleteFrom('shares')
        .where(isAffected)
        .where(sql<boolean>`not exists (select from share_appliances where share_id = shares.id)`)
        .returning(['id', 'ownerId'])
        .execute();
      await deleteInvitationNotices(live, transaction, deletedShares);
      transaction.afterCommit(() => live.invalidate(userIds, 'shares', 'homes'));
    },

    async deleteReceivedShares(transaction, { email }) {
      const isReceived: ShareFilter = eb => eb('shares.memberEmail', '=', email);
      const userIds = await listParticipantIds(transaction.db, isReceived);
      await transaction.db.deleteFrom('shares').where(isReceived).execute();
      transaction.afterCommit(() => live.invalidate(userIds, 'shares'));
    },
  };
}
