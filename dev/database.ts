import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Debian's and Homebrew's builds of libpq look for the server's socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 10_000;

/** The URL of database `name` on the server at `DATABASE_URL`, or else the one `psql` would reach. */
export function getDatabaseUrl(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) {
    const url = new URL(DATABASE_URL);
    url.pathname = `/${name}`;
    return url.href;
  }
  const host =
    PGHOST ??
    SOCKET_DIRECTORIES.find(directory => existsSync(`${directory}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgresql:///${name}?${new URLSearchParams({ host, port: PGPORT, user: PGUSER }).toString()}`;
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function runQuery(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<object[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<object>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(statement: string, values?: unknown[]): Promise<object[]> {
  return runQuery(getDatabaseUrl('postgres'), statement, values);
}

export async function hasDatabase(name: string): Promise<boolean> {
  const rows = await runMaintenanceStatement('select from pg_database where datname = $1', [name]);
  return rows.length > 0;
}

/** Creates database `name` and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  await runMaintenanceStatement(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceStatement(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}
