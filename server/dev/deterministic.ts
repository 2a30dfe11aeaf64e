import { createHash } from 'node:crypto';

type Seed = (string | number)[];

/** A uniformly distributed number in [0, 1) that depends only on `seed`. */
export function getFraction(...seed: Seed): number {
  return createHash('sha256').update(seed.join('|')).digest().readUInt32BE() / 2 ** 32;
}

export function pickItem<Item>(items: readonly Item[], ...seed: Seed): Item {
  return items[Math.floor(getFraction(...seed) * items.length)]!;
}

export function shuffleItems<Item>(items: readonly Item[], ...seed: Seed): Item[] {
  return items
    .map((item, index) => ({ item, rank: getFraction(...seed, index) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
