import { SECOND_MS } from '@hearthbeam/contract';
import { createPushSender } from './notices/push-sender';
import { exitWithError } from './operations/exit-with-error';
import { systemClock } from './runtime/clock';
import { parseSettings } from './settings';
import { startServer, type RunningServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

async function startFromEnvironment(): Promise<RunningServer> {
  const settings = parseSettings(process.env);
  const pushSender = createPushSender(settings, systemClock);
  return startServer({ settings, clock: systemClock, pushSender });
}

const server = await startFromEnvironment().catch((cause: unknown) =>
  exitWithError(new Error('The server could not start', { cause })),
);

await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
setTimeout(
  () => exitWithError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`),
  SHUTDOWN_TIMEOUT_MS,
);
await server.close().catch(exitWithError);
// The idle APNs connection would keep the process alive.
process.exit(0);
