/** Negative exactly when `first` precedes `second`. */
export type Comparator<Item> = (first: Item, second: Item) => number;

/** Returns the length of the prefix of `items` for which `isInPrefix` holds, by binary search. */
export function findPrefixLength<Item>(
  items: readonly Item[],
  isInPrefix: (item: Item) => boolean,
): number {
  let start = 0;
  let end = items.length;
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (isInPrefix(items[middle] as Item)) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}

/**
 * Returns the sorted `items` merged with `addedItems`, or `items` itself if there are none. An added
 * item follows those that it ties with.
 */
export function insertSorted<Item>(
  items: readonly Item[],
  addedItems: readonly Item[],
  compare: Comparator<Item>,
): readonly Item[] {
  if (addedItems.length === 0) {
    return items;
  }
  const mergedItems: Item[] = [];
  let index = 0;
  for (const addedItem of [...addedItems].sort(compare)) {
    const end = findPrefixLength(items, (item) => compare(addedItem, item) >= 0);
    for (; index < end; index += 1) {
      mergedItems.push(items[index] as Item);
    }
    mergedItems.push(addedItem);
  }
  return mergedItems.concat(items.slice(index));
}

/** Returns the sorted `items` without `removedItems`, which must be among them and tie with none. */
export function removeSorted<Item>(
  items: readonly Item[],
  removedItems: readonly Item[],
  compare: Comparator<Item>,
): readonly Item[] {
  const indexes = new Set(
    removedItems.map((removedItem) =>
      findPrefixLength(items, (item) => compare(item, removedItem) < 0),
    ),
  );
  return indexes.size === 0 ? items : items.filter((_, index) => !indexes.has(index));
}
