import { check, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { AVAILABILITIES, FEE_STATUSES, SALE_NOTICES, SITE_IDS, type PriceTier } from '../../vocabulary.ts';
import { createInstantColumn } from '../columns.ts';
import { events } from './events.ts';

/** The columns that an offer copies from its listing. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the tables' types are inferred from it
export function createSaleColumns() {
  return {
    siteId: text({ enum: SITE_IDS }).notNull(),
    url: text().notNull(),
    priceMinKurus: integer(),
    priceMaxKurus: integer(),
    tiers: jsonb().$type<PriceTier[]>().notNull().default([]),
    feeStatus: text({ enum: FEE_STATUSES }).notNull().default('unknown'),
    availability: text({ enum: AVAILABILITIES }).notNull(),
    saleNotice: text({ enum: SALE_NOTICES }),
    fetchedAt: createInstantColumn().notNull(),
  };
}

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    ...createSaleColumns(),
  },
  (table) => [
    unique('offers_one_per_event_and_site').on(table.eventId, table.siteId),
    index('offers_fetched_at_index').on(table.fetchedAt),
    check('offers_price_range_ordered', sql`price_min_kurus <= price_max_kurus`),
  ],
);

export type SaleValues = Omit<typeof offers.$inferSelect, 'id' | 'eventId'>;

/** One row per change of an event's lowest price; null while nothing is on sale. */
export const priceHistory = pgTable(
  'price_history',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    recordedAt: createInstantColumn().notNull(),
    minPriceKurus: integer(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.recordedAt] })],
);
