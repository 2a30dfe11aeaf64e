import { groupBy } from '../collections.ts';

export function listGroups<Item>(
  items: Item[],
  getKey: (item: Item) => string | number,
): [Item, ...Item[]][] {
  return [...groupBy(items, getKey).values()];
}

/** Keeps the first item with each key. */
export function deduplicateBy<Item>(items: Item[], getKey: (item: Item) => string | number): Item[] {
  return listGroups(items, getKey).map(([first]) => first);
}
