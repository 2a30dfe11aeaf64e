import { randomUUID } from 'node:crypto';
import type { listings } from '../../db/schema/ingestion.ts';
import type { SaleValues } from '../../db/schema/offers.ts';
import { CITIES } from '../../modules/places/cities.ts';
import type { Listing } from '../ticketSource.ts';

export type ListingRow = typeof listings.$inferSelect;

const CITY_IDS = new Set(CITIES.map((city) => city.id));
/** Names are index keys, and a B-tree entry holds about 2,700 bytes. */
const MAX_NAME_LENGTH = 300;
const MAX_PRICE_KURUS = 2 ** 31 - 1;
const MAX_YEAR = 2100;

/** Removes NUL and lone surrogates, which PostgreSQL rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}

function sanitizeName(text: string): string {
  return removeUnstorableCharacters(text.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH)).trim();
}

function sanitizePrice(kurus: number | null): number | null {
  return kurus !== null && Number.isInteger(kurus) && kurus >= 0 && kurus <= MAX_PRICE_KURUS ? kurus : null;
}

function isPlausibleDate(date: Date): boolean {
  return date.getTime() > 0 && date.getUTCFullYear() < MAX_YEAR;
}

/** The reason that `row` cannot be stored, if there is one. */
export function findListingError(row: ListingRow): string | undefined {
  if (!row.title || !row.venueName) return 'title and venue name must not be empty';
  if (!CITY_IDS.has(row.cityId)) return `cityId (${row.cityId}) is not a licence plate code`;
  if (!isPlausibleDate(row.startsAt)) return `startsAt must be a date before ${MAX_YEAR}`;
  return undefined;
}

/** Drops the optional values that would violate a column type or a constraint. */
export function createListingRow(listing: Listing, fetchedAt: Date, runStartedAt: Date): ListingRow {
  const { venue, startsAt, endsAt } = listing;
  const priceMinKurus = sanitizePrice(listing.priceMinKurus);
  const priceMaxKurus = sanitizePrice(listing.priceMaxKurus);
  return {
    id: randomUUID(),
    siteId: listing.siteId,
    listingId: sanitizeName(listing.listingId),
    performanceId: listing.performanceId && sanitizeName(listing.performanceId),
    eventId: null,
    url: removeUnstorableCharacters(listing.url),
    title: sanitizeName(listing.title),
    description: Object.fromEntries(
      Object.entries(listing.description).flatMap(([language, text]) =>
        text ? [[language, removeUnstorableCharacters(text)]] : [],
      ),
    ),
    category: listing.category,
    artistNames: listing.artistNames.map(sanitizeName),
    imageUrls: listing.imageUrls.map(removeUnstorableCharacters),
    cityId: venue.cityId,
    venueName: sanitizeName(venue.name),
    district: sanitizeName(venue.district ?? '') || null,
    address: sanitizeName(venue.address ?? '') || null,
    lat: venue.coordinates?.lat ?? null,
    lng: venue.coordinates?.lng ?? null,
    startsAt,
    endsAt: endsAt && endsAt > startsAt && isPlausibleDate(endsAt) ? endsAt : null,
    priceMinKurus,
    priceMaxKurus: priceMinKurus === null ? null : Math.max(priceMinKurus, priceMaxKurus ?? 0),
    tiers: listing.tiers
      .filter((tier) => sanitizePrice(tier.priceKurus) !== null)
      .map((tier) => ({ ...tier, name: sanitizeName(tier.name) })),
    feeStatus: listing.feeStatus,
    availability: listing.availability,
    saleNotice: listing.saleNotice,
    isDetailMissing: listing.isDetailMissing,
    fetchedAt,
    seenAt: runStartedAt,
    movedAt: null,
  };
}

/** The values that a listing and its offer have in common. */
export function pickSaleValues(row: ListingRow): SaleValues {
  const { siteId, url, priceMinKurus, priceMaxKurus, tiers, feeStatus, availability, saleNotice, fetchedAt } =
    row;
  return { siteId, url, priceMinKurus, priceMaxKurus, tiers, feeStatus, availability, saleNotice, fetchedAt };
}
