import { deduplicateBy } from '../../collections.ts';
import { skipIfDisallowed, type Crawl } from '../crawl.ts';
import { isUpcoming } from '../listing/isUpcoming.ts';
import { refineCategory, type SiteCategory } from '../parsing/category.ts';
import { findCityId } from '../parsing/city.ts';
import { convertHtmlToText } from '../parsing/text.ts';
import type { Performance, SaleState, SiteAdapter, SiteVenue } from '../siteAdapter.ts';
import {
  fetchDetail,
  fetchDocuments,
  fetchPerformanceList,
  fetchTiers,
  SITE_ORIGIN,
  type BiletixDetail,
  type BiletixDocument,
  type BiletixPerformance,
} from './api.ts';
import { classifyDocument, getArtistNames } from './documentFields.ts';

const IMAGE_DIRECTORY_URL = `${SITE_ORIGIN}/static/images/live/event/eventimages`;
const SALE_STATES_BY_STATUS = new Map<string | undefined, SaleState>([
  ['s01_onsale', 'on_sale'],
  ['s18_low_availability', 'on_sale'],
  ['s02_soldout', 'sold_out'],
  ['s03_soon', 'not_yet_on_sale'],
  ['s04_canceled', 'cancelled'],
  ['s04_cancelled', 'cancelled'],
  ['s05_postponed', 'postponed'],
]);

export const biletixAdapter: SiteAdapter<BiletixDocument> = {
  siteId: 'biletix',
  origins: [SITE_ORIGIN],
  imageOrigin: SITE_ORIGIN,
  requestDelayMs: 500,
  feeStatus: 'included',

  async fetchEntries(crawl) {
    return deduplicateBy(await fetchDocuments(crawl), (document) => document.id);
  },

  async fetchShow(crawl, document) {
    const category = classifyDocument(document);
    if (category === 'unlisted') return undefined;
    const detail = await fetchDetail(crawl, document.id, 'tr');
    const englishDetail = detail && (await skipIfDisallowed(fetchDetail(crawl, document.id, 'en')));
    return {
      listingId: document.id,
      title: document.sname,
      description: {
        tr: convertHtmlToText(detail?.eventDescription ?? document.description),
        en: convertHtmlToText(englishDetail?.eventDescription),
      },
      category,
      artistNames: getArtistNames(document),
      imageUrls: document.image_url ? [`${IMAGE_DIRECTORY_URL}/${document.image_url}`] : [],
      performances: await fetchPerformances(
        crawl,
        document,
        detail,
        refineCategory(category, document.sname),
      ),
    };
  },
};

async function fetchPerformances(
  crawl: Crawl,
  document: BiletixDocument,
  detail: BiletixDetail | undefined,
  category: SiteCategory,
): Promise<Performance[]> {
  const { id, start, end = start, status } = document;
  const items = await fetchPerformanceList(crawl, id);
  const isListMissing = items.length === 0;
  if (isListMissing) {
    if (end.getTime() !== start.getTime()) return createFirstPerformance(document, detail);
    items.push({ performanceCode: '001', performanceDate: start, status });
  }

  const performances: Performance[] = [];
  for (const item of items) {
    const venue = createVenue(document, detail, item);
    const saleState = getSaleState(item.status);
    const startsAt = item.performanceDate;
    if (!venue || !isUpcoming({ startsAt, saleState }, category, crawl.run.now)) continue;
    const tiers = saleState === 'on_sale' ? await fetchTiers(crawl, id, item.performanceCode) : [];
    performances.push({
      performanceId: item.performanceCode,
      url: `${SITE_ORIGIN}/performance/${id}/${item.performanceCode}/TURKIYE/tr`,
      venue,
      startsAt,
      // Without the list, a closed 001 says nothing about the performance that is on sale.
      isDetailMissing: tiers === undefined || (isListMissing && tiers === 'closed'),
      ...(tiers === 'closed'
        ? { saleState: 'unknown' }
        : { saleState, tiers, startingPriceKurus: item.minPrice }),
    });
  }
  return performances;
}

/** Without the performance list, all that is known of a run is when it starts. */
function createFirstPerformance(document: BiletixDocument, detail: BiletixDetail | undefined): Performance[] {
  const venue = createVenue(document, detail);
  if (!venue) return [];
  const url = `${SITE_ORIGIN}/etkinlik/${document.id}/TURKIYE/tr`;
  const saleState = getSaleState(document.status);
  return [{ url, venue, startsAt: document.start, saleState, isDetailMissing: true }];
}

function getSaleState(status: string | undefined): SaleState {
  return SALE_STATES_BY_STATUS.get(status) ?? 'unknown';
}

/** `detail` describes the document's venue, so a performance elsewhere takes nothing from it. */
function createVenue(
  document: BiletixDocument,
  detail: BiletixDetail | undefined,
  item?: BiletixPerformance,
): SiteVenue | undefined {
  const cityId = findCityId(item?.venueCity ?? document.city);
  if (cityId === undefined) return undefined;
  const name = item?.venueName ?? document.svenue;
  if (name !== document.svenue || cityId !== findCityId(document.city)) return { name, cityId };
  return {
    name,
    cityId,
    district: detail?.venueTown,
    lat: detail?.venueLatitude,
    lng: detail?.venueLongitude,
  };
}
