import type { Offer } from '../api/generated';
import { HOUR_MS } from '../constants/durations';

const STALE_AGE_MS = 26 * HOUR_MS;

export interface ComparedOffer {
  offer: Offer;
  /** Against the cheapest offer; for the cheapest itself, against the runner-up. Null when there is nothing to compare. */
  differenceKurus: number | null;
  /** The offer's price range on a scale from 0 to 1 that all offers share. */
  range: { start: number; end: number } | null;
  /** The offer missed the daily refresh. */
  isStale: boolean;
}

function getSalePrice(offer: Offer | undefined): number | null {
  return offer?.availability === 'on_sale' ? offer.priceMinKurus : null;
}

/** `offers` is in the server's order: cheapest first, sold out last. */
export function compareOffers(offers: Offer[]): ComparedOffer[] {
  const prices = offers
    .flatMap((offer) => [offer.priceMinKurus, offer.priceMaxKurus])
    .filter((price) => price !== null);
  const lowestPrice = Math.min(...prices);
  const priceSpan = Math.max(...prices) - lowestPrice;
  const hasSharedScale = offers.length > 1 && priceSpan > 0;

  return offers.map((offer) => {
    const price = getSalePrice(offer);
    const referencePrice = getSalePrice(offer.isCheapest ? offers[1] : offers[0]);
    const { priceMinKurus, priceMaxKurus } = offer;
    return {
      offer,
      differenceKurus: price === null || referencePrice === null ? null : price - referencePrice,
      range:
        hasSharedScale && priceMinKurus !== null
          ? {
              start: (priceMinKurus - lowestPrice) / priceSpan,
              end: ((priceMaxKurus ?? priceMinKurus) - lowestPrice) / priceSpan,
            }
          : null,
      isStale: Date.now() - Date.parse(offer.fetchedAt) > STALE_AGE_MS,
    };
  });
}
