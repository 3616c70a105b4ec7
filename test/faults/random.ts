import { hash } from 'node:crypto';
import fc from 'fast-check';

let drawCount = 0;

/** The next value of a sequence that `TEST_SEED` determines, from 0 to `limit` - 1. */
export function drawInteger(limit: number) {
  const digest = hash('sha256', `${fc.readConfigureGlobal().seed}:${drawCount++}`, 'buffer');
  return digest.readUInt32BE() % limit;
}

export function drawItem<Item>(items: readonly Item[]) {
  return items[drawInteger(items.length)];
}
