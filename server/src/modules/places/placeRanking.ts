import { distance as getEditDistance } from 'fastest-levenshtein';
import { LARGEST_CITY_IDS } from './cities.ts';
import type { PlaceEntry } from './placeEntries.ts';

const MATCH_SCORES = { exact: 4, prefix: 2, word: 1 };
const KIND_SCORES = { city: 3, district: 2.5, venue: 2, neighbourhood: 1.2 };
const MISSING_POINT_PENALTY = 1.2;
const PREFERRED_CITY_SCORE = 1;
const LARGEST_CITY_SCORE = 0.3;
const CHARACTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;

/** 0 when the query names only the place's district or city. */
function scoreName(nameKey: string, queryKey: string, wordPrefixes: string[]): number {
  if (nameKey === queryKey || nameKey === queryKey.replaceAll(' ', '')) return MATCH_SCORES.exact;
  if (nameKey.startsWith(queryKey) || queryKey.startsWith(`${nameKey} `)) return MATCH_SCORES.prefix;
  return wordPrefixes.some((prefix) => ` ${nameKey}`.includes(prefix)) ? MATCH_SCORES.word : 0;
}

function scorePlace({ kind, isApproximate, cityId }: PlaceEntry, preferredCityId?: number): number {
  const penalty = kind === 'neighbourhood' && isApproximate ? MISSING_POINT_PENALTY : 0;
  const sizeScore = LARGEST_CITY_IDS.includes(cityId) ? LARGEST_CITY_SCORE : 0;
  return KIND_SCORES[kind] - penalty + (cityId === preferredCityId ? PREFERRED_CITY_SCORE : sizeScore);
}

function sortByScore(matches: { entry: PlaceEntry; score: number }[]): PlaceEntry[] {
  return matches
    .sort((first, second) => second.score - first.score || first.entry.name.length - second.entry.name.length)
    .map(({ entry }) => entry);
}

/** Entries whose name, district and city together have a word starting with each query word, best first. */
export function rankEntries(entries: PlaceEntry[], queryKey: string, preferredCityId?: number): PlaceEntry[] {
  const wordPrefixes = queryKey.split(' ').map((word) => ` ${word}`);
  const joinedQuery = queryKey.replaceAll(' ', '');
  return sortByScore(
    entries
      .filter(
        ({ words, nameKeys }) =>
          wordPrefixes.every((prefix) => words.includes(prefix)) || nameKeys[0] === joinedQuery,
      )
      .flatMap((entry) => {
        const nameScore = Math.max(...entry.nameKeys.map((key) => scoreName(key, queryKey, wordPrefixes)));
        return nameScore > 0 ? [{ entry, score: nameScore + scorePlace(entry, preferredCityId) }] : [];
      }),
  );
}

/** Places with a point of their own whose name is within one or two typing errors of `queryKey`. */
export function findMisspelledEntries(entries: PlaceEntry[], queryKey: string): PlaceEntry[] {
  const allowedTypoCount = Math.min(MAX_TYPO_COUNT, Math.floor(queryKey.length / CHARACTERS_PER_TYPO));
  return sortByScore(
    entries
      .filter((entry) => !entry.isApproximate)
      .flatMap((entry) => {
        const typoCount = Math.min(...entry.nameKeys.map((key) => getEditDistance(key, queryKey)));
        return typoCount <= allowedTypoCount ? [{ entry, score: scorePlace(entry) - typoCount }] : [];
      }),
  );
}
