import { routes, type Share } from '@hearthbeam/contract';
import { requireUser } from '../account/users';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { runTransaction, type Transaction } from '../db/transaction';
import { lockHome } from '../homes/lock-home';
import { ApiError } from '../http/api-error';
import { deleteInvitationNotices } from './invitations';
import { listParticipantIds, requireShare, type ShareFilter } from './share-queries';

export interface MembershipDependencies {
  /** Runs once the member's access to `applianceIds` is granted or removed, in the same transaction. */
  onAccessChanged(
    transaction: Transaction,
    memberId: string,
    applianceIds: string[],
  ): Promise<void>;
}

/** An invitee no longer sees a share that is declined or revoked. */
function isReceivedBy(email: string): ShareFilter {
  return eb =>
    eb('shares.memberEmail', '=', email).and('shares.status', 'in', ['pending', 'accepted']);
}

async function grantAccess(db: Database, share: Share, userId: string): Promise<Share> {
  const acceptance = { status: 'accepted', memberId: userId } as const;
  await db.updateTable('shares').set(acceptance).where('id', '=', share.id).execute();
  await db
    .insertInto('applianceMembers')
    .values(share.applianceIds.map(applianceId => ({ applianceId, userId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return { ...share, ...acceptance };
}

/** Removes access to those of `applianceIds` that no accepted share covers, and returns their ids. */
async function removeAccess(
  db: Database,
  memberId: string,
  applianceIds: string[],
): Promise<string[]> {
  const stillSharedIds = db
    .selectFrom('shares')
    .innerJoin('shareAppliances', 'shareAppliances.shareId', 'shares.id')
    .select('shareAppliances.applianceId')
    .where(eb => eb.and({ memberId, status: 'accepted' }));
  const rows = await db
    .deleteFrom('applianceMembers')
    .where('userId', '=', memberId)
    .where('applianceId', 'in', applianceIds)
    .where('applianceId', 'not in', stillSharedIds)
    .returning('applianceId')
    .execute();
  return rows.map(row => row.applianceId);
}

export function registerMembershipRoutes(
  { api, db, clock, live }: ServerContext,
  { onAccessChanged }: MembershipDependencies,
): void {
  /** Runs `change` on the share, as it is once its home is locked, and tells both sides. */
  function changeShare<Result>(
    shareId: string,
    isVisible: ShareFilter,
    change: (transaction: Transaction, share: Share) => Promise<Result>,
  ): Promise<Result> {
    const filter: ShareFilter = eb => eb('shares.id', '=', shareId).and(isVisible(eb));
    return runTransaction(db, async transaction => {
      const { ownerId } = await requireShare(transaction.db, clock.now(), filter);
      await lockHome(transaction, ownerId);
      const userIds = await listParticipantIds(transaction.db, filter);
      transaction.afterCommit(() => live.invalidate(userIds, 'shares', 'homes'));
      return change(transaction, await requireShare(transaction.db, clock.now(), filter));
    });
  }

  async function endShare(
    transaction: Transaction,
    { id, ownerId, memberId, applianceIds }: Share,
    status: 'declined' | 'revoked',
  ): Promise<void> {
    await transaction.db.updateTable('shares').set({ status }).where('id', '=', id).execute();
    await deleteInvitationNotices(live, transaction, [{ id, ownerId }]);
    if (!memberId) return;
    const removedIds = await removeAccess(transaction.db, memberId, applianceIds);
    if (removedIds.length > 0) await onAccessChanged(transaction, memberId, removedIds);
  }

  api.handle(routes.acceptShare, async ({ userId, params }) => {
    const { email } = await requireUser(db, userId);
    return changeShare(params.id, isReceivedBy(email), async (transaction, share) => {
      if (share.status === 'expired')
        throw new ApiError(
          'expired',
          `That invitation has expired. Ask ${share.ownerName} for a new one.`,
        );
      const acceptedShare = await grantAccess(transaction.db, share, userId);
      await onAccessChanged(transaction, userId, share.applianceIds);
      return acceptedShare;
    });
  });

  api.handle(routes.declineShare, async ({ userId, params }) => {
    const { email } = await requireUser(db, userId);
    await changeShare(params.id, isReceivedBy(email), (transaction, share) =>
      endShare(transaction, share, 'declined'),
    );
    return {};
  });

  api.handle(routes.deleteShare, async ({ userId, params }) => {
    const { email } = await requireUser(db, userId);
    await changeShare(
      params.id,
      eb => eb('shares.ownerId', '=', userId).or(isReceivedBy(email)(eb)),
      (transaction, share) => endShare(transaction, share, 'revoked'),
    );
    return {};
  });
}
