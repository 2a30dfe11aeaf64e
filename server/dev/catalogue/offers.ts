import { SITE_IDS, type ListedCategory, type SiteId } from '../../src/vocabulary.ts';
import { getFraction, pickItem, shuffleItems } from '../deterministic.ts';
import type { Offer, OfferStatus, Production, Venue } from './types.ts';

const TIER_NAMES: Record<ListedCategory, string[]> = {
  concert: ['Genel Giriş', 'Tribün', 'Sahne Önü'],
  theatre: ['Balkon', 'Salon', 'Ön Sıralar'],
  standup: ['Arka Sıralar', 'Orta Sıralar', 'Ön Sıralar'],
  festival: ['Kombine', 'Hızlı Geçiş', 'Sahne Önü Kombine'],
};
const BASE_PRICES_LIRA: Record<ListedCategory, number[]> = {
  concert: [350, 450, 550, 650, 750, 900, 1100, 1450],
  theatre: [200, 250, 280, 350, 450, 600],
  standup: [200, 250, 300, 400, 500],
  festival: [750, 950, 1250, 1800],
};
/** The repeated factor makes ties common, as they are on the real sites. */
const SELLER_PRICE_FACTORS = [1, 1, 1, 1.05, 1.1, 1.15, 1.25];
const SELLER_COUNTS = [1, 2, 2, 2, 2, 2, 2, 3, 3, 3, 4, 5];
const SOLD_OUT_PROBABILITY = 0.08;
const DAILY_DISCOUNT_FACTOR = 0.95;

export type OfferRow = [siteId: SiteId, status: OfferStatus, minPriceLira?: number, maxPriceLira?: number];

export function createOffer(category: ListedCategory, [siteId, status, min, max]: OfferRow): Offer {
  const prices = min ? (max ? [min, roundToTen((min + max) / 2), max] : [min]) : [];
  const tiers = prices.map((priceLira, index) => ({
    name: TIER_NAMES[category][index]!,
    priceLira,
    isSoldOut: status === 'sold_out',
  }));
  return { siteId, status, tiers };
}

/** A production always has the same sellers; prices and availability vary by venue and date. */
export function generateOffers(production: Production, venue: Venue, dayNumber: number): Offer[] {
  const { id, category } = production;
  const basePrice =
    pickItem(BASE_PRICES_LIRA[category], 'price', id) *
    pickItem([0.9, 1, 1, 1.1], 'demand', id, dayNumber) *
    (venue.cityName === 'İstanbul' ? 1 : 0.85);
  const priceSpread = pickItem([1.5, 2, 2.5], 'spread', id);
  return selectSellers(production).map((siteId) => {
    const min = roundToTen(basePrice * pickItem(SELLER_PRICE_FACTORS, 'seller', id, venue.id, siteId));
    const max = venue.kind === 'club' && category === 'standup' ? undefined : roundToTen(min * priceSpread);
    const isSoldOut = getFraction('sold out', id, dayNumber, siteId) < SOLD_OUT_PROBABILITY;
    return createOffer(category, [siteId, isSoldOut ? 'sold_out' : 'on_sale', min, max]);
  });
}

/** Lowers every price by 5% per day, in whole lira and to no less than 1. */
export function discountOffers(offers: Offer[], dayCount: number): Offer[] {
  return offers.map((offer) => ({
    ...offer,
    tiers: offer.tiers.map((tier) => ({
      ...tier,
      priceLira: Math.ceil(tier.priceLira * DAILY_DISCOUNT_FACTOR ** dayCount),
    })),
  }));
}

function selectSellers({ id, category }: Production): SiteId[] {
  // Biletinial files stand-up under theatre and festivals under music, so it is never their only seller.
  const firstSeller = category === 'standup' || category === 'festival' ? 'bubilet' : 'biletinial';
  const sellers = new Set<SiteId>([firstSeller, ...shuffleItems(SITE_IDS, 'sellers', id)]);
  return [...sellers].slice(0, pickItem(SELLER_COUNTS, 'seller count', id));
}

export function roundToTen(priceLira: number): number {
  return Math.round(priceLira / 10) * 10;
}
