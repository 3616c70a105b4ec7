import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { accountsMigration } from './migrations/001-accounts';
import { devicesMigration } from './migrations/002-devices';
import { sharingMigration } from './migrations/003-sharing';
import { noticesMigration } from './migrations/004-notices';
import { automationMigration } from './migrations/005-automation';
import { missionsMigration } from './migrations/006-missions';
import { codesMigration } from './migrations/007-codes';

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** A released migration is never edited: a schema change adds a new entry. */
const MIGRATIONS = {
  '001-accounts': createMigration(accountsMigration),
  '002-devices': createMigration(devicesMigration),
  '003-sharing': createMigration(sharingMigration),
  '004-notices': createMigration(noticesMigration),
  '005-automation': createMigration(automationMigration),
  '006-missions': createMigration(missionsMigration),
  '007-codes': createMigration(codesMigration),
};

/** Safe when replicas start together, because the migrator holds an advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
