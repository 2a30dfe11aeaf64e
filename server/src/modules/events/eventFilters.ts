import { and, eq, gt, gte, inArray, lt, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { events } from '../../db/schema/events.ts';
import { categorySchema, createRepeatableSchema, createTextSchema } from '../../http/schemas.ts';
import { addMilliseconds, DAY_MS, getStartOfIstanbulDay } from '../../time/istanbulTime.ts';
import { cityNameSchema } from '../places/cities.ts';
import { matchesSearchQuery } from '../search/matchesSearchQuery.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import type { Reader } from './eventCard.ts';

const MAX_PRICE_KURUS = 1_000_000_000;

const priceSchema = z.coerce.number().int().min(0).max(MAX_PRICE_KURUS);
const istanbulDateSchema = z.iso
  .date()
  .refine((date) => date.startsWith('2'), 'year must be 2000–2999')
  .meta({ description: 'Inclusive date in Europe/Istanbul.' });

/** Routes add their own parameters with `safeExtend`. */
export const eventFiltersSchema = z
  .strictObject({
    category: createRepeatableSchema(categorySchema).optional(),
    city: cityNameSchema.optional(),
    dateFrom: istanbulDateSchema.optional(),
    dateTo: istanbulDateSchema.optional(),
    priceMinKurus: priceSchema.optional(),
    priceMaxKurus: priceSchema.optional(),
    source: z.enum(['listed', 'user']).optional(),
    q: createTextSchema(0, 100).optional(),
  })
  .refine(({ dateFrom, dateTo }) => !dateFrom || !dateTo || dateFrom <= dateTo, 'dateFrom must be <= dateTo')
  .refine(
    ({ priceMinKurus = 0, priceMaxKurus = MAX_PRICE_KURUS }) => priceMinKurus <= priceMaxKurus,
    'priceMinKurus must be <= priceMaxKurus',
  );

export type EventFilters = z.infer<typeof eventFiltersSchema>;

/** Discoverable events that match `filters`. A date range matches events running at any time within it. */
export function matchesEventFilters(filters: EventFilters, { viewerId, now }: Reader): SQL | undefined {
  const { category, city, dateFrom, dateTo, priceMinKurus, priceMaxKurus, source, q } = filters;
  return and(
    isEventDiscoverable(viewerId, now),
    category && inArray(events.category, category),
    source && eq(events.source, source),
    city === undefined ? undefined : eq(events.cityId, city),
    dateFrom ? gt(events.effectiveEndsAt, getStartOfIstanbulDay(dateFrom)) : undefined,
    dateTo ? lt(events.startsAt, addMilliseconds(getStartOfIstanbulDay(dateTo), DAY_MS)) : undefined,
    priceMinKurus === undefined ? undefined : gte(events.minPriceKurus, priceMinKurus),
    priceMaxKurus === undefined ? undefined : lte(events.minPriceKurus, priceMaxKurus),
    q ? matchesSearchQuery(events.searchText, q) : undefined,
  );
}
