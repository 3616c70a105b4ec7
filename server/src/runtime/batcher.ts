import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Bounds the time for which one burst can delay the items that arrive during it. */
const MAX_BATCH_SIZE = 250;
/** Fewer items than this wait for a running batch, because each batch has a fixed cost. */
const MIN_CONCURRENT_BATCH_SIZE = 16;

interface PendingItem<Item, Result> {
  item: Item;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/**
 * Coalesces concurrent calls into calls of `runBatch`, which start in order of arrival, at most
 * `maxConcurrency` at a time. Each call resolves to the result at its item's index. A lone item
 * waits for no timer.
 */
export function createBatcher<Item, Result>(
  runBatch: (items: Item[]) => Promise<Result[]>,
  maxConcurrency = 1,
): (item: Item) => Promise<Result | undefined> {
  const pendingItems: PendingItem<Item, Result>[] = [];
  let runnerCount = 0;

  async function runBatches(): Promise<void> {
    runnerCount++;
    while (pendingItems.length > 0) {
      await yieldToEventLoop();
      const batch = pendingItems.splice(0, MAX_BATCH_SIZE);
      if (batch.length === 0) break;
      try {
        const results = await runBatch(batch.map(pending => pending.item));
        batch.forEach((pending, index) => pending.resolve(results[index]));
      } catch (error) {
        for (const pending of batch) pending.reject(error);
      }
    }
    runnerCount--;
  }

  return item =>
    new Promise((resolve, reject) => {
      pendingItems.push({ item, resolve, reject });
      const minBatchSize = runnerCount === 0 ? 1 : MIN_CONCURRENT_BATCH_SIZE;
      if (runnerCount < maxConcurrency && pendingItems.length >= minBatchSize) void runBatches();
    });
}
