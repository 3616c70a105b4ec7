import pg from 'pg';
import type { HubRecord } from './bench/bench-hub';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './database';
import { StartupError } from './startup-error';

/** The server's database, which also holds the bench's hubs so that neither outlives the other. */
export interface DevDatabase {
  url: string;
  /** True when the database had no tables before this run. */
  wasEmpty: boolean;
  /** Undefined until the first `saveHubs`, which marks the database as furnished. */
  savedHubs: HubRecord[] | undefined;
  saveHubs(hubs: HubRecord[]): Promise<void>;
  close(): Promise<void>;
}

function rejectWithAdvice(error: NodeJS.ErrnoException): never {
  throw new StartupError(
    `Cannot use PostgreSQL (${error.message || error.code}).\n` +
      'Start your PostgreSQL server, or name one with a user that may create databases:\n' +
      '  DATABASE_URL=postgresql://user:password@localhost:5432 npm run dev',
  );
}

/** Connects exclusively, and refuses a database that `npm run dev` did not create. */
async function connectDevDatabase(name: string): Promise<DevDatabase> {
  const url = getDatabaseUrl(name);
  // One connection that is never idled out, because it holds the advisory lock.
  const pool = new pg.Pool({ connectionString: url, max: 1, idleTimeoutMillis: 0 });
  pool.on('error', error => console.error(`Lost the connection to PostgreSQL: ${error.message}`));

  const status = await pool
    .query<{ hasLock: boolean; hasTables: boolean; hasBenchState: boolean }>(
      `select pg_try_advisory_lock(hashtext('dev stack')) as "hasLock",
         exists (select from pg_stat_user_tables) as "hasTables",
         to_regclass('bench.state') is not null as "hasBenchState"`,
    )
    .catch(rejectWithAdvice);
  if (!status.rows[0]?.hasLock) {
    throw new StartupError(
      `Another "npm run dev" is using database ${name}. Stop it, or name another database in DATABASE_URL.`,
    );
  }
  const { hasTables, hasBenchState } = status.rows[0];
  if (hasTables && !hasBenchState) {
    throw new StartupError(
      `Database ${name} was not created by "npm run dev". Name an empty or new database in DATABASE_URL.`,
    );
  }
  await pool.query(`
    create schema if not exists bench;
    create table if not exists bench.state (version integer primary key, hubs jsonb not null)`);
  const saved = await pool.query<{ hubs: HubRecord[] }>(
    'select hubs from bench.state where version = 1',
  );

  return {
    url,
    wasEmpty: !hasTables,
    savedHubs: saved.rows[0]?.hubs,
    async saveHubs(hubs) {
      await pool.query(
        'insert into bench.state values (1, $1) on conflict (version) do update set hubs = $1',
        [JSON.stringify(hubs)],
      );
    },
    close: () => pool.end(),
  };
}

/** Opens database `name`, recreating it if `shouldReset` or if its furnishing was interrupted. */
export async function openDevDatabase(name: string, shouldReset: boolean): Promise<DevDatabase> {
  if (await hasDatabase(name).catch(rejectWithAdvice)) {
    const database = await connectDevDatabase(name);
    if (database.wasEmpty || (database.savedHubs && !shouldReset)) return database;
    await database.close();
    await dropDatabase(name);
  }
  await createDatabase(name).catch(rejectWithAdvice);
  return connectDevDatabase(name);
}
