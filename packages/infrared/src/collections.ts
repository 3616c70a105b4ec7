import { groupBy } from '@hearthbeam/contract';

/** Keeps the first item of each key. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...groupBy(items, getKey).values()].map(([first]) => first);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
