export function groupBy<Item>(items: Item[], getKey: (item: Item) => string | number): [Item, ...Item[]][] {
  const groups = new Map<string | number, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}

/** Keeps the first item with each key. */
export function deduplicateBy<Item>(items: Item[], getKey: (item: Item) => string | number): Item[] {
  return groupBy(items, getKey).map(([first]) => first);
}
