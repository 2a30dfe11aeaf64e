import type {
  Availability,
  FeeStatus,
  ListedCategory,
  LocalizedText,
  SaleNotice,
  SiteId,
} from '../../vocabulary.ts';
import type { Crawl } from './crawl.ts';

export type SaleState = Availability | SaleNotice;

export interface SiteTier {
  name: string | undefined;
  /** Undefined for a missing, placeholder or campaign price. */
  priceKurus: number | undefined;
  isSoldOut: boolean;
}

export interface SiteVenue {
  name: string;
  cityId: number;
  district?: string;
  address?: string;
  lat?: number;
  lng?: number;
}

export interface Performance {
  performanceId?: string;
  url: string;
  venue: SiteVenue;
  startsAt: Date;
  endsAt?: Date;
  saleState: SaleState;
  tiers?: SiteTier[];
  /** The advertised "from" price; used only when there are no `tiers`. */
  startingPriceKurus?: number;
  isDetailMissing: boolean;
}

/** A show as the site describes it. `createListings` cleans and validates it. */
export interface Show {
  listingId: string;
  title: string;
  description: LocalizedText;
  category: ListedCategory | null;
  artistNames: string[];
  imageUrls: string[];
  performances: Performance[];
}

export interface SiteProfile {
  siteId: SiteId;
  /** The only origins allowed in requests, redirects and offer URLs. */
  origins: string[];
  imageOrigin: string;
  requestDelayMs: number;
  feeStatus: FeeStatus;
}

/** `Entry` is what the site's listing endpoint says about one show. */
export interface SiteAdapter<Entry> extends SiteProfile {
  fetchEntries(crawl: Crawl): Promise<Entry[]>;
  /** Resolves to undefined when the details put the show in an unlisted category. */
  fetchShow(crawl: Crawl, entry: Entry): Promise<Show | undefined>;
}
