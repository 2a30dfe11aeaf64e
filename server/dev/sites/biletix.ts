import { Router } from 'express';
import type { ListedCategory } from '../../src/vocabulary.ts';
import type { OfferStatus, Tier } from '../catalogue/types.ts';
import { getPosterFileName } from '../posters/posters.ts';
import {
  getMinPriceLira,
  getShow,
  groupShows,
  type FakeSite,
  type Show,
  type SitePerformance,
} from './fakeSite.ts';
import { renderParagraphs } from './markup.ts';
import { renderTicketPage } from './ticketPage.ts';

const API_PATH = '/wbtxapi/api/v1/bxcached/event';
const SERVICE_FEE_RATE = 0.07;
const SUBCATEGORIES: Record<ListedCategory, string> = {
  concert: 'alternatif$MUSIC',
  theatre: 'tiyatro$ART',
  standup: 'stand_up$ART',
  festival: 'festival$MUSIC',
};
const STATUS_CODES: Record<OfferStatus, string> = {
  on_sale: 's01_onsale',
  price_unknown: 's01_onsale',
  sold_out: 's02_soldout',
  not_yet_on_sale: 's03_soon',
  cancelled: 's04_canceled',
  postponed: 's05_postponed',
};

export const fakeBiletix: FakeSite = {
  siteId: 'biletix',
  hosts: ['www.biletix.com'],
  createRouter(performances) {
    const shows = groupShows(performances, getEventCode);
    const sessions = groupShows(performances, (item) => `${getEventCode(item)}/${getPerformanceCode(item)}`);
    return Router()
      .get('/solr/tr/select', ({ query }, response) => {
        const start = Number(query.start ?? 0);
        const docs = [...shows.values()].slice(start, start + Number(query.rows ?? 10)).map(createDocument);
        response.json({ responseHeader: { status: 0 }, response: { numFound: shows.size, start, docs } });
      })
      .get(`${API_PATH}/getPerformanceList/:code/INTERNET/tr`, ({ params }, response) => {
        response.json(createEnvelope(getShow(shows, params.code).map(createPerformanceItem)));
      })
      .get(`${API_PATH}/getEventDetail/:code/INTERNET/:language`, ({ params }, response) => {
        response.json(createEnvelope(createDetail(getShow(shows, params.code), params.language)));
      })
      .get(`${API_PATH}/getPriceByProfiles/:code/:performance/INTERNET/tr`, ({ params }, response) => {
        const [{ id, offer }] = getShow(sessions, `${params.code}/${params.performance}`);
        response.json(createEnvelope({ [id]: offer.tiers.map(createPriceLevel) }));
      })
      .get('/performance/:code/:performance/TURKIYE/tr', ({ params }, response) => {
        response.send(renderTicketPage(getShow(sessions, `${params.code}/${params.performance}`)));
      });
  },
};

/** An event code covers one production at one venue. */
function getEventCode({ production, venue }: SitePerformance): string {
  return `5${(production.id * 1000 + venue.id).toString(36).padStart(4, '0')}`.toUpperCase();
}

function getPerformanceCode({ sequence }: SitePerformance): string {
  return String(sequence).padStart(3, '0');
}

function createEnvelope(data: unknown): object {
  return { status: 'SUCCESS', data, errors: null, warnings: null };
}

function createDocument(show: Show): object {
  const [first] = show;
  const { production, venue } = first;
  const subcategory = SUBCATEGORIES[production.category];
  return {
    id: getEventCode(first),
    type: 'event',
    sname: production.title,
    svenue: venue.name,
    city: [venue.cityName],
    start: first.startsAt.toISOString().replace('.000', ''),
    end: show.at(-1)!.startsAt.toISOString().replace('.000', ''),
    status: STATUS_CODES[first.offer.status],
    category: subcategory.split('$')[1],
    subcategory,
    artist: production.artistNames,
    description: [renderParagraphs(production.description.tr)],
    image_url: getPosterFileName(production.poster, 'landscape'),
  };
}

function createPerformanceItem(performance: SitePerformance): object {
  const minPriceLira = getMinPriceLira(performance);
  return {
    eventCode: getEventCode(performance),
    performanceCode: getPerformanceCode(performance),
    performanceDate: performance.startsAt.getTime(),
    venueName: `${performance.venue.name} `,
    venueCity: performance.venue.cityName,
    status: STATUS_CODES[performance.offer.status],
    minPrice: minPriceLira ? minPriceLira * 100 : null,
    active: performance.offer.status === 'on_sale',
  };
}

function createDetail([{ production, venue }]: Show, language: string): object {
  return {
    eventName: production.title,
    eventDescription: renderParagraphs(production.description[language === 'en' ? 'en' : 'tr']),
    venueTown: venue.district.toLocaleUpperCase('tr'),
    venueLatitude: venue.lat,
    venueLongitude: venue.lng,
  };
}

function createPriceLevel({ name, priceLira }: Tier): object {
  const priceKurus = priceLira * 100;
  const servicePrice = Math.round(priceKurus * SERVICE_FEE_RATE);
  return {
    description: name,
    value: priceKurus - servicePrice,
    servicePrice,
    minPrice: priceKurus,
    maxPrice: priceKurus,
    campaignFactorValue: 1,
  };
}
