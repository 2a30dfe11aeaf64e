import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { listings } from '../../db/schema/ingestion.ts';
import { favourites } from '../../db/schema/interests.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { offers } from '../../db/schema/offers.ts';
import { notifyEventChanged } from '../../modules/notifications/notify.ts';
import { upsertRows } from './bulkSql.ts';
import type { EventPlan } from './planEvents.ts';

/**
 * Hands a duplicate's listings, favourites, meetups and notifications to the event that remains. The duplicate
 * keeps its row without offers, so that a shared link still opens. This is rare, so it is not batched.
 */
export async function mergeDuplicateEvents(
  transaction: Transaction,
  plans: EventPlan[],
  now: Date,
): Promise<void> {
  for (const { storedEventId: eventId, duplicateEvents } of plans) {
    if (!eventId) continue;
    for (const duplicate of duplicateEvents) {
      const changes = duplicate.hasMoved ? ['time' as const] : [];
      await notifyEventChanged(transaction, { eventId: duplicate.id, changes, actorId: null, now });
      await transaction.update(notifications).set({ eventId }).where(eq(notifications.eventId, duplicate.id));
      await transaction.update(listings).set({ eventId }).where(eq(listings.eventId, duplicate.id));
      await transaction
        .update(events)
        .set({ listedEventId: eventId })
        .where(eq(events.listedEventId, duplicate.id));
      await transaction.delete(offers).where(eq(offers.eventId, duplicate.id));
      await transaction
        .update(events)
        .set({
          offerCount: 0,
          isSoldOut: false,
          minPriceKurus: null,
          previousMinPriceKurus: null,
          priceDroppedAt: null,
          productionId: null,
          updatedAt: now,
        })
        .where(eq(events.id, duplicate.id));
      const movedFavourites = await transaction
        .delete(favourites)
        .where(eq(favourites.eventId, duplicate.id))
        .returning();
      await upsertRows(
        transaction,
        favourites,
        [favourites.userId, favourites.eventId],
        movedFavourites.map((favourite) => ({ ...favourite, eventId })),
      );
    }
  }
}
