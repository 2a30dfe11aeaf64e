import { distance } from 'fastest-levenshtein';
import { normalizeText } from '../../text/normalizeText.ts';

const MIN_STEM_LENGTH = 4;
const MIN_TYPO_WORD_LENGTH = 7;
const MAX_COMPOUND_WORD_COUNT = 3;
/** Turkish possessive, case and plural endings, after normalisation. */
const INFLECTION = /^(l[ae]r)?([sny]?[iu]n?|[ny]?[ae]|n?[dt][ae]n?|s)?$/;

export function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(splitWords(words));
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Equal, inflected (`macera`, `macerasi`) or, for a long word, one typo apart. */
function areWordsEquivalent(first: string, second: string): boolean {
  if (first === second) return true;
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length < MIN_STEM_LENGTH || /\d/.test(shorter)) return false;
  if (longer.startsWith(shorter) && INFLECTION.test(longer.slice(shorter.length))) return true;
  return shorter.length >= MIN_TYPO_WORD_LENGTH && distance(shorter, longer) <= 1;
}

export function findUnsharedWords(words: string[], otherWords: string[]): string[] {
  return words.filter((word) => !otherWords.some((otherWord) => areWordsEquivalent(word, otherWord)));
}

/** Joins adjacent words that `otherWords` spells as one: `dream park` becomes `dreampark`. */
export function joinCompounds(words: string[], otherWords: string[]): string[] {
  const joinedWords: string[] = [];
  for (let index = 0; index < words.length;) {
    let wordCount = Math.min(MAX_COMPOUND_WORD_COUNT, words.length - index);
    while (wordCount > 1 && !otherWords.includes(words.slice(index, index + wordCount).join(''))) wordCount--;
    joinedWords.push(words.slice(index, index + wordCount).join(''));
    index += wordCount;
  }
  return joinedWords;
}
