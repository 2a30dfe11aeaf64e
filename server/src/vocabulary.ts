export const LANGUAGES = ['tr', 'en', 'de', 'fr', 'es', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LISTED_CATEGORIES = ['concert', 'theatre', 'standup', 'festival'] as const;
export const MEETUP_CATEGORIES = ['walk', 'breakfast', 'match', 'bookclub', 'other'] as const;
export const CATEGORIES = [...LISTED_CATEGORIES, ...MEETUP_CATEGORIES] as const;
export type ListedCategory = (typeof LISTED_CATEGORIES)[number];
export type Category = (typeof CATEGORIES)[number];

export const SITE_IDS = ['biletix', 'biletinial', 'passo', 'mobilet', 'bubilet'] as const;
export type SiteId = (typeof SITE_IDS)[number];
export const SITE_NAMES: Record<SiteId, string> = {
  biletix: 'Biletix',
  biletinial: 'Biletinial',
  passo: 'Passo',
  mobilet: 'Mobilet',
  bubilet: 'Bubilet',
};

export const AVAILABILITIES = ['on_sale', 'sold_out', 'unknown'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

/** The site's stated reason that an offer with availability `unknown` cannot be bought. */
export const SALE_NOTICES = ['not_yet_on_sale', 'postponed', 'cancelled'] as const;
export type SaleNotice = (typeof SALE_NOTICES)[number];

export const FEE_STATUSES = ['included', 'excluded', 'unknown'] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export type LocalizedText = Partial<Record<Language, string>>;

export interface PriceTier {
  name: string;
  priceKurus: number;
  isSoldOut: boolean;
}

export const HIDING_CAUSES = ['reports', 'moderator'] as const;
export type HidingCause = (typeof HIDING_CAUSES)[number];
