import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { events } from './events.ts';

export const artists = pgTable(
  'artists',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** `normalizeText(name)`. */
    searchText: text().notNull().unique(),
    imageUrl: text(),
    followerCount: integer().notNull().default(0),
  },
  (table) => [index('artists_search_index').using('gin', table.searchText.op('gin_trgm_ops'))],
);

export const eventArtists = pgTable(
  'event_artists',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    artistId: uuid()
      .notNull()
      .references(() => artists.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.artistId] }),
    index('event_artists_artist_index').on(table.artistId),
  ],
);
