import { deduplicateBy } from '../../collections.ts';
import { skipIfDisallowed } from '../crawl.ts';
import { classifyLabel } from '../parsing/category.ts';
import { findCityId } from '../parsing/city.ts';
import { convertMarkdownToText, createSlug } from '../parsing/text.ts';
import type { Performance, SaleState, SiteAdapter, SiteTier } from '../siteAdapter.ts';
import { API_ORIGIN, fetchDetail, fetchHits, type MobiletDetail, type MobiletHit } from './api.ts';

const SITE_ORIGIN = 'https://mobilet.com';
const SALE_STATES_BY_TAG = new Map<string | undefined, SaleState>([
  ['ONSALE', 'on_sale'],
  ['OUTOFSTOCK', 'sold_out'],
  ['SOLDOUT', 'sold_out'],
  ['COMINGSOON', 'not_yet_on_sale'],
  ['CANCELLED', 'cancelled'],
  ['POSTPONED', 'postponed'],
]);

export const mobiletAdapter: SiteAdapter<MobiletHit> = {
  siteId: 'mobilet',
  origins: [API_ORIGIN, SITE_ORIGIN],
  imageOrigin: 'https://cdn.mobilet.com',
  requestDelayMs: 1000,
  feeStatus: 'unknown',

  async fetchEntries(crawl) {
    return deduplicateBy(await fetchHits(crawl), (hit) => hit.eventId);
  },

  async fetchShow(crawl, hit) {
    const category = classifyLabel(hit.eventType?.eventTypeName);
    const cityId = findCityId(hit.eventLocation.city.cityName);
    if (category === 'unlisted' || cityId === undefined) return undefined;
    const detail = await fetchDetail(crawl, createPageUrl(hit, 'tr'));
    const englishDetail = detail && (await skipIfDisallowed(fetchDetail(crawl, createPageUrl(hit, 'en'))));
    const images = [detail?.eventVerticalImage, hit.eventHorizontalImage, ...(detail?.eventImages ?? [])];
    return {
      listingId: hit.eventId,
      title: hit.eventName,
      description: {
        tr: convertMarkdownToText(detail?.eventBody),
        en: convertMarkdownToText(englishDetail?.eventBody),
      },
      category,
      artistNames: detail?.artists.map((artist) => artist.artistName) ?? [],
      imageUrls: images.flatMap((image) => image?.url ?? []),
      performances: createPerformances(hit, detail, cityId),
    };
  },
};

function createPageUrl(hit: MobiletHit, language: 'tr' | 'en'): string {
  return `${SITE_ORIGIN}/${language}/event/${createSlug(hit.eventName)}-${hit.eventId}/`;
}

/** Mobilet prices a show, not a session, so every date has the same tiers. */
function createPerformances(
  hit: MobiletHit,
  detail: MobiletDetail | undefined,
  cityId: number,
): Performance[] {
  const dates = [detail?.eventDates, hit.eventDates].find((candidates) => candidates?.length);
  const tiers = detail?.eventTickets.map((ticket): SiteTier => ({
    name: ticket.eventProductName,
    priceKurus: ticket.eventProductPriceCurrency === 'TRY' ? ticket.eventProductPrice : undefined,
    isSoldOut: (ticket.eventProductTag ?? 'AVAILABLE') !== 'AVAILABLE',
  }));
  return (dates ?? [hit.eventStartDateTimestamp]).map((startsAt) => ({
    url: createPageUrl(hit, 'tr'),
    venue: {
      name: hit.eventLocation.locationName,
      cityId,
      address: detail?.eventLocation?.locationAddress,
      lat: detail?.eventLocation?.locationCoordsLat,
      lng: detail?.eventLocation?.locationCoordsLon,
    },
    startsAt,
    saleState: SALE_STATES_BY_TAG.get(detail?.eventTag ?? hit.eventTag) ?? 'unknown',
    tiers,
    isDetailMissing: !detail,
  }));
}
