import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { AdvanceDayResult } from '../../dev/advanceDay.ts';
import { getDayNumber } from '../../dev/catalogue/calendar.ts';
import { generateCatalogue } from '../../dev/catalogue/catalogue.ts';
import { EXAMPLE_TITLES } from '../../dev/catalogue/exampleTitles.ts';
import { dropDatabase } from '../../dev/databaseAdmin.ts';
import { events } from '../../src/db/schema/events.ts';
import { ingestionRuns } from '../../src/db/schema/ingestion.ts';
import { priceHistory } from '../../src/db/schema/offers.ts';
import { users } from '../../src/db/schema/users.ts';
import { DAY_MS } from '../../src/time/istanbulTime.ts';
import { SITE_IDS } from '../../src/vocabulary.ts';
import { TEST_NOW } from '../support/testServer.ts';
import { createDatabaseUrl, PUBLIC_URL, startDevEnvironment } from './support.ts';

const INGESTION_TIMEOUT_MS = 240_000;

// Ingestion sends about 2,500 requests, so the tests share one database and the blocks run in order.
const databaseUrl = createDatabaseUrl();
const server = await startDevEnvironment(databaseUrl);

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

function selectListedEvents() {
  return server.database
    .select()
    .from(events)
    .where(eq(events.source, 'listed'))
    .orderBy(events.startsAt, events.id);
}

async function fetchExample(title: string) {
  const event = (await selectListedEvents()).find((candidate) => candidate.title.tr === title);
  return (await server.api.get(`/events/${event?.id}`).expect(200)).body;
}

async function signIn(sub: string) {
  const { body } = await server.api.post('/dev/id-token').send({ sub }).expect(200);
  return (await server.api.post('/auth/google').send(body).expect(200)).body.user;
}

describe('after the first start', () => {
  test('every site was ingested without a malformed item or a failed request', async () => {
    expect(await server.database.select().from(ingestionRuns)).toMatchObject(
      SITE_IDS.map(() => ({ state: 'succeeded', malformedItemCount: 0, failedRequestCount: 0 })),
    );
  });

  test("each upcoming performance is one event with all its sellers' offers", async () => {
    const expected = generateCatalogue({ today: getDayNumber(TEST_NOW), advancedDayCount: 0 })
      .filter(({ startsAt }) => startsAt > TEST_NOW)
      .map(({ startsAt, venue, production, offers }) =>
        [startsAt.getTime(), venue.lat, production.category, offers.length].join(),
      );
    const actual = (await selectListedEvents())
      .filter(({ startsAt }) => startsAt > TEST_NOW)
      .map(({ startsAt, lat, category, offerCount }) =>
        [startsAt.getTime(), lat, category, offerCount].join(),
      );
    expect(actual.sort()).toEqual(expected.sort());
  });

  test('the price comparison example has its four offers', async () => {
    expect(await fetchExample(EXAMPLE_TITLES.priceComparison)).toMatchObject({
      venueName: 'Zorlu PSM',
      startsAt: '2027-01-15T18:00:00.000Z',
      minPriceKurus: 40_000,
      previousMinPriceKurus: 45_000,
      offers: [
        { siteName: 'Bubilet', priceMinKurus: 40_000, isCheapest: true },
        { siteName: 'Biletix', priceMinKurus: 45_000 },
        { siteName: 'Passo', priceMinKurus: 52_000 },
        { siteName: 'Biletinial', priceMinKurus: 38_000, availability: 'sold_out' },
      ],
    });
  });

  test.each([
    ['tiedPrices', { offers: [{ priceMinKurus: 25_000 }, { priceMinKurus: 25_000 }] }],
    ['oneOffer', { offers: [{ availability: 'on_sale' }] }],
    ['allSoldOut', { isSoldOut: true, minPriceKurus: null }],
    ['priceUnknown', { offers: [{ priceMinKurus: null, saleNotice: null }] }],
    ['notYetOnSale', { offers: [{ priceMinKurus: null, saleNotice: 'not_yet_on_sale' }] }],
    ['cancelled', { status: 'cancelled' }],
    ['postponed', { offers: [{ saleNotice: 'postponed' }] }],
    ['cheapTheatre', { city: 'Ankara', category: 'theatre', minPriceKurus: 22_000 }],
    ['expensiveTheatre', { city: 'Ankara', category: 'theatre', minPriceKurus: 52_000 }],
    ['longTitle', { offerCount: 2 }],
  ] as const)('the %s example is in its state', async (name, expected) => {
    expect(await fetchExample(EXAMPLE_TITLES[name])).toMatchObject(expected);
  });

  test('every festival spans several days', async () => {
    const festivals = (await selectListedEvents()).filter(({ category }) => category === 'festival');
    const dayCounts = festivals.map(
      ({ startsAt, effectiveEndsAt }) => getDayNumber(effectiveEndsAt) - getDayNumber(startsAt) + 1,
    );
    expect(new Set(dayCounts)).toEqual(new Set([3]));
  });

  test('the price comparison example has two weeks of history', async () => {
    const { id } = await fetchExample(EXAMPLE_TITLES.priceComparison);
    const entries = await server.database
      .select()
      .from(priceHistory)
      .where(eq(priceHistory.eventId, id))
      .orderBy(priceHistory.recordedAt);
    expect(
      entries.map((entry) => [
        Math.round((TEST_NOW.getTime() - entry.recordedAt.getTime()) / DAY_MS),
        entry.minPriceKurus,
      ]),
    ).toEqual([
      [14, 48_000],
      [10, 50_000],
      [7, 45_000],
      [2, 40_000],
    ]);
  });

  test("every event's latest history entry is its current price", async () => {
    const { rows } = await server.database.execute(sql`
      select id from events where source = 'listed' and min_price_kurus is distinct from (
        select min_price_kurus from price_history where event_id = events.id order by recorded_at desc limit 1)`);
    expect(rows).toEqual([]);
  });

  test.each([EXAMPLE_TITLES.priceComparison, EXAMPLE_TITLES.oneOffer])(
    'the image and offer URLs of %s load',
    async (title) => {
      const { imageUrls, offers } = await fetchExample(title);
      for (const url of imageUrls)
        await server.api.get(url.replace(PUBLIC_URL, '')).expect('Content-Type', 'image/jpeg');
      for (const { url, availability } of offers) {
        const { text } = await server.api.get(url.replace(PUBLIC_URL, '')).expect(200);
        expect(text.includes('href="examplebank://pay"')).toBe(availability === 'on_sale');
      }
    },
  );

  test.each([
    ['dev-member', { displayName: 'Ece', isModerator: false }],
    ['dev-host', { displayName: 'Deniz', isModerator: false }],
    ['dev-moderator', { displayName: 'Mert', isModerator: true }],
    ['someone-new', { displayName: null }],
  ])('%s signs in with a fake ID token', async (sub, expected) => {
    expect(await signIn(sub)).toMatchObject(expected);
  });

  test('an ID token request without a sub is a 400 problem', async () => {
    const { body } = await server.api.post('/dev/id-token').send({}).expect(400);
    expect(body.code).toBe('invalid_input');
  });

  test('a browser on another origin may read Retry-After', async () => {
    await server.api
      .get('/health')
      .set('Origin', 'http://localhost:8081')
      .expect('Access-Control-Expose-Headers', 'Retry-After');
  });
});

