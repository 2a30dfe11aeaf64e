import { createListing, createSource, getStartAfter } from '../ingestion/support.ts';

export const PERFORMANCE_COUNT = 20;

/** Two sites that sell the same performances, one a day. */
export function createCatalogueSources() {
  return (['biletix', 'passo'] as const).map((siteId) =>
    createSource(
      siteId,
      Array.from({ length: PERFORMANCE_COUNT }, (_, index) =>
        createListing(siteId, { listingId: `show-${index}`, startsAt: getStartAfter(index * 24 * 60) }),
      ),
    ),
  );
}
