import type { expiredOffers } from '../../db/schema/ingestion.ts';
import type { SaleValues } from '../../db/schema/offers.ts';
import type { PriceAlert } from '../../modules/notifications/notify.ts';
import { findCheapestOffer, type RankedOffer } from '../../modules/prices/cheapestOffer.ts';
import type { SiteId } from '../../vocabulary.ts';

export type ExpiredOffer = typeof expiredOffers.$inferSelect;

export interface OfferState {
  offers: SaleValues[];
  expiredOffers: ExpiredOffer[];
}

export type PriceChange = Omit<PriceAlert, 'eventId'>;

type ComparedOffer = RankedOffer & Partial<Pick<SaleValues, 'saleNotice'>>;

export function findMinPrice(offers: RankedOffer[]): number | null {
  return findCheapestOffer(offers)?.priceMinKurus ?? null;
}

function isUnavailable(offer: ComparedOffer): boolean {
  return offer.availability === 'sold_out' || Boolean(offer.saleNotice);
}

/** False for an offer whose site gave neither a price nor a reason, as after a failed detail request. */
export function isStateKnown(offer: ComparedOffer): boolean {
  return offer.priceMinKurus !== null || isUnavailable(offer);
}

/**
 * A price drop or a return to sale. The baseline is what the sites charged, not what was displayed: an offer that
 * returns after an outage counts at its last known price, or at its new price when none is known.
 */
export function detectPriceChange(
  state: OfferState,
  newOffers: SaleValues[],
  recoveringSiteIds: SiteId[],
): PriceChange | null {
  const minPriceKurus = findMinPrice(newOffers);
  if (minPriceKurus === null) return null;

  const baseline: ComparedOffer[] = state.offers.filter(isStateKnown);
  for (const offer of newOffers) {
    const isSameSite = ({ siteId }: { siteId: SiteId }): boolean => siteId === offer.siteId;
    if (baseline.some(isSameSite)) continue;
    const expiredOffer = state.expiredOffers.find(isSameSite);
    if (expiredOffer) baseline.push(expiredOffer);
    else if (state.offers.some(isSameSite) || recoveringSiteIds.includes(offer.siteId)) baseline.push(offer);
  }

  const previousPriceKurus = findMinPrice(baseline);
  const isImprovement =
    previousPriceKurus === null ? baseline.some(isUnavailable) : minPriceKurus < previousPriceKurus;
  return isImprovement ? { previousPriceKurus, priceKurus: minPriceKurus } : null;
}
