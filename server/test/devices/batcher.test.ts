import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBatcher } from '../../src/runtime/batcher';

test('each item runs once, in order, and gets its own result', async () => {
  const groupSizes = fc.array(fc.nat(300), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(groupSizes, fc.constantFrom(1, 2), async (sizes, maxConcurrency) => {
      const startedItems = [];
      const negate = createBatcher(async (items: number[]) => {
        startedItems.push(...items);
        await setImmediate();
        return items.map(item => -item);
      }, maxConcurrency);
      const calls = [];
      for (const size of sizes) {
        for (let count = 0; count < size; count++) calls.push(negate(calls.length));
        await setImmediate();
      }
      expect(await Promise.all(calls)).toEqual(calls.map((_, index) => -index));
      expect(startedItems).toEqual([...calls.keys()]);
    }),
  );
});

test('a failed batch rejects only its own items', async () => {
  const run = createBatcher(async (items: string[]) => {
    if (items.includes('invalid')) throw new Error('Batch failed');
    return items;
  });
  await expect(run('invalid')).rejects.toThrow('Batch failed');
  expect(await run('valid')).toBe('valid');
});
