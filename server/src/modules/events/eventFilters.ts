import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Bindable } from '../../db/prepareQuery.ts';
import { events } from '../../db/schema/events.ts';
import { categorySchema, createRepeatableSchema, createTextSchema } from '../../http/schemas.ts';
import { MAX_QUERY_LENGTH } from '../../text/textLimits.ts';
import { addMilliseconds, DAY_MS, getStartOfIstanbulDay } from '../../time/istanbulTime.ts';
import type { Category } from '../../vocabulary.ts';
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
    q: createTextSchema(0, MAX_QUERY_LENGTH).optional(),
  })
  .refine(({ dateFrom, dateTo }) => !dateFrom || !dateTo || dateFrom <= dateTo, 'dateFrom must be <= dateTo')
  .refine(
    ({ priceMinKurus = 0, priceMaxKurus = MAX_PRICE_KURUS }) => priceMinKurus <= priceMaxKurus,
    'priceMinKurus must be <= priceMaxKurus',
  );

export type EventFilters = z.infer<typeof eventFiltersSchema>;

/** The filters and the reader as query parameters. An absent filter is undefined. */
export interface FilterValues {
  viewerId: string | null;
  now: Date;
  categories: Category[] | undefined;
  source: EventFilters['source'];
  cityId: number | undefined;
  rangeStart: Date | undefined;
  rangeEnd: Date | undefined;
  priceMinKurus: number | undefined;
  priceMaxKurus: number | undefined;
}

export function getFilterValues(filters: EventFilters, { viewerId, now }: Reader): FilterValues {
  const { category, source, city, dateFrom, dateTo, priceMinKurus, priceMaxKurus } = filters;
  return {
    viewerId,
    now,
    categories: category,
    source,
    cityId: city,
    rangeStart: dateFrom ? getStartOfIstanbulDay(dateFrom) : undefined,
    rangeEnd: dateTo ? addMilliseconds(getStartOfIstanbulDay(dateTo), DAY_MS) : undefined,
    priceMinKurus,
    priceMaxKurus,
  };
}

/** A date range matches the events that are running at any time within it. */
export function matchesFilterValues(values: Bindable<FilterValues>): SQL | undefined {
  const { viewerId, now, categories, source, cityId, rangeStart, rangeEnd, priceMinKurus, priceMaxKurus } =
    values;
  return and(
    isEventDiscoverable(viewerId, now),
    categories && sql`${events.category} = any(${sql.param(categories)})`,
    source && sql`${events.source} = ${source}`,
    cityId === undefined ? undefined : sql`${events.cityId} = ${cityId}`,
    rangeStart && sql`${events.effectiveEndsAt} > ${rangeStart}`,
    rangeEnd && sql`${events.startsAt} < ${rangeEnd}`,
    priceMinKurus === undefined ? undefined : sql`${events.minPriceKurus} >= ${priceMinKurus}`,
    priceMaxKurus === undefined ? undefined : sql`${events.minPriceKurus} <= ${priceMaxKurus}`,
  );
}

/** Discoverable events that match `filters`. */
export function matchesEventFilters(filters: EventFilters, reader: Reader): SQL | undefined {
  return and(
    matchesFilterValues(getFilterValues(filters, reader)),
    filters.q ? matchesSearchQuery(events.searchText, filters.q) : undefined,
  );
}
