import { describe, expect, it } from 'vitest';
import { sortOffers, type RankedOffer } from '../../src/modules/prices/cheapestOffer.ts';
import type { FeeStatus, SiteId } from '../../src/vocabulary.ts';

function createOffer(siteId: SiteId, feeStatus: FeeStatus, fetchedAt = '2027-01-10T01:00:00Z'): RankedOffer {
  return {
    siteId,
    feeStatus,
    availability: 'on_sale',
    priceMinKurus: 40_000,
    fetchedAt: new Date(fetchedAt),
  };
}

describe('offers at one price', () => {
  it('are ordered by fee when they were fetched together', () => {
    const offers = [
      createOffer('biletinial', 'unknown'),
      createOffer('biletix', 'included'),
      createOffer('bubilet', 'excluded'),
      createOffer('passo', 'unknown'),
    ];

    expect(sortOffers(offers).map((offer) => offer.siteId)).toEqual([
      'biletix',
      'biletinial',
      'passo',
      'bubilet',
    ]);
  });

  it('are ordered by fetchedAt before the fee', () => {
    const offers = [
      createOffer('biletix', 'included', '2027-01-10T01:30:00Z'),
      createOffer('bubilet', 'excluded'),
    ];

    expect(sortOffers(offers).map((offer) => offer.siteId)).toEqual(['bubilet', 'biletix']);
  });
});
