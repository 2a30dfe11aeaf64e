import { isDeepStrictEqual } from 'node:util';
import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { expiredOffers } from '../../db/schema/ingestion.ts';
import { offers, type SaleValues } from '../../db/schema/offers.ts';
import type { SiteId } from '../../vocabulary.ts';
import { groupBy } from '../collections.ts';
import { isAnyOf, upsertRows } from '../storage/bulkSql.ts';
import type { EventRow } from '../storage/eventRows.ts';
import {
  detectPriceChange,
  findMinPrice,
  isStateKnown,
  type ExpiredOffer,
  type OfferState,
  type PriceChange,
} from './priceChanges.ts';
import { recordPrices, removeOutagePrices } from './priceHistory.ts';

type PriceSummary = Pick<
  EventRow,
  'minPriceKurus' | 'previousMinPriceKurus' | 'priceDroppedAt' | 'offerCount' | 'isSoldOut'
>;

export interface OfferUpdate {
  eventId: string;
  changedOffers: SaleValues[];
  removedSiteIds: SiteId[];
  /** Offers whose price stops being known, and those whose price is known again. */
  expiringOffers: ExpiredOffer[];
  returningOffers: ExpiredOffer[];
  summary: PriceSummary;
  hasMinPriceChanged: boolean;
  priceChange: PriceChange | null;
}

export async function selectOfferStates(
  executor: Executor,
  eventIds: string[],
): Promise<(eventId: string) => OfferState> {
  const offerRows = await executor.select().from(offers).where(isAnyOf(offers.eventId, eventIds));
  const expiredRows = await executor
    .select()
    .from(expiredOffers)
    .where(isAnyOf(expiredOffers.eventId, eventIds));
  const offersByEvent = groupBy(offerRows, (offer) => offer.eventId);
  const expiredOffersByEvent = groupBy(expiredRows, (offer) => offer.eventId);
  return (eventId) => ({
    offers: offersByEvent.get(eventId) ?? [],
    expiredOffers: expiredOffersByEvent.get(eventId) ?? [],
  });
}

/** What follows from replacing an event's offers by `newOffers`. `stored` is undefined for a new event. */
export function planOfferUpdate(
  eventId: string,
  stored: PriceSummary | undefined,
  state: OfferState,
  newOffers: SaleValues[],
  { now, recoveringSiteIds }: { now: Date; recoveringSiteIds: SiteId[] },
): OfferUpdate {
  const minPriceKurus = findMinPrice(newOffers);
  const hasMinPriceChanged = minPriceKurus !== (stored?.minPriceKurus ?? null);
  const priceChange = hasMinPriceChanged ? detectPriceChange(state, newOffers, recoveringSiteIds) : null;
  const unchanged = hasMinPriceChanged ? undefined : stored;
  const priceBeforeDrop = priceChange?.previousPriceKurus;
  const siteIds = newOffers.map((offer) => offer.siteId);
  const knownSiteIds = newOffers.filter(isStateKnown).map((offer) => offer.siteId);
  return {
    eventId,
    changedOffers: newOffers.filter(
      (offer) => !state.offers.some((row) => isDeepStrictEqual({ ...row, ...offer }, row)),
    ),
    removedSiteIds: state.offers.map((offer) => offer.siteId).filter((siteId) => !siteIds.includes(siteId)),
    expiringOffers: state.offers
      .filter((offer) => isStateKnown(offer) && !knownSiteIds.includes(offer.siteId))
      .map((offer) => ({ ...offer, eventId })),
    returningOffers: state.expiredOffers.filter((offer) => knownSiteIds.includes(offer.siteId)),
    summary: {
      minPriceKurus,
      previousMinPriceKurus: priceBeforeDrop ?? unchanged?.previousMinPriceKurus ?? null,
      priceDroppedAt: priceBeforeDrop ? now : (unchanged?.priceDroppedAt ?? null),
      offerCount: newOffers.length,
      isSoldOut:
        newOffers.some((offer) => offer.availability === 'sold_out') &&
        newOffers.every((offer) => offer.availability === 'sold_out' || offer.saleNotice === 'cancelled'),
    },
    hasMinPriceChanged,
    priceChange,
  };
}

function matchesOfferKeys(keys: { eventId: string; siteId: SiteId }[]): SQL {
  return sql`(event_id, site_id) in (select * from unnest(
    ${sql.param(keys.map((key) => key.eventId))}::uuid[], ${sql.param(keys.map((key) => key.siteId))}::text[]))`;
}

/** Writes offers and price history. The caller writes each `summary` with its event. */
export async function saveOfferUpdates(executor: Executor, updates: OfferUpdate[], now: Date): Promise<void> {
  const removedKeys = updates.flatMap(({ eventId, removedSiteIds }) =>
    removedSiteIds.map((siteId) => ({ eventId, siteId })),
  );
  if (removedKeys.length > 0) await executor.delete(offers).where(matchesOfferKeys(removedKeys));
  const offerRows = updates.flatMap((update) =>
    update.changedOffers.map((offer) => ({ ...offer, eventId: update.eventId })),
  );
  await upsertRows(executor, offers, [offers.eventId, offers.siteId], offerRows);

  const expiringOffers = updates.flatMap((update) => update.expiringOffers);
  await upsertRows(executor, expiredOffers, [expiredOffers.eventId, expiredOffers.siteId], expiringOffers);
  const returningOffers = updates.flatMap((update) => update.returningOffers);
  if (returningOffers.length > 0) {
    await removeOutagePrices(executor, returningOffers);
    await executor.delete(expiredOffers).where(matchesOfferKeys(returningOffers));
  }

  const prices = updates
    .filter((update) => update.hasMinPriceChanged || update.returningOffers.length > 0)
    .map(({ eventId, summary }) => ({ eventId, minPriceKurus: summary.minPriceKurus }));
  await recordPrices(executor, prices, now);
}
