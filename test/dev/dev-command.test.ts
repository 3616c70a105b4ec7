import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { APPLIANCE_TYPES, routes } from '@hearthbeam/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ApiClient } from '../../dev/api-client';
import { createDatabase, dropDatabase, getDatabaseUrl, runQuery } from '../../dev/database';
import { TEST_LOGINS } from '../../dev/test-logins';

const STARTUP_TIMEOUT_MS = 55_000;
vi.setConfig({ testTimeout: 60_000 });

async function occupyPort() {
  const listener = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: String((listener.address() as AddressInfo).port),
    release: () => void listener.close(),
  };
}

function createDatabaseName() {
  return `hearthbeam_test_${randomBytes(6).toString('hex')}`;
}

async function createSettings(databaseName = createDatabaseName()) {
  const [app, api, hub] = await Promise.all([occupyPort(), occupyPort(), occupyPort()]);
  for (const { release } of [app, api, hub]) release();
  return {
    DEV_APP_PORT: app.port,
    DEV_API_PORT: api.port,
    DEV_HUB_PORT: hub.port,
    DATABASE_URL: getDatabaseUrl(databaseName),
  };
}

function runDevCommand(settings: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...args], {
    // Under Vitest's NODE_ENV, Vite would rebuild the cache that a running dev stack reads.
    env: { ...process.env, NODE_ENV: undefined, ...settings },
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  async function waitForOutput(pattern: RegExp) {
    await vi.waitFor(() => expect(output).toMatch(pattern), STARTUP_TIMEOUT_MS);
    return pattern.exec(output)!;
  }

  async function signIn(email: string) {
    const [, apiUrl] = await waitForOutput(/API: (\S+)\)/);
    const client = new ApiClient(apiUrl);
    await client.call(routes.requestSignInCode, { body: { email } });
    const [, code] = await waitForOutput(new RegExp(`code for ${email}: (\\d{6})`));
    const { token } = await client.call(routes.verifySignInCode, { body: { email, code } });
    return new ApiClient(apiUrl, token);
  }

  function interrupt() {
    child.kill('SIGINT');
    return result;
  }

  return { result, waitForOutput, signIn, interrupt };
}

describe('a running dev stack', () => {
  const databaseName = createDatabaseName();
  let settings: Awaited<ReturnType<typeof createSettings>>;
  let run: ReturnType<typeof runDevCommand>;
  let owner: ApiClient;

  beforeAll(async () => {
    settings = await createSettings(databaseName);
    run = runDevCommand(settings);
    owner = await run.signIn(TEST_LOGINS.owner);
  });

  afterAll(async () => {
    await run.interrupt();
    await dropDatabase(databaseName);
  });

  test('furnishes a home with an appliance of every type', async () => {
    const { homes } = await owner.call(routes.listHomes);
    expect(new Set(homes[0].appliances.map(({ type }) => type))).toEqual(new Set(APPLIANCE_TYPES));
  });

  test('has two past missions and an upcoming one', async () => {
    expect((await owner.call(routes.getMissions)).events).toMatchObject([
      { status: 'ended', participation: { achieved: false, reason: 'overridden' } },
      { status: 'ended', participation: { achieved: true } },
      { status: 'upcoming' },
    ]);
  });

  test('keeps its database when a second run asks to reset it', async () => {
    const second = runDevCommand(await createSettings(databaseName), ['--reset']);
    expect((await second.result).output).toContain('Another "npm run dev" is using');
    expect((await owner.call(routes.listScenes)).scenes).toHaveLength(3);
  });

  test('stops on Ctrl-C, and its hubs come back in the next run', async () => {
    expect((await run.interrupt()).exitCode).toBe(0);
    run = runDevCommand(settings);
    await run.waitForOutput(/is running/);

    const { homes } = await owner.call(routes.listHomes);
    const applianceId = homes[0].appliances.find(({ type }) => type === 'other')!.id;
    await owner.call(routes.createCommands, {
      body: {
        clientId: 'after-restart',
        targets: [{ applianceId, action: 'set', params: { power: true } }],
      },
    });
    await run.waitForOutput(/Living room hub → Fireplace: On/);
  });
});

test('a port in use is named with its setting', async () => {
  const { port, release } = await occupyPort();
  onTestFinished(release);
  expect(await runDevCommand({ ...(await createSettings()), DEV_API_PORT: port }).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`Port ${port} is in use. Free it, or set DEV_API_PORT`),
  });
});

test('an unreachable PostgreSQL gets advice and no stack trace', async () => {
  const { port, release } = await occupyPort();
  onTestFinished(release);
  const DATABASE_URL = `postgresql://127.0.0.1:${port}`;
  const { output } = await runDevCommand({ ...(await createSettings()), DATABASE_URL }).result;
  expect(output).toContain('Start your PostgreSQL server');
  expect(output).not.toMatch(/^\s+at /m);
});

test('a database that holds other tables is never reset', async () => {
  const databaseName = createDatabaseName();
  const settings = await createSettings(databaseName);
  const databaseUrl = await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  await runQuery(databaseUrl, 'create table orders as select 1 as id');

  const { output } = await runDevCommand(settings, ['--reset']).result;
  expect(output).toContain('was not created by "npm run dev"');
  expect(await runQuery(databaseUrl, 'select id from orders')).toEqual([{ id: 1 }]);
});
