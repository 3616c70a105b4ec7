import { Socket } from 'node:net';
import { expect, test, vi } from 'vitest';
import { createRequestQueue } from '../../src/http/request-queue';

/** A queue in which the caller `user` has four handlers running until `release` is called. */
function createFullQueue() {
  const runQueued = createRequestQueue();
  let release!: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  for (let index = 0; index < 4; index++) void runQueued('user', new Socket(), () => released);
  return { runQueued, release };
}

test('a request is refused when 2,000 of its caller are waiting', async () => {
  const { runQueued } = createFullQueue();
  const socket = new Socket();
  for (let index = 0; index < 2000; index++) void runQueued('user', socket, () => index);
  await expect(runQueued('user', socket, vi.fn())).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a waiting request does not run once its client has disconnected', async () => {
  const { runQueued, release } = createFullQueue();
  const socket = new Socket();
  const handler = vi.fn();
  const request = runQueued('user', socket, handler);
  socket.destroy();
  release();
  await expect(request).rejects.toThrow();
  expect(handler).not.toHaveBeenCalled();
});

test('handlers that fail free their slots', async () => {
  const runQueued = createRequestQueue();
  const runFailing = () => runQueued('user', new Socket(), () => Promise.reject(new Error()));
  await Promise.allSettled(Array.from({ length: 10 }, runFailing));
  expect(await runQueued('user', new Socket(), () => 'result')).toBe('result');
});
