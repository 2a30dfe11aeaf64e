import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import {
  CANCELLED,
  createIngestionDriver,
  createListing,
  getStartAfter,
  NO_DETAIL,
  SOLD_OUT,
} from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, selectEvents, selectOnlyEvent, selectOffers } =
  createIngestionDriver(server);

describe('offers', () => {
  it('shows three sellers as one event with the cheapest on-sale offer marked', async () => {
    await ingestListings(
      createListing('biletix', { priceMinKurus: 45_000 }),
      createListing('biletinial', { title: 'Gece Vapuru Konseri', priceMinKurus: 38_000, ...SOLD_OUT }),
      createListing('bubilet', { title: 'GECE VAPURU | İstanbul', startsAt: getStartAfter(30) }),
    );

    const { body } = await server.visitor.get(`/events/${(await selectOnlyEvent()).id}`);

    expect(body).toMatchObject({
      title: 'Gece Vapuru',
      minPriceKurus: 40_000,
      offerCount: 3,
      isSoldOut: false,
    });
    expect(body.offers).toMatchObject([
      { siteId: 'bubilet', isCheapest: true },
      { siteId: 'biletix', isCheapest: false },
      { siteId: 'biletinial', isCheapest: false },
    ]);
  });

  it('marks an event sold out when no site sells it', async () => {
    await ingestListings(createListing('biletix', SOLD_OUT), createListing('passo', SOLD_OUT));

    expect(await selectOnlyEvent()).toMatchObject({ isSoldOut: true, minPriceKurus: null, offerCount: 2 });
  });

  it('does not mark an event sold out while a site’s availability is unknown', async () => {
    await ingestListings(createListing('biletix', SOLD_OUT), createListing('passo', NO_DETAIL));

    expect((await selectOnlyEvent()).isSoldOut).toBe(false);
  });

  it('keeps the open one of a site’s duplicate sessions', async () => {
    await ingestListings(
      createListing('biletix', { performanceId: '001', availability: 'unknown', priceMinKurus: 10_000 }),
      createListing('biletix', { performanceId: '002', startsAt: getStartAfter(1) }),
      createListing('biletix', { performanceId: '003', ...CANCELLED }),
    );

    expect(await selectOnlyEvent()).toMatchObject({ status: 'scheduled', minPriceKurus: 40_000 });
    expect(await selectOffers()).toMatchObject([{ url: 'https://biletix.example/show-1/002' }]);
  });

  it('replaces an offer that its site lists again under a new id', async () => {
    await ingestListings(createListing('passo', { priceMinKurus: 30_000 }));

    await ingestNextDay(createListing('passo', { listingId: 'show-2' }));

    expect(await selectOnlyEvent()).toMatchObject({ offerCount: 1, minPriceKurus: 40_000 });
  });

  it('keeps an offer for a festival in progress whose end only another site gives', async () => {
    const festival = [
      createListing('biletix', { category: 'festival', endsAt: getStartAfter(5 * 24 * 60) }),
      createListing('bubilet', { category: 'festival', performanceId: null }),
    ];
    server.clock.now = getStartAfter(24 * 60);

    await ingestListings(...festival);
    const summaries = await ingestNextDay(...festival);

    expect(await selectOnlyEvent()).toMatchObject({ status: 'scheduled', offerCount: 2 });
    expect(summaries).toMatchObject([{ newListingCount: 0 }, { newListingCount: 0 }]);
  });

  it('never changes isHidden', async () => {
    await ingestListings(createListing('biletix'));
    await server.database.update(events).set({ isHidden: true });

    await ingestNextDay(createListing('biletix', { priceMinKurus: 30_000 }));

    expect(await selectOnlyEvent()).toMatchObject({ isHidden: true, minPriceKurus: 30_000 });
  });
});

describe('a failed detail request', () => {
  it('stores what the listing gave for a new offer', async () => {
    await ingestListings(createListing('bubilet', { isDetailMissing: true, priceMinKurus: 35_000 }));

    expect(await selectOffers()).toMatchObject([{ priceMinKurus: 35_000, fetchedAt: TEST_NOW }]);
  });

  it('keeps the price and fetchedAt through success, failure and success', async () => {
    await ingestListings(createListing('bubilet'));

    await ingestNextDay(createListing('bubilet', { ...NO_DETAIL, performanceId: null }));
    expect(await selectOffers()).toMatchObject([
      { priceMinKurus: 40_000, availability: 'on_sale', fetchedAt: TEST_NOW },
    ]);

    await ingestNextDay(createListing('bubilet', { priceMinKurus: 42_000 }));
    expect(await selectOffers()).toMatchObject([{ priceMinKurus: 42_000, fetchedAt: server.clock.now }]);
    expect(await selectEvents()).toHaveLength(1);
  });

  it('stops showing the stored price after 48 hours', async () => {
    await ingestListings(createListing('biletix', { description: { tr: 'Boğazda bir gece.' } }));

    await ingestNextDay(createListing('biletix', NO_DETAIL));
    await ingestNextDay(createListing('biletix', NO_DETAIL));

    expect(await selectOnlyEvent()).toMatchObject({
      minPriceKurus: null,
      offerCount: 1,
      description: { tr: 'Boğazda bir gece.' },
    });
  });

  it('finds the stored performance by its start when the adapter guessed the id', async () => {
    const secondDate = { performanceId: '002', startsAt: getStartAfter(24 * 60), priceMinKurus: 50_000 };
    await ingestListings(createListing('biletix'), createListing('biletix', secondDate));
    const storedEvents = await selectEvents();

    await ingestNextDay(createListing('biletix', { ...NO_DETAIL, startsAt: secondDate.startsAt }));

    expect(await selectEvents()).toEqual(storedEvents);
  });
});

describe('cancellation and postponement', () => {
  it('cancels an event that its only seller cancels', async () => {
    await ingestListings(createListing('biletix'));

    await ingestNextDay(createListing('biletix', CANCELLED));

    expect(await selectOnlyEvent()).toMatchObject({ status: 'cancelled', minPriceKurus: null });
  });

  it('keeps an event scheduled while another site sells it', async () => {
    await ingestListings(createListing('biletix', CANCELLED), createListing('passo'));

    expect((await selectOnlyEvent()).status).toBe('scheduled');
  });

  it('keeps an event cancelled after the cancelling site stops listing it', async () => {
    await ingestListings(createListing('biletix', CANCELLED), createListing('passo', SOLD_OUT));

    await ingestNextDay(createListing('passo', SOLD_OUT));
    await ingestNextDay(createListing('passo', SOLD_OUT));

    expect(await selectOnlyEvent()).toMatchObject({ status: 'cancelled', offerCount: 1 });
  });

  it('keeps the id of a postponed event that gets a new date after the old one', async () => {
    await ingestListings(createListing('biletix', { availability: 'unknown', saleNotice: 'postponed' }));
    const { id } = await selectOnlyEvent();
    server.clock.now = getStartAfter(3 * 24 * 60);
    await ingestListings();
    const startsAt = getStartAfter(30 * 24 * 60);

    await ingestListings(createListing('biletix', { startsAt }));

    expect(await selectOnlyEvent()).toMatchObject({ id, startsAt, status: 'scheduled' });
  });
});
