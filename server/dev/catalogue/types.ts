import type { ListedCategory, SaleNotice, SiteId } from '../../src/vocabulary.ts';
import type { MotifName, PosterDesign } from '../posters/posters.ts';

/** A `hall` hosts every category, a `stage` theatre and stand-up, a `club` concerts and stand-up. */
export type VenueKind = 'hall' | 'stage' | 'club' | 'grounds';

export interface Venue {
  id: number;
  name: string;
  kind: VenueKind;
  cityId: number;
  cityName: string;
  district: string;
  address: string;
  lat: number;
  lng: number;
}

export type ProductionRow = [
  title: string,
  artistNames: string[],
  motif: MotifName,
  turkishDescription: string,
  englishDescription?: string,
];

export interface Production {
  id: number;
  title: string;
  category: ListedCategory;
  artistNames: string[];
  /** Paragraphs. */
  description: { tr: string[]; en?: string[] };
  poster: PosterDesign;
  /** A second image for the gallery. */
  stagePicture: PosterDesign;
}

export type OfferStatus = 'on_sale' | 'sold_out' | 'price_unknown' | SaleNotice;

export interface Tier {
  name: string;
  priceLira: number;
  isSoldOut: boolean;
}

export interface Offer {
  siteId: SiteId;
  status: OfferStatus;
  /** Cheapest first; empty when the site shows no price. */
  tiers: Tier[];
}

export interface Performance {
  production: Production;
  /** Below 1000, unique within the production and stable from day to day. */
  sequence: number;
  venue: Venue;
  startsAt: Date;
  endsAt: Date;
  offers: Offer[];
}

export interface CatalogueDate {
  /** Days from 1970-01-01 to the current date in Istanbul. */
  today: number;
  /** Brings announcements and discounts forward; performance dates do not move. */
  advancedDayCount: number;
}
