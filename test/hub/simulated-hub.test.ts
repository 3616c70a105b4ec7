import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { Aedes } from 'aedes';
import { expect, onTestFinished, test } from 'vitest';
import { SimulatedHub } from '../../dev/hub/simulated-hub';

const FRAME = { op: 'send', exp: 7000, hz: 38_000, us: [9000, 4500, 560] };

async function connectHub() {
  const broker = await Aedes.createBroker();
  const listener = createServer(broker.handle).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const published: Record<string, unknown[]> = { ack: [], beat: [], heard: [] };
  broker.on('publish', ({ topic, payload }, client) => {
    if (client) published[topic.replace('hub/0a0b/', '')].push(JSON.parse(payload.toString()));
  });
  const clock = { nowMs: 0 };
  const hub = new SimulatedHub({ now: () => clock.nowMs });
  const { port } = listener.address() as AddressInfo;
  await hub.connect({ url: `mqtt://127.0.0.1:${port}`, hubId: '0a0b' });
  onTestFinished(async () => {
    await hub.disconnect();
    broker.close();
    listener.close();
  });
  const sendCommand = (body: object) =>
    broker.publish({ topic: 'hub/0a0b/cmd', payload: JSON.stringify(body) }, () => {});
  return { hub, clock, published, sendCommand };
}

test('the fingerprint is the first half of SHA-256 over the hex text of the secret', () => {
  const hub = new SimulatedHub({ secret: '0'.repeat(64) });
  expect(hub.fingerprint).toBe('60e05bd1b195af2f94112fa7197a5c88');
});

test('a repeated command is acknowledged twice and transmitted once', async () => {
  const { hub, published, sendCommand } = await connectHub();
  sendCommand({ id: 'a', ...FRAME });
  sendCommand({ id: 'a', ...FRAME });
  await expect
    .poll(() => published.ack)
    .toEqual([
      { id: 'a', result: 'ok' },
      { id: 'a', result: 'duplicate' },
    ]);
  expect(hub.transmissions).toMatchObject([{ id: 'a', us: FRAME.us }]);
});

test('a held ack is published only once released', async () => {
  const { hub, published, sendCommand } = await connectHub();
  hub.ackMode = 'hold';
  sendCommand({ id: 'a', ...FRAME });
  await once(hub, 'transmit');
  hub.sendHeartbeat();
  await expect.poll(() => published.beat).toHaveLength(2);
  expect(published.ack).toEqual([]);

  hub.releaseHeldAcks();
  await expect.poll(() => published.ack).toEqual([{ id: 'a', result: 'ok' }]);
});

test('a restart is acknowledged, then the hub reconnects with its uptime at zero', async () => {
  const { clock, published, sendCommand } = await connectHub();
  clock.nowMs = 5000;
  sendCommand({ id: 'a', op: 'restart', exp: 7000 });
  await expect
    .poll(() => published.beat, { timeout: 10_000 })
    .toMatchObject([{ up: 0 }, { up: 0 }]);
  expect(published.ack).toEqual([{ id: 'a', result: 'ok' }]);
});

test('a signal is split into captures at a pause of 60 ms or more', async () => {
  const { hub, published } = await connectHub();
  hub.hear([1000, 59_000, 1000, 70_000, 2000, 1000, 1000]);
  await expect
    .poll(() => published.heard)
    .toEqual([
      { up: 0, us: [1000, 59_000, 1000] },
      { up: 74, us: [2000, 1000, 1000] },
    ]);
});
