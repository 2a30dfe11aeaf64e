import { describe, expect, it } from 'vitest';
import {
  createDetail,
  createEvent,
  createListingResponse,
  createPassoRoutes,
  DETAIL_ROUTE,
  LISTING_ROUTE,
} from './fixtures/passo.ts';
import { crawlSite } from './support/crawlSite.ts';
import type { RouteHandler, Routes } from './support/siteServer.ts';

const crawlPasso = (overrides: Routes) => crawlSite('passo', createPassoRoutes(overrides));
const crawlEvent = (event: object, detail?: object) =>
  crawlPasso({
    [LISTING_ROUTE]: createListingResponse([createEvent(event)]),
    [DETAIL_ROUTE]: detail && createDetail(detail),
  });

describe('Passo', () => {
  it('maps the ids, texts, image and venue, and ignores the promotional artistName', async () => {
    const { listings } = await crawlPasso({});
    expect(listings[0]).toMatchObject({
      listingId: '4401',
      url: 'https://www.passo.com.tr/tr/etkinlik/gece-vapuru-biletleri/4401',
      description: { tr: 'Tek gece', en: 'One night only' },
      artistNames: [],
      imageUrls: ['https://image.passo.com.tr/api/r/tr/p/event/afis.jpg?w=760&h=400'],
      venue: { district: 'Melikgazi', address: 'İskele Cd. 4' },
      endsAt: new Date('2026-11-27T20:00:00Z'),
      feeStatus: 'unknown',
    });
  });

  it('advances from until totalItemCount', async () => {
    const servePage: RouteHandler = ({ body }) =>
      createListingResponse([createEvent({ id: Number(body?.from) + 1 })], 3);
    const { listings } = await crawlPasso({ [LISTING_ROUTE]: servePage });
    expect(listings.map((listing) => listing.listingId)).toEqual(['1', '2', '3']);
  });

  it.each([
    [{ eventType: 2, date: '0001-01-01T00:00:00', venueName: undefined }, 0],
    [{ eventType: '2', date: '0001-01-01T00:00:00' }, 0],
    [{ hideDate: true }, 0],
    [{ date: '0001-01-01T00:00:00' }, 1],
  ])('skips %j and counts %i as malformed', async (event, malformedCount) => {
    const { listings, malformedItems } = await crawlEvent(event, {});
    expect([listings.length, malformedItems.length]).toEqual([0, malformedCount]);
  });

  it.each([
    [8615, 'Festival', ['festival']],
    [11615, 'Stand Up', ['standup']],
    [11615, 'Çocuk', ['theatre']],
    [12615, 'Film Gösterimi', []],
    [12615, 'Diğer', []],
    [4615, 'Süper Lig', []],
  ])('classifies genre %i/%s as %j', async (genreId, subGenreName, expected) => {
    const { listings } = await crawlEvent({ genreId }, { subGenreName });
    expect(listings.map(({ category }) => category)).toEqual(expected);
  });

  it.each([
    [{ venueName: 'Kongre Merkezi - Konya' }, [42]],
    [{ venueName: 'Kale Sahne', name: 'Kıyı | ANKARA' }, [6]],
    [{ venueName: 'Diyarbakır Kültür Merkezi' }, [21]],
    [{ venueName: 'Kale Sahne' }, []],
  ])('without the detail, finds the city of %j', async (event, expected) => {
    expect((await crawlEvent(event)).listings.map(({ venue }) => venue.cityId)).toEqual(expected);
  });

  it('excludes a TÜKENDİ tier from the price range', async () => {
    const categories = [
      { name: 'Erken (TÜKENDİ)', price: 500 },
      { name: 'Genel', price: 900 },
    ];
    const { listings } = await crawlEvent({}, { categories, lowPrice: 500 });
    expect(listings[0]?.priceMinKurus).toBe(90000);
    expect(listings[0]?.tiers[0]).toEqual({ name: 'Erken', priceKurus: 50000, isSoldOut: true });
  });

  it('is sold out when every tier is', async () => {
    const detail = { categories: [{ name: 'Genel - TÜKENDİ', price: 900 }], isAvailable: false };
    expect((await crawlEvent({}, detail)).listings).toMatchObject([{ availability: 'sold_out' }]);
  });

  it('is not on sale when isAvailable is false', async () => {
    expect((await crawlEvent({}, { isAvailable: false })).listings).toMatchObject([
      { availability: 'unknown' },
    ]);
  });

  it.each([
    [{ cancelled: true }, 'cancelled'],
    [{ name: 'Gece Vapuru (ERTELENDİ)' }, 'postponed'],
  ])('reads %j as %s', async (event, saleNotice) => {
    const { listings } = await crawlEvent(event, {});
    expect(listings).toMatchObject([{ title: 'Gece Vapuru', availability: 'unknown', saleNotice }]);
  });
});
