import type { venues } from '../../db/schema/venues.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import { CITIES, type City } from './cities.ts';
import { DISTRICTS, LOCALITIES, NEIGHBOURHOOD_NAMES, type District } from './placeData.ts';
import type { Place } from './schemas.ts';

export interface PlaceEntry extends Omit<Place, 'city'> {
  cityId: number;
  /** Search keys of the place's own names. */
  nameKeys: string[];
  /** The words of its names, district and city, each preceded by a space. */
  words: string;
}

/** Reverses the usual Russian transcription of Turkish, so that `Кадыкёй` equals `Kadıköy`. */
// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  дж: 'c', а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'o', ж: 'j', з: 'z', и: 'i', й: 'y', к: 'k',
  л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'h', ц: 'ts', ч: 'c',
  ш: 's', щ: 's', ъ: '', ы: 'i', ь: '', э: 'e', ю: 'u', я: 'ya',
};
const NEIGHBOURHOOD_SUFFIX = / (mahallesi|mahalle|mah|mh)\b/;

export function createSearchKey(text: string): string {
  const latinText = text.replace(/дж|[а-яё]/gi, (letters) => LATIN_BY_CYRILLIC[letters.toLowerCase()] ?? '');
  return normalizeText(latinText).replace(NEIGHBOURHOOD_SUFFIX, '');
}

function listCityKeys(city: City): string[] {
  return [...new Set([city.name, ...Object.values(city.translations)].map(createSearchKey))];
}

const cityKeysById = new Map(CITIES.map((city) => [city.id, listCityKeys(city)]));

function createEntry(
  kind: Place['kind'],
  place: District & Partial<Pick<Place, 'district' | 'address' | 'isApproximate'>>,
): PlaceEntry {
  const { cityId, name, lat, lng, district = null, address = null, isApproximate = false } = place;
  const cityKeys = cityKeysById.get(cityId) ?? [];
  const nameKeys = kind === 'city' ? cityKeys : [createSearchKey(name)];
  const words = ['', ...nameKeys, normalizeText(district ?? ''), ...cityKeys].join(' ');
  return { kind, cityId, name, district, address, lat, lng, isApproximate, nameKeys, words };
}

export function createVenueEntry(venue: typeof venues.$inferSelect): PlaceEntry {
  return createEntry('venue', { ...venue, isApproximate: venue.isLocationApproximate });
}

function createNeighbourhoodEntries(district: District): PlaceEntry[] {
  return (NEIGHBOURHOOD_NAMES[district.cityId]?.[district.name] ?? []).map((name) =>
    createEntry('neighbourhood', { ...district, name, district: district.name, isApproximate: true }),
  );
}

let bundledEntries: PlaceEntry[] | undefined;

/** Built on first use, so that commands which never search do not normalise some 30,000 names. */
export function getBundledEntries(): PlaceEntry[] {
  bundledEntries ??= [
    ...CITIES.map((city) => createEntry('city', { ...city, cityId: city.id })),
    ...DISTRICTS.map((district) => createEntry('district', district)),
    ...LOCALITIES.map((locality) => createEntry('neighbourhood', locality)),
    ...DISTRICTS.flatMap(createNeighbourhoodEntries),
  ];
  return bundledEntries;
}
