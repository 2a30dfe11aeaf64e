import { z } from 'zod';
import { normalizeText } from '../../text/normalizeText.ts';
import type { Language, LocalizedText } from '../../vocabulary.ts';
import { readDataFile } from './readDataFile.ts';

export interface City {
  /** The province's licence plate code. */
  id: number;
  name: string;
  translations: LocalizedText;
  lat: number;
  lng: number;
}

export const CITIES = readDataFile<City[]>('cities.json');
/** İstanbul, Ankara and İzmir. */
export const LARGEST_CITY_IDS = [34, 6, 35];

const citiesById = new Map(CITIES.map((city) => [city.id, city]));
const citiesByName = new Map(
  CITIES.flatMap((city) =>
    [city.name, ...Object.values(city.translations)].map((name) => [normalizeText(name), city]),
  ),
);

export function getCity(cityId: number): City {
  const city = citiesById.get(cityId);
  if (!city) throw new Error(`cityId (${cityId}) must be a licence plate code from 1 to 81`);
  return city;
}

/** Accepts the name in any of the six languages, in any casing, with or without diacritics. */
export function findCityByName(name: string): City | undefined {
  return citiesByName.get(normalizeText(name));
}

export function getCityName(cityId: number, language: Language): string {
  const city = getCity(cityId);
  return city.translations[language] ?? city.name;
}

/** Validates a city name from a request and outputs its id. */
export const cityNameSchema = z
  .string()
  .max(100)
  .transform((name, context) => {
    const city = findCityByName(name);
    if (!city) context.addIssue(`"${name}" is not a province of Türkiye`);
    return city?.id ?? z.NEVER;
  });
