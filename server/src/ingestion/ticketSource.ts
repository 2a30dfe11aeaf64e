import type {
  Availability,
  FeeStatus,
  ListedCategory,
  LocalizedText,
  PriceTier,
  SaleNotice,
  SiteId,
} from '../vocabulary.ts';

export interface ListingVenue {
  name: string;
  /** The city's licence plate code. */
  cityId: number;
  district: string | null;
  address: string | null;
  /** As the site gave them; storage checks that they are plausible. */
  coordinates: { lat: number; lng: number } | null;
}

/** One performance as one site sells it. */
export interface Listing {
  siteId: SiteId;
  /** The site's id for the show, shared by all its performances. */
  listingId: string;
  /** The site's id for this performance, unique within `listingId`; null when the response has none. */
  performanceId: string | null;
  url: string;
  title: string;
  description: LocalizedText;
  /** Null when the site does not say. */
  category: ListedCategory | null;
  artistNames: string[];
  imageUrls: string[];
  venue: ListingVenue;
  startsAt: Date;
  endsAt: Date | null;
  priceMinKurus: number | null;
  priceMaxKurus: number | null;
  tiers: PriceTier[];
  feeStatus: FeeStatus;
  availability: Availability;
  saleNotice: SaleNotice | null;
  /** A detail request failed: a stored offer keeps its price and `fetchedAt`. */
  isDetailMissing: boolean;
}

export interface SourceRun {
  now: Date;
  signal: AbortSignal;
  /** Counts an item that could not be parsed and was skipped. */
  reportMalformedItem(message: string): void;
  /** Counts a request that failed without ending the run. */
  reportFailedRequest(message: string): void;
}

export interface TicketSource {
  siteId: SiteId;
  /** Yields the performances of one show at a time. Throws when the run cannot continue. */
  fetchListings(run: SourceRun): AsyncIterable<Listing[]>;
}

/** The site answered with a 403 or a challenge page, or its robots.txt disallows the request. */
export class SourceBlockedError extends Error {}
