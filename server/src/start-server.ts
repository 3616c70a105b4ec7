import type { ServerContext } from './context';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { ReplicaBus } from './db/replica-bus';
import { createApi } from './http/api';
import { createHttpServer } from './http/http-server';
import { createLiveEvents } from './live/live-events';
import type { PushSender } from './notices/types';
import type { Clock } from './runtime/clock';
import { createPeriodicTasks } from './runtime/periodic-tasks';
import type { Settings } from './settings';
import { createAuthenticator } from './auth/authenticator';

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  pushSender: PushSender;
}

export interface RunningServer {
  apiUrl: string;
  hubPort: number;
  close(): Promise<void>;
}

/** Builds every feature, connects them to each other, and starts listening. */
export async function startServer({ settings, clock }: ServerOptions): Promise<RunningServer> {
  const http = createHttpServer(settings);
  const { log } = http;
  const { db, pool } = connectDatabase(settings.DATABASE_URL, error =>
    log.warn({ err: error }, 'Database connection failed'),
  );
  await migrateDatabase(db);
  const bus = new ReplicaBus(settings.DATABASE_URL, log);
  await bus.connect();
  const tasks = createPeriodicTasks(clock, log);
  const authenticator = createAuthenticator({ db, clock, bus });
  const api = createApi(http, authenticator.authenticate);
  const live = createLiveEvents(http, bus, authenticator.authenticate);
  const context: ServerContext = { settings, clock, log, db, pool, api, bus, live, tasks };

  const apiUrl = await http.listen({ host: settings.HTTP_HOST, port: settings.HTTP_PORT });
  return {
    apiUrl,
    hubPort: context.settings.HUB_PORT,
    async close() {
      await http.close();
      await tasks.stop();
      await bus.close();
      await db.destroy();
    },
  };
}
