import { registerAccountRoutes } from './account';
import { registerApplianceRoutes } from './appliances/routes';
import { startAuth } from './auth';
import { createAuthenticator } from './auth/authenticator';
import { startAutomation } from './automation';
import { startCodes } from './codes';
import { startCommandService } from './commands/command-service';
import type { ServerContext } from './context';
import { openDatabase } from './db/open-database';
import { ReplicaBus } from './db/replica-bus';
import type { Transaction } from './db/transaction';
import { startGateway } from './gateway/gateway';
import { registerHomeRoutes } from './homes/routes';
import { createApi } from './http/api';
import { createHttpServer } from './http/http-server';
import { registerHubRoutes } from './hubs/routes';
import { startJobQueues } from './jobs/job-queues';
import { createLiveEvents } from './live/live-events';
import { createMailer } from './mail/mailer';
import { startMissions } from './missions';
import { startNotices } from './notices';
import type { PushSender } from './notices/types';
import { registerOperationsRoutes } from './operations';
import type { Clock } from './runtime/clock';
import { createPeriodicTasks } from './runtime/periodic-tasks';
import type { Settings } from './settings';
import { startSharing } from './sharing';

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
export async function startServer({
  settings,
  clock,
  pushSender,
}: ServerOptions): Promise<RunningServer> {
  const http = createHttpServer(settings);
  const { log } = http;
  const { db, pool } = await openDatabase(settings.DATABASE_URL, error =>
    log.warn({ err: error }, 'Database connection failed'),
  );
  const bus = new ReplicaBus(settings.DATABASE_URL, log);
  await bus.connect();
  const tasks = createPeriodicTasks(clock, log);
  const authenticator = createAuthenticator({ db, clock, bus });
  const api = createApi(http, clock, authenticator.authenticate);
  const live = createLiveEvents(http, { db, clock, bus, tasks }, authenticator.authenticate);
  const context: ServerContext = { settings, clock, log, db, pool, api, bus, live, tasks };

  const jobs = await startJobQueues(context);
  const mailer = createMailer(context);
  const sessions = startAuth(context, { authenticator, jobs, mailer });
  const notices = startNotices(context, { jobs, pushSender });
  const gateway = await startGateway(context);
  const commands = startCommandService(context, { gateway });
  const codes = startCodes(context, { gateway, commands });
  const automation = startAutomation(context, { commands, notices });
  const { listDependents, onAccessChanged, onLearnedKeyDeleted, onTimeZoneChanged } = automation;
  const sharing = startSharing(context, { jobs, mailer, notices, onAccessChanged });
  startMissions(context, { commands, notices, http });

  async function onAppliancesDeleting(
    transaction: Transaction,
    applianceIds: string[],
  ): Promise<void> {
    await automation.beforeAppliancesDeleted(transaction, applianceIds);
    await sharing.releaseAppliances(transaction, applianceIds);
  }
  registerHomeRoutes(context);
  registerHubRoutes(context, { gateway, onAppliancesDeleting });
  registerApplianceRoutes(context, { onAppliancesDeleting, onLearnedKeyDeleted, listDependents });
  registerAccountRoutes(context, {
    sessions,
    sharing,
    onAppliancesDeleting,
    onTimeZoneChanged,
    revokeHubs: gateway.revokeHubs,
  });
  registerOperationsRoutes(context);

  const apiUrl = await http.listen({ host: settings.HTTP_HOST, port: settings.HTTP_PORT });
  return {
    apiUrl,
    hubPort: gateway.port,
    async close() {
      await http.close();
      await tasks.stop();
      await codes.close();
      await commands.close();
      await gateway.close();
      await jobs.close();
      await bus.close();
      await db.destroy();
    },
  };
}
