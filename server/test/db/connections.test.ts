import { randomBytes } from 'node:crypto';
import { SECOND_MS } from '@hearthbeam/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase, dropDatabase, runQuery } from '../../../dev/database';
import { startDatabaseProxy } from '../../../test/faults/tcp-proxy';
import { connectDatabase, isConnectionError } from '../../src/db/database';
import { ReplicaBus } from '../../src/db/replica-bus';
import { waitUntil } from '../support/wait-until';

const databaseName = `hearthbeam_test_${randomBytes(6).toString('hex')}`;
let databaseUrl: string;
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;

beforeAll(async () => {
  databaseUrl = await createDatabase(databaseName);
  proxy = await startDatabaseProxy(databaseUrl);
});
afterAll(async () => {
  await proxy.close();
  await dropDatabase(databaseName);
});

test('a pooled connection that goes silent fails as an outage, and is replaced', async () => {
  const { db } = connectDatabase(proxy.url, vi.fn(), 2 * SECOND_MS);
  onTestFinished(() => db.destroy());
  await sql`select`.execute(db);
  proxy.silenceConnections();
  await expect(sql`select`.execute(db)).rejects.toSatisfy(isConnectionError);
  await expect(sql`select`.execute(db)).resolves.toMatchObject({ rows: [{}] });
});

describe('the replica bus', () => {
  async function connectBus(url = databaseUrl) {
    const log = { warn: vi.fn(), error: vi.fn() };
    const bus = new ReplicaBus(url, log);
    await bus.connect();
    onTestFinished(() => bus.close());
    const topic = bus.openTopic('test');
    const messages = [];
    const onReconnect = vi.fn();
    topic.subscribe(message => messages.push(message));
    bus.onReconnect(onReconnect);
    return {
      bus,
      log,
      topic,
      hasSeenReconnect: () => onReconnect.mock.calls.length > 0,
      takeMessages: (count: number) =>
        waitUntil(`${count} messages`, () => messages.length >= count && messages.splice(0)),
    };
  }

  test('delivers messages of any size whole and in order', async () => {
    const [sender, receiver] = await Promise.all([connectBus(), connectBus()]);
    const textArbitrary = fc
      .tuple(fc.string({ unit: 'binary' }), fc.nat(5000))
      .map(([text, count]) => text.repeat(count));
    await fc.assert(
      fc.asyncProperty(fc.array(textArbitrary), async texts => {
        for (const text of texts) sender.topic.publish(text);
        expect(await receiver.takeMessages(texts.length)).toEqual(texts);
      }),
      { numRuns: 20, endOnFailure: true },
    );
  });

  test('keeps apart the large messages of concurrent senders', async () => {
    const [receiver, ...senders] = await Promise.all([connectBus(), connectBus(), connectBus()]);
    const texts = ['a', 'b'].map(letter => letter.repeat(500_000));
    senders.forEach((sender, index) => sender.topic.publish(texts[index]));
    expect((await receiver.takeMessages(2)).sort()).toEqual(texts);
  });

  test('logs a listener that throws, and carries on', async () => {
    const [sender, receiver] = await Promise.all([connectBus(), connectBus()]);
    for (const { topic } of [sender, receiver]) {
      topic.subscribe(() => {
        throw new Error('Listener failed');
      });
    }
    sender.topic.publish('first');
    sender.topic.publish('second');
    expect(await receiver.takeMessages(2)).toEqual(['first', 'second']);
    expect(receiver.log.error).toHaveBeenCalledTimes(2);
  });

  test.each(['', 'sender 0 {'])('ignores the foreign notification %j', async payload => {
    const [sender, receiver] = await Promise.all([connectBus(), connectBus()]);
    await runQuery(databaseUrl, "select pg_notify('hearthbeam', $1)", [payload]);
    sender.topic.publish('message');
    expect(await receiver.takeMessages(1)).toEqual(['message']);
  });

  test('replaces an idle connection that goes silent', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const receiver = await connectBus(proxy.url);
    proxy.silenceConnections();
    await waitUntil('the probe to time out', async () => {
      await vi.advanceTimersToNextTimerAsync();
      return !receiver.bus.isConnected;
    });
    await waitUntil('the reconnection', receiver.hasSeenReconnect);
    (await connectBus()).topic.publish('message');
    expect(await receiver.takeMessages(1)).toEqual(['message']);
  });

  test('discards an outbox above 32 MiB, and tells the other replicas', async () => {
    const [sender, receiver] = await Promise.all([connectBus(), connectBus()]);
    for (let index = 0; index < 32; index++) sender.topic.publish('x'.repeat(1024 * 1024));
    await waitUntil('the reconnection', receiver.hasSeenReconnect);
    sender.topic.publish('message');
    expect(await receiver.takeMessages(1)).toEqual(['message']);
  });
});
