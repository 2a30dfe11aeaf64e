import { LARGEST_CITY_IDS, type City } from '../../src/modules/places/cities.ts';
import { getDistanceMeters, type Point } from '../../src/modules/places/geometry.ts';
import type { District, Locality } from '../../src/modules/places/placeData.ts';

const MAX_ROAD_LENGTH_METERS = 70_000;

type Label = [name: string, lat: number, lng: number, minZoom: number, russianName?: string];

function listDetailedLocalities(localities: Locality[]): Locality[] {
  return localities.filter(({ cityId }) => LARGEST_CITY_IDS.includes(cityId));
}

/** In order of precedence where labels overlap. */
export function buildFakeMapLabels(cities: City[], districts: District[], localities: Locality[]): Label[] {
  const isDetailed = (city: City): number => Number(LARGEST_CITY_IDS.includes(city.id));
  return [
    ...cities
      .toSorted((first, second) => isDetailed(second) - isDetailed(first))
      .map(({ name, lat, lng, translations }): Label => [name, lat, lng, 0, translations.ru]),
    ...districts
      .filter(({ name }) => name !== 'Merkez')
      .map(({ name, lat, lng }): Label => [name, lat, lng, 8]),
    ...listDetailedLocalities(localities).map(({ name, lat, lng }): Label => [name, lat, lng, 12]),
  ];
}

/** Schematic roads as `[lng, lat, lng, lat]`: the relative neighbourhood graph of the labelled places. */
export function buildFakeMapRoads(districts: District[], localities: Locality[]): number[][] {
  const points: Point[] = [...districts, ...listDetailedLocalities(localities)];
  return points.flatMap((start, startIndex) => {
    const neighbours = points.filter((point) => getDistanceMeters(start, point) < MAX_ROAD_LENGTH_METERS);
    return neighbours
      .filter((end) => {
        const length = getDistanceMeters(start, end);
        const isCloserToBoth = (point: Point): boolean =>
          Math.max(getDistanceMeters(start, point), getDistanceMeters(end, point)) < length;
        return points.indexOf(end) > startIndex && !neighbours.some(isCloserToBoth);
      })
      .map((end) => [start.lng, start.lat, end.lng, end.lat].map((degrees) => Number(degrees.toFixed(3))));
  });
}
