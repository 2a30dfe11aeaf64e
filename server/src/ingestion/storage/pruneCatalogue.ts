import { and, eq, inArray, lt } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { events } from '../../db/schema/events.ts';
import { expiredOffers, ingestionRuns, listings } from '../../db/schema/ingestion.ts';
import { priceHistory } from '../../db/schema/offers.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import { withCatalogueLock } from '../locks.ts';

const RETENTION_MS = 90 * DAY_MS;

/** Deletes old run records, and the listings and price history of performances that ended long ago. */
export function pruneCatalogue(context: AppContext): Promise<void> {
  return withCatalogueLock(context, async (transaction, now) => {
    const cutoff = addMilliseconds(now, -RETENTION_MS);
    const endedEventIds = transaction
      .select({ id: events.id })
      .from(events)
      .where(and(eq(events.source, 'listed'), lt(events.effectiveEndsAt, cutoff)));
    await transaction.delete(ingestionRuns).where(lt(ingestionRuns.startedAt, cutoff));
    await transaction.delete(listings).where(and(lt(listings.seenAt, cutoff), lt(listings.startsAt, cutoff)));
    await transaction.delete(expiredOffers).where(inArray(expiredOffers.eventId, endedEventIds));
    await transaction.delete(priceHistory).where(inArray(priceHistory.eventId, endedEventIds));
  });
}
