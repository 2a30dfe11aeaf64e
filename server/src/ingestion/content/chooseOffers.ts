import type { SaleValues } from '../../db/schema/offers.ts';
import { sortOffers } from '../../modules/prices/cheapestOffer.ts';
import { findBest, listGroups } from '../collections.ts';
import { pickSaleValues, type ListingRow } from '../listings/listingRow.ts';

/** The sessions that each site returned in its latest run; an older one has been replaced. */
export function selectCurrentRows(liveRows: ListingRow[]): ListingRow[] {
  return liveRows.filter(
    (row) => !liveRows.some((other) => other.siteId === row.siteId && other.seenAt > row.seenAt),
  );
}

/** One offer per site: of its duplicate sessions, the one that is on sale at the lowest price. */
export function chooseOffers(liveRows: ListingRow[]): SaleValues[] {
  return listGroups(selectCurrentRows(liveRows), (row) => row.siteId).map((sessions) =>
    pickSaleValues(findBest(sortOffers(sessions), (row) => [row.saleNotice !== 'cancelled'])!),
  );
}
