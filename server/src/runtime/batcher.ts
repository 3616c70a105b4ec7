import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Bounds the time for which one burst can delay the items that arrive during it. */
const MAX_BATCH_SIZE = 250;

interface PendingItem<Item, Result> {
  item: Item;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/**
 * Coalesces concurrent calls into calls of `runBatch`, one at a time and in order of arrival. Each
 * call resolves to the result at its item's index. A lone item waits for no timer.
 */
export function createBatcher<Item, Result>(
  runBatch: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result | undefined> {
  const pendingItems: PendingItem<Item, Result>[] = [];
  let isRunning = false;

  async function runBatches(): Promise<void> {
    isRunning = true;
    while (pendingItems.length > 0) {
      await yieldToEventLoop();
      const batch = pendingItems.splice(0, MAX_BATCH_SIZE);
      try {
        const results = await runBatch(batch.map(pending => pending.item));
        batch.forEach((pending, index) => pending.resolve(results[index]));
      } catch (error) {
        for (const pending of batch) pending.reject(error);
      }
    }
    isRunning = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      pendingItems.push({ item, resolve, reject });
      if (!isRunning) void runBatches();
    });
}
