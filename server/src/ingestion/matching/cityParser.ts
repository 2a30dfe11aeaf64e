import { getCity } from '../../modules/places/cities.ts';
import { DISTRICTS } from '../../modules/places/placeData.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import { memoizeFunction } from '../collections.ts';
import type { ParsedPerformance } from './scoreMatch.ts';
import { parseTitle, type ParsedTitle } from './titles.ts';
import { parseVenueName, type ParsedVenueName } from './venueNames.ts';

/** What the matcher reads of a listing. */
export interface Performance {
  siteId: string;
  title: string;
  venueName: string;
  startsAt: Date;
  lat?: number | null;
  lng?: number | null;
}

export interface CityParser {
  parseTitle(title: string): ParsedTitle;
  parseVenueName(name: string): ParsedVenueName;
  parsePerformance(performance: Performance): ParsedPerformance;
}

/** Parses each distinct title and venue name of a city once. */
export function createCityParser(cityId: number): CityParser {
  const cityName = getCity(cityId).name;
  const districts = DISTRICTS.filter((district) => district.cityId === cityId);
  const districtNames = new Set(districts.map((district) => normalizeText(district.name)));
  const parser: CityParser = {
    parseTitle: memoizeFunction((title) => parseTitle(title, cityName)),
    parseVenueName: memoizeFunction((name) => parseVenueName(name, cityName, districtNames)),
    parsePerformance: ({ title, venueName, startsAt, lat, lng }) => ({
      cityId,
      title: parser.parseTitle(title),
      venueName: parser.parseVenueName(venueName),
      startTime: startsAt.getTime(),
      point: lat && lng ? { lat, lng } : null,
    }),
  };
  return parser;
}
