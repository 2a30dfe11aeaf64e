import { asc, eq } from 'drizzle-orm';
import { events } from '../../src/db/schema/events.ts';
import { offers, priceHistory } from '../../src/db/schema/offers.ts';
import { runIngestion } from '../../src/ingestion/runIngestion.ts';
import type { Listing, ListingVenue, TicketSource } from '../../src/ingestion/ticketSource.ts';
import { addMilliseconds, HOUR_MS } from '../../src/time/istanbulTime.ts';
import type { SiteId } from '../../src/vocabulary.ts';
import { groupBy } from '../../src/ingestion/collections.ts';
import type { TestServer } from '../support/testServer.ts';

/** 20:00 in Istanbul, 20 days after TEST_NOW. */
export const SHOW_START = new Date('2027-01-30T17:00:00Z');

export const SOLD_OUT = { availability: 'sold_out' } as const;
export const CANCELLED = { availability: 'unknown', saleNotice: 'cancelled' } as const;
export const NO_DETAIL = { isDetailMissing: true, priceMinKurus: null, availability: 'unknown' } as const;

export function getStartAfter(minutes: number): Date {
  return addMilliseconds(SHOW_START, minutes * 60_000);
}

export function createVenue(values: Partial<ListingVenue> = {}): ListingVenue {
  return {
    name: 'Liman Sahnesi',
    cityId: 34,
    district: null,
    address: null,
    coordinates: { lat: 41.0667, lng: 29.0172 },
    ...values,
  };
}

export function createListing(siteId: SiteId, values: Partial<Listing> = {}): Listing {
  return {
    siteId,
    listingId: 'show-1',
    performanceId: '001',
    url: `https://${siteId}.example/${values.listingId ?? 'show-1'}/${values.performanceId ?? '001'}`,
    title: 'Gece Vapuru',
    description: {},
    category: 'concert',
    artistNames: [],
    imageUrls: [],
    venue: createVenue(),
    startsAt: SHOW_START,
    endsAt: null,
    priceMinKurus: 40_000,
    priceMaxKurus: null,
    tiers: [],
    feeStatus: 'unknown',
    availability: 'on_sale',
    saleNotice: null,
    isDetailMissing: false,
    ...values,
  };
}

export function createListingOnDay(
  day: number,
  values: Partial<Listing> = {},
  venue: Partial<ListingVenue> = {},
) {
  const startsAt = getStartAfter(day * 24 * 60);
  return createListing('passo', { listingId: `day-${day}`, startsAt, venue: createVenue(venue), ...values });
}

/** Yields `listings` show by show, then throws `error` if there is one. */
export function createSource(siteId: SiteId, listings: Listing[], error?: Error): TicketSource {
  return {
    siteId,
    async *fetchListings() {
      for (const show of groupBy(listings, (listing) => listing.listingId).values()) {
        yield await Promise.resolve(show);
      }
      if (error) throw error;
    },
  };
}

export function createIngestionDriver(server: TestServer) {
  const { database } = server;
  const runSources = (ticketSources: TicketSource[]) => runIngestion({ ...server.context, ticketSources });
  const ingestListings = (...listings: Listing[]) =>
    runSources(
      [...groupBy(listings, (listing) => listing.siteId)].map(([siteId, rows]) => createSource(siteId, rows)),
    );
  const advanceHours = (hours: number) => {
    server.clock.now = addMilliseconds(server.clock.now, hours * HOUR_MS);
  };
  const selectEvents = () =>
    database
      .select()
      .from(events)
      .where(eq(events.source, 'listed'))
      .orderBy(events.startsAt, events.searchText);
  return {
    runSources,
    ingestListings,
    advanceHours,
    selectEvents,
    ingestNextDay: (...listings: Listing[]) => {
      advanceHours(24);
      return ingestListings(...listings);
    },
    /** Throws unless exactly one listed event is stored. */
    selectOnlyEvent: async () => {
      const rows = await selectEvents();
      if (rows.length !== 1) throw new Error(`expected 1 listed event, found ${rows.length}`);
      return rows[0]!;
    },
    selectOffers: () => database.select().from(offers).orderBy(offers.siteId, offers.url),
    selectHistoryPrices: async () => {
      const rows = await database.select().from(priceHistory).orderBy(asc(priceHistory.recordedAt));
      return rows.map((row) => row.minPriceKurus);
    },
  };
}
