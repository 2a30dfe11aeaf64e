import { getBundledEntries, type PlaceEntry } from './placeEntries.ts';

const INDEX_KEY_LENGTH = 2;

let entriesByWordStart: Map<string, PlaceEntry[]> | undefined;

function indexEntries(entries: PlaceEntry[]): Map<string, PlaceEntry[]> {
  const index = new Map<string, PlaceEntry[]>();
  for (const entry of entries) {
    for (const key of new Set(entry.words.split(' ').map((word) => word.slice(0, INDEX_KEY_LENGTH)))) {
      if (!index.has(key)) index.set(key, []);
      index.get(key)!.push(entry);
    }
  }
  return index;
}

/** A superset of the bundled entries that have a word starting with the first word of `queryKey`. */
export function findCandidateEntries(queryKey: string): PlaceEntry[] {
  const key = queryKey.slice(0, INDEX_KEY_LENGTH).trim();
  if (key.length < INDEX_KEY_LENGTH) return getBundledEntries();
  entriesByWordStart ??= indexEntries(getBundledEntries());
  return entriesByWordStart.get(key) ?? [];
}
