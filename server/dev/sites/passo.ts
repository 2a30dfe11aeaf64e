import express, { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/http/problem.ts';
import { createSlug } from '../../src/ingestion/sources/parsing/text.ts';
import type { ListedCategory } from '../../src/vocabulary.ts';
import { formatIstanbulTime } from '../catalogue/calendar.ts';
import { getPosterFileName } from '../posters/posters.ts';
import { getMinPriceLira, getShow, groupShows, type FakeSite, type SitePerformance } from './fakeSite.ts';
import { renderParagraphs } from './markup.ts';
import { renderTicketPage } from './ticketPage.ts';

const TURKISH_LANGUAGE_ID = '118';
const GENRES: Record<ListedCategory, { genreId: number; subGenreName: string }> = {
  concert: { genreId: 8615, subGenreName: 'Konser' },
  festival: { genreId: 8615, subGenreName: 'Festival' },
  theatre: { genreId: 11615, subGenreName: 'Tiyatro' },
  standup: { genreId: 11615, subGenreName: 'Stand Up' },
};
const listingRequestSchema = z.object({ from: z.int(), size: z.int() });

export const fakePasso: FakeSite = {
  siteId: 'passo',
  hosts: ['ticketingweb.passo.com.tr', 'www.passo.com.tr', 'image.passo.com.tr'],
  createRouter(performances) {
    const events = groupShows(performances, ({ id }) => id);
    return Router()
      .post('/api/passoweb/allevents', express.json(), (request, response) => {
        const { from, size } = parseInput(listingRequestSchema, request.body);
        const valueList = performances.slice(from, from + size).map(createEvent);
        response.json({ totalItemCount: performances.length, valueList });
      })
      .get('/api/passoweb/geteventdetails/:seoUrl/:id/:languageId', ({ params }, response) => {
        const language = params.languageId === TURKISH_LANGUAGE_ID ? 'tr' : 'en';
        response.json({ value: createDetail(getShow(events, params.id)[0], language), isError: false });
      })
      .get('/tr/etkinlik/:seoUrl/:id', ({ params }, response) => {
        response.send(renderTicketPage(getShow(events, params.id)));
      });
  },
};

function createEvent({ id, production, venue, startsAt, endsAt, offer }: SitePerformance): object {
  return {
    id,
    eventType: 0,
    name: venue.cityName === 'İstanbul' ? production.title : `${production.title} | ${venue.cityName}`,
    seoUrl: `${createSlug(production.title)}-biletleri`,
    date: formatIstanbulTime(startsAt),
    endDate: formatIstanbulTime(endsAt),
    venueID: venue.id,
    venueName: venue.name.includes(venue.cityName) ? venue.name : `${venue.name} - ${venue.cityName}`,
    genreId: GENRES[production.category].genreId,
    homePageImagePath: `${getPosterFileName(production.poster, 'landscape')}?w=760&h=400`,
    hideDate: false,
    cancelled: offer.status === 'cancelled',
  };
}

function createDetail(performance: SitePerformance, language: 'tr' | 'en'): object {
  const { production, venue, offer } = performance;
  return {
    categories: offer.tiers.map(({ name, priceLira, isSoldOut }) => ({
      name: isSoldOut ? `${name} - TÜKENDİ` : name,
      price: priceLira,
    })),
    lowPrice: getMinPriceLira(performance) ?? 0,
    isAvailable: offer.status === 'on_sale',
    subGenreName: GENRES[production.category].subGenreName,
    detailPageDescription: renderParagraphs(production.description[language]),
    venueCity: venue.cityName,
    venueCounty: venue.district,
    venueAdress: venue.address,
    venueLatitude: String(venue.lat),
    venueLongitude: String(venue.lng),
  };
}
