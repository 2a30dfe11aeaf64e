import { describe, expect, it } from 'vitest';
import {
  createBiletixRoutes,
  createDocument,
  createEnvelope,
  createPerformance,
  createSearchResponse,
  createTier,
  DETAIL_ROUTE,
  ENGLISH_DETAIL_ROUTE,
  getPricesRoute,
  PERFORMANCES_ROUTE,
  SEARCH_ROUTE,
} from './fixtures/biletix.ts';
import { crawlSite, getStartTimes } from './support/crawlSite.ts';
import { respondInSequence, respondWith, type RouteHandler, type Routes } from './support/siteServer.ts';

const CLOSED_RESPONSE = { status: 'ERROR', data: null, errors: [{ code: 'WTS - 05' }] };

const crawlBiletix = (overrides: Routes) => crawlSite('biletix', createBiletixRoutes(overrides));
const crawlDocument = (overrides: object, routes: Routes = {}) =>
  crawlBiletix({ [SEARCH_ROUTE]: createSearchResponse([createDocument(overrides)]), ...routes });
const crawlPerformances = (performances: object[], routes: Routes = {}) =>
  crawlBiletix({ [PERFORMANCES_ROUTE]: createEnvelope(performances.map(createPerformance)), ...routes });

describe('Biletix listing', () => {
  it('maps the ids, texts, artists, image and fee status', async () => {
    const { listings } = await crawlBiletix({});
    expect(listings[0]).toMatchObject({
      listingId: '7AB12',
      performanceId: '001',
      url: 'https://www.biletix.com/performance/7AB12/001/TURKIYE/tr',
      description: { tr: 'Yeni albüm & eski şarkılar\n\nTek gece', en: 'One night only' },
      artistNames: ['Gece Vapuru'],
      imageUrls: ['https://www.biletix.com/static/images/live/event/eventimages/7AB12%20afi%C5%9F.avif'],
      venue: { name: 'Liman Sahnesi', district: 'MELİKGAZİ' },
      feeStatus: 'included',
    });
  });

  it('advances the offset until numFound', async () => {
    const documents = ['A1', 'A2', 'A3'].map((id) => createDocument({ id }));
    const servePage: RouteHandler = ({ query }) =>
      createSearchResponse(documents.slice(Number(query.get('start'))).slice(0, 2), 3);
    const { listings } = await crawlBiletix({ [SEARCH_ROUTE]: servePage });
    expect(listings.map((listing) => listing.listingId)).toEqual(['A1', 'A2', 'A3']);
  });

  it('stops at a repeated page', async () => {
    const { requests } = await crawlBiletix({
      [SEARCH_ROUTE]: createSearchResponse([createDocument()], 900),
    });
    expect(requests.filter((request) => request.route === SEARCH_ROUTE)).toHaveLength(2);
  });

  it('keeps the first page when the second fails', async () => {
    const servePages = respondInSequence(() => createSearchResponse([createDocument()], 2), respondWith(500));
    const { listings, failedRequests } = await crawlBiletix({ [SEARCH_ROUTE]: servePages });
    expect([listings.length, failedRequests.length]).toEqual([1, 1]);
  });

  it('fails when the first page fails', async () => {
    await expect(crawlBiletix({ [SEARCH_ROUTE]: respondWith(404) })).rejects.toThrow('returned status 404');
  });

  it('counts and skips malformed documents, but not groups', async () => {
    const documents = [
      null,
      createDocument({ id: '../admin' }),
      createDocument({ id: 'A1', start: '2026-02-30T18:00:00Z' }),
      createDocument({ id: 'A2', sname: '\u0000' }),
      { type: 'group' },
      createDocument(),
    ];
    const { listings, malformedItems } = await crawlBiletix({
      [SEARCH_ROUTE]: createSearchResponse(documents),
    });
    expect([listings.length, malformedItems.length]).toEqual([1, 4]);
  });

  it('skips a show whose description overflows the HTML parser and continues', async () => {
    const documents = [createDocument({ id: 'A1', description: '<q>'.repeat(30_000) }), createDocument()];
    const { listings, malformedItems } = await crawlBiletix({
      [SEARCH_ROUTE]: createSearchResponse(documents),
    });
    expect(listings.map((listing) => listing.listingId)).toEqual(['7AB12']);
    expect(malformedItems).toHaveLength(1);
  });

  it('takes the city from city, not region', async () => {
    const { listings } = await crawlDocument({ region: 'ANKARA' }, { [PERFORMANCES_ROUTE]: undefined });
    expect(listings[0]?.venue.cityId).toBe(38);
  });

  it('reads a description that is a string shaped like a list', async () => {
    const description = String.raw`['<p>Bir</p>\r\n<p>İki</p>']`;
    const { listings } = await crawlDocument({ description }, { [DETAIL_ROUTE]: undefined });
    expect(listings[0]?.description).toEqual({ tr: 'Bir\n\nİki' });
  });

  it('omits an English description that repeats the Turkish one', async () => {
    const detail = createEnvelope({ eventDescription: 'Tek gece' });
    const { listings } = await crawlBiletix({ [DETAIL_ROUTE]: detail, [ENGLISH_DETAIL_ROUTE]: detail });
    expect(listings[0]?.description).toEqual({ tr: 'Tek gece' });
  });

  it('leaves tours, series and the venue out of the artists', async () => {
    const artist = ['Ada Tan', 'Can Er', '', 'Ada Tan Akustik', 'Liman Sahnesi', 'Kıyı Tiyatro Etkinlikleri'];
    const { listings } = await crawlDocument({ artist });
    expect(listings[0]?.artistNames).toEqual(['Ada Tan', 'Can Er']);
  });

  it.each([
    ['MUSIC', 'dans_elektronik', ['concert']],
    ['MUSIC', 'festival', ['festival']],
    ['ART', 'tiyatro', ['theatre']],
    ['ART', 'stand_up', ['standup']],
    ['ART', 'gosteri', [null]],
    ['ART', 'sergi', []],
    ['FAMILY', 'musical', ['theatre']],
    ['FAMILY', 'tema_park', []],
    ['SPORT', 'basketbol', []],
    ['OTHER', 'atolye', []],
  ])('classifies %s/%s as %j', async (category, name, expected) => {
    const { listings } = await crawlDocument({ category, subcategory: `${name}$${category}` });
    expect(listings.map((listing) => listing.category)).toEqual(expected);
  });
});

