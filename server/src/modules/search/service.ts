import { and, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/client.ts';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { selectMatchingArtists } from '../artists/repository.ts';
import { mapEventCard, type EventCard, type EventCardRow, type Reader } from '../events/eventCard.ts';
import { listDiscoverableEvents } from '../events/listDiscoverableEvents.ts';
import { selectEventCards } from '../events/repository.ts';
import { getCityName } from '../places/cities.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import { createEventMatchTiers, isEventAtVenue, selectMatchingVenues } from './repository.ts';
import type { SearchResults } from './schemas.ts';

const MAX_ARTIST_COUNT = 3;
const MAX_VENUE_COUNT = 3;

const eventCursorSchema = z.tuple([z.int().min(0), instantCursorSchema]);

/** Ordered by match tier and then by start. A tier is queried only if the better ones do not fill the page. */
async function searchEvents(
  executor: Executor,
  { q, cursor, limit }: PageQuery & { q: string },
  reader: Reader,
): Promise<Page<EventCard>> {
  const tiers = createEventMatchTiers(q);
  const [firstTierIndex = 0, after] = decodeCursor(cursor, eventCursorSchema) ?? [];
  const rows: (EventCardRow & { tierIndex: number })[] = [];
  for (let tierIndex = firstTierIndex; tierIndex < tiers.length && rows.length <= limit; tierIndex++) {
    const betterTier = tiers[tierIndex - 1];
    const tierRows = await selectEventCards(
      executor,
      and(isEventDiscoverable(reader.viewerId, reader.now), tiers[tierIndex], betterTier && not(betterTier)),
      tierIndex === firstTierIndex ? after : undefined,
      limit + 1 - rows.length,
    );
    rows.push(...tierRows.map((row) => ({ ...row, tierIndex })));
  }
  return createPage(
    rows,
    limit,
    (row) => [row.tierIndex, [row.startsAt, row.id]],
    (row) => mapEventCard(row, reader),
  );
}

export async function searchCatalogue(
  executor: Executor,
  query: PageQuery & { q: string },
  reader: Reader,
): Promise<SearchResults> {
  const isFirstPage = query.cursor === undefined;
  const [eventPage, artists, venueRows] = await Promise.all([
    searchEvents(executor, query, reader),
    isFirstPage ? selectMatchingArtists(executor, query.q, MAX_ARTIST_COUNT) : [],
    isFirstPage ? selectMatchingVenues(executor, query.q, MAX_VENUE_COUNT, reader) : [],
  ]);
  const venues = venueRows.map(({ id, name, district, cityId }) => ({
    id,
    name,
    district,
    city: getCityName(cityId, reader.language),
  }));
  return { ...eventPage, artists, venues };
}

export function listVenueEvents(
  executor: Executor,
  venueId: string,
  query: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  return listDiscoverableEvents(executor, isEventAtVenue(venueId), query, reader);
}
