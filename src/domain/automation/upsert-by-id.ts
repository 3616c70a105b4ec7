/** Replaces the element with the id of `item`, or appends `item` if there is none. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(existing => (existing.id === item.id ? item : existing))
    : [...items, item];
}
