import { EventEmitter, once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { ingestionRuns, listings } from '../../src/db/schema/ingestion.ts';
import { ingestListingsJob } from '../../src/ingestion/jobs.ts';
import { runIngestion, type SiteRunSummary } from '../../src/ingestion/runIngestion.ts';
import { SourceBlockedError, type Listing, type TicketSource } from '../../src/ingestion/ticketSource.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createSource, createVenue, getStartAfter } from './support.ts';

const server = await startTestServer();
const {
  ingestListings,
  ingestNextDay,
  runSources,
  advanceHours,
  selectEvents,
  selectOnlyEvent,
  selectOffers,
} = createIngestionDriver(server);

const catalogue = [
  createListing('biletix', { artistNames: ['LODOS'], imageUrls: ['https://biletix.example/1.jpg'] }),
  createListing('biletix', { performanceId: '002', startsAt: getStartAfter(24 * 60), priceMinKurus: 30_000 }),
  createListing('passo', {
    title: 'Gece Vapuru Konseri',
    artistNames: ['Lodos'],
    startsAt: getStartAfter(30),
  }),
  createListing('bubilet', { venue: createVenue({ name: 'Liman Sahne Beşiktaş', coordinates: null }) }),
];

const selectRuns = () =>
  server.database.select().from(ingestionRuns).orderBy(ingestionRuns.siteId, ingestionRuns.id);

async function selectCatalogueTables() {
  const tableNames = [
    'events',
    'offers',
    'price_history',
    'venues',
    'venue_aliases',
    'artists',
    'event_artists',
  ];
  const queries = tableNames.map((name) => `select to_jsonb(${name}) - 'fetched_at' from ${name}`);
  return (await server.database.execute(sql.raw(`${queries.join(' union all ')} order by 1`))).rows;
}

/** Yields one listing, emits `paused`, and continues on `resume` or fails when its signal aborts. */
function createPausingSource(emitter: EventEmitter): TicketSource {
  return {
    siteId: 'biletix',
    async *fetchListings({ signal }) {
      yield [createListing('biletix')];
      const resumption = once(emitter, 'resume', { signal });
      emitter.emit('paused');
      await resumption;
    },
  };
}

describe('run records', () => {
  it('records counts, errors and duration per site', async () => {
    const source: TicketSource = {
      siteId: 'passo',
      async *fetchListings(run) {
        run.reportMalformedItem('item 7 has no date');
        run.reportFailedRequest('HTTP 500');
        yield await Promise.resolve([createListing('passo')]);
      },
    };

    await runSources([source]);

    expect(await selectRuns()).toMatchObject([
      {
        siteId: 'passo',
        state: 'succeeded',
        startedAt: TEST_NOW,
        durationMs: expect.any(Number),
        listingCount: 1,
        newListingCount: 1,
        malformedItemCount: 1,
        failedRequestCount: 1,
        errors: ['item 7 has no date', 'HTTP 500'],
      },
    ]);
  });

  it('reports progress and then the final state', async () => {
    const reports: SiteRunSummary[] = [];
    const ticketSources = [createSource('passo', [createListing('passo')])];

    await runIngestion(
      { ...server.context, ticketSources },
      { onProgress: (report) => reports.push(report) },
    );

    expect(reports).toMatchObject([{ state: 'running', listingCount: 1 }, { state: 'succeeded' }]);
  });
});

describe('a slow site', () => {
  it('does not delay the offers of the others', async () => {
    const emitter = new EventEmitter();
    const ticketSources = [createPausingSource(emitter), createSource('passo', [createListing('passo')])];
    const run = runIngestion({ ...server.context, ticketSources }, { updateIntervalMs: 20 });

    await expect.poll(selectOffers, { timeout: 20_000 }).toMatchObject([{ siteId: 'passo' }]);
    emitter.emit('resume');
    await run;

    expect((await selectOnlyEvent()).offerCount).toBe(2);
  });

  it('dates its offers by the half hour of the run in which they arrived', async () => {
    const source: TicketSource = {
      siteId: 'biletix',
      async *fetchListings() {
        advanceHours(2.25);
        yield await Promise.resolve([createListing('biletix')]);
      },
    };

    await runSources([source]);

    expect(await selectOffers()).toMatchObject([{ fetchedAt: new Date('2027-01-10T11:00:00Z') }]);
  });
});

describe('failing sites', () => {
  it('stores the other sites when one fails and one is blocked', async () => {
    const summaries = await runSources([
      createSource('biletix', [], new Error('HTTP 503')),
      createSource('bubilet', [], new SourceBlockedError('HTTP 403')),
      createSource('passo', [createListing('passo')]),
    ]);

    expect(summaries).toMatchObject([
      { state: 'failed', errors: ['HTTP 503'] },
      { state: 'blocked', errors: ['HTTP 403'] },
      { state: 'succeeded' },
    ]);
    expect(await selectOffers()).toMatchObject([{ siteId: 'passo' }]);
  });

  it('stores what a site returned before it failed', async () => {
    await runSources([createSource('passo', [createListing('passo')], new Error('HTTP 503'))]);

    expect(await selectOffers()).toHaveLength(1);
  });

  it('fails a site that suddenly returns nothing and keeps its offers', async () => {
    await ingestListings(createListing('passo'));
    advanceHours(24);

    const summaries = await runSources([createSource('passo', [])]);

    expect(summaries).toMatchObject([{ state: 'failed', errors: ['passo returned no listings'] }]);
    expect(await selectOffers()).toMatchObject([{ fetchedAt: TEST_NOW }]);
  });

  it.each<[string, Partial<Listing>]>([
    ['an invalid date', { startsAt: new Date(NaN) }],
    ['an unknown city', { venue: createVenue({ cityId: 99 }) }],
    ['a blank title', { title: ' ' }],
  ])('counts and skips a listing with %s', async (_name, values) => {
    const summaries = await ingestListings(
      createListing('passo', { listingId: 'bad', ...values }),
      createListing('passo'),
    );

    expect(summaries).toMatchObject([{ state: 'succeeded', listingCount: 1, malformedItemCount: 1 }]);
  });

  it.each<[string, Partial<Listing>]>([
    ['NUL and lone surrogates', { title: 'Gece\0 \ud800Vapuru', description: { tr: '\0\udc00' } }],
    ['a price beyond the column', { priceMinKurus: 2 ** 40 }],
    ['an inverted price range', { priceMaxKurus: 100 }],
    ['an end before the start', { endsAt: TEST_NOW }],
    ['very long names', { title: '\ufdfa'.repeat(5000), artistNames: ['\ufdfa'.repeat(5000)] }],
    ['names without letters', { title: '???', artistNames: ['-'], venue: createVenue({ name: '...' }) }],
    [
      'coordinates that are not numbers',
      { venue: createVenue({ coordinates: { lat: NaN, lng: Infinity } }) },
    ],
  ])('stores a listing with %s', async (_name, values) => {
    await ingestListings(createListing('passo', values));

    expect((await selectOnlyEvent()).offerCount).toBe(1);
  });
});

describe('repeated runs', () => {
  it('changes nothing but fetchedAt the second time', async () => {
    await ingestListings(...catalogue);
    const expectedTables = await selectCatalogueTables();

    await ingestNextDay(...catalogue);

    expect(await selectCatalogueTables()).toEqual(expectedTables);
  });

  it('renews fetchedAt of an unchanged offer', async () => {
    await ingestListings(createListing('passo'));

    await ingestNextDay(createListing('passo'));

    expect(await selectOffers()).toMatchObject([{ fetchedAt: server.clock.now }]);
  });

  it('gives the same events for any order of the sites', async () => {
    const selectContent = async () =>
      (await selectEvents()).map((event) => ({ ...event, id: null, venueId: null, productionId: null }));
    await ingestListings(...catalogue);
    const expectedContent = await selectContent();
    await server.database.execute(sql`truncate listings, venues, artists cascade`);

    await ingestListings(...catalogue.toReversed());

    expect(await selectContent()).toEqual(expectedContent);
  });

  it('makes no duplicates when two runs start at once', async () => {
    await Promise.all([ingestListings(...catalogue), ingestListings(...catalogue)]);

    expect(await selectEvents()).toMatchObject([{ offerCount: 3 }, { offerCount: 1 }]);
    expect(await server.database.$count(listings)).toBe(catalogue.length);
  });

  it('completes the work of a run that was stopped after storing listings', async () => {
    const [emitter, controller] = [new EventEmitter(), new AbortController()];
    emitter.on('paused', () => controller.abort());
    const context = { ...server.context, ticketSources: [createPausingSource(emitter)] };
    await expect(runIngestion(context, { signal: controller.signal })).rejects.toThrow('aborted');
    expect(await selectEvents()).toEqual([]);

    await ingestListings(createListing('biletix'));

    expect((await selectOnlyEvent()).offerCount).toBe(1);
    expect(await server.database.$count(listings)).toBe(1);
  });

  it('marks the record of a killed run as failed', async () => {
    await server.database
      .insert(ingestionRuns)
      .values({ siteId: 'passo', state: 'running', startedAt: TEST_NOW });

    await ingestListings(createListing('passo'));

    expect(await selectRuns()).toMatchObject([{ state: 'failed' }, { state: 'succeeded' }]);
  });

  it('skips the daily job while a run is active', async () => {
    const emitter = new EventEmitter();
    const activeRun = runSources([createPausingSource(emitter)]);
    await once(emitter, 'paused');

    await ingestListingsJob.run({ ...server.context, ticketSources: [createSource('passo', [])] }, {});
    emitter.emit('resume');
    await activeRun;

    expect(await selectRuns()).toMatchObject([{ siteId: 'biletix' }]);
  });
});
