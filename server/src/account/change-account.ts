import type { User } from '@hearthbeam/contract';
import type { Database } from '../db/database';
import { runTransaction, type Transaction } from '../db/transaction';
import { lockHome } from '../homes/lock-home';
import { requireUser } from './users';

/** Runs `work` under the lock of the user's home, so that it cannot overlap the account's deletion. */
export function changeAccount<Result>(
  db: Database,
  userId: string,
  work: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async transaction => {
    await lockHome(transaction, userId);
    return work(transaction, await requireUser(transaction.db, userId));
  });
}
