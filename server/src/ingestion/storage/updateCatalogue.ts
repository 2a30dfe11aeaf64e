import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/client.ts';
import { notifyArtistEvents } from '../../modules/notifications/notify.ts';
import type { SiteId } from '../../vocabulary.ts';
import { loadArtistRegistry } from '../artists/artistRegistry.ts';
import { splitIntoBatches } from '../collections.ts';
import { withCatalogueLock } from '../locks.ts';
import { createCityParser } from '../matching/cityParser.ts';
import { resolveVenues } from '../venues/resolveVenues.ts';
import { BATCH_SIZE, preferIndexScans } from './bulkSql.ts';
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
    await preferIndexScans(transaction);
    const artistRegistry = await loadArtistRegistry(transaction);
    const newEventIds: string[] = [];
    for (const cityId of await selectListedCityIds(transaction)) {
      const { plans, venueNameLists } = await planCity(transaction, cityId, now);
      const getVenue = await resolveVenues(transaction, cityId, venueNameLists, now);
      const update = { cityId, now, recoveringSiteIds, getVenue, artistRegistry };
      for (const batch of splitIntoBatches(plans, BATCH_SIZE)) {
        newEventIds.push(...(await saveEvents(transaction, batch, update)));
      }
    }
    // Once per run, so that a tour through several cities is one notification.
    await notifyArtistEvents(transaction, { eventIds: newEventIds, now });
  });
}

/** `venueNameLists` holds each distinct set of names that sites give to the venue of one performance. */
async function planCity(
  executor: Executor,
  cityId: number,
  now: Date,
): Promise<{ plans: EventPlan[]; venueNameLists: string[][] }> {
  const plans: EventPlan[] = [];
  const venueNameLists = new Map<string, string[]>();
  for (const days of await partitionDays(executor, cityId)) {
    const listings = await selectCityListings(executor, cityId, days, now);
    const partition = planEvents(listings, createCityParser(cityId), now);
    for (const plan of partition.plans) plans.push(plan);
    for (const names of partition.venueNameLists) venueNameLists.set(names.join('\n'), names);
  }
  return { plans, venueNameLists: [...venueNameLists.values()] };
}
