import { getCity } from '../../../modules/places/cities.ts';
import { createSlug } from '../parsing/text.ts';

export interface BiletinialCity {
  cityId: number;
  siteCityId: number;
  slug: string;
}

/** Biletinial's id for each province, in licence plate order. 147 covers both sides of İstanbul. */
const SITE_CITY_IDS = [
  12, 96, 76, 97, 75, 3, 23, 80, 29, 25, 86, 98, 99, 36, 81, 11, 78, 79, 74, 14, 10, 53, 33, 42, 90, 19, 9,
  88, 34, 100, 8, 28, 85, 147, 24, 101, 41, 83, 30, 102, 20, 13, 38, 15, 69, 89, 103, 4, 104, 18, 82, 48, 32,
  39, 43, 94, 92, 73, 84, 106, 16, 107, 108, 68, 109, 110, 6, 87, 111, 45, 26, 95, 112, 35, 113, 114, 21, 91,
  115, 49, 31,
];
const IRREGULAR_SLUGS_BY_CITY_ID = new Map([
  [3, 'afyon'],
  [46, 'k-maras'],
]);

export const BILETINIAL_CITIES: BiletinialCity[] = SITE_CITY_IDS.map((siteCityId, index) => {
  const { id, name } = getCity(index + 1);
  return { cityId: id, siteCityId, slug: IRREGULAR_SLUGS_BY_CITY_ID.get(id) ?? createSlug(name) };
});
