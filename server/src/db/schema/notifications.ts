import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { artists } from './artists.ts';
import { events } from './events.ts';
import { users } from './users.ts';

export const NOTIFICATION_TYPES = [
  'message',
  'join',
  'artist_event',
  'event_changed',
  'price_alert',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** In order of precedence, for an edit that makes several changes. */
export const EVENT_CHANGES = [
  'unavailable',
  'cancelled',
  'removed',
  'time_and_place',
  'time',
  'place',
  'meeting_point',
] as const;
export type EventChange = (typeof EVENT_CHANGES)[number];

/**
 * Rows hold ids and codes; text is rendered on read. A `message` or `join` row is a cursor into the
 * room's messages, from which its count, time and read state are derived. A new message therefore
 * updates no existing row.
 */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    /** Equal for all recipients of one cause. Causes with the same key collapse into one row. */
    groupKey: text().notNull(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** Unused by `message` and `join`. */
    isRead: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),

    /** `message` and `join`: the first sequence that the row describes once it is read. */
    firstSequence: integer(),
    readSequence: integer(),
    /** `event_changed`. */
    change: text({ enum: EVENT_CHANGES }),
    /** `artist_event`: all the new dates; `eventId` is one of them. */
    artistId: uuid().references(() => artists.id, { onDelete: 'cascade' }),
    tourEventIds: uuid().array(),
    /** `price_alert`: `previousPriceKurus` is null when tickets are back on sale. */
    priceKurus: integer(),
    previousPriceKurus: integer(),

    /** The last revision that the dispatch job handled. */
    dispatchedRevision: integer().notNull().default(0),
    dispatchedAt: createInstantColumn(),
    /** Whether that revision was allowed as a push. */
    isPushed: boolean().notNull().default(false),
  },
  (table) => [
    unique('notifications_one_per_group_and_user').on(table.groupKey, table.userId),
    index('notifications_user_index').on(table.userId),
    index('notifications_event_index').on(table.eventId),
    index('notifications_artist_index')
      .on(table.artistId)
      .where(sql`artist_id is not null`),
    check(
      'notifications_columns_match_type',
      sql`case type
        when 'event_changed' then change is not null
        when 'artist_event' then artist_id is not null and tour_event_ids is not null
        when 'price_alert' then price_kurus is not null
        else first_sequence is not null and read_sequence is not null end`,
    ),
  ],
);

export const roomMutes = pgTable(
  'room_mutes',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for a mute that lasts until it is turned off. */
    endsAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index('room_mutes_user_index').on(table.userId),
  ],
);
