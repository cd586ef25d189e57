/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function chunksOf<Item>(items: Item[], size: number): Item[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/** Cuts items that are in order wherever two neighbours are more than `gap` apart. */
export function splitAtGaps<Item>(
  items: Item[],
  valueOf: (item: Item) => number,
  gap: number,
): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  let previous = -Infinity;
  for (const item of items) {
    if (valueOf(item) - previous > gap) runs.push([item]);
    else runs.at(-1)?.push(item);
    previous = valueOf(item);
  }
  return runs;
}

/** The item with the lowest value; of equals, the first. */
export function leastBy<Item>(items: [Item, ...Item[]], valueOf: (item: Item) => number): Item {
  return items.reduce((least, item) => (valueOf(item) < valueOf(least) ? item : least));
}
