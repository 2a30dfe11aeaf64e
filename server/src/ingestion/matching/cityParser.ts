import { getCity } from '../../modules/places/cities.ts';
import type { ParsedPerformance } from './scoreMatch.ts';
import { parseTitle, type ParsedTitle } from './titles.ts';
import { parseVenueName, type ParsedVenueName } from './venueNames.ts';

/** What the matcher reads of a listing. */
export interface Performance {
  siteId: string;
  title: string;
  venueName: string;
  startsAt: Date;
}

export interface CityParser {
  parseTitle(title: string): ParsedTitle;
  parseVenueName(name: string): ParsedVenueName;
  parsePerformance(performance: Performance): ParsedPerformance;
}

function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}

/** Parses each distinct title and venue name of a city once. */
export function createCityParser(cityId: number): CityParser {
  const cityName = getCity(cityId).name;
  const isAreaName = (): boolean => false;
  const parser: CityParser = {
    parseTitle: memoize((title) => parseTitle(title, cityName)),
    parseVenueName: memoize((name) => parseVenueName(name, cityName, isAreaName)),
    parsePerformance: ({ title, venueName, startsAt }) => ({
      cityId,
      title: parser.parseTitle(title),
      venueName: parser.parseVenueName(venueName),
      startTime: startsAt.getTime(),
    }),
  };
  return parser;
}
