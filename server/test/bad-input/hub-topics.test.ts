import { once } from 'node:events';
import net from 'node:net';
import { routes } from '@hearthbeam/contract';
import fc from 'fast-check';
import { connectAsync } from 'mqtt';
import { expect, onTestFinished, test } from 'vitest';
import { createHome, POWER_ON } from '../devices/fixtures';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';
import { createMutationArbitrary, createNestedJson } from './arbitraries';

/** Both are under the limits past which the gateway disconnects a hub. */
const MESSAGE_COUNT = 400;
const MAX_PAYLOAD_LENGTH = 16_000;

const environment = setUpEnvironment();

test.each([
  ['ack', { id: 'command.0', result: 'ok' }],
  ['beat', { up: 1000, fw: '1.0.0' }],
  ['heard', { up: 1000, us: [9000, 4500, 560, 560, 560, 1690, 560] }],
])('generated %s messages change no state and leave the gateway working', async (topic, valid) => {
  const { owner, hub, appliance } = await createHome(environment);
  await hub.disconnect();
  const client = await connectAsync(`mqtt://127.0.0.1:${environment.replicas[0].hubPort}`, {
    clientId: hub.id,
    username: hub.id,
    password: hub.secret,
    reconnectPeriod: 0,
  });
  onTestFinished(() => client.endAsync(true));
  const sendHeartbeat = (fw: string) =>
    client.publish(`hub/${hub.id}/beat`, JSON.stringify({ up: 0, fw }));
  await client.subscribeAsync(`hub/${hub.id}/cmd`);
  sendHeartbeat('first');

  const payloadArbitrary = fc.oneof(
    { arbitrary: createMutationArbitrary(valid).map(value => JSON.stringify(value)), weight: 10 },
    fc.json(),
    fc.uint8Array().map(bytes => Buffer.from(bytes)),
    fc.constant(createNestedJson(MAX_PAYLOAD_LENGTH / 2)),
  );
  for (const payload of fc.sample(payloadArbitrary, MESSAGE_COUNT))
    client.publish(`hub/${hub.id}/${topic}`, payload.slice(0, MAX_PAYLOAD_LENGTH));
  sendHeartbeat('last');
  await waitUntil(
    'the last heartbeat to be stored',
    async () => (await owner.call(routes.getHub, { params: hub })).firmware === 'last',
  );

  expect((await owner.getAppliance(appliance))!.state).toEqual(appliance.state);
  await environment.connectHub(hub);
  expect((await owner.runCommand(appliance, POWER_ON)).status).toBe('acked');
});

test('random bytes before login leave the gateway working', async () => {
  const { owner, appliance } = await createHome(environment);
  const connectHeader = [0x10, 20];
  for (const bytes of fc.sample(fc.uint8Array({ minLength: 20 }), 50)) {
    for (const header of [[], connectHeader]) {
      const socket = net.connect(environment.replicas[0].hubPort, '127.0.0.1');
      await once(socket.resume().end(Buffer.from([...header, ...bytes])), 'close');
    }
  }
  expect((await owner.runCommand(appliance, POWER_ON)).status).toBe('acked');
});
