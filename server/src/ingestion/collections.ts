export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function listGroups<Item>(items: Item[], getKey: (item: Item) => unknown): [Item, ...Item[]][] {
  return [...groupBy(items, getKey).values()];
}

/** Keeps the first item with each key. */
export function deduplicateBy<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  return listGroups(items, getKey).map(([first]) => first);
}

export function* splitIntoBatches<Item>(items: Item[], batchSize: number): Generator<Item[]> {
  for (let index = 0; index < items.length; index += batchSize) yield items.slice(index, index + batchSize);
}

/** Code unit order, which does not depend on the server's locale. */
export function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** The item with the highest ranks, compared in order; the earliest item wins a tie. */
export function findBest<Item>(
  items: Item[],
  getRanks: (item: Item) => (number | boolean)[],
): Item | undefined {
  if (items.length <= 1) return items[0];
  return items
    .map((item) => ({ item, ranks: getRanks(item).map(Number) }))
    .reduce((best, candidate) => {
      const index = candidate.ranks.findIndex((rank, rankIndex) => rank !== best.ranks[rankIndex]);
      return (candidate.ranks[index] ?? 0) > (best.ranks[index] ?? 0) ? candidate : best;
    }).item;
}

export function memoizeFunction<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}
