import type { venues } from '../../db/schema/venues.ts';
import { getCity } from '../../modules/places/cities.ts';
import { getDistanceMeters, type Point } from '../../modules/places/geometry.ts';
import { findDistrict, resolveLocation } from '../../modules/places/locations.ts';
import { DISTRICTS, type District } from '../../modules/places/placeData.ts';
import { findBest, listGroups } from '../collections.ts';
import type { ListingRow } from '../listings/listingRow.ts';
import type { CityParser } from '../matching/cityParser.ts';
import { compareVenueNames } from '../matching/venueNames.ts';

export type Venue = typeof venues.$inferSelect;

/** What one site says about a venue. */
export type VenueRecord = Pick<ListingRow, 'siteId' | 'venueName' | 'district' | 'address' | 'lat' | 'lng'>;
type VenueLocation = Pick<Venue, 'address' | 'district' | 'lat' | 'lng' | 'isLocationApproximate'>;

/** A point that one site gives to this many unrelated venues is an operator's office or a default. */
const PLACEHOLDER_VENUE_COUNT = 3;

/** `resolveLocation` can name the neighbouring province for a point near the boundary. */
const MAX_BOUNDARY_DISTANCE_METERS = 15_000;

function isInCity(point: Point, cityId: number): boolean {
  const isNearDistrict = (district: District): boolean =>
    district.cityId === cityId && getDistanceMeters(point, district) <= MAX_BOUNDARY_DISTANCE_METERS;
  return DISTRICTS.some(isNearDistrict) || resolveLocation(point)?.cityId === cityId;
}

function countUnrelatedNames(records: VenueRecord[], parser: CityParser): number {
  const unrelatedNames: string[] = [];
  for (const { venueName } of records) {
    const isUnrelated = (name: string): boolean =>
      compareVenueNames(parser.parseVenueName(name), parser.parseVenueName(venueName)) === 'unrelated';
    if (unrelatedNames.length < PLACEHOLDER_VENUE_COUNT && unrelatedNames.every(isUnrelated)) {
      unrelatedNames.push(venueName);
    }
  }
  return unrelatedNames.length;
}

/** Clears the coordinates that lie outside the city, such as 0,0, and those that are a site's placeholder. */
export function removeImplausiblePoints(
  records: VenueRecord[],
  cityId: number,
  parser: CityParser,
): VenueRecord[] {
  const recordsPerPoint = listGroups(records, ({ siteId, lat, lng }) => `${siteId} ${lat} ${lng}`);
  return recordsPerPoint.flatMap((pointRecords) => {
    const { lat, lng } = pointRecords[0];
    const isPlausible =
      lat !== null &&
      lng !== null &&
      isInCity({ lat, lng }, cityId) &&
      countUnrelatedNames(pointRecords, parser) < PLACEHOLDER_VENUE_COUNT;
    return isPlausible ? pointRecords : pointRecords.map((record) => ({ ...record, lat: null, lng: null }));
  });
}

/** Any site's point, else the stored point, else the district's centre, else the city's centre. */
export function locateVenue(
  cityId: number,
  records: VenueRecord[],
  stored: Venue | undefined,
): VenueLocation {
  const addresses = records.flatMap((record) => record.address ?? []);
  const address = findBest(addresses, (text) => [text.length]) ?? stored?.address ?? null;
  const points = records.flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : [{ lat, lng }]));
  const point =
    findBest(points, ({ lat, lng }) => [lat === stored?.lat && lng === stored.lng]) ??
    (stored?.isLocationApproximate === false ? stored : undefined);
  const districtTexts = [
    ...records.map((record) => record.district),
    address,
    ...records.map((record) => record.venueName),
    stored?.district,
  ];
  const district = districtTexts.map((text) => text && findDistrict(cityId, text)).find(Boolean) || undefined;
  const { lat, lng } = point ?? district ?? getCity(cityId);
  const pointLocation = point && !district ? resolveLocation(point) : null;
  const districtName = pointLocation?.cityId === cityId ? pointLocation.district : district?.name;
  return { address, district: districtName ?? null, lat, lng, isLocationApproximate: !point };
}
