/**
 * Returns `items` in their order in `previousItems`, followed by the new ones. Sorting the result
 * takes a fraction of the time of sorting `items`, because it is nearly sorted already.
 */
export function reusePreviousOrder<Item>(
  items: readonly Item[],
  previousItems: readonly Item[],
): Item[] {
  const addedItems = new Set(items);
  const keptItems = previousItems.filter((item) => addedItems.delete(item));
  return keptItems.concat(Array.from(addedItems));
}
