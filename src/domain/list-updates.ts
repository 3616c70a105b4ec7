/** Replaces the element with the id of `item`, or appends `item` if there is none. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(existing => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

/** Returns `loaded` with unchanged items keeping their identity, so their rows do not re-render. */
export function reconcileById<Item extends { id: string }>(
  current: readonly Item[],
  loaded: readonly Item[],
): Item[] {
  const knownItems = new Map(current.map(item => [item.id, item]));
  return loaded.map(item => {
    const known = knownItems.get(item.id);
    return known && JSON.stringify(known) === JSON.stringify(item) ? known : item;
  });
}