describe('Biletix performances', () => {
  it('yields every upcoming performance in Türkiye, in start order', async () => {
    const { listings } = await crawlPerformances([
      { performanceCode: '004', performanceDate: Date.parse('2026-12-05T17:00Z') },
      { performanceCode: '003', performanceDate: Date.parse('2026-12-04T17:00Z'), venueCity: 'Kıbrıs' },
      { performanceCode: '002' },
      { performanceCode: '001', performanceDate: Date.parse('2026-09-01T17:00Z'), status: 's13_old_over' },
    ]);
    expect(getStartTimes(listings)).toEqual(['2026-11-27T18:00', '2026-12-05T17:00']);
  });

  it("does not give another venue the document's coordinates", async () => {
    const { listings } = await crawlPerformances([{ venueName: 'Kale Sahne', venueCity: 'Sivas' }]);
    expect(listings[0]?.venue).toMatchObject({ cityId: 58, district: null, coordinates: null });
  });

  it('keeps the open one of several codes at one instant', async () => {
    const { listings } = await crawlPerformances([
      { performanceCode: '002', status: 's00_closed', minPrice: null },
      { performanceCode: '001' },
      { performanceCode: '003', status: 's00_closed', minPrice: null },
    ]);
    expect(listings).toMatchObject([{ performanceId: '001', availability: 'on_sale' }]);
  });

  it.each([
    ['s02_soldout', 'sold_out', null],
    ['s03_soon', 'unknown', 'not_yet_on_sale'],
    ['s04_canceled', 'unknown', 'cancelled'],
    ['s05_postponed', 'unknown', 'postponed'],
    ['s00_closed', 'unknown', null],
    ['s99_new', 'unknown', null],
  ])('maps status %s', async (status, availability, saleNotice) => {
    const { listings } = await crawlPerformances([{ status }]);
    expect(listings).toMatchObject([{ availability, saleNotice }]);
  });

  it('treats a single date without a performance list as performance 001', async () => {
    const { listings } = await crawlBiletix({ [PERFORMANCES_ROUTE]: undefined });
    expect(listings).toMatchObject([{ performanceId: '001', priceMinKurus: 145000, isDetailMissing: false }]);
  });

  it('marks the detail as missing when the assumed performance 001 is closed', async () => {
    const routes = { [PERFORMANCES_ROUTE]: undefined, [getPricesRoute()]: CLOSED_RESPONSE };
    expect((await crawlBiletix(routes)).listings).toMatchObject([{ isDetailMissing: true }]);
  });

  it('yields only the unpriced first date of a run without a performance list', async () => {
    const { listings } = await crawlDocument(
      { end: '2026-12-20T18:00:00Z' },
      { [PERFORMANCES_ROUTE]: undefined },
    );
    expect(listings).toMatchObject([
      { performanceId: null, endsAt: null, priceMinKurus: null, isDetailMissing: true },
    ]);
  });
});

