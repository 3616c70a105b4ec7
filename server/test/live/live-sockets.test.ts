import { routes, SECOND_MS } from '@hearthbeam/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { ReplicaBus } from '../../src/db/replica-bus';
import { setUpEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';
import { connectRawSocket, createConnectPacket, openRawSocket } from './raw-socket';

const environment = setUpEnvironment();

async function expectDelivery(user: TestUser, events: unknown[]) {
  await user.call(routes.updateAccount, { body: {} });
  const event = await waitUntil('an event', () => events.pop());
  expect(event).toEqual({ type: 'invalidate', resource: 'account' });
}

test("a phone that never reads is dropped, and the user's other phone is not", async () => {
  const eventCount = 100;
  const user = await environment.signIn();
  const { events } = await user.connectLive();
  const stalled = await connectRawSocket(user.apiUrl, user.token!);
  stalled.socket.pause();
  const bus = new ReplicaBus(environment.databaseUrl, console);
  await bus.connect();
  onTestFinished(() => bus.close());

  // The events total 20 MB, of which the kernel's socket buffers hold the first few.
  const event = { type: 'invalidate', resource: 'homes', padding: 'x'.repeat(200_000) };
  for (let index = 0; index < eventCount; index++) {
    bus.openTopic('live-event').publish([[user.user.id], event]);
    await waitUntil('the other phone to receive the event', () => events.pop());
  }

  stalled.socket.resume();
  await stalled.waitForClose();
  expect(stalled.packets.length).toBeLessThan(eventCount);
});

test('a socket is closed within 10 s when its session ends without an announcement', async () => {
  const [user, otherUser] = await Promise.all([environment.signIn(), environment.signIn()]);
  const { socket } = await user.connectLive();
  const { events } = await otherUser.connectLive();
  await environment.db.deleteFrom('sessions').where('userId', '=', user.user.id).execute();
  await environment.advanceClock(10 * SECOND_MS);
  await waitUntil('the socket to close', () => socket.disconnected);
  await expectDelivery(otherUser, events);
});

test("a user's 21st socket is closed, and the first 20 stay", async () => {
  const user = await environment.signIn();
  const connections = await Promise.all(Array.from({ length: 20 }, () => user.connectLive()));
  const { socket } = await user.connectLive();
  await waitUntil('the socket to close', () => socket.disconnected);
  expect(connections.filter(connection => connection.socket.connected)).toHaveLength(20);
});

test.each([
  ['a second message', socket => socket.send('42["events"]')],
  ['a message above 1 KiB', socket => socket.send('x'.repeat(1025))],
  ['a flood of pings', socket => Array.from({ length: 1000 }, () => socket.ping())],
  ['a flood of heartbeats', socket => Array.from({ length: 1000 }, () => socket.send('3'))],
])('a phone that sends %s is dropped', async (_title, misbehave) => {
  const { apiUrl, token } = await environment.signIn();
  const { socket, waitForClose } = await connectRawSocket(apiUrl, token!);
  misbehave(socket);
  await expect(waitForClose()).resolves.toBe(true);
});

test('a connection cannot try a second token', async () => {
  const { apiUrl, token } = await environment.signIn();
  const { socket, packets, waitForClose } = await openRawSocket(apiUrl);
  socket.send(createConnectPacket('unknown'));
  await waitUntil('the refusal', () => packets.pop());
  socket.send(createConnectPacket(token));
  await waitForClose();
  expect(packets).toEqual([]);
});

test('a generated token is refused as unauthorized', async () => {
  const tokenArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(tokenArbitrary, async token => {
      const { socket, packets } = await openRawSocket(environment.apiUrl);
      socket.send(createConnectPacket(token));
      expect(await waitUntil('a reply', () => packets[0])).toBe('44{"message":"unauthorized"}');
    }),
    { numRuns: 40, examples: [['\u0000'], [undefined]] },
  );
});

test('generated packets do not disturb a signed-in phone', async () => {
  const user = await environment.signIn();
  const { events } = await user.connectLive();
  const packetArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.string({ unit: 'binary-ascii' }),
    fc
      .tuple(fc.stringMatching(/^4?[0-7](1-)?(\/a,)?\d?$/), fc.json({ maxDepth: 2 }))
      .map(parts => parts.join('')),
  );
  await Promise.all(
    fc.sample(packetArbitrary, 100).map(async packet => {
      const { socket, waitForClose } = await openRawSocket(user.apiUrl);
      socket.send(packet);
      socket.close();
      await waitForClose();
    }),
  );
  await expectDelivery(user, events);
});
