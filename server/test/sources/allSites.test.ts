import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTicketSources } from '../../src/ingestion/sources/createTicketSources.ts';
import { SourceBlockedError } from '../../src/ingestion/ticketSource.ts';
import { createBiletixRoutes } from './fixtures/biletix.ts';
import { SITE_FIXTURES } from './fixtures/sites.ts';
import { crawlSite, STARTS_AT, USER_AGENT } from './support/crawlSite.ts';
import { respondWith } from './support/siteServer.ts';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each(SITE_FIXTURES)('$siteId', ({ siteId, createRoutes, listingRoute, priceRoute }) => {
  it('converts its own price unit and time notation', async () => {
    const { listings, malformedItems } = await crawlSite(siteId, createRoutes());

    expect(malformedItems).toEqual([]);
    expect(listings).toMatchObject([
      {
        siteId,
        title: 'Gece Vapuru',
        category: 'concert',
        startsAt: STARTS_AT,
        venue: { cityId: 38, coordinates: { lat: 38.71, lng: 35.5 } },
        priceMinKurus: 145000,
        priceMaxKurus: 300000,
        tiers: [
          { name: 'Balkon', priceKurus: 145000, isSoldOut: false },
          { name: 'VIP', priceKurus: 300000, isSoldOut: false },
        ],
        availability: 'on_sale',
        saleNotice: null,
        isDetailMissing: false,
      },
    ]);
  });

  it('gives equal results in other server time zones', async () => {
    const crawlInTimeZone = async (timeZone: string) => {
      vi.stubEnv('TZ', timeZone);
      const { listings } = await crawlSite(siteId, createRoutes());
      return { listings, offsetMinutes: STARTS_AT.getTimezoneOffset() };
    };
    const western = await crawlInTimeZone('America/Los_Angeles');
    const eastern = await crawlInTimeZone('Pacific/Kiritimati');

    expect([western.offsetMinutes, eastern.offsetMinutes]).toEqual([480, -840]);
    expect(western.listings[0]?.startsAt).toEqual(STARTS_AT);
    expect(eastern.listings).toEqual(western.listings);
  });

  it('keeps the performance and marks the detail as missing when the price request fails', async () => {
    const routes = createRoutes({ [priceRoute]: respondWith(500) });
    const { listings, failedRequests } = await crawlSite(siteId, routes);

    expect(listings).toMatchObject([{ startsAt: STARTS_AT, tiers: [], isDetailMissing: true }]);
    expect(failedRequests).toContain(`https://${priceRoute} returned status 500`);
  });

  it('reports a 403 on the listing as a block', async () => {
    const routes = createRoutes({ [listingRoute]: respondWith(403) });
    await expect(crawlSite(siteId, routes)).rejects.toThrow(SourceBlockedError);
  });

  it('reports a 403 on a detail request as a block', async () => {
    const routes = createRoutes({ [priceRoute]: respondWith(403) });
    await expect(crawlSite(siteId, routes)).rejects.toThrow(SourceBlockedError);
  });
});

describe('createTicketSources', () => {
  it('leaves out disabled sites', () => {
    const sources = createTicketSources({ disabledSiteIds: ['passo', 'bubilet'], userAgent: USER_AGENT });
    expect(sources.map((source) => source.siteId)).toEqual(['biletix', 'biletinial', 'mobilet']);
  });

  it('points offer and image URLs at publicOrigins', async () => {
    const publicOrigins = { 'https://www.biletix.com': 'http://192.168.1.5:4000/sites/biletix' };
    const { listings } = await crawlSite('biletix', createBiletixRoutes(), { publicOrigins });

    expect(listings[0]?.url).toBe('http://192.168.1.5:4000/sites/biletix/performance/7AB12/001/TURKIYE/tr');
    expect(listings[0]?.imageUrls[0]).toMatch(/^http:\/\/192\.168\.1\.5:4000\/sites\/biletix\/static\//);
  });
});
