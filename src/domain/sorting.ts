export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

// Both sorts leave the ordering of distinct keys to the engine. Without a JIT compiler, calling a
// comparator for every pair costs several times as much.

function flattenGroups<Item, Key>(
  groups: Map<Key, Item[]>,
  sortedKeys: Iterable<Key>,
  getId: (item: Item) => number,
): Item[] {
  const compareIds = (first: Item, second: Item): number => getId(first) - getId(second);
  const items: Item[] = [];
  for (const key of sortedKeys) {
    const group = groups.get(key) ?? [];
    if (group.length > 1) group.sort(compareIds);
    for (const item of group) items.push(item);
  }
  return items;
}

/** Ascending by key, then by id. */
export function sortByNumber<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => number,
  getId: (item: Item) => number,
): Item[] {
  const groups = groupByKey(items, getKey);
  return flattenGroups(groups, Float64Array.from(groups.keys()).sort(), getId);
}

/** Ascending by the code units of the key, then by id. */
export function sortByText<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
  getId: (item: Item) => number,
): Item[] {
  const groups = groupByKey(items, getKey);
  return flattenGroups(groups, [...groups.keys()].sort(), getId);
}
