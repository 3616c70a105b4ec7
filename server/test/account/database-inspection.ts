import { sql } from 'kysely';
import type { Database } from '../../src/db/database';
import type { TestEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';

/** Returns the qualified names of the tables, in any schema, with a row that contains any of `texts`. */
export async function listTablesContaining(db: Database, texts: string[]) {
  const { rows: tables } = await sql<{ name: string }>`
    select table_schema || '.' || table_name as name from information_schema.tables
    where table_schema not in ('pg_catalog', 'information_schema') order by 1
  `.execute(db);
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    const { rows } = await sql<{
      text: string;
    }>`select stored::text as text from ${sql.table(name)} stored`.execute(db);
    if (rows.some(row => texts.some(text => row.text.includes(text)))) matchingNames.push(name);
  }
  return matchingNames;
}

async function countJobs(db: Database, states: string[]) {
  const { rows } = await sql`select from pgboss.job where state::text = any(${states})`.execute(db);
  return rows.length;
}

/** Waits until no job is queued or running, and returns the number that await a retry. */
export async function waitForJobs({ db }: TestEnvironment) {
  await waitUntil(
    'the jobs to run',
    async () => (await countJobs(db, ['created', 'active'])) === 0,
  );
  return countJobs(db, ['retry']);
}

/** Skips the back-off of failed jobs, which pg-boss counts on the database's clock, and runs them. */
export async function retryFailedJobs({ db, clock }: TestEnvironment) {
  await sql`update pgboss.job set start_after = created_on where state = 'retry'`.execute(db);
  await clock.tick();
}
