import { and, eq, exists, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { venues } from '../../db/schema/venues.ts';
import type { Reader } from '../events/eventCard.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import { createMatchOrder, createMatchTiers, matchesSearchQuery } from './matchesSearchQuery.ts';

type VenueRow = Pick<typeof venues.$inferSelect, 'id' | 'name' | 'district' | 'cityId'>;

export function createEventMatchTiers(query: string): SQL[] {
  return createMatchTiers(events.searchText, query);
}

export function isEventAtVenue(venueId: string): SQL {
  return eq(events.venueId, venueId);
}

/** Only venues with an upcoming event, so that no result leads to an empty list. */
export function selectMatchingVenues(
  executor: Executor,
  query: string,
  rowCount: number,
  { viewerId, now }: Reader,
): Promise<VenueRow[]> {
  const upcomingEvents = executor
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.venueId, venues.id), isEventDiscoverable(viewerId, now)));
  return executor
    .select({ id: venues.id, name: venues.name, district: venues.district, cityId: venues.cityId })
    .from(venues)
    .where(and(matchesSearchQuery(venues.searchText, query), exists(upcomingEvents)))
    .orderBy(...createMatchOrder(venues.searchText, query), venues.searchText, venues.id)
    .limit(rowCount);
}
