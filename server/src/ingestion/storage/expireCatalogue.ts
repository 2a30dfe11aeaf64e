import { and, eq, lte } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { events } from '../../db/schema/events.ts';
import { offers } from '../../db/schema/offers.ts';
import { splitIntoBatches } from '../collections.ts';
import { getExpiryCutoff, isExpired } from '../lifetimes.ts';
import { withCatalogueLock } from '../locks.ts';
import { planOfferUpdate, saveOfferUpdates, selectOfferStates } from '../prices/offerUpdates.ts';
import { BATCH_SIZE } from './bulkSql.ts';
import { selectEventRows, upsertEventRows } from './eventRows.ts';

/** Drops the offers that were not refreshed for 48 hours, and marks ended events and meetups as past. */
export function expireCatalogue(context: AppContext): Promise<void> {
  return withCatalogueLock(context, async (transaction, now) => {
    const expiringOffers = await transaction
      .selectDistinct({ eventId: offers.eventId })
      .from(offers)
      .where(lte(offers.fetchedAt, getExpiryCutoff(now)));
    const allEventIds = expiringOffers.map((offer) => offer.eventId);

    for (const eventIds of splitIntoBatches(allEventIds, BATCH_SIZE)) {
      const getOfferState = await selectOfferStates(transaction, eventIds);
      const updates = (await selectEventRows(transaction, eventIds)).map((event) => {
        const state = getOfferState(event.id);
        const liveOffers = state.offers.filter((offer) => !isExpired(offer, now));
        return {
          event,
          ...planOfferUpdate(event.id, event, state, liveOffers, { now, recoveringSiteIds: [] }),
        };
      });
      await upsertEventRows(
        transaction,
        updates.map(({ event, summary }) => ({ ...event, ...summary, updatedAt: now })),
      );
      await saveOfferUpdates(transaction, updates, now);
    }

    await transaction
      .update(events)
      .set({ status: 'past', updatedAt: now })
      .where(
        and(eq(events.status, 'scheduled'), lte(events.startsAt, now), lte(events.effectiveEndsAt, now)),
      );
  });
}
