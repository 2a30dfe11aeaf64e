import type { AppContext } from '../../context.ts';
import { notifyArtistEvents } from '../../modules/notifications/notify.ts';
import type { SiteId } from '../../vocabulary.ts';
import { loadArtistRegistry } from '../artists/artistRegistry.ts';
import { splitIntoBatches } from '../collections.ts';
import { withCatalogueLock } from '../locks.ts';
import { createCityParser } from '../matching/cityParser.ts';
import { resolveVenues } from '../venues/resolveVenues.ts';
import { BATCH_SIZE } from './bulkSql.ts';
import { selectCityListings, selectListedCityIds } from './cityListings.ts';
import { partitionDays } from './partitionDays.ts';
import { planEvents, type EventPlan } from './planEvents.ts';
import { saveEvents } from './saveEvents.ts';

/**
 * Derives events, offers, venues and artists from the stored listings. It is one transaction, so readers and
 * notifications never see part of a run, and it works city by city in batches, which bounds its memory.
 */
export function updateCatalogue(context: AppContext, recoveringSiteIds: SiteId[]): Promise<void> {
  return withCatalogueLock(context, async (transaction, now) => {
    const artistRegistry = await loadArtistRegistry(transaction);
    const newEventIds: string[] = [];
    for (const cityId of await selectListedCityIds(transaction)) {
      const parser = createCityParser(cityId);
      const plans: EventPlan[] = [];
      for (const days of await partitionDays(transaction, cityId)) {
        const listings = await selectCityListings(transaction, cityId, days, now);
        for (const plan of planEvents(listings, parser, now)) plans.push(plan);
      }
      const getVenue = await resolveVenues(transaction, { cityId, parser, plans, now });
      for (const batch of splitIntoBatches(plans, BATCH_SIZE)) {
        await saveEvents(transaction, batch, { now, recoveringSiteIds, parser, getVenue, artistRegistry });
      }
      for (const plan of plans) if (plan.isNewPerformance) newEventIds.push(plan.eventId);
    }
    // Once per run, so that a tour through several cities is one notification.
    await notifyArtistEvents(transaction, { eventIds: newEventIds, now });
  });
}
