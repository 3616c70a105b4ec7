import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 10;

/** Polls `getValue` until it is truthy, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
): Promise<Exclude<Value, false | null | undefined>> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value as Exclude<Value, false | null | undefined>;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
