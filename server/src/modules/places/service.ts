import type { Executor } from '../../db/client.ts';
import type { Language } from '../../vocabulary.ts';
import { CITIES, getCityName, LARGEST_CITY_IDS, type City } from './cities.ts';
import { createSearchKey, createVenueEntry, getBundledEntries, type PlaceEntry } from './placeEntries.ts';
import { findCandidateEntries } from './placeIndex.ts';
import { findMisspelledEntries, rankEntries } from './placeRanking.ts';
import { selectVenueCandidates } from './repository.ts';
import type { CityOption, Place, PlaceQuery } from './schemas.ts';

const VENUE_CANDIDATE_COUNT = 100;

export function listCities(language: Language): CityOption[] {
  const collator = new Intl.Collator(language);
  const getRank = ({ id }: City): number =>
    LARGEST_CITY_IDS.includes(id) ? LARGEST_CITY_IDS.indexOf(id) : LARGEST_CITY_IDS.length;
  return CITIES.map((city) => ({ ...city, label: getCityName(city.id, language) }))
    .sort((first, second) => getRank(first) - getRank(second) || collator.compare(first.label, second.label))
    .map(({ name, label, lat, lng }) => ({ name, label, lat, lng }));
}

export async function searchPlaces(
  executor: Executor,
  { q, city, limit }: PlaceQuery,
  language: Language,
): Promise<Place[]> {
  const queryKey = createSearchKey(q);
  if (!queryKey) return [];
  const venueRows = await selectVenueCandidates(executor, queryKey.split(' '), VENUE_CANDIDATE_COUNT);
  const matches = rankEntries(
    findCandidateEntries(queryKey).concat(venueRows.map(createVenueEntry)),
    queryKey,
    city,
  );
  const entries = matches.length > 0 ? matches : findMisspelledEntries(getBundledEntries(), queryKey);
  return entries.slice(0, limit).map((entry) => mapPlace(entry, language));
}

function mapPlace(entry: PlaceEntry, language: Language): Place {
  const city = getCityName(entry.cityId, language);
  return {
    kind: entry.kind,
    name: entry.kind === 'city' ? city : entry.name,
    district: entry.district,
    city,
    address: entry.address,
    lat: entry.lat,
    lng: entry.lng,
    isApproximate: entry.isApproximate,
  };
}
