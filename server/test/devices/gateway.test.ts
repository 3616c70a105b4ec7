import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { connectAsync } from 'mqtt';
import { describe, expect, onTestFinished, test } from 'vitest';
import { writeCertificate } from '../operations/certificate';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';
import { createHome, postWithHeldAck, POWER_ON } from './fixtures';

const environment = setUpEnvironment();

/** A home whose hub is replaced by a plain MQTT client with the hub's credentials. */
async function createHomeWithClient(connectOptions = {}) {
  const home = await createHome(environment);
  const { id, secret } = home.hub;
  await home.hub.disconnect();
  const client = await connectAsync(
    `mqtt://127.0.0.1:${environment.replicas[0].hubPort}`,
    { clientId: id, username: id, password: secret, reconnectPeriod: 0, ...connectOptions },
    false,
  );
  onTestFinished(() => client.endAsync(true));
  const messages = [];
  client.on('message', (_topic, payload) => messages.push(JSON.parse(payload.toString())));
  const publish = (topic, body) => client.publish(`hub/${id}/${topic}`, JSON.stringify(body));

  return {
    ...home,
    client,
    publish,
    async becomeReady(up = 0) {
      await client.subscribeAsync(`hub/${id}/cmd`);
      publish('beat', { up, fw: '1.0.0' });
    },
    async answerCommand(result) {
      const posted = await home.owner.postCommand(home.appliance, POWER_ON);
      const message = await waitUntil('a cmd message', () => messages.shift());
      publish('ack', { id: message.id, result });
      return { message, command: await home.owner.waitForResult(posted) };
    },
  };
}

test.each([
  ['a wrong secret', { password: 'f'.repeat(64) }],
  ['no secret', { password: undefined }],
  ['a client id that differs from the username', { clientId: 'a'.repeat(32) }],
  ['an id that PostgreSQL cannot store', { clientId: '\u0000', username: '\u0000' }],
  ['a persistent session', { clean: false }],
  ['a will', { will: { topic: 'hub', payload: 'gone' } }],
])('a login with %s is refused', async (_title, connectOptions) => {
  await expect(createHomeWithClient(connectOptions)).rejects.toThrow(/refused|connect/i);
});

test.each([
  ['subscribes to a wildcard', ({ client }) => client.subscribe('hub/+/cmd')],
  [
    "subscribes to another hub's commands",
    ({ client }) => client.subscribe(`hub/${'a'.repeat(32)}/cmd`),
  ],
  [
    "publishes on another hub's topic",
    ({ client }) => client.publish(`hub/${'a'.repeat(32)}/ack`, '{}'),
  ],
  ['publishes a command to itself', ({ publish }) => publish('cmd', {})],
  [
    'retains a message',
    ({ client, hub }) => client.publish(`hub/${hub.id}/ack`, '{}', { retain: true }),
  ],
  ['sends a packet above 16 KB', ({ publish }) => publish('heard', 'x'.repeat(16 * 1024))],
  ['floods the gateway', ({ publish }) => Array.from({ length: 600 }, () => publish('ack', {}))],
])('a hub that %s is disconnected', async (_title, misbehave) => {
  const home = await createHomeWithClient();
  misbehave(home);
  await expect.poll(() => home.client.connected, { timeout: 5000 }).toBe(false);
});

test('a packet above 1 KB before login is refused from its header alone', async () => {
  const socket = net.connect(environment.replicas[0].hubPort, '127.0.0.1');
  const connectHeaderFor1025Bytes = [0x10, 0x81, 0x08];
  socket.resume().write(Buffer.from(connectHeaderFor1025Bytes));
  await once(socket, 'close', { signal: AbortSignal.timeout(5000) });
  expect(socket.bytesRead).toBe(0);
});

test('malformed messages are ignored', async () => {
  const home = await createHomeWithClient();
  await home.becomeReady();
  for (const topic of ['ack', 'beat', 'heard']) {
    for (const payload of ['', '{', 'null', '['.repeat(9000), '{"id":"\\u0000","fw":"\\u0000"}']) {
      home.client.publish(`hub/${home.hub.id}/${topic}`, payload);
    }
  }
  expect((await home.answerCommand('ok')).command.status).toBe('acked');
});

test('nothing is sent before both the subscription and a heartbeat', async () => {
  const { owner, hub, appliance, client } = await createHomeWithClient();
  await client.subscribeAsync(`hub/${hub.id}/cmd`);
  const params = await owner.postCommand(appliance, POWER_ON);
  await environment.clock.tick();
  expect((await owner.call(routes.getCommand, { params })).status).toBe('queued');
});

test("a message expires 7 s after it is sent, in the hub's 32-bit uptime", async () => {
  const home = await createHomeWithClient();
  await home.becomeReady(2 ** 32 - 1000);
  expect((await home.answerCommand('ok')).message.exp).toBe(6000);
  await environment.advanceClock(20 * SECOND_MS);
  expect((await home.answerCommand('ok')).message.exp).toBe(26_000);
});

describe('an ack', () => {
  test.each([
    ['duplicate', { status: 'acked' }],
    ['expired', { error: "Hub didn't respond", resultState: null }],
    ['invalid', { error: "Hub couldn't send it", resultState: null }],
    ['tx_failed', { error: "Hub couldn't send it", resultState: null }],
  ])('with the result %s settles the command as %o', async (result, expected) => {
    const home = await createHomeWithClient();
    await home.becomeReady();
    expect((await home.answerCommand(result)).command).toMatchObject(expected);
  });

  test('from another hub does not settle a command', async () => {
    const home = await createHome(environment);
    const params = await postWithHeldAck(home, POWER_ON);
    const otherHome = await createHomeWithClient();
    await otherHome.becomeReady();
    otherHome.publish('ack', { id: home.hub.transmissions[0].id, result: 'ok' });
    await otherHome.answerCommand('ok');
    expect((await home.owner.call(routes.getCommand, { params })).status).toBe('sent');
  });
});

test('a hub that never reads fails its own commands and no others', async () => {
  const home = await createHomeWithClient();
  await home.becomeReady();
  home.client.stream.unpipe().pause();
  const command = await home.owner.postCommand(home.appliance, POWER_ON);
  const { owner, appliance } = await createHome(environment);
  expect((await owner.runCommand(appliance, POWER_ON)).status).toBe('acked');
  await environment.advanceClock(10 * SECOND_MS);
  expect((await home.owner.waitForResult(command)).error).toBe("Hub didn't respond");
});

test('hubs connect over TLS, and a renewed certificate is served without a restart', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'hearthbeam-tls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const { certFile, keyFile, cert: firstCertificate } = writeCertificate(directory);
  const { hubPort } = await environment.startReplica({
    HUB_TLS_CERT_FILE: certFile,
    HUB_TLS_KEY_FILE: keyFile,
  });
  const { owner, hub, appliance } = await createHome(environment);
  const connectHub = ca => hub.connect({ url: `mqtts://127.0.0.1:${hubPort}`, hubId: hub.id, ca });
  await connectHub(firstCertificate);

  const renewedCertificate = writeCertificate(directory).cert;
  await expect(connectHub(renewedCertificate)).rejects.toThrow(/certificate/);
  await environment.advanceClock(MINUTE_MS);
  await connectHub(renewedCertificate);
  expect((await owner.runCommand(appliance, POWER_ON)).status).toBe('acked');
});
