import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { routes } from '@hearthbeam/contract';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { createDatabase, dropDatabase } from '../../../dev/database';
import { SimulatedHub } from '../../../dev/hub/simulated-hub';
import { startMailbox, type Mailbox } from '../../../dev/mailbox';
import { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';
import { writeCertificate } from './certificate';

const runProgram = promisify(execFile);
const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'hearthbeam-server-')));
const certificate = writeCertificate(directory);
let mailbox: Mailbox;
let databaseUrl: string;

beforeAll(async () => {
  await runProgram('npm', ['run', 'build', '--', '--output-directory', directory]);
  mailbox = await startMailbox({ port: 0 });
});
beforeEach(async () => {
  const databaseName = `hearthbeam_test_built_${process.pid}`;
  databaseUrl = await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
});
afterAll(async () => {
  await mailbox.close();
  rmSync(directory, { recursive: true });
});

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

function createProcessOptions(settings: Record<string, string>) {
  return {
    cwd: directory,
    env: { PGPASSWORD: process.env.PGPASSWORD, HOME: process.env.HOME, ...settings },
  };
}

async function startBuiltServer() {
  const [httpPort, hubPort] = await Promise.all([findFreePort(), findFreePort()]);
  const child = spawn(
    process.execPath,
    ['main.js'],
    createProcessOptions({
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${mailbox.port}`,
      MAIL_FROM: 'Hearthbeam <hello@example.com>',
      HTTP_PORT: httpPort,
      HUB_PORT: hubPort,
      HUB_TLS_CERT_FILE: certificate.certFile,
      HUB_TLS_KEY_FILE: certificate.keyFile,
      LOG_LEVEL: 'debug',
    }),
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const server = {
    child,
    apiUrl: `http://127.0.0.1:${httpPort}`,
    hubUrl: `mqtts://127.0.0.1:${hubPort}`,
    stdout: '',
    stderr: '',
  };
  child.stdout.on('data', chunk => (server.stdout += chunk));
  child.stderr.on('data', chunk => (server.stderr += chunk));
  await waitUntil('the built server to be ready', () => {
    expect(child.exitCode, server.stderr).toBeNull();
    return fetch(`${server.apiUrl}/ready`).then(
      response => response.ok,
      () => false,
    );
  });
  return server;
}

async function signInByMail(apiUrl: string) {
  const email = 'owner@example.com';
  const client = new ApiClient(apiUrl);
  await client.call(routes.requestSignInCode, { body: { email } });
  const code = (await mailbox.waitForMessage(email)).code!;
  return {
    code,
    owner: new TestUser(
      apiUrl,
      await client.call(routes.verifySignInCode, { body: { email, code } }),
    ),
  };
}

async function pairHubOverTls(owner: TestUser, url: string) {
  const hub = new SimulatedHub();
  const { id } = await owner.call(routes.createHub, {
    body: { serial: hub.serial, fingerprint: hub.fingerprint },
  });
  await hub.connect({ url, hubId: id, ca: certificate.cert });
  onTestFinished(() => hub.disconnect());
  await waitUntil(
    'the hub to be online',
    async () => (await owner.call(routes.getHub, { params: { id } })).status === 'online',
  );
  return Object.assign(hub, { id });
}

test('the built server signs a user in through SMTP and gets a command acked over TLS', async () => {
  const server = await startBuiltServer();
  const { owner } = await signInByMail(server.apiUrl);
  const hub = await pairHubOverTls(owner, server.hubUrl);
  const command = await owner.runCommand(await owner.addAppliance(hub), {
    action: 'set',
    params: { power: true },
  });
  expect(command).toMatchObject({ status: 'acked', resultState: { power: true } });
  expect(hub.transmissions).toHaveLength(1);
});

test('SIGTERM stops it cleanly with clients connected, leaving JSON logs without secrets', async () => {
  const server = await startBuiltServer();
  const { owner, code } = await signInByMail(server.apiUrl);
  const hub = await pairHubOverTls(owner, server.hubUrl);
  await owner.connectLive();

  server.child.kill('SIGTERM');

  expect(await once(server.child, 'close')).toEqual([0, null]);
  for (const line of server.stdout.trim().split('\n'))
    expect(JSON.parse(line)).toHaveProperty('level');
  expect(server.stdout + server.stderr).not.toMatch(
    new RegExp(`\\b${code}\\b|${owner.token}|${hub.secret}`),
  );
});

test('replicas that start together on an empty database share it', async () => {
  const [first, second] = await Promise.all([startBuiltServer(), startBuiltServer()]);
  const { owner } = await signInByMail(first.apiUrl);
  expect(await new ApiClient(second.apiUrl, owner.token).call(routes.getAccount)).toEqual(
    owner.user,
  );
});

test('it exits with the list of missing settings', async () => {
  await expect(
    runProgram(process.execPath, ['main.js'], createProcessOptions({})),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      'DATABASE_URL is required\n  SMTP_URL is required\n  MAIL_FROM is required',
    ),
  });
});

test('the admin command runs beside it with only DATABASE_URL', async () => {
  const options = createProcessOptions({ DATABASE_URL: databaseUrl });
  expect(
    await runProgram(process.execPath, ['admin.js', 'missions', 'list'], options),
  ).toMatchObject({ stderr: '' });
});

test('the bundle holds no module of the phone app, dev or the tests', () => {
  const { sources } = JSON.parse(readFileSync(path.join(directory, 'main.js.map'), 'utf8'));
  const unexpectedSources = sources
    .map(source => path.relative(process.cwd(), path.resolve(directory, source)))
    .filter(
      source =>
        /node_modules\/@?react/.test(source) || !/^(node_modules|server|packages)\//.test(source),
    );
  expect(unexpectedSources).toEqual([]);
});
