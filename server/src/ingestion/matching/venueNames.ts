import { createWordSet, findUnsharedWords, isNumber, joinCompounds, splitWords } from './words.ts';

/** `overlapping` names share a proper name and each adds another, as two branches of a chain do. */
export type VenueSimilarity = 'same' | 'similar' | 'overlapping' | 'unrelated' | 'otherHall';

export interface ParsedVenueName {
  /** Every word except the city's name, with abbreviations expanded. */
  words: string[];
  /** The words that name a district of the city. */
  districtWords: string[];
}

const ABBREVIATIONS = new Map(
  Object.entries({
    km: 'kultur merkezi',
    akm: 'ataturk kultur merkezi',
    ksm: 'kultur sanat merkezi',
    kkm: 'kongre kultur merkezi',
    merk: 'merkezi',
    mrk: 'merkezi',
    bb: 'buyuksehir belediyesi',
    ibb: 'buyuksehir belediyesi',
    bel: 'belediyesi',
    dt: 'devlet tiyatro',
    tiyatrolari: 'tiyatro',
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
  psm performans hall center sarayı açıkhava amfi büyükşehir belediyesi belediye devlet üniversitesi kampüsü uluslararası
  hotel resort resorts cafe kafe stage bar pub club restaurant avm ve and the of by avrupa anadolu yakası`);

/** Words that tell the halls of one building apart. */
const HALL_WORDS = createWordSet('a b c d büyük küçük ana yan alt üst mavi kırmızı oda teras bahçe fuaye');

const MIN_ACRONYM_LENGTH = 3;

export function parseVenueName(
  name: string,
  cityName: string,
  districtNames: ReadonlySet<string>,
): ParsedVenueName {
  const cityWords = splitWords(cityName);
  const words = splitWords(name)
    .join(' ')
    .replace(/\b[a-z](?: [a-z]\b)+/g, (letters) => letters.replaceAll(' ', ''))
    .replace('acik hava', 'acikhava')
    .split(' ')
    .flatMap((word) => (ABBREVIATIONS.get(word) ?? word).split(' '))
    .filter((word) => !cityWords.includes(word));
  return { words, districtWords: words.filter((word) => districtNames.has(word)) };
}

/** Equal for names that differ only in case, punctuation, word order, abbreviations and the city's name. */
export function createVenueKey(venueName: ParsedVenueName): string {
  return [...new Set(venueName.words)]
    .filter((word) => word !== 've')
    .sort()
    .join(' ');
}

function isHallWord(word: string): boolean {
  return HALL_WORDS.has(word) || (isNumber(word) && word.length === 1);
}

/** Replaces a run of `words` by the acronym that either name has for it: `CKM`, `HoP`. */
function abbreviateLike(words: string[], otherWords: string[]): string[] {
  const initials = words.map((word) => word[0]).join('');
  const acronym = [...otherWords, ...words].find(
    (word) => word.length >= MIN_ACRONYM_LENGTH && initials.includes(word),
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

/** An acronym can hide the district that tells two branches apart. */
function hidesDistrict({ districtWords }: ParsedVenueName, abbreviatedWords: string[]): boolean {
  return districtWords.some((word) => !abbreviatedWords.join('').includes(word));
}

function isProperName(word: string): boolean {
  return !GENERIC_WORDS.has(word) && !isHallWord(word);
}

export function compareVenueNames(first: ParsedVenueName, second: ParsedVenueName): VenueSimilarity {
  if (first.words.join('') === second.words.join('')) return 'same';
  const firstWords = abbreviateLike(joinCompounds(first.words, second.words), second.words);
  const secondWords = abbreviateLike(joinCompounds(second.words, first.words), first.words);
  const firstExtras = findUnsharedWords(firstWords, secondWords);
  const secondExtras = findUnsharedWords(secondWords, firstWords);
  const sharedWords = firstWords.filter((word) => !firstExtras.includes(word));
  if (firstExtras.length === 0 && secondExtras.length === 0) return 'same';
  if (sharedWords.length === 0) return 'unrelated';
  if (firstExtras.some(isHallWord) && secondExtras.some(isHallWord)) return 'otherHall';

  if (!sharedWords.some((word) => isProperName(word) && !first.districtWords.includes(word))) {
    // Without a proper name in common, the kind of place must agree: `Denizli Açıkhava (Tiyatrosu)`.
    const isContained = firstExtras.length === 0 || secondExtras.length === 0;
    const isSimilar = [...firstExtras, ...secondExtras].some(isProperName)
      ? isContained && sharedWords.length > 2
      : isContained || !sharedWords.every(isProperName);
    return isSimilar ? 'similar' : 'unrelated';
  }
  if (qualifiesHall(firstWords, secondWords) || qualifiesHall(secondWords, firstWords)) return 'otherHall';
  const doBothAddNames =
    (firstExtras.some(isProperName) || hidesDistrict(first, firstWords)) &&
    (secondExtras.some(isProperName) || hidesDistrict(second, secondWords));
  return doBothAddNames ? 'overlapping' : 'similar';
}

export function areVenueNamesSimilar(first: ParsedVenueName, second: ParsedVenueName): boolean {
  return ['same', 'similar'].includes(compareVenueNames(first, second));
}
