import { createWordSet, findUnsharedWords, isNumber, joinCompounds, splitWords } from './words.ts';

/** `conflicting` names are two halls or branches of one business; `unrelated` names share nothing. */
export type VenueSimilarity = 'same' | 'similar' | 'unrelated' | 'conflicting';

export interface ParsedVenueName {
  /** Every word except the city's name, with abbreviations expanded. */
  words: string[];
  /** The words that name a district or neighbourhood of the city. */
  areaWords: string[];
}

const ABBREVIATIONS = new Map(
  Object.entries({
    km: 'kultur merkezi',
    akm: 'ataturk kultur merkezi',
    ksm: 'kultur sanat merkezi',
    kkm: 'kongre kultur merkezi',
    psm: 'performans sanatlari merkezi',
    merk: 'merkezi',
    mrk: 'merkezi',
    bb: 'buyuksehir belediyesi',
    ibb: 'buyuksehir belediyesi',
    bld: 'belediyesi',
    uni: 'universitesi',
    univ: 'universitesi',
    jj: 'jolly joker',
    sahnesi: 'sahne',
    salonu: 'salon',
    tiyatrosu: 'tiyatro',
    oditoryumu: 'oditoryum',
    auditorium: 'oditoryum',
    performance: 'performans',
    otel: 'hotel',
    hotels: 'hotel',
  }),
);

/** Words that say what kind of place it is or who runs it. */
const GENERIC_WORDS = createWordSet(`
  sahne salon tiyatro oditoryum kültür sanat sanatları merkezi kongre gösteri sergi etkinlik alanı konferans
  performans hall center sarayı açıkhava amfi büyükşehir belediyesi belediye üniversitesi kampüsü uluslararası
  hotel resort resorts cafe bar pub club restaurant avm ve and the of by avrupa anadolu yakası`);

/** Words that tell the halls of one building apart. */
const HALL_WORDS = createWordSet('a b c d büyük küçük ana yan alt üst mavi kırmızı oda teras bahçe fuaye');

const MIN_ACRONYM_LENGTH = 3;

export function parseVenueName(
  name: string,
  cityName: string,
  isAreaName: (word: string) => boolean,
): ParsedVenueName {
  const cityWords = splitWords(cityName);
  const words = splitWords(name)
    .join(' ')
    .replace(/\b[a-z](?: [a-z]\b)+/g, (letters) => letters.replaceAll(' ', ''))
    .replace('acik hava', 'acikhava')
    .split(' ')
    .flatMap((word) => (ABBREVIATIONS.get(word) ?? word).split(' '))
    .filter((word) => !cityWords.includes(word));
  return { words, areaWords: words.filter(isAreaName) };
}

/** Equal for names that differ only in case, punctuation, word order, abbreviations and the city's name. */
export function createVenueKey(venueName: ParsedVenueName): string {
  return [...[...new Set(venueName.words)].filter((word) => word !== 've')].sort().join(' ');
}

function isHallWord(word: string): boolean {
  return HALL_WORDS.has(word) || (isNumber(word) && word.length === 1);
}

/** Replaces a run of `words` by the acronym that `otherWords` has for it: `CKM`, `HoP`. */
function abbreviateLike(words: string[], otherWords: string[]): string[] {
  const initials = words.map((word) => word[0]).join('');
  const acronym = otherWords.find(
    (word) => word.length >= MIN_ACRONYM_LENGTH && !words.includes(word) && initials.includes(word),
  );
  return acronym ? words.toSpliced(initials.indexOf(acronym), acronym.length, acronym) : words;
}

/** `Turkcell Platinum Sahnesi` qualifies `Turkcell Sahnesi`, which makes it another hall. */
function qualifiesHall(words: string[], otherWords: string[]): boolean {
  const hallName = otherWords[otherWords.lastIndexOf('sahne') - 1];
  if (!hallName || GENERIC_WORDS.has(hallName) || !words.includes(hallName)) return false;
  const [qualifier = 'sahne', nextWord = 'sahne'] = words.slice(words.indexOf(hallName) + 1);
  const isNamedHall = otherWords.indexOf(hallName) > 0;
  return (
    isNamedHall && nextWord === 'sahne' && !GENERIC_WORDS.has(qualifier) && !otherWords.includes(qualifier)
  );
}

export function compareVenueNames(first: ParsedVenueName, second: ParsedVenueName): VenueSimilarity {
  if (first.words.join('') === second.words.join('')) return 'same';
  const firstWords = abbreviateLike(joinCompounds(first.words, second.words), second.words);
  const secondWords = abbreviateLike(joinCompounds(second.words, first.words), first.words);
  const firstUnshared = findUnsharedWords(firstWords, secondWords);
  const secondUnshared = findUnsharedWords(secondWords, firstWords);
  if (firstUnshared.length === 0 && secondUnshared.length === 0) return 'same';

  const isName = (word: string): boolean => !GENERIC_WORDS.has(word) && !isHallWord(word);
  const isArea = (word: string): boolean => first.areaWords.includes(word) || second.areaWords.includes(word);
  const sharedWords = firstWords.filter((word) => !firstUnshared.includes(word));
  const firstExtras = firstUnshared.filter(isName);
  const secondExtras = secondUnshared.filter(isName);

  if (!sharedWords.some((word) => isName(word) && !isArea(word))) {
    // Without a proper name in common, the kind of place must agree: `Denizli Açıkhava (Tiyatrosu)`.
    const isContained = firstUnshared.length === 0 || secondUnshared.length === 0;
    const extraCount = firstExtras.length + secondExtras.length;
    const sharesKind = sharedWords.some((word) => !isName(word));
    const isSimilar = extraCount === 0 ? sharesKind || isContained : isContained && sharedWords.length > 2;
    return isSimilar ? 'similar' : 'unrelated';
  }
  const areHallsDifferent =
    (firstUnshared.some(isHallWord) && secondUnshared.some(isHallWord)) ||
    qualifiesHall(firstWords, secondWords) ||
    qualifiesHall(secondWords, firstWords);
  const areBranchesDifferent = firstExtras.length > 0 && secondExtras.length > 0;
  return areHallsDifferent || areBranchesDifferent ? 'conflicting' : 'similar';
}

export function areVenueNamesSimilar(first: ParsedVenueName, second: ParsedVenueName): boolean {
  return ['same', 'similar'].includes(compareVenueNames(first, second));
}
