import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { AVAILABILITIES, LISTED_CATEGORIES, SITE_IDS, type LocalizedText } from '../../vocabulary.ts';
import { createInstantColumn } from '../columns.ts';
import { events } from './events.ts';
import { createSaleColumns } from './offers.ts';

/** One performance as one site last described it. Listed events and their offers are derived from these rows. */
export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    /** The site's id for the show. */
    listingId: text().notNull(),
    performanceId: text(),
    /** Null until the listing is matched. */
    eventId: uuid().references(() => events.id, { onDelete: 'set null' }),
    title: text().notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    category: text({ enum: LISTED_CATEGORIES }),
    artistNames: text().array().notNull(),
    imageUrls: text().array().notNull(),
    cityId: smallint().notNull(),
    venueName: text().notNull(),
    district: text(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn(),
    ...createSaleColumns(),
    isDetailMissing: boolean().notNull(),
    /** The start of the last run that returned the listing, with or without its detail. */
    seenAt: createInstantColumn().notNull(),
    /** When the site last changed the start or the venue. */
    movedAt: createInstantColumn(),
  },
  (table) => [
    index('listings_show_index').on(table.listingId, table.siteId),
    index('listings_city_index').on(table.cityId, table.startsAt),
    index('listings_event_index').on(table.eventId),
  ],
);

/** The last state of a dropped offer, so that its return is not taken for a price drop. */
export const expiredOffers = pgTable(
  'expired_offers',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    siteId: text({ enum: SITE_IDS }).notNull(),
    priceMinKurus: integer(),
    availability: text({ enum: AVAILABILITIES }).notNull(),
    fetchedAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.siteId] })],
);

/** Maps a title and category, with one artist or one venue, to a production. */
export const productionKeys = pgTable(
  'production_keys',
  { key: text().primaryKey(), productionId: uuid().notNull() },
  (table) => [index('production_keys_production_index').on(table.productionId)],
);

export const RUN_STATES = ['running', 'succeeded', 'failed', 'blocked'] as const;

/** One row per site and run. */
export const ingestionRuns = pgTable(
  'ingestion_runs',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    siteId: text({ enum: SITE_IDS }).notNull(),
    state: text({ enum: RUN_STATES }).notNull(),
    startedAt: createInstantColumn().notNull(),
    durationMs: integer(),
    listingCount: integer().notNull().default(0),
    newListingCount: integer().notNull().default(0),
    malformedItemCount: integer().notNull().default(0),
    failedRequestCount: integer().notNull().default(0),
    /** The error that ended the run, if any, then the first item and request errors. */
    errors: jsonb().$type<string[]>().notNull().default([]),
  },
  (table) => [index('ingestion_runs_site_index').on(table.siteId, table.id)],
);
