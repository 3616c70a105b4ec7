import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Debian's and Homebrew's builds of libpq look for the server's socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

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

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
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