describe('Biletix prices', () => {
  it('ignores a campaign profile', async () => {
    const profiles = { '1': [createTier('Genel', 60000, 8400)], '2': [createTier('Genel', 30000, 4200, 2)] };
    const { listings } = await crawlPerformances([{ minPrice: 34200 }], {
      [getPricesRoute()]: createEnvelope(profiles),
    });
    expect(listings).toMatchObject([{ priceMinKurus: 68400, tiers: [{ priceKurus: 68400 }] }]);
  });

  it('reads amounts and the campaign factor when they arrive as text', async () => {
    const tiers = [
      { description: 'Genel', minPrice: '68400', campaignFactorValue: '1' },
      { description: 'Genel', minPrice: '34200', campaignFactorValue: '2' },
    ];
    const { listings } = await crawlBiletix({ [getPricesRoute()]: createEnvelope({ '1': tiers }) });
    expect(listings).toMatchObject([{ priceMinKurus: 68400 }]);
  });

  it('has no price when only a campaign is on offer', async () => {
    const profiles = { '2': [createTier('Genel', 30000, 4200, 2)] };
    const { listings } = await crawlBiletix({ [getPricesRoute()]: createEnvelope(profiles) });
    expect(listings).toMatchObject([{ priceMinKurus: null, tiers: [] }]);
  });

  it('has no price for an empty tier array and a null minPrice', async () => {
    const { listings } = await crawlPerformances([{ minPrice: null }], {
      [getPricesRoute()]: createEnvelope({ '1': [] }),
    });
    expect(listings).toMatchObject([{ priceMinKurus: null, isDetailMissing: false }]);
  });

  it('treats WTS - 05 as not on sale, not as a failure', async () => {
    const { listings, failedRequests } = await crawlBiletix({ [getPricesRoute()]: CLOSED_RESPONSE });
    expect(listings).toMatchObject([
      { availability: 'unknown', priceMinKurus: null, isDetailMissing: false },
    ]);
    expect(failedRequests).toEqual([]);
  });

  it("keeps the performance list's price when the price request fails", async () => {
    const { listings } = await crawlBiletix({ [getPricesRoute()]: undefined });
    expect(listings).toMatchObject([{ priceMinKurus: 145000, priceMaxKurus: null }]);
  });
});

describe('Biletix festivals and optional pages', () => {
  const startedYesterday = createEnvelope([
    createPerformance({ performanceDate: Date.parse('2026-09-30T15:00:00Z') }),
  ]);

  it.each([
    ['festival$MUSIC', 1],
    ['pop$MUSIC', 0],
  ])('keeps a started %s performance that is still on sale: %i', async (subcategory, expectedCount) => {
    const { listings } = await crawlDocument({ subcategory }, { [PERFORMANCES_ROUTE]: startedYesterday });
    expect(listings).toHaveLength(expectedCount);
  });

  it('goes without the English text when robots.txt disallows it', async () => {
    const { listings } = await crawlBiletix({
      'www.biletix.com/robots.txt': 'User-agent: *\nDisallow: /*/en$',
    });
    expect(listings.map((listing) => Object.keys(listing.description))).toEqual([['tr']]);
  });
});
