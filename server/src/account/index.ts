import { NOTICE_TOPICS, routes } from '@hearthbeam/contract';
import { findTimeZone } from '@hearthbeam/contract/next-run';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { isActiveAt, listParticipantIds } from '../sharing/share-queries';
import { changeAccount } from './change-account';
import { deleteAccount, type DeletionDependencies } from './delete-account';
import { requireUser } from './users';

interface AccountDependencies extends DeletionDependencies {
  /** Runs once the new zone is stored, in the same transaction. */
  onTimeZoneChanged(transaction: Transaction, ownerId: string): Promise<void>;
}

export function registerAccountRoutes(
  { api, db, clock, live }: ServerContext,
  dependencies: AccountDependencies,
): void {
  api.handle(routes.getAccount, ({ userId }) => requireUser(db, userId));

  api.handle(routes.updateAccount, ({ userId, body }) =>
    changeAccount(db, userId, async (transaction, user) => {
      const displayName = body.displayName ?? user.displayName;
      const timeZone = body.timeZone ? findTimeZone(body.timeZone) : user.timeZone;
      if (!timeZone)
        throw new ApiError('invalid_input', 'Choose a time zone from the list.', 'timeZone');
      const noticeSettings = { ...user.noticeSettings, ...body.noticeSettings };
      const mutedNoticeTopics = NOTICE_TOPICS.filter(topic => !noticeSettings[topic]);

      await transaction.db
        .updateTable('users')
        .set({ displayName, timeZone, mutedNoticeTopics })
        .where('id', '=', userId)
        .execute();
      transaction.afterCommit(() => live.invalidate([userId], 'account'));
      if (timeZone !== user.timeZone) await dependencies.onTimeZoneChanged(transaction, userId);
      if (timeZone !== user.timeZone || displayName !== user.displayName) {
        const participantIds = await listParticipantIds(transaction.db, eb =>
          eb('shares.ownerId', '=', userId).and(isActiveAt(clock.now())(eb)),
        );
        transaction.afterCommit(() =>
          live.invalidate([userId, ...participantIds], 'homes', 'shares'),
        );
      }
      return { ...user, displayName, timeZone, noticeSettings };
    }),
  );

  api.handle(routes.deleteAccount, async ({ userId }) => {
    await changeAccount(db, userId, (transaction, user) =>
      deleteAccount(transaction, user, dependencies),
    );
    return {};
  });
}
