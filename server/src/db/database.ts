import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  db: Database;
  /** The pool under `db`, for prepared statements and pg-boss. `db.destroy()` closes it. */
  pool: pg.Pool;
}

export const CONNECTION_OPTIONS = { connectionTimeoutMillis: 5000, keepAlive: true } as const;

/** pg's `query_timeout` is no substitute: it returns the unresponsive connection to the pool. */
function createSocket(inactivityTimeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(inactivityTimeoutMs, () =>
    socket.destroy(new Error(`Connection terminated after ${inactivityTimeoutMs} ms without data`)),
  );
}

/** A query that gets no reply for `inactivityTimeoutMs` fails with its connection; 0 never does. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  inactivityTimeoutMs = 0,
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    ...CONNECTION_OPTIONS,
    stream: () => createSocket(inactivityTimeoutMs),
    // Releases the locks of a replica that freezes inside a transaction.
    idle_in_transaction_session_timeout: 15_000,
  });
  // The pool emits an idle client's error and a checked-out client emits its own. Either one ends
  // the process if it has no listener.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}

/** Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown). */
const CONNECTION_ERROR_CODE =
  /^(ECONN\w+|EPIPE|ENOENT|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;
/** pg raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConnectionError(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError && error.severity === 'FATAL') return true;
  return (
    CONNECTION_ERROR_CODE.test(error.code ?? '') || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
