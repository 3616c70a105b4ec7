import { SECOND_MS } from '@hearthbeam/contract';
import { connectDatabase, type DatabaseConnection } from './database';
import { migrateDatabase } from './migrate';

/** Without it, a link that dies silently stalls a periodic task until TCP gives up. */
const INACTIVITY_TIMEOUT_MS = 30 * SECOND_MS;

/** Migrates the database without a time limit, then opens the pool that a replica serves from. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Promise<DatabaseConnection> {
  const { db } = connectDatabase(databaseUrl, onConnectionError);
  await migrateDatabase(db).finally(() => db.destroy());
  return connectDatabase(databaseUrl, onConnectionError, INACTIVITY_TIMEOUT_MS);
}
