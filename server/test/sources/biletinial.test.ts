import { describe, expect, it } from 'vitest';
import {
  CITY_PAGE_ROUTE,
  createBiletinialRoutes,
  createCityPage,
  createEventPage,
  createItem,
  createJsonLdEvent,
  createListingHandler,
  createPanelRow,
  EVENT_PAGE_ROUTE,
  LISTING_ROUTE,
} from './fixtures/biletinial.ts';
import { createPlace } from './fixtures/jsonLd.ts';
import { crawlSite, getStartTimes, STARTS_AT } from './support/crawlSite.ts';
import type { Routes } from './support/siteServer.ts';

const crawlBiletinial = (overrides: Routes) => crawlSite('biletinial', createBiletinialRoutes(overrides));
const crawlItem = (overrides: object, eventPage?: string) =>
  crawlBiletinial({
    [LISTING_ROUTE]: createListingHandler([[createItem(overrides)]]),
    [EVENT_PAGE_ROUTE]: eventPage,
  });
const crawlPage = (events: unknown[], ...rows: string[]) => crawlItem({}, createEventPage(events, ...rows));

describe('Biletinial listing', () => {
  it('maps the ids, texts, artists, image and fee status', async () => {
    const { listings } = await crawlBiletinial({});
    expect(listings[0]).toMatchObject({
      listingId: 'gece-vapuru--',
      performanceId: '8801',
      url: `https://${EVENT_PAGE_ROUTE}`,
      description: { tr: 'Tek gece' },
      artistNames: ['Gece Vapuru'],
      imageUrls: ['https://b6s54eznn8xq.merlincdn.net/Uploads/Films/afis.jpg'],
      venue: { name: 'Liman Sahnesi', address: 'İskele Cd. 4' },
      feeStatus: 'unknown',
    });
  });

  it("requests all 81 provinces by the site's own ids", async () => {
    const { requests } = await crawlBiletinial({});
    const slugsById = new Map(
      requests
        .filter((request) => request.route === LISTING_ROUTE)
        .map(({ query }) => [query.get('cityId'), query.get('cityUrl')]),
    );
    expect(slugsById.size).toBe(81);
    expect(['147', '3', '89'].map((id) => slugsById.get(id))).toEqual(['istanbul', 'ankara', 'k-maras']);
  });

  it('follows hasMore and counts a malformed item', async () => {
    const pages = [[createItem(), { name: 'Eksik' }], [createItem({ seoUrl: 'ikinci' })]];
    const { listings, malformedItems } = await crawlBiletinial({
      [LISTING_ROUTE]: createListingHandler(pages),
    });
    expect(listings.map((listing) => listing.listingId)).toEqual(['gece-vapuru--', 'ikinci']);
    expect(malformedItems).toHaveLength(1);
  });

  it.each([
    ['is missing', undefined],
    ['is empty', { hasMore: false, items: [] }],
    ['returns HTML with status 200', '<html><body>Hata</body></html>'],
  ])('reads the city page when the listing %s', async (_description, listing) => {
    const { listings } = await crawlBiletinial({
      [LISTING_ROUTE]: listing,
      [CITY_PAGE_ROUTE]: createCityPage(),
    });
    expect(listings).toMatchObject([{ startsAt: STARTS_AT, priceMinKurus: 145000, category: 'concert' }]);
  });

  it.each([
    ['tiyatro', 'Kıyı', ['theatre']],
    ['tiyatro', 'Ada Tan Stand-Up', ['standup']],
    ['etkinlik', 'Kahve Festivali', ['festival']],
    ['muzik', 'Ritim Atölyesi', []],
    ['etkinlik', 'Seramik Atölyesi', []],
    ['etkinlik', 'Akvaryum', []],
  ])('classifies %s/%s as %j', async (organizerUrl, name, expected) => {
    const listing = createListingHandler([[createItem({ organizerUrl, name })]], organizerUrl);
    const { listings } = await crawlBiletinial({ [LISTING_ROUTE]: listing });
    expect(listings.map(({ category }) => category)).toEqual(expected);
  });

  it('reads a seance with a false Z as Istanbul time', async () => {
    const { listings } = await crawlItem({ seances: ['2026-11-27T21:00:00Z'] });
    expect(listings).toMatchObject([{ startsAt: STARTS_AT, priceMinKurus: 145000 }]);
  });

  it('does not guess the venue of an item with several venues', async () => {
    expect((await crawlItem({ saloonCount: 2 })).listings).toEqual([]);
  });

  it.each([
    [true, 0],
    [false, null],
  ])('reads a zero price with isFree %s as %s', async (isFree, priceMinKurus) => {
    const page = createEventPage([createJsonLdEvent({}, { price: 0 })]);
    expect((await crawlItem({ isFree, minTicketAmount: 0 }, page)).listings).toMatchObject([
      { priceMinKurus },
    ]);
  });
});

