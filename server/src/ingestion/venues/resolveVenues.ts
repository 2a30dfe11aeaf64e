import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { listings } from '../../db/schema/ingestion.ts';
import { venueAliases, venues } from '../../db/schema/venues.ts';
import { getCity } from '../../modules/places/cities.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import { findBest, groupBy } from '../collections.ts';
import { rankSpelling, removeCitySuffix } from '../content/spelling.ts';
import { getExpiryCutoff } from '../lifetimes.ts';
import { createCityParser } from '../matching/cityParser.ts';
import { upsertRows } from '../storage/bulkSql.ts';
import { assignVenueIds } from './assignVenueIds.ts';
import { locateVenue, removeImplausiblePoints, type Venue, type VenueRecord } from './locateVenue.ts';

/** Takes the `venueName` of one of the city's live listings. */
export type VenueLookup = (venueName: string) => Venue;

function selectVenueRecords(executor: Executor, cityId: number, now: Date): Promise<VenueRecord[]> {
  const { siteId, venueName, district, address, lat, lng } = listings;
  const columns = { venueName, siteId, district, address, lat, lng };
  return executor
    .selectDistinct(columns)
    .from(listings)
    .where(and(eq(listings.cityId, cityId), gt(listings.fetchedAt, getExpiryCutoff(now))))
    .orderBy(...Object.values(columns));
}

/** Creates and updates the venues of a city's live listings, and stores each spelling as an alias. */
export async function resolveVenues(
  executor: Executor,
  cityId: number,
  nameLists: string[][],
  now: Date,
): Promise<VenueLookup> {
  const parser = createCityParser(cityId);
  const rawRecords = await selectVenueRecords(executor, cityId, now);
  const records = removeImplausiblePoints(rawRecords, cityId, parser);
  const storedVenues = await executor.select().from(venues).where(eq(venues.cityId, cityId));
  const storedAliases = await executor.select().from(venueAliases).where(eq(venueAliases.cityId, cityId));
  const storedVenuesById = new Map(storedVenues.map((venue) => [venue.id, venue]));
  const storedIdsByAlias = new Map(storedAliases.map((alias) => [alias.normalizedName, alias.venueId]));

  const names = [...new Set(nameLists.flat())].sort();
  const idsByName = assignVenueIds(names, nameLists, storedIdsByAlias, parser);
  const recordsByVenue = groupBy(records, (record) => idsByName.get(record.venueName));
  const namesByVenue = groupBy(names, (name) => idsByName.get(name)!);

  const venuesById = new Map<string, Venue>();
  for (const [id, venueNames] of namesByVenue) {
    const stored = storedVenuesById.get(id);
    const spellings = venueNames.map((name) => removeCitySuffix(name, getCity(cityId).name));
    const name = stored?.name ?? findBest(spellings, (text) => [rankSpelling(text)[0]!, -text.length])!;
    const location = locateVenue(cityId, recordsByVenue.get(id) ?? [], stored);
    venuesById.set(id, { id, cityId, name, searchText: normalizeText(name), ...location });
  }

  const aliases = new Map(names.map((name) => [normalizeText(name), idsByName.get(name)!]));
  await upsertRows(executor, venues, [venues.id], [...venuesById.values()]);
  await upsertRows(
    executor,
    venueAliases,
    [venueAliases.cityId, venueAliases.normalizedName],
    [...aliases].map(([normalizedName, venueId]) => ({ cityId, normalizedName, venueId })),
  );
  return (venueName) => venuesById.get(idsByName.get(venueName)!)!;
}
