import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './database';

export interface Transaction {
  db: Database;
  /** Defers `callback`, such as a live event, until the transaction has committed. */
  afterCommit(callback: () => void): void;
}

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** Runs `work` again after a deadlock, so its effects outside the database belong in `afterCommit`. */
export async function runTransaction<Result>(
  db: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    const callbacks: (() => void)[] = [];
    try {
      const result = await db
        .transaction()
        .execute(transactionDb =>
          work({ db: transactionDb, afterCommit: callback => callbacks.push(callback) }),
        );
      for (const callback of callbacks) callback();
      return result;
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Serializes the transactions that use the same `key`, on every replica, until they end. */
export async function acquireLock(transaction: Transaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction.db);
}
