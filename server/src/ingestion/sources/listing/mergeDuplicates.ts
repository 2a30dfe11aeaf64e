import { sortOffers } from '../../../modules/prices/cheapestOffer.ts';
import { normalizeText } from '../../../text/normalizeText.ts';
import { MINUTE_MS } from '../../../time/istanbulTime.ts';
import type { Listing } from '../../ticketSource.ts';
import { listGroups } from '../../collections.ts';

const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;

/**
 * Sites sell parts of one hall as separate sessions, at one instant or a minute apart.
 * Keeps the best offer of each such set, at the earliest start. The result is in start order.
 */
export function mergeDuplicates(listings: Listing[]): Listing[] {
  const getVenueKey = ({ venue }: Listing): string => `${venue.cityId} ${normalizeText(venue.name)}`;
  return listGroups(listings.toSorted(compareStarts), getVenueKey)
    .flatMap((venueListings) => {
      const merged: Listing[] = [];
      for (const listing of venueListings) {
        const previous = merged.at(-1);
        if (previous && listing.startsAt.getTime() - previous.startsAt.getTime() <= DUPLICATE_WINDOW_MS) {
          merged[merged.length - 1] = {
            ...selectBetterOffer(previous, listing),
            startsAt: previous.startsAt,
          };
        } else {
          merged.push(listing);
        }
      }
      return merged;
    })
    .sort(compareStarts);
}

function compareStarts(first: Listing, second: Listing): number {
  return first.startsAt.getTime() - second.startsAt.getTime();
}

function selectBetterOffer(first: Listing, second: Listing): Listing {
  const offers = [first, second].map((listing) => ({ ...listing, fetchedAt: first.startsAt, listing }));
  return sortOffers(offers)[0]?.listing ?? first;
}