describe('Biletinial event page', () => {
  it('reads tiers and the session link from the panel layout', async () => {
    const { listings } = await crawlPage([createJsonLdEvent()], createPanelRow());
    expect(listings).toMatchObject([
      { url: `https://${EVENT_PAGE_ROUTE}/8801`, priceMinKurus: 90000, priceMaxKurus: 125000 },
    ]);
  });

  it('adds the rows that JSON-LD omits, with the known venue details', async () => {
    const laterRow = createPanelRow({ id: 8802, date: '9 Ocak Cumartesi' });
    const { listings } = await crawlPage([createJsonLdEvent()], createPanelRow(), laterRow);
    expect(getStartTimes(listings)).toEqual(['2026-11-27T18:00', '2027-01-09T18:00']);
    expect(listings[1]?.venue.coordinates).toEqual({ lat: 38.71, lng: 35.5 });
  });

  it('adds the listed seances that the page omits', async () => {
    const seances = ['2026-11-27T21:00:00', '2026-12-01T20:00:00'];
    const { listings } = await crawlItem({ seances }, createEventPage([createJsonLdEvent()]));
    expect(getStartTimes(listings)).toEqual(['2026-11-27T18:00', '2026-12-01T17:00']);
  });

  it('corrects a page time that is three hours later than the seance', async () => {
    const { listings } = await crawlPage([createJsonLdEvent({ startDate: '2026-11-28T00:00:00+03:00' })]);
    expect(listings).toMatchObject([{ startsAt: STARTS_AT }]);
  });

  it('keeps two listed sessions that really are three hours apart', async () => {
    const seances = ['2026-11-27T18:00:00', '2026-11-27T21:00:00'];
    const events = seances.map((seance) => createJsonLdEvent({ startDate: `${seance}+03:00` }));
    const { listings } = await crawlItem({ seances }, createEventPage(events));
    expect(getStartTimes(listings)).toEqual(['2026-11-27T15:00', '2026-11-27T18:00']);
  });

  it('merges sessions a minute apart into the cheaper offer at the earlier time', async () => {
    const duplicate = createJsonLdEvent({ startDate: '2026-11-27T21:01:00+03:00' }, { price: 800 });
    const { listings } = await crawlPage([createJsonLdEvent(), duplicate]);
    expect(listings).toMatchObject([{ startsAt: STARTS_AT, priceMinKurus: 80000 }]);
  });

  it('maps both sides of İstanbul to one province and leaves out Kıbrıs', async () => {
    const events = ['İstanbul Avrupa', 'İstanbul Anadolu', 'Kıbrıs'].map((cityName) =>
      createJsonLdEvent({ location: createPlace(`${cityName} Sahnesi`, cityName) }),
    );
    const { listings } = await crawlItem({ saloonCount: 3 }, createEventPage(events));
    expect(listings.map(({ venue }) => venue.cityId)).toEqual([34, 34]);
  });

  it('drops zero coordinates', async () => {
    const location = createPlace('Liman Sahnesi', 'Kayseri', ['0', '0']);
    expect((await crawlPage([createJsonLdEvent({ location })])).listings[0]?.venue.coordinates).toBeNull();
  });

  it('reads a sold-out button', async () => {
    const button = '<button class="cta off sold-out" disabled>TÜKENDİ</button>';
    const { listings } = await crawlPage([], createPanelRow({ button, prices: [] }));
    expect(listings).toMatchObject([{ availability: 'sold_out' }]);
  });

  it.each([
    [{}, { availability: 'https://schema.org/SoldOut' }, 'sold_out', null],
    [{}, { validFrom: '2026-10-05T10:00:00+03:00' }, 'unknown', 'not_yet_on_sale'],
    [{}, { validFrom: '2026-11-27T21:00' }, 'on_sale', null],
    [{ eventStatus: 'https://schema.org/EventCancelled' }, {}, 'unknown', 'cancelled'],
    [{ eventStatus: 'https://schema.org/EventPostponed' }, {}, 'unknown', 'postponed'],
  ])('maps the JSON-LD state %j %j', async (event, offer, availability, saleNotice) => {
    const { listings } = await crawlPage([createJsonLdEvent(event, offer)], createPanelRow());
    expect(listings).toMatchObject([{ availability, saleNotice }]);
  });
});
