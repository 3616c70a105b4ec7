import { acquireLock, type Transaction } from '../db/transaction';

/** Serializes changes to one owner's hubs and appliances, so that limits hold under concurrency. */
export function lockHome(transaction: Transaction, ownerId: string): Promise<void> {
  return acquireLock(transaction, `home:${ownerId}`);
}
