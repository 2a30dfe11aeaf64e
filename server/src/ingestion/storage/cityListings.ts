import { and, eq, gt, or } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { listings } from '../../db/schema/ingestion.ts';
import { getExpiryCutoff } from '../lifetimes.ts';
import type { ListingRow } from '../listings/listingRow.ts';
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
