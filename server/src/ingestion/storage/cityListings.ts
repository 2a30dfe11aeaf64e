import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { listings } from '../../db/schema/ingestion.ts';
import { groupBy } from '../collections.ts';
import { getExpiryCutoff } from '../lifetimes.ts';
import type { ListingRow } from '../listings/createListingRow.ts';
import { isAnyOf } from './bulkSql.ts';
import { startsOnAnyDay } from './partitionDays.ts';

export type ListingEvent = Pick<typeof events.$inferSelect, 'id' | 'startsAt' | 'createdAt' | 'isHidden'>;

/** The few columns that matching needs. */
export type CityListing = Pick<
  ListingRow,
  'id' | 'siteId' | 'title' | 'venueName' | 'lat' | 'lng' | 'startsAt' | 'fetchedAt' | 'movedAt'
> & { event: ListingEvent | null };

/** The listings that have not expired, and the expired ones of events that have not ended. */
export function selectCityListings(
  executor: Executor,
  cityId: number,
  days: number[],
  now: Date,
): Promise<CityListing[]> {
  const { id, siteId, title, venueName, lat, lng, startsAt, fetchedAt, movedAt } = listings;
  const event = {
    id: events.id,
    startsAt: events.startsAt,
    createdAt: events.createdAt,
    isHidden: events.isHidden,
  };
  return executor
    .select({ id, siteId, title, venueName, lat, lng, startsAt, fetchedAt, movedAt, event })
    .from(listings)
    .leftJoin(events, eq(events.id, listings.eventId))
    .where(
      and(
        eq(listings.cityId, cityId),
        startsOnAnyDay(days),
        or(gt(fetchedAt, getExpiryCutoff(now)), gt(events.effectiveEndsAt, now)),
      ),
    );
}

export async function selectListedCityIds(executor: Executor): Promise<number[]> {
  const rows = await executor
    .selectDistinct({ cityId: listings.cityId })
    .from(listings)
    .orderBy(listings.cityId);
  return rows.map((row) => row.cityId);
}

/** The full rows of `liveListingIds`, and the expired rows of `eventIds` by event. */
export async function selectListingRows(
  executor: Executor,
  liveListingIds: string[],
  eventIds: string[],
): Promise<{ rowsById: Map<string, ListingRow>; rowsByEvent: Map<string | null, ListingRow[]> }> {
  const rows = await executor
    .select()
    .from(listings)
    .where(or(isAnyOf(listings.id, liveListingIds), isAnyOf(listings.eventId, eventIds)));
  return {
    rowsById: new Map(rows.map((row) => [row.id, row])),
    rowsByEvent: groupBy(rows, (row) => row.eventId),
  };
}

export async function linkListings(
  executor: Executor,
  links: { id: string; eventId: string }[],
): Promise<void> {
  if (links.length === 0) return;
  await executor.execute(sql`
    update listings set event_id = link."eventId"
    from json_to_recordset(${JSON.stringify(links)}) as link (id uuid, "eventId" uuid)
    where listings.id = link.id and ${isAnyOf(
      listings.id,
      links.map((link) => link.id),
    )}`);
}
