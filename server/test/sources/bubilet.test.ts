import { describe, expect, it } from 'vitest';
import {
  CITY_PAGE_ROUTE,
  createBubiletRoutes,
  createCityPage,
  createEvent,
  createSession,
  createTicket,
  getTagRoute,
  SESSIONS_ROUTE,
  TICKETS_ROUTE,
} from './fixtures/bubilet.ts';
import { crawlSite, getStartTimes, STARTS_AT } from './support/crawlSite.ts';
import type { Routes } from './support/siteServer.ts';

const crawlBubilet = (overrides: Routes) => crawlSite('bubilet', createBubiletRoutes(overrides));
const crawlCityPage = (...events: object[]) =>
  crawlBubilet({
    [getTagRoute()]: [],
    [SESSIONS_ROUTE]: undefined,
    [CITY_PAGE_ROUTE]: createCityPage(events.map(createEvent)),
  });
const crawlSessions = (...sessions: object[]) =>
  crawlBubilet({ [SESSIONS_ROUTE]: { sessions: sessions.map(createSession) } });
const crawlTickets = (...sessionTickets: object[]) => crawlBubilet({ [TICKETS_ROUTE]: { sessionTickets } });

describe('Bubilet listing', () => {
  it('maps the ids, texts, artists, images and fee status, and keeps the slug unchanged', async () => {
    const { listings } = await crawlBubilet({});
    expect(listings[0]).toMatchObject({
      listingId: '901',
      performanceId: '7001',
      url: 'https://www.bubilet.com.tr/kayseri/etkinlik/-gece-vapuru-/seans/7001',
      description: { tr: 'Tek gece' },
      artistNames: ['Gece Vapuru'],
      imageUrls: ['dikey', 'yatay'].map((name) => `https://cdn.bubilet.com.tr/files/Etkinlik/${name}.jpg`),
      feeStatus: 'excluded',
    });
  });

  it('yields a tour in each of its cities', async () => {
    const { listings } = await crawlBubilet({ [getTagRoute(2, 81)]: [createEvent()] });
    expect(listings.map(({ venue }) => venue.cityId).sort()).toEqual([38, 81]);
  });

  it('ignores an event that is promoted in a city where it has no venue', async () => {
    const event = createEvent({ venues: [{ name: 'Liman Sahnesi', cityId: 38 }] });
    const { listings } = await crawlBubilet({ [getTagRoute()]: [event], [getTagRoute(2, 21)]: [event] });
    expect(listings.map(({ venue }) => venue.cityId)).toEqual([38]);
  });

  it('yields an event with two tags once, in the more specific category', async () => {
    const events = [createEvent()];
    const { listings } = await crawlBubilet({
      [getTagRoute()]: [],
      [getTagRoute(1)]: events,
      [getTagRoute(40)]: events,
    });
    expect(listings).toMatchObject([{ category: 'standup' }]);
  });

  it('counts and skips a malformed event', async () => {
    const events = [createEvent({ id: 5, dates: ['yakında'] }), createEvent()];
    const { listings, malformedItems } = await crawlBubilet({ [getTagRoute()]: events });
    expect([listings.length, malformedItems.length]).toEqual([1, 1]);
  });
});

describe('Bubilet city page', () => {
  it('reads an array that spans chunks and has brackets and quotes in its strings', async () => {
    const { listings } = await crawlCityPage({ name: 'Gece "Vapuru]" \\ [Akustik' });
    expect(listings).toMatchObject([
      { title: 'Gece "Vapuru]" \\ [Akustik', category: null, startsAt: STARTS_AT, priceMinKurus: 145000 },
    ]);
  });

  it('treats "$undefined" as absent', async () => {
    const absent = '$undefined';
    const { listings } = await crawlCityPage({
      discountedPrice: absent,
      promoteOnly: absent,
      currency: absent,
    });
    expect(listings).toMatchObject([{ priceMinKurus: 160000, availability: 'on_sale' }]);
  });

  it('leaves out a workshop', async () => {
    expect((await crawlCityPage({ tags: [{ id: 50 }] })).listings).toEqual([]);
  });

  it('does not guess the venue of an event with several venues', async () => {
    expect((await crawlCityPage({ venues: [{ name: 'Kale' }, { name: 'Liman' }] })).listings).toEqual([]);
  });

  it('has no price in another currency', async () => {
    expect((await crawlCityPage({ currency: 'EUR' })).listings).toMatchObject([{ priceMinKurus: null }]);
  });
});

describe('Bubilet sessions and tickets', () => {
  it('yields every upcoming session', async () => {
    const { listings } = await crawlSessions(
      {},
      { sessionId: 7002, date: '2026-11-28T12:00:00+00:00' },
      { sessionId: 7000, date: '2026-09-28T12:00:00+00:00' },
    );
    expect(getStartTimes(listings)).toEqual(['2026-11-27T18:00', '2026-11-28T12:00']);
  });

  it('reads the placeholder price as not yet on sale', async () => {
    const { listings } = await crawlSessions({ promoteOnly: true, price: 99999, discountedPrice: 99999 });
    expect(listings).toMatchObject([
      { priceMinKurus: null, availability: 'unknown', saleNotice: 'not_yet_on_sale' },
    ]);
  });

  it.each([{ isMarkedSoldOut: true }, { remainingTickets: 0 }])('reads %j as sold out', async (session) => {
    expect((await crawlSessions(session)).listings).toMatchObject([{ availability: 'sold_out' }]);
  });

  it('prices from the single tickets that can be bought, without the service fee', async () => {
    const { listings } = await crawlTickets(
      createTicket('Erken', 500, { remainingTickets: 0 }),
      createTicket('Kapalı', 600, { isActive: false }),
      createTicket('Grup', 700, { minimumOrderQuantity: 4 }),
      createTicket('Balkon', 1018.8),
      createTicket('Loca', 99999),
    );
    expect(listings).toMatchObject([
      {
        priceMinKurus: 101880,
        priceMaxKurus: 101880,
        tiers: [
          { name: 'Erken', isSoldOut: true },
          { name: 'Balkon', isSoldOut: false },
        ],
      },
    ]);
  });

  it('reads a free ticket as zero', async () => {
    const { listings } = await crawlTickets(createTicket('Genel', 0, { price: 0, isFreeTicket: true }));
    expect(listings).toMatchObject([{ priceMinKurus: 0, availability: 'on_sale' }]);
  });
});
