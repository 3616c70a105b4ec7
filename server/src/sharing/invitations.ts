import { DAY_MS, DURATIONS_MS, LIMITS, routes, type Share } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { nanoid } from 'nanoid';
import { changeAccount } from '../account/change-account';
import { requireOwnedAppliance } from '../appliances/access';
import { consumeRateLimit } from '../auth/rate-limits';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import type { JobQueues } from '../jobs/job-queues';
import type { Mailer } from '../mail/mailer';
import { formatNames } from '../notices/format-names';
import type { NoticeService } from '../notices/types';
import { addMilliseconds } from '../runtime/clock';
import { isActiveAt, listShares, requireShare } from './share-queries';

const MAX_LISTED_NAME_COUNT = 3;

export interface InvitationDependencies {
  jobs: JobQueues;
  mailer: Mailer;
  notices: NoticeService;
}

type Invitation = Pick<Share, 'ownerId' | 'memberEmail' | 'applianceIds'>;

async function requireOwnership(
  db: Database,
  { ownerId, applianceIds }: Invitation,
): Promise<void> {
  const rows = await db
    .selectFrom('appliances')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  const ownedIds = new Set(rows.map(row => row.id));
  const otherId = applianceIds.find(id => !ownedIds.has(id));
  if (otherId) await requireOwnedAppliance(db, ownerId, otherId);
}

async function requireMemberCapacity(
  db: Database,
  now: Date,
  { applianceIds, memberEmail }: Invitation,
): Promise<void> {
  const fullAppliance = await db
    .selectFrom('shares')
    .where(isActiveAt(now))
    .innerJoin('shareAppliances', 'shareAppliances.shareId', 'shares.id')
    .innerJoin('appliances', 'appliances.id', 'shareAppliances.applianceId')
    .select('appliances.name')
    .where('appliances.id', 'in', applianceIds)
    .where('shares.memberEmail', '<>', memberEmail)
    .groupBy('appliances.id')
    .having(sql`count(distinct shares.member_email)`, '>=', LIMITS.membersPerAppliance)
    .executeTakeFirst();
  if (fullAppliance)
    throw new ApiError(
      'limit_reached',
      `${fullAppliance.name} is already shared with ${LIMITS.membersPerAppliance} people. Revoke someone's access first.`,
      'applianceIds',
    );
}

/** Returns the share's id. Repeating a pending invitation renews it instead of adding another. */
async function storeInvitation(
  db: Database,
  now: Date,
  { ownerId, memberEmail, applianceIds }: Invitation,
): Promise<string> {
  const earlierShares = await listShares(db, now, eb =>
    eb.and({ 'shares.ownerId': ownerId, memberEmail }).and(isActiveAt(now)(eb)),
  );
  const acceptedIds = new Set(
    earlierShares.filter(share => share.status === 'accepted').flatMap(share => share.applianceIds),
  );
  if (applianceIds.every(id => acceptedIds.has(id)))
    throw new ApiError('conflict', 'This person already has access.', 'memberEmail');

  const invitedIds = new Set(applianceIds);
  const repeatedShare = earlierShares.find(
    share =>
      share.applianceIds.length === invitedIds.size &&
      share.applianceIds.every(id => invitedIds.has(id)),
  );
  const expiresAt = addMilliseconds(now, DURATIONS_MS.invitationLifetime);
  if (repeatedShare) {
    await db.updateTable('shares').set({ expiresAt }).where('id', '=', repeatedShare.id).execute();
    return repeatedShare.id;
  }

  const shareId = nanoid();
  await db
    .insertInto('shares')
    .values({ id: shareId, ownerId, memberEmail, status: 'pending', createdAt: now, expiresAt })
    .execute();
  await db
    .insertInto('shareAppliances')
    .values(applianceIds.map(applianceId => ({ shareId, applianceId })))
    .execute();
  return shareId;
}

/** Names the owner's address too, because anyone can choose any display name. */
function describeInvitation({ ownerName, ownerEmail, applianceNames }: Share): string {
  return `${ownerName} (${ownerEmail}) invited you to control ${formatNames(applianceNames, MAX_LISTED_NAME_COUNT)}.`;
}

/** Also cancels the notices' pushes that have not been delivered. */
export async function deleteInvitationNotices(
  live: ServerContext['live'],
  transaction: Transaction,
  shares: readonly Pick<Share, 'id' | 'ownerId'>[],
): Promise<void> {
  if (shares.length === 0) return;
  const ownerIds = shares.map(share => share.ownerId);
  const shareIds = shares.map(share => share.id);
  const notices = await transaction.db
    .deleteFrom('notices')
    .where('senderId', 'in', ownerIds)
    .where('deduplicationKey', 'in', shareIds)
    .returning('userId')
    .execute();
  const userIds = notices.map(notice => notice.userId);
  transaction.afterCommit(() => live.invalidate(userIds, 'notices'));
}

export function registerInvitationRoute(
  { api, db, clock, live }: ServerContext,
  { jobs, mailer, notices }: InvitationDependencies,
): void {
  async function sendInvitationMail(shareId: string): Promise<void> {
    const [share] = await listShares(db, clock.now(), eb => eb('shares.id', '=', shareId));
    if (share?.status !== 'pending') return;
    await mailer.sendMail({
      to: share.memberEmail,
      subject: `${share.ownerName} invited you to Hearthbeam`,
      text: [
        describeInvitation(share),
        `To accept, open the Hearthbeam app, sign in as ${share.memberEmail} and tap the bell on Home. The invitation lasts ${DURATIONS_MS.invitationLifetime / DAY_MS} days.`,
        "If you don't know this person, you can ignore this e-mail.",
      ].join('\n\n'),
    });
  }

  /** An invitee without an account gets only the mail, and finds the invitation after signing in. */
  async function notifyInvitee(transaction: Transaction, share: Share): Promise<void> {
    const invitee = await transaction.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', share.memberEmail)
      .executeTakeFirst();
    if (!invitee) return;
    await notices.createNotices(transaction, [
      {
        userId: invitee.id,
        senderId: share.ownerId,
        deduplicationKey: share.id,
        topic: 'invitations',
        title: 'New invitation',
        body: describeInvitation(share),
        link: 'inbox',
        staleAt: new Date(share.expiresAt),
      },
    ]);
    transaction.afterCommit(() => live.invalidate([invitee.id], 'shares'));
  }

  const mailQueue = jobs.openQueue<{ shareId: string }>('invitation-mail', batch =>
    Promise.allSettled(batch.map(({ shareId }) => sendInvitationMail(shareId))),
  );

  api.handle(routes.createShare, ({ userId, body }) =>
    changeAccount(db, userId, async (transaction, owner) => {
      if (body.memberEmail === owner.email)
        throw new ApiError(
          'invalid_input',
          "That's your own address. Enter someone else's.",
          'memberEmail',
        );
      const invitation = { ...body, ownerId: userId };
      const now = clock.now();
      await requireOwnership(transaction.db, invitation);
      await requireMemberCapacity(transaction.db, now, invitation);
      await consumeRateLimit(transaction.db, now, { name: 'invitationsPerUser', subject: userId });
      const shareId = await storeInvitation(transaction.db, now, invitation);
      const share = await requireShare(transaction.db, now, eb => eb('shares.id', '=', shareId));
      await mailQueue.addJobs(transaction, [{ shareId }]);
      await notifyInvitee(transaction, share);
      transaction.afterCommit(() => live.invalidate([userId], 'shares'));
      return share;
    }),
  );
}
