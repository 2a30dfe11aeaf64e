import express, { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/http/problem.ts';
import type { ListedCategory } from '../../src/vocabulary.ts';
import type { OfferStatus } from '../catalogue/types.ts';
import { getPosterFileName, type PosterDesign, type PosterFormat } from '../posters/posters.ts';
import { getShow, groupShows, type FakeSite, type SitePerformance } from './fakeSite.ts';
import { renderJsonScript } from './markup.ts';
import { renderTicketPage } from './ticketPage.ts';

const EVENT_TYPE_NAMES: Record<ListedCategory, string> = {
  concert: 'Müzik',
  theatre: 'Tiyatro',
  standup: 'Performans',
  festival: 'Festival',
};
const EVENT_TAGS: Record<OfferStatus, string> = {
  on_sale: 'ONSALE',
  price_unknown: 'ONSALE',
  sold_out: 'OUTOFSTOCK',
  not_yet_on_sale: 'COMINGSOON',
  cancelled: 'CANCELLED',
  postponed: 'POSTPONED',
};
const searchRequestSchema = z.object({ offset: z.int(), limit: z.int() });

/** Mobilet prices an event and not its sessions, so each performance is an event of its own. */
export const fakeMobilet: FakeSite = {
  siteId: 'mobilet',
  hosts: ['api-v2.mobilet.com', 'mobilet.com', 'cdn.mobilet.com'],
  createRouter(performances) {
    const events = groupShows(performances, ({ id }) => id);
    return Router()
      .post('/event/searchEvent', express.json(), (request, response) => {
        const { offset, limit } = parseInput(searchRequestSchema, request.body);
        const hits = performances.slice(offset, offset + limit).map(createHit);
        const data = { hits, limit, offset, estimatedTotalHits: performances.length };
        response.json({ isSuccessful: true, messages: [], data });
      })
      .get('/:language/event/:slug', ({ params }, response) => {
        const show = getShow(events, params.slug.split('-').at(-1)!);
        const attributes = createAttributes(show[0], params.language === 'en' ? 'en' : 'tr');
        const pageProps = { defaultEventDetailData: { data: { events: { data: [{ attributes }] } } } };
        const script = renderJsonScript('id="__NEXT_DATA__" type="application/json"', {
          props: { pageProps },
        });
        response.send(renderTicketPage(show, script));
      });
  },
};

function createImage(poster: PosterDesign, format: PosterFormat): object {
  return { url: `https://cdn.mobilet.com/cms-assets/uploads/${getPosterFileName(poster, format)}` };
}

function createHit({ id, production, venue, startsAt, endsAt, offer }: SitePerformance): object {
  return {
    eventId: id,
    // "Artist - Show" becomes "Show - Artist".
    eventName: production.title.split(' - ').reverse().join(' - '),
    isParent: false,
    eventTag: EVENT_TAGS[offer.status],
    eventStartDateTimestamp: startsAt.getTime() / 1000,
    eventEndDateTimestamp: endsAt.getTime() / 1000,
    eventDates: [{ eventStartDate: startsAt }],
    eventLocation: { locationName: venue.name, city: { cityName: venue.cityName } },
    eventType: { eventTypeName: EVENT_TYPE_NAMES[production.category] },
    eventHorizontalImage: createImage(production.poster, 'landscape'),
  };
}

function createAttributes(
  { production, venue, startsAt, offer }: SitePerformance,
  language: 'tr' | 'en',
): object {
  return {
    eventName: production.title,
    eventBody: production.description[language]?.join('\n\n') ?? null,
    eventTag: EVENT_TAGS[offer.status],
    eventDates: [{ eventStartDate: startsAt }],
    eventTickets: offer.tiers.map(({ name, priceLira, isSoldOut }) => ({
      eventProductName: name,
      eventProductTag: isSoldOut ? 'OUTOFSTOCK' : 'AVAILABLE',
      eventProductPrice: priceLira,
      eventProductPriceCurrency: 'TRY',
    })),
    eventLocation: {
      data: {
        attributes: {
          locationName: venue.name,
          locationAddress: venue.address,
          locationCoordsLat: venue.lat,
          locationCoordsLon: venue.lng,
        },
      },
    },
    artists: { data: production.artistNames.map((artistName) => ({ attributes: { artistName } })) },
    eventVerticalImage: { data: { attributes: createImage(production.poster, 'portrait') } },
    eventImages: { data: [{ attributes: createImage(production.stagePicture, 'landscape') }] },
  };
}
