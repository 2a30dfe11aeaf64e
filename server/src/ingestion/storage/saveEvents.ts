import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../db/client.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import { SITE_IDS, type SiteId } from '../../vocabulary.ts';
import type { ArtistRegistry } from '../artists/artistRegistry.ts';
import { saveEventArtists } from '../artists/eventArtists.ts';
import { compareText } from '../collections.ts';
import { chooseContent } from '../content/chooseContent.ts';
import { chooseOffers } from '../content/chooseOffers.ts';
import { chooseSchedule } from '../content/chooseSchedule.ts';
import { isExpired } from '../lifetimes.ts';
import type { ListingRow } from '../listings/listingRow.ts';
import { createCityParser } from '../matching/cityParser.ts';
import { createTitleKey } from '../matching/titles.ts';
import { planOfferUpdate, saveOfferUpdates, selectOfferStates } from '../prices/offerUpdates.ts';
import type { VenueLookup } from '../venues/resolveVenues.ts';
import { announceChanges } from './announceChanges.ts';
import { linkListings, selectListingRows } from './eventListings.ts';
import { selectEventRows, upsertEventRows, type EventRow } from './eventRows.ts';
import { mergeDuplicateEvents } from './mergeDuplicateEvents.ts';
import type { EventPlan } from './planEvents.ts';
import { resolveProductionIds } from './productions.ts';

interface CatalogueUpdate {
  now: Date;
  recoveringSiteIds: SiteId[];
  cityId: number;
  getVenue: VenueLookup;
  artistRegistry: ArtistRegistry;
}

/** Every choice between sellers falls back to this order, so it does not depend on the order of arrival. */
function sortBySite(rows: ListingRow[]): ListingRow[] {
  return rows.toSorted(
    (first, second) =>
      SITE_IDS.indexOf(first.siteId) - SITE_IDS.indexOf(second.siteId) ||
      first.startsAt.getTime() - second.startsAt.getTime() ||
      compareText(first.url, second.url) ||
      compareText(first.id, second.id),
  );
}

/** Writes a batch of a city's events with their offers, artists and history; returns the new performances' ids. */
export async function saveEvents(
  transaction: Transaction,
  plans: EventPlan[],
  update: CatalogueUpdate,
): Promise<string[]> {
  const { now, getVenue, artistRegistry } = update;
  const parser = createCityParser(update.cityId);
  await mergeDuplicateEvents(transaction, plans, now);
  const storedEventIds = plans.flatMap((plan) => plan.storedEventId ?? []);
  const liveListingIds = plans.flatMap((plan) => plan.listingIds);
  const { rowsById, rowsByEvent } = await selectListingRows(transaction, liveListingIds, storedEventIds);
  const storedEvents = new Map(
    (await selectEventRows(transaction, storedEventIds)).map((row) => [row.id, row]),
  );
  const getOfferState = await selectOfferStates(transaction, storedEventIds);

  const drafts = plans.map(({ storedEventId, listingIds }) => {
    const eventId = storedEventId ?? randomUUID();
    const stored = storedEvents.get(eventId);
    const liveRows = sortBySite(listingIds.map((id) => rowsById.get(id)!));
    // Expired listings still describe the show, so its text and artists survive a site's outage.
    const expiredRows = (rowsByEvent.get(eventId) ?? []).filter((row) => isExpired(row, now));
    const allRows = sortBySite([...liveRows, ...expiredRows]);
    const offers = chooseOffers(liveRows);
    const schedule = chooseSchedule({ liveRows, expiredRows, offers, stored, getVenue, now });
    const content = chooseContent(allRows, stored);
    const artists = artistRegistry.registerArtists(
      allRows.flatMap((row) => row.artistNames),
      content.imageUrls[0],
    );
    const offerUpdate = planOfferUpdate(eventId, stored, getOfferState(eventId), offers, update);
    return { eventId, stored, liveRows, allRows, schedule, content, artists, offerUpdate };
  });

  const productionIds = await resolveProductionIds(
    transaction,
    drafts.map(({ content, schedule, artists }) => ({
      titleKey: createTitleKey(parser.parseTitle(content.title.tr)),
      category: content.category,
      memberIds: [schedule.venueId, ...artists.map((artist) => artist.id)],
    })),
  );
  const changedEvents = drafts.flatMap((draft, index): EventRow[] => {
    const { stored, allRows, schedule, content } = draft;
    const searchedTexts = allRows.flatMap((row) => [row.title, ...row.artistNames, row.venueName]);
    const event: EventRow = {
      id: draft.eventId,
      source: 'listed',
      ...content,
      ...schedule,
      ...draft.offerUpdate.summary,
      searchText: [...new Set(normalizeText(searchedTexts.join(' ')).split(' '))].join(' '),
      productionId: productionIds[index]!,
      createdAt: stored?.createdAt ?? now,
      updatedAt: stored?.updatedAt ?? now,
    };
    return isDeepStrictEqual(event, stored) ? [] : [{ ...event, updatedAt: now }];
  });

  await upsertEventRows(transaction, changedEvents);
  await linkListings(
    transaction,
    drafts.flatMap(({ eventId, liveRows }) =>
      liveRows.filter((row) => row.eventId !== eventId).map(({ id }) => ({ id, eventId })),
    ),
  );
  await artistRegistry.saveArtists();
  await saveEventArtists(transaction, drafts, storedEventIds);
  await saveOfferUpdates(
    transaction,
    drafts.map((draft) => draft.offerUpdate),
    now,
  );
  await announceChanges(transaction, drafts, now);
  return drafts.filter((_draft, index) => plans[index]!.isNewPerformance).map((draft) => draft.eventId);
}
