import { readDataFile } from './readDataFile.ts';
import type { Point } from './geometry.ts';

export interface District extends Point {
  cityId: number;
  name: string;
}

/** A neighbourhood or village with a point of its own. */
export interface Locality extends District {
  district: string;
}

/** Names of the neighbourhoods that have no point, by city id and district name. */
export type NeighbourhoodNames = Record<number, Record<string, string[]>>;

export const DISTRICTS = readDataFile<District[]>('districts.json');
export const LOCALITIES = readDataFile<Locality[]>('localities.json');
export const NEIGHBOURHOOD_NAMES = readDataFile<NeighbourhoodNames>('neighbourhoods.json');
/** One ring of `[lng, lat]` positions that includes the territorial waters. */
export const BORDER = readDataFile<[number, number][]>('border.json');
