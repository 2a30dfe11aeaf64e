import { describe, expect, it } from 'vitest';
import {
  createEventPage,
  createHit,
  createMobiletRoutes,
  createSearchResponse,
  createTicket,
  PAGE_ROUTE,
  SEARCH_ROUTE,
} from './fixtures/mobilet.ts';
import { crawlSite, getStartTimes, STARTS_AT } from './support/crawlSite.ts';
import type { RouteHandler, Routes } from './support/siteServer.ts';

const crawlMobilet = (overrides: Routes) => crawlSite('mobilet', createMobiletRoutes(overrides));
const crawlHits = (...hits: unknown[]) =>
  crawlMobilet({ [SEARCH_ROUTE]: createSearchResponse(hits, hits.length), [PAGE_ROUTE]: undefined });
const crawlPage = (attributes: object) => crawlMobilet({ [PAGE_ROUTE]: createEventPage(attributes) });

describe('Mobilet', () => {
  it('maps the ids, texts, artists and images', async () => {
    const { listings } = await crawlMobilet({});
    expect(listings[0]).toMatchObject({
      listingId: '612',
      performanceId: null,
      url: `https://${PAGE_ROUTE}`,
      description: { tr: 'Tek gece\n\nProgram yakında', en: 'One night only' },
      artistNames: ['Gece Vapuru'],
      imageUrls: ['dikey', 'yatay'].map((name) => `https://cdn.mobilet.com/uploads/${name}.jpg`),
      feeStatus: 'unknown',
    });
  });

  it('pages until an empty page when there is no total', async () => {
    const hits = [1, 2, 3].map((eventId) => createHit({ eventId }));
    const servePage: RouteHandler = ({ body }) =>
      createSearchResponse(hits.slice(Number(body?.offset)).slice(0, 2));
    const { listings } = await crawlMobilet({ [SEARCH_ROUTE]: servePage });
    expect(listings.map((listing) => listing.listingId)).toEqual(['1', '2', '3']);
  });

  it('skips a container', async () => {
    const { listings, malformedItems } = await crawlHits({ eventId: 1, isParent: true });
    expect([listings.length, malformedItems.length]).toEqual([0, 0]);
  });

  it('counts a hit without a location as malformed', async () => {
    const { listings, malformedItems } = await crawlHits(createHit({ eventLocation: null }));
    expect([listings.length, malformedItems.length]).toEqual([0, 1]);
  });

  it.each([
    ['Tiyatro', 'Kıyı', ['theatre']],
    ['Festival', 'Kıyı', ['festival']],
    ['Performans', 'Açık Mikrofon Stand Up', ['standup']],
    ['Performans', 'Kıyı', [null]],
    ['Eğitim', 'Kıyı', []],
    ['Sinema', 'Kıyı', []],
  ])('classifies %s/%s as %j', async (eventTypeName, eventName, expected) => {
    const { listings } = await crawlHits(createHit({ eventName, eventType: { eventTypeName } }));
    expect(listings.map(({ category }) => category)).toEqual(expected);
  });

  it('uses the epoch time when there are no dates', async () => {
    expect((await crawlHits(createHit({ eventDates: [] }))).listings).toMatchObject([
      { startsAt: STARTS_AT },
    ]);
  });

  it("gives every upcoming date the show's prices", async () => {
    const eventDates = ['09-20', '10-20', '10-21'].map((day) => ({
      eventStartDate: `2026-${day}T17:30:00.000Z`,
    }));
    const { listings } = await crawlPage({ eventDates });
    expect(getStartTimes(listings)).toEqual(['2026-10-20T17:30', '2026-10-21T17:30']);
    expect(listings.map((listing) => listing.priceMinKurus)).toEqual([145000, 145000]);
  });

  it('reads OUTOFSTOCK as sold out', async () => {
    expect((await crawlPage({ eventTag: 'OUTOFSTOCK' })).listings).toMatchObject([
      { availability: 'sold_out' },
    ]);
  });

  it('excludes unavailable and foreign-currency tickets from the price range', async () => {
    const eventTickets = [
      createTicket('Erken', 300, { eventProductTag: 'OUTOFSTOCK' }),
      createTicket('Turist', 40, { eventProductPriceCurrency: 'EUR' }),
      createTicket('Genel', 600),
    ];
    expect((await crawlPage({ eventTickets })).listings).toMatchObject([{ priceMinKurus: 60000 }]);
  });

  it('marks the detail as missing when the page has no data', async () => {
    const { listings, failedRequests } = await crawlMobilet({ [PAGE_ROUTE]: '<html>Bakım</html>' });
    expect(listings).toMatchObject([{ priceMinKurus: null, isDetailMissing: true }]);
    expect(failedRequests).toHaveLength(1);
  });

  it("drops an image that is not on the site's image host", async () => {
    const { listings } = await crawlHits(
      createHit({ eventHorizontalImage: { url: 'https://cdn.mobilet.com.other.example/a.jpg' } }),
    );
    expect(listings[0]?.imageUrls).toEqual([]);
  });
});

it('keeps a Mobilet festival that has started and is still on sale', async () => {
  const eventDates = [{ eventStartDate: '2026-09-30T15:00:00Z' }];
  const { listings } = await crawlHits(createHit({ eventDates, eventType: { eventTypeName: 'Festival' } }));
  expect(getStartTimes(listings)).toEqual(['2026-09-30T15:00']);
});
