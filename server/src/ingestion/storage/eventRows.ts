import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { isAnyOf, upsertRows } from './bulkSql.ts';

/** The columns that ingestion writes. `isHidden` belongs to moderation. */
const eventColumns = {
  id: events.id,
  source: events.source,
  category: events.category,
  title: events.title,
  description: events.description,
  imageUrls: events.imageUrls,
  searchText: events.searchText,
  status: events.status,
  startsAt: events.startsAt,
  endsAt: events.endsAt,
  venueId: events.venueId,
  venueName: events.venueName,
  address: events.address,
  district: events.district,
  cityId: events.cityId,
  lat: events.lat,
  lng: events.lng,
  isLocationApproximate: events.isLocationApproximate,
  minPriceKurus: events.minPriceKurus,
  previousMinPriceKurus: events.previousMinPriceKurus,
  priceDroppedAt: events.priceDroppedAt,
  offerCount: events.offerCount,
  isSoldOut: events.isSoldOut,
  productionId: events.productionId,
  createdAt: events.createdAt,
  updatedAt: events.updatedAt,
};

export type EventRow = SelectResultFields<typeof eventColumns>;

export function selectEventRows(executor: Executor, eventIds: string[]): Promise<EventRow[]> {
  return executor.select(eventColumns).from(events).where(isAnyOf(events.id, eventIds));
}

export function upsertEventRows(executor: Executor, rows: EventRow[]): Promise<void> {
  return upsertRows(executor, events, [events.id], rows);
}
