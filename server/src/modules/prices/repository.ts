import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { priceHistory } from '../../db/schema/offers.ts';
import { isEventAccessible } from '../visibility/visibility.ts';

export interface PricePoint {
  recordedAt: Date;
  minPriceKurus: number | null;
}

export function sharesProductionWith(eventId: string): SQL {
  return sql`${events.productionId} = (select production_id from events opened where opened.id = ${eventId})`;
}

/** Newest first; empty when the viewer may not open the event. */
export function selectPricePoints(
  executor: Executor,
  eventId: string,
  viewerId: string | null,
  rowCount: number,
): Promise<PricePoint[]> {
  return executor
    .select({ recordedAt: priceHistory.recordedAt, minPriceKurus: priceHistory.minPriceKurus })
    .from(priceHistory)
    .innerJoin(events, eq(events.id, priceHistory.eventId))
    .where(and(eq(events.id, eventId), isEventAccessible(viewerId)))
    .orderBy(desc(priceHistory.recordedAt))
    .limit(rowCount);
}
