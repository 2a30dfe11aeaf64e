import { createWordSet, findUnsharedWords, isNumber, joinCompounds, splitWords } from './words.ts';

export type TitleSimilarity = 'equal' | 'contained' | 'overlapping' | 'different';

export interface ParsedTitle {
  /** The words that identify the show, in title order. */
  words: string[];
  /** The first identifying word of each part between separators. */
  leadingWords: string[];
  /** The `VARIANT_WORDS` in the title, sorted and joined. */
  variant: string;
}

/** Genre labels, connectors and scheduling notes that one site adds and another omits. */
const GENERIC_WORDS = createWordSet(`
  konser konseri konserleri concert live canlı oyun oyunu tiyatro tiyatrosu müzikal müzikali müzikli musical
  gösteri gösterisi show stand up standup gecesi etkinliği bileti biletleri turnesi tour sunar presents
  kişilik çocuk matine suare özel sevgililer ve ile and with by the feat ft x i adlı
  pazartesi salı çarşamba perşembe cuma cumartesi pazar`);

/** Words that make a different product of the same name, so both titles must have them or neither. */
const VARIANT_WORDS = createWordSet(
  'tribute kombine afterparty atölyesi workshop sergisi söyleşi söyleşisi otopark kamp loca',
);

const NUMBER_WORDS = new Map(
  [
    'birinci',
    'iki ikinci ii',
    'uc ucuncu iii',
    'dort dorduncu iv',
    'bes besinci',
    'alti altinci',
    'yedi yedinci',
    'sekiz sekizinci',
    'dokuz dokuzuncu',
    'onuncu',
  ].flatMap((words, index) => words.split(' ').map((word) => [word, String(index + 1)] as const)),
);

const SEPARATOR = /[-–—|:/()"“”,·]|\s[IXx]\s|\s(?:ile|İle|with|by)\s/;
const CLOCK_TIME = /\b\d{1,2}[:.]\d{2}\b/g;

export function parseTitle(title: string, cityName: string): ParsedTitle {
  const cityWords = splitWords(cityName);
  const parts = title
    .replace(CLOCK_TIME, ' ')
    .replace(/after\s+party/i, 'afterparty')
    .split(SEPARATOR)
    .map((part) =>
      splitWords(part)
        .filter((word) => !GENERIC_WORDS.has(word) && !cityWords.includes(word))
        .map((word) => NUMBER_WORDS.get(word) ?? word),
    );
  const identifyingWords = parts.flat();
  const words = [...new Set(identifyingWords.length > 0 ? identifyingWords : splitWords(title))];
  return {
    words,
    leadingWords: parts.flatMap((part) => part.slice(0, 1)),
    variant: words
      .filter((word) => VARIANT_WORDS.has(word))
      .sort()
      .join(' '),
  };
}

/** Equal for titles that differ only in case, punctuation, word order, genre labels and the city's name. */
export function createTitleKey(title: ParsedTitle): string {
  return title.words.toSorted().join(' ');
}

export function countGenericWords(title: string): number {
  return splitWords(title).filter((word) => GENERIC_WORDS.has(word)).length;
}

/** `placeWords` name the venue or its district; a title that adds them is still the same title. */
export function compareTitles(
  first: ParsedTitle,
  second: ParsedTitle,
  placeWords: string[],
): TitleSimilarity {
  const firstWords = joinCompounds(first.words, second.words);
  const secondWords = joinCompounds(second.words, first.words);
  const findExtraWords = (words: string[], otherWords: string[]): string[] =>
    findUnsharedWords(words, otherWords).filter((word) => !placeWords.includes(word));
  const firstExtras = findExtraWords(firstWords, secondWords);
  const secondExtras = findExtraWords(secondWords, firstWords);
  const unsharedWords = findUnsharedWords(firstWords, secondWords);
  const sharedWords = firstWords.filter((word) => !unsharedWords.includes(word));

  if (sharedWords.length === 0) return 'different';
  if (firstExtras.length === 0 && secondExtras.length === 0) return 'equal';
  if (first.variant !== second.variant) return 'different';
  if (firstExtras.some(isNumber) && secondExtras.some(isNumber)) return 'different';

  const sharedNameWords = sharedWords.filter((word) => !placeWords.includes(word) && !isNumber(word));
  if (firstExtras.length === 0 || secondExtras.length === 0) {
    // One word identifies a show only where it starts a name: `Yaşar` is not `Ebru Yaşar`.
    const longerTitle = firstExtras.length > 0 ? first : second;
    const isAnchored = sharedNameWords.some((word) => longerTitle.leadingWords.includes(word));
    return sharedWords.length > 1 || isAnchored ? 'contained' : 'different';
  }
  // Two extra words on both sides can be two acts of one series.
  const extraCount = Math.min(firstExtras.length, secondExtras.length);
  return extraCount === 1 && sharedNameWords.length > 1 ? 'overlapping' : 'different';
}
