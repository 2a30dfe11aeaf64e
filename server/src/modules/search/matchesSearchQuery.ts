import { and, like, or, sql, type Column, type SQL } from 'drizzle-orm';
import { normalizeText } from '../../text/normalizeText.ts';
import { createTypoPattern, splitAroundMiddleLetter } from './typoPattern.ts';

/** Bounds the size of the condition. The longest words are kept, because they are the most selective. */
const MAX_WORD_COUNT = 8;
/** A shorter word matches only at the start of a word. */
const MIN_INFIX_LENGTH = 4;
const MIN_TYPO_QUERY_LENGTH = 4;

/** A word of the `normalizeText` column starts with `prefix`. A trigram index can serve both patterns. */
export function hasWordPrefix(searchText: Column, prefix: string): SQL {
  return or(like(searchText, `${prefix}%`), like(searchText, `% ${prefix}%`))!;
}

/**
 * Conditions on a `normalizeText` column, from the best match to the worst; each includes the previous one:
 * the text starts with the query; every word starts a word; every word occurs; one word has a typo.
 * Normalisation leaves only letters and digits, so nothing in `query` acts as a wildcard or an operator.
 */
export function createMatchTiers(searchText: Column, query: string): SQL[] {
  const phrase = normalizeText(query);
  if (!phrase) return [];
  const words = [...new Set(phrase.split(' '))]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_WORD_COUNT);

  const startsWord = (word: string): SQL => hasWordPrefix(searchText, word);
  const containsWord = (word: string): SQL =>
    word.length < MIN_INFIX_LENGTH ? startsWord(word) : like(searchText, `%${word}%`);
  const containsAllWords = and(...words.map(containsWord))!;
  const typoConditions = words.map((word) => {
    const pattern = phrase.length < MIN_TYPO_QUERY_LENGTH ? undefined : createTypoPattern(word);
    if (!pattern) return undefined;
    const otherWords = words.filter((otherWord) => otherWord !== word);
    // Implied by the pattern, and rejects most rows at a fraction of its cost.
    const containsWordPart = or(
      ...splitAroundMiddleLetter(word).map((part) => like(searchText, `%${part}%`)),
    );
    return and(...otherWords.map(containsWord), containsWordPart, sql`${searchText} ~ ${pattern}`);
  });

  return [
    like(searchText, `${phrase}%`),
    and(...words.map(startsWord))!,
    containsAllWords,
    or(containsAllWords, ...typoConditions)!,
  ];
}

/** Every word of `query` occurs in `searchText`, in any order and with at most one typo in all. */
export function matchesSearchQuery(searchText: Column, query: string): SQL {
  return createMatchTiers(searchText, query).at(-1) ?? sql`false`;
}

/** Sort keys that put the best match first. */
export function createMatchOrder(searchText: Column, query: string): SQL[] {
  return createMatchTiers(searchText, query)
    .slice(0, -1)
    .map((tier) => sql`(${tier}) desc`);
}
