import { Command } from 'commander';
import { createCodesCommand } from './codes/admin-command';
import { connectDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createMissionsCommand } from './missions/admin-command';
import { exitWithError } from './operations/exit-with-error';
import { parseDatabaseUrl } from './settings';

/** Connects only when a command runs, so that `--help` needs no settings. */
async function runWithDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  const { db } = connectDatabase(parseDatabaseUrl(process.env), exitWithError);
  try {
    await migrateDatabase(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

await new Command('admin')
  .description('Administer the Hearthbeam database at DATABASE_URL')
  .addCommand(createMissionsCommand(runWithDatabase))
  .addCommand(createCodesCommand(runWithDatabase))
  .parseAsync()
  .catch(exitWithError);
