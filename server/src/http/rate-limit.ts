import { SECOND_MS } from '@hearthbeam/contract';
import type { Clock } from '../runtime/clock';

const WINDOW_MS = 10 * SECOND_MS;

/** Adds `amount` to the total of `key`, or returns false if that would exceed the limit. */
type TryConsume = (key: string, amount: number) => boolean;

/** A limit per key and per window of 10 s, counted in this replica's memory. */
export function createRateLimit(clock: Clock, maxTotal: number): TryConsume {
  const totalsByKey = new Map<string, number>();
  let windowStartMs = 0;

  return (key, amount) => {
    const nowMs = clock.now().getTime();
    // The absolute value also ends the window when the system clock is set back.
    if (Math.abs(nowMs - windowStartMs) >= WINDOW_MS) {
      windowStartMs = nowMs;
      totalsByKey.clear();
    }
    const total = (totalsByKey.get(key) ?? 0) + amount;
    if (total > maxTotal) return false;
    totalsByKey.set(key, total);
    return true;
  };
}
