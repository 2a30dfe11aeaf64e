import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createSource, NO_DETAIL } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, runSources, advanceHours, selectOnlyEvent, selectHistoryPrices } =
  createIngestionDriver(server);

const NO_DROP = { previousMinPriceKurus: null, priceDroppedAt: null };
const expensiveListing = createListing('passo', { priceMinKurus: 50_000 });

describe('price history', () => {
  it('stores one entry per change of the lowest price', async () => {
    await ingestListings(createListing('biletix'));
    await ingestNextDay(createListing('biletix'));
    await ingestNextDay(createListing('biletix', { priceMinKurus: 35_000 }));
    await ingestNextDay(createListing('biletix', { availability: 'sold_out' }));

    expect(await selectHistoryPrices()).toEqual([40_000, 35_000, null]);
  });

  it('keeps a drop on the event while the price stays', async () => {
    await ingestListings(createListing('biletix'));
    await ingestNextDay(createListing('biletix', { priceMinKurus: 35_000 }));
    const priceDroppedAt = server.clock.now;

    await ingestNextDay(createListing('biletix', { priceMinKurus: 35_000 }));

    expect(await selectOnlyEvent()).toMatchObject({ previousMinPriceKurus: 40_000, priceDroppedAt });
  });

  it('clears a drop when the price rises', async () => {
    await ingestListings(createListing('biletix'));
    await ingestNextDay(createListing('biletix', { priceMinKurus: 35_000 }));

    await ingestNextDay(createListing('biletix', { priceMinKurus: 36_000 }));

    expect(await selectOnlyEvent()).toMatchObject(NO_DROP);
  });

  it('counts a cheaper new seller as a drop', async () => {
    await ingestListings(expensiveListing);

    await ingestNextDay(expensiveListing, createListing('biletix'));

    expect((await selectOnlyEvent()).previousMinPriceKurus).toBe(50_000);
  });
});

describe('after an outage', () => {
  async function ingestThroughOutage(failingSource = createSource('biletix', [], new Error('HTTP 503'))) {
    await ingestListings(createListing('biletix'), expensiveListing);
    for (let day = 0; day < 3; day++) {
      advanceHours(24);
      await runSources([failingSource, createSource('passo', [expensiveListing])]);
    }
    expect((await selectOnlyEvent()).minPriceKurus).toBe(50_000);
  }

  it.each([
    ['the site', undefined],
    ['its detail requests', createSource('biletix', [createListing('biletix', NO_DETAIL)])],
  ])('of %s, the old price is no drop on the card or in the history', async (_name, failingSource) => {
    await ingestThroughOutage(failingSource);

    await ingestNextDay(createListing('biletix'), expensiveListing);

    expect(await selectOnlyEvent()).toMatchObject({ minPriceKurus: 40_000, ...NO_DROP });
    expect(await selectHistoryPrices()).toEqual([40_000]);
  });

  it('a lower price is a drop from the price before the outage', async () => {
    await ingestThroughOutage();

    await ingestNextDay(createListing('biletix', { priceMinKurus: 30_000 }), expensiveListing);

    expect((await selectOnlyEvent()).previousMinPriceKurus).toBe(40_000);
    expect(await selectHistoryPrices()).toEqual([40_000, 30_000]);
  });

  it('the first price of a site that had always failed is no drop', async () => {
    await runSources([
      createSource('biletix', [], new Error('HTTP 503')),
      createSource('passo', [expensiveListing]),
    ]);

    await ingestNextDay(createListing('biletix'), expensiveListing);

    expect(await selectOnlyEvent()).toMatchObject({ minPriceKurus: 40_000, ...NO_DROP });
  });
});
