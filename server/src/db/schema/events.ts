import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { CATEGORIES, type LocalizedText } from '../../vocabulary.ts';
import { createInstantColumn } from '../columns.ts';
import { cities } from './cities.ts';
import { users } from './users.ts';
import { venues } from './venues.ts';

export const LONG_EVENT_DURATION = sql`interval '6 hours'`;
const isMappable = sql`status = 'scheduled' and not is_hidden and (offer_count > 0 or source = 'user')`;

/** One row is one performance (source `listed`) or one meetup (source `user`). */
export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    source: text({ enum: ['listed', 'user'] }).notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    description: jsonb().$type<LocalizedText>().notNull().default({}),
    imageUrls: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** `normalizeText` of the titles, artist names and venue name. */
    searchText: text().notNull(),
    /** A job sets `past`; until it runs, readers compare `effectiveEndsAt` with the clock. */
    status: text({ enum: ['scheduled', 'cancelled', 'past'] })
      .notNull()
      .default('scheduled'),
    /** Written only by moderation, so that ingestion and edits cannot undo it. */
    isHidden: boolean().notNull().default(false),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn(),
    // The UTC round trip makes the interval addition immutable, as a generated column requires.
    effectiveEndsAt: createInstantColumn()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(ends_at, timezone('UTC', timezone('UTC', starts_at) + interval '4 hours'))`,
      ),
    /** A column rather than an expression, so that the planner knows how few events are long. */
    isLong: boolean()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(ends_at - starts_at > ${LONG_EVENT_DURATION}, false)`),

    venueId: uuid().references(() => venues.id),
    venueName: text().notNull(),
    address: text(),
    district: text(),
    cityId: smallint()
      .notNull()
      .references(() => cities.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    isLocationApproximate: boolean().notNull().default(false),

    /** Price of the cheapest offer; null without one, 0 for a meetup. */
    minPriceKurus: integer(),
    /** The value of `minPriceKurus` before the drop at `priceDroppedAt`; both are null after a rise. */
    previousMinPriceKurus: integer(),
    priceDroppedAt: createInstantColumn(),
    offerCount: smallint().notNull().default(0),
    isSoldOut: boolean().notNull().default(false),
    /** Shared by all performances of one production. */
    productionId: uuid(),

    /** Null for a listed event and after the host's account is deleted. */
    hostId: uuid().references(() => users.id, { onDelete: 'set null' }),
    listedEventId: uuid().references((): AnyPgColumn => events.id, { onDelete: 'set null' }),
    capacity: integer(),
    attendeeCount: integer().notNull().default(0),

    createdAt: createInstantColumn().notNull(),
    updatedAt: createInstantColumn().notNull(),
  },
  (table) => [
    // The columns after `id` let the feed's filters reject a row without reading the table.
    index('events_feed_index')
      .on(table.startsAt, table.id, table.effectiveEndsAt, table.minPriceKurus)
      .where(sql`status = 'scheduled'`),
    index('events_city_feed_index')
      .on(table.cityId, table.startsAt, table.id, table.effectiveEndsAt, table.minPriceKurus)
      .where(sql`status = 'scheduled'`),
    index('events_long_feed_index')
      .on(table.startsAt, table.id, table.effectiveEndsAt, table.minPriceKurus, table.cityId, table.category)
      .where(sql`status = 'scheduled' and is_long`),
    index('events_category_feed_index')
      .on(table.category, table.startsAt, table.id, table.effectiveEndsAt, table.minPriceKurus)
      .where(sql`status = 'scheduled'`),
    index('events_category_city_feed_index')
      .on(table.category, table.cityId, table.startsAt, table.id, table.effectiveEndsAt, table.minPriceKurus)
      .where(sql`status = 'scheduled'`),
    // Covers every column that the map's filters read, so that clustering is an index-only scan.
    index('events_map_index')
      .on(
        table.lat,
        table.lng,
        table.effectiveEndsAt,
        table.startsAt,
        table.hostId,
        table.minPriceKurus,
        table.cityId,
        table.category,
      )
      .where(isMappable),
    // A map without filters reads the most rows, and these narrower entries are faster to decode.
    index('events_unfiltered_map_index')
      .on(table.lat, table.lng, table.effectiveEndsAt, table.hostId)
      .where(isMappable),
    // For "starts with", where trigrams also select every row that has the words elsewhere. Unlike a B-tree, SP-GiST accepts text of any length.
    index('events_search_prefix_index')
      .using('spgist', table.searchText)
      .where(sql`status = 'scheduled'`),
    index('events_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
    index('events_production_index').on(table.productionId, table.startsAt),
    index('events_venue_index').on(table.venueId),
    index('events_host_index')
      .on(table.hostId)
      .where(sql`host_id is not null`),
    index('events_listed_event_index')
      .on(table.listedEventId)
      .where(sql`listed_event_id is not null`),
    check('events_attendee_count_within_capacity', sql`attendee_count between 0 and coalesce(capacity, 0)`),
    check('events_end_after_start', sql`ends_at > starts_at`),
  ],
);
