import type { User } from '@hearthbeam/contract';
import { clearRateLimits } from '../auth/rate-limits';
import type { SessionService } from '../auth/sessions';
import type { Transaction } from '../db/transaction';
import type { SharingService } from '../sharing';

export interface DeletionDependencies {
  sessions: SessionService;
  sharing: SharingService;
  onAppliancesDeleting(transaction: Transaction, applianceIds: string[]): Promise<void>;
  /** Tells the hubs to reset, and disconnects them. */
  revokeHubs(hubIds: string[]): void;
}

/** Rows that refer to the user's id go by cascade; those that hold their address are deleted here. */
export async function deleteAccount(
  transaction: Transaction,
  user: User,
  { sessions, sharing, onAppliancesDeleting, revokeHubs }: DeletionDependencies,
): Promise<void> {
  const { db } = transaction;
  const { id: userId, email } = user;
  const hubs = await db
    .selectFrom('hubs')
    .innerJoin('homes', 'homes.id', 'hubs.homeId')
    .select('hubs.id')
    .where('homes.ownerId', '=', userId)
    .execute();
  const appliances = await db
    .selectFrom('appliances')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  const applianceIds = appliances.map(appliance => appliance.id);

  await sessions.endSessions(transaction, eb => eb('userId', '=', userId));
  if (applianceIds.length > 0) await onAppliancesDeleting(transaction, applianceIds);
  await sharing.deleteReceivedShares(transaction, user);
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await clearRateLimits(db, [userId, email]);
  await db.deleteFrom('users').where('id', '=', userId).execute();
  transaction.afterCommit(() => revokeHubs(hubs.map(hub => hub.id)));
}
