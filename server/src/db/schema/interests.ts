import { boolean, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { artists } from './artists.ts';
import { events } from './events.ts';
import { users } from './users.ts';

export const follows = pgTable(
  'follows',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    artistId: uuid()
      .notNull()
      .references(() => artists.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.artistId] }),
    index('follows_artist_index').on(table.artistId),
  ],
);

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    hasPriceAlert: boolean().notNull().default(true),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index('favourites_event_index').on(table.eventId),
  ],
);
