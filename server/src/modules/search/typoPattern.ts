const MIN_WORD_LENGTH = 3;
/** A shorter word with a typo starts too many unrelated words, so it must match a whole word. */
const MIN_PREFIX_LENGTH = 5;
const MAX_WORD_LENGTH = 24;

/**
 * A regular expression for the words that differ from the normalised `word` by one missing, extra, wrong or
 * transposed letter. Returns undefined for a word that must match exactly: a very short or long one, or a number.
 */
export function createTypoPattern(word: string): string | undefined {
  const letters = [...word];
  if (letters.length < MIN_WORD_LENGTH || letters.length > MAX_WORD_LENGTH || /^\d+$/.test(word))
    return undefined;

  const replaceLetters = (index: number, count: number, replacement: string): string =>
    [...letters.slice(0, index), replacement, ...letters.slice(index + count)].join('');
  const variants = letters.flatMap((letter, index) => [
    replaceLetters(index, 0, '.'),
    replaceLetters(index, 1, ''),
    replaceLetters(index, 1, '[^ ]'),
    replaceLetters(index, 2, `${letters[index + 1] ?? ''}${letter}`),
  ]);
  const wordEnd = letters.length < MIN_PREFIX_LENGTH ? '( |$)' : '';
  return `(^| )(${[...new Set(variants)].join('|')})${wordEnd}`;
}

/** The letters before and after the middle one. A typo affects two adjacent letters at most, so it leaves one part intact. */
export function splitAroundMiddleLetter(word: string): string[] {
  const letters = [...word];
  const middleIndex = Math.floor(letters.length / 2);
  return [letters.slice(0, middleIndex).join(''), letters.slice(middleIndex + 1).join('')];
}
