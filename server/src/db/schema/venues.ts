import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { cities } from './cities.ts';

export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** `normalizeText(name)`. */
    searchText: text().notNull(),
    address: text(),
    district: text(),
    cityId: smallint()
      .notNull()
      .references(() => cities.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    isLocationApproximate: boolean().notNull().default(false),
  },
  (table) => [index('venues_search_index').using('gin', table.searchText.op('gin_trgm_ops'))],
);

export const venueAliases = pgTable(
  'venue_aliases',
  {
    cityId: smallint()
      .notNull()
      .references(() => cities.id),
    normalizedName: text().notNull(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.cityId, table.normalizedName] })],
);
