import { AVAILABILITIES, SALE_NOTICES, type PriceTier } from '../../../vocabulary.ts';
import type { Listing } from '../../ticketSource.ts';
import { deduplicateBy } from '../../collections.ts';
import { cleanLine } from '../parsing/text.ts';
import type { Performance, SiteTier } from '../siteAdapter.ts';

const MAX_TIER_NAME_LENGTH = 120;
const MAX_TIER_COUNT = 100;

type Pricing = Pick<Listing, 'priceMinKurus' | 'priceMaxKurus' | 'tiers' | 'availability' | 'saleNotice'>;

/** The price range covers the tiers that can still be bought, or all of them once none can. */
export function createPricing({ saleState, tiers = [], startingPriceKurus }: Performance): Pricing {
  const pricedTiers = cleanTiers(tiers);
  const availableTiers = pricedTiers.filter((tier) => !tier.isSoldOut);
  const rangeTiers = availableTiers.length > 0 ? availableTiers : pricedTiers;
  const isEveryTierSoldOut = pricedTiers.length > 0 && availableTiers.length === 0;
  const state = isEveryTierSoldOut && ['on_sale', 'unknown'].includes(saleState) ? 'sold_out' : saleState;
  return {
    priceMinKurus: (tiers.length > 0 ? rangeTiers[0]?.priceKurus : startingPriceKurus) ?? null,
    priceMaxKurus: rangeTiers.at(-1)?.priceKurus ?? null,
    tiers: pricedTiers
      .filter((tier) => tier.name !== '')
      .slice(0, MAX_TIER_COUNT)
      .map((tier) => ({ ...tier, isSoldOut: tier.isSoldOut || state === 'sold_out' })),
    availability: AVAILABILITIES.find((availability) => availability === state) ?? 'unknown',
    saleNotice: SALE_NOTICES.find((notice) => notice === state) ?? null,
  };
}

/** Returns the distinct priced tiers, cheapest first. */
function cleanTiers(tiers: SiteTier[]): PriceTier[] {
  const pricedTiers = tiers
    .flatMap(({ name = '', priceKurus, isSoldOut }) =>
      priceKurus === undefined
        ? []
        : [{ name: cleanLine(name.slice(0, MAX_TIER_NAME_LENGTH)), priceKurus, isSoldOut }],
    )
    .sort(
      (first, second) =>
        first.priceKurus - second.priceKurus || Number(first.isSoldOut) - Number(second.isSoldOut),
    );
  return deduplicateBy(pricedTiers, (tier) => `${tier.priceKurus} ${tier.name}`);
}