describe('after two concurrent calls of POST /dev/advance-day', () => {
  let results: AdvanceDayResult[];
  const countTitle = (list: 'newEvents' | 'priceDrops', title: string) =>
    results.map((result) => result[list].filter((event) => event.title === title).length);

  beforeAll(async () => {
    const responses = await Promise.all([1, 2].map(() => server.api.post('/dev/advance-day').expect(200)));
    results = responses.map(({ body }) => body);
  }, INGESTION_TIMEOUT_MS);

  test('each advanced one day', () => {
    expect(results.map(({ advancedDayCount }) => advancedDayCount).sort()).toEqual([1, 2]);
  });

  test('each added one date of the new-date example', () => {
    expect(countTitle('newEvents', EXAMPLE_TITLES.newDate)).toEqual([1, 1]);
  });

  test('each added dates of other acts', () => {
    for (const { newEvents } of results)
      expect(new Set(newEvents.map(({ title }) => title)).size).toBeGreaterThan(3);
  });

  test('each lowered the price of all three dates of the price-drop example', () => {
    expect(countTitle('priceDrops', EXAMPLE_TITLES.priceDrop)).toEqual([3, 3]);
  });

  test('the price comparison example is unchanged', async () => {
    expect(await fetchExample(EXAMPLE_TITLES.priceComparison)).toMatchObject({
      startsAt: '2027-01-15T18:00:00.000Z',
      minPriceKurus: 40_000,
      previousMinPriceKurus: 45_000,
      offerCount: 4,
    });
  });
});

test('a restart changes no event, price history or user', { timeout: INGESTION_TIMEOUT_MS }, async () => {
  await server.database.update(users).set({ displayName: 'Ece K.' }).where(eq(users.googleSub, 'dev-member'));
  const readState = () =>
    Promise.all([
      server.database.select().from(events).orderBy(events.id),
      server.database.select().from(priceHistory).orderBy(priceHistory.eventId, priceHistory.recordedAt),
      server.database.select().from(users).orderBy(users.id),
    ]);
  const stateBeforeRestart = await readState();
  const restartedServer = await startDevEnvironment(databaseUrl, [
    '--now',
    server.context.clock.getNow().toISOString(),
  ]);
  await restartedServer.stop();
  expect(await readState()).toEqual(stateBeforeRestart);
});
