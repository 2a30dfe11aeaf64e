import type { Availability, FeeStatus, SiteId } from '../../vocabulary.ts';

export interface RankedOffer {
  siteId: SiteId;
  availability: Availability;
  priceMinKurus: number | null;
  fetchedAt: Date;
  feeStatus?: FeeStatus;
}

const AVAILABILITY_RANKS: Record<Availability, number> = { on_sale: 0, unknown: 1, sold_out: 2 };
const FEE_RANKS: Record<FeeStatus, number> = { included: 0, unknown: 1, excluded: 2 };

/**
 * On sale first and sold out last; then by price, with no price last; then the earliest `fetchedAt`; then the
 * price that includes the site's fee.
 */
export function sortOffers<Offer extends RankedOffer>(offers: Offer[]): Offer[] {
  return offers.toSorted(
    (first, second) =>
      AVAILABILITY_RANKS[first.availability] - AVAILABILITY_RANKS[second.availability] ||
      (first.priceMinKurus ?? Number.MAX_SAFE_INTEGER) - (second.priceMinKurus ?? Number.MAX_SAFE_INTEGER) ||
      first.fetchedAt.getTime() - second.fetchedAt.getTime() ||
      FEE_RANKS[first.feeStatus ?? 'unknown'] - FEE_RANKS[second.feeStatus ?? 'unknown'] ||
      first.siteId.localeCompare(second.siteId),
  );
}

/** The on-sale offer with the lowest price; undefined when no priced offer is on sale. */
export function findCheapestOffer<Offer extends RankedOffer>(offers: Offer[]): Offer | undefined {
  return sortOffers(offers).find((offer) => offer.availability === 'on_sale' && offer.priceMinKurus !== null);
}
