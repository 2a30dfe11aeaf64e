import { Router } from 'express';
import { createSlug } from '../../src/ingestion/sources/parsing/text.ts';
import type { ListedCategory } from '../../src/vocabulary.ts';
import type { Offer, Venue } from '../catalogue/types.ts';
import { getPosterFileName, type PosterDesign, type PosterFormat } from '../posters/posters.ts';
import { getShow, groupShows, type FakeSite, type Show, type SitePerformance } from './fakeSite.ts';
import { createJsonLdPerformers, createJsonLdPlace, renderJsonLd } from './markup.ts';
import { renderTicketPage } from './ticketPage.ts';

const TAG_IDS: Record<ListedCategory, number> = { theatre: 1, concert: 2, festival: 3, standup: 40 };
const PLACEHOLDER_PRICE_LIRA = 99_999;
const SERVICE_FEE_RATE = 0.025;
const VENUE_ALIASES: Record<string, string> = {
  'Caddebostan Kültür Merkezi': 'CKM',
  'Cemal Reşit Rey Konser Salonu': 'CRR Konser Salonu',
  'CSO Ada Ankara': 'CSO ADA ANKARA',
  'Salon İKSV': 'Salon IKSV',
};

export const fakeBubilet: FakeSite = {
  siteId: 'bubilet',
  hosts: ['www.bubilet.com.tr', 'platform.api.bubilet.com.tr', 'cdn.bubilet.com.tr'],
  createRouter(performances) {
    const tags = groupShows(
      performances,
      (item) => `${item.venue.cityId}/${TAG_IDS[item.production.category]}`,
    );
    const shows = groupShows(performances, ({ production, venue }) => `${production.id}/${venue.cityId}`);
    const pages = groupShows(
      performances,
      (item) => `${createSlug(item.venue.cityName)}/${createSlug(item.production.title)}`,
    );
    const sessions = groupShows(performances, ({ id }) => id);
    return Router()
      .get('/v3/event/city/:cityId/tag/:tagId', ({ params }, response) => {
        const tagged = tags.get(`${params.cityId}/${params.tagId}`) ?? [];
        response.json([...groupShows(tagged, ({ production }) => production.id).values()].map(createEvent));
      })
      .get('/v2/event/:eventId/city/:cityId/sessions', ({ params }, response) => {
        const show = getShow(shows, `${params.eventId}/${params.cityId}`);
        response.json({ sessions: show.map(createSession), queue: { hasQueue: false } });
      })
      .get('/v2/session/:sessionId/city/:cityId/tickets', ({ params }, response) => {
        response.json({ sessionTickets: createTickets(getShow(sessions, params.sessionId)[0].offer) });
      })
      .get('/:citySlug/etkinlik/:slug/seans/:sessionId', ({ params }, response) => {
        response.send(renderTicketPage(getShow(sessions, params.sessionId)));
      })
      .get('/:citySlug/etkinlik/:slug', ({ params }, response) => {
        const show = getShow(pages, `${params.citySlug}/${params.slug}`);
        response.send(renderTicketPage(show, renderJsonLd(createJsonLdEvent(show))));
      })
      .get('/:citySlug', ({ params }, response) => {
        // The adapter requests a city page only for a city without events.
        const chunk = JSON.stringify([
          1,
          JSON.stringify({ citySlug: encodeURIComponent(params.citySlug), events: [] }),
        ]);
        response.send(`<script>self.__next_f.push(${chunk})</script>`);
      });
  },
};

function getVenueName({ name }: Venue): string {
  return VENUE_ALIASES[name] ?? name;
}

function formatUtcTime(instant: Date): string {
  return instant.toISOString().replace('.000Z', '+00:00');
}

function createSaleFields({ status, tiers }: Offer): object {
  const promoteOnly = status === 'not_yet_on_sale';
  const price = promoteOnly ? PLACEHOLDER_PRICE_LIRA : tiers[0]?.priceLira;
  return {
    price,
    discountedPrice: price,
    isFreeTicket: false,
    promoteOnly,
    isMarkedSoldOut: status === 'sold_out',
  };
}

function createEvent(show: Show): object {
  const [{ production, offer }] = show;
  return {
    ...createSaleFields(offer),
    id: production.id,
    name: production.title,
    slug: createSlug(production.title),
    dates: show.map(({ startsAt }) => formatUtcTime(startsAt)),
    currency: 'TRY',
    venues: [...new Set(show.map(({ venue }) => venue))].map((venue) => ({
      id: venue.id,
      name: getVenueName(venue),
    })),
    tags: [{ id: TAG_IDS[production.category] }],
    files: [
      createFile(production.poster, 'landscape'),
      production.id % 2 === 0
        ? createFile(production.stagePicture, 'landscape')
        : createFile(production.poster, 'portrait'),
    ],
  };
}

function createFile(design: PosterDesign, format: PosterFormat): object {
  return {
    url: `/files/Etkinlik/${getPosterFileName(design, format)}`,
    displayArea: format === 'portrait' ? 'dikeyResim' : 'yatayResim',
  };
}

function createSession({ id, production, venue, startsAt, endsAt, offer }: SitePerformance): object {
  return {
    ...createSaleFields(offer),
    sessionId: id,
    venueName: getVenueName(venue),
    cityId: venue.cityId,
    date: formatUtcTime(startsAt),
    eventEndDate: production.category === 'festival' ? formatUtcTime(endsAt) : null,
    remainingTickets: offer.status === 'sold_out' ? 0 : 240,
  };
}

function createTickets({ tiers }: Offer): object[] {
  return tiers.map(({ name, priceLira, isSoldOut }) => ({
    seatGroupName: name,
    price: priceLira,
    discountedPrice: priceLira,
    serviceFee: priceLira * SERVICE_FEE_RATE,
    remainingTickets: isSoldOut ? 0 : 80,
    isActive: true,
    minimumOrderQuantity: 1,
  }));
}

function createJsonLdEvent(show: Show): object {
  const [{ production }] = show;
  const subEvent = show.map(({ startsAt, venue }) => ({
    '@type': 'Event',
    name: production.title,
    startDate: formatUtcTime(startsAt),
    location: createJsonLdPlace(venue, getVenueName(venue)),
  }));
  return {
    '@context': 'https://schema.org',
    ...subEvent[0],
    description: production.description.tr.join('\n\n'),
    performer: createJsonLdPerformers(production.artistNames),
    subEvent,
  };
}
