import type { ListedCategory } from '../../../vocabulary.ts';
import { deduplicateBy } from '../../collections.ts';
import { skipIfDisallowed } from '../crawl.ts';
import { classifyLabel, type SiteCategory } from '../parsing/category.ts';
import { findCityId } from '../parsing/city.ts';
import { convertHtmlToText } from '../parsing/text.ts';
import type { Performance, SaleState, SiteAdapter, SiteTier } from '../siteAdapter.ts';
import { API_ORIGIN, fetchDetail, fetchEvents, type PassoDetail, type PassoEvent } from './api.ts';

const SITE_ORIGIN = 'https://www.passo.com.tr';
const IMAGE_ORIGIN = 'https://image.passo.com.tr';
const CATEGORIES_BY_GENRE_ID = new Map<number | undefined, ListedCategory>([
  [8615, 'concert'],
  [11615, 'theatre'],
]);
const OTHER_GENRE_ID = 12615;
const SOLD_OUT_PATTERN = /[-–([]? ?t[üu]kend[iİı][)\]!]?/i;

export const passoAdapter: SiteAdapter<PassoEvent> = {
  siteId: 'passo',
  origins: [API_ORIGIN, SITE_ORIGIN],
  imageOrigin: IMAGE_ORIGIN,
  requestDelayMs: 1500,
  feeStatus: 'unknown',

  async fetchEntries(crawl) {
    const events = deduplicateBy(await fetchEvents(crawl), (event) => event.id);
    return events.filter(
      ({ genreId }) => !genreId || genreId === OTHER_GENRE_ID || CATEGORIES_BY_GENRE_ID.has(genreId),
    );
  },

  async fetchShow(crawl, event) {
    const detail = await fetchDetail(crawl, event, 'tr');
    const category = classifyEvent(event, detail);
    const cityId = findEventCityId(event, detail);
    if (category === 'unlisted' || cityId === undefined) return undefined;
    const englishDetail = detail && (await skipIfDisallowed(fetchDetail(crawl, event, 'en')));
    return {
      listingId: event.id,
      title: event.name,
      description: {
        tr: convertHtmlToText(detail?.detailPageDescription),
        en: convertHtmlToText(englishDetail?.detailPageDescription),
      },
      category,
      // Passo's `artistName` holds promotional text, not names.
      artistNames: [],
      imageUrls: event.homePageImagePath
        ? [`${IMAGE_ORIGIN}/api/r/tr/p/event/${event.homePageImagePath}`]
        : [],
      performances: [createPerformance(event, detail, cityId)],
    };
  },
};

function classifyEvent(event: PassoEvent, detail: PassoDetail | undefined): SiteCategory {
  const category = classifyLabel(detail?.subGenreName) ?? CATEGORIES_BY_GENRE_ID.get(event.genreId);
  return category ?? (event.genreId === OTHER_GENRE_ID ? 'unlisted' : null);
}

/** The listing has no city field, but names often carry it: `Kongre Merkezi - Konya`, `Baba | Ankara`. */
function findEventCityId(event: PassoEvent, detail: PassoDetail | undefined): number | undefined {
  if (detail?.venueCity) return findCityId(detail.venueCity);
  return (
    findCityId(event.venueName.split(/[-,]/).at(-1)) ??
    findCityId(event.name.split('|')[1]) ??
    findCityId(event.venueName.split(' ')[0])
  );
}

function createPerformance(event: PassoEvent, detail: PassoDetail | undefined, cityId: number): Performance {
  const tiers = (detail?.categories ?? []).map(({ name, price }): SiteTier => ({
    name: name.replace(SOLD_OUT_PATTERN, ''),
    priceKurus: price,
    isSoldOut: SOLD_OUT_PATTERN.test(name),
  }));
  return {
    performanceId: event.id,
    url: `${SITE_ORIGIN}/tr/etkinlik/${event.seoUrl}/${event.id}`,
    venue: {
      name: event.venueName,
      cityId,
      district: detail?.venueCounty,
      address: detail?.venueAdress,
      lat: detail?.venueLatitude,
      lng: detail?.venueLongitude,
    },
    startsAt: event.date,
    endsAt: event.endDate,
    saleState: getSaleState(event, detail),
    tiers,
    startingPriceKurus: detail?.lowPrice,
    isDetailMissing: !detail,
  };
}

function getSaleState(event: PassoEvent, detail: PassoDetail | undefined): SaleState {
  if (event.cancelled) return 'cancelled';
  return detail && detail.isAvailable !== false ? 'on_sale' : 'unknown';
}
