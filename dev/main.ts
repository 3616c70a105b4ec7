/** `npm run dev`. See docs/development.md. */
import { join } from 'node:path';
import { createServer } from 'vite';
import { attachBenchSocket } from './bench/bench-socket';
import { openDevDatabase } from './dev-database';
import { assertPortsAreFree, getDevDatabaseName, readDevSettings } from './dev-settings';
import { furnishHome, HISTORY_LENGTH_MS } from './home/furnished-home';
import { startStack } from './stack';
import { StartupError } from './startup-error';
import { printActivity, printWelcome } from './terminal';

const PAIRING_STEP_MS = 700;

/** Starts everything, and returns the function that stops it. */
async function startDevelopment(args: string[]): Promise<() => Promise<void>> {
  if (args.some(argument => argument !== '--reset')) {
    throw new StartupError(
      'Usage: npm run dev [-- --reset]\nSee docs/development.md for settings.',
    );
  }
  const settings = readDevSettings();
  await assertPortsAreFree(settings);
  const databaseName = getDevDatabaseName(settings);
  const database = await openDevDatabase(databaseName, args.includes('--reset'));
  const { savedHubs } = database;
  if (!savedHubs) console.log(`Furnishing a home in database ${databaseName}…`);

  const stack = await startStack({
    databaseUrl: database.url,
    appPort: settings.DEV_APP_PORT,
    apiPort: settings.DEV_API_PORT,
    hubPort: settings.DEV_HUB_PORT,
    clockOffsetMs: savedHubs ? 0 : -HISTORY_LENGTH_MS,
    pairingStepMs: PAIRING_STEP_MS,
  });
  const { bench } = stack;
  if (savedHubs) {
    const hubs = savedHubs.map(record => bench.addHub(record));
    await Promise.all(hubs.map(hub => hub.reconcileConnection()));
  } else {
    await furnishHome(stack);
  }
  const saveHubs = (): Promise<void> =>
    database.saveHubs(bench.hubs.map(hub => hub.createRecord()));
  await saveHubs();
  bench.on('snapshot', () => void saveHubs().catch(console.error));

  const vite = await createServer({
    configFile: join(import.meta.dirname, 'vite.config.ts'),
    clearScreen: false,
    server: { host: '127.0.0.1', port: settings.DEV_APP_PORT, strictPort: true },
  });
  if (!vite.httpServer) throw new Error('Vite is in middleware mode and has no HTTP server');
  const closeBenchSocket = attachBenchSocket(vite.httpServer, stack);
  await vite.listen();
  printWelcome(stack);
  printActivity(stack);

  return async () => {
    closeBenchSocket();
    await Promise.all([vite.close(), stack.close()]);
    await database.close();
  };
}

try {
  const stopDevelopment = await startDevelopment(process.argv.slice(2));
  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await stopDevelopment();
  process.exit(0);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
