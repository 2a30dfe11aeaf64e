import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { ingestionRuns, listings } from '../../src/db/schema/ingestion.ts';
import { expireCatalogueJob, ingestListingsJob } from '../../src/ingestion/jobs.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createSource, getStartAfter } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, advanceHours, selectOnlyEvent, selectOffers, selectHistoryPrices } =
  createIngestionDriver(server);

const expensiveListing = createListing('passo', { priceMinKurus: 50_000 });
const runExpiryJob = () => expireCatalogueJob.run(server.context, {});

describe('the expiry job', () => {
  it('keeps an offer that is younger than 48 hours', async () => {
    await ingestListings(createListing('biletix'));
    advanceHours(47.9);

    await runExpiryJob();

    expect(await selectOffers()).toHaveLength(1);
  });

  it('drops an offer after 48 hours and recomputes the lowest price', async () => {
    await ingestListings(createListing('biletix'), expensiveListing);
    await ingestNextDay(expensiveListing);
    advanceHours(24);

    await runExpiryJob();

    expect(await selectOnlyEvent()).toMatchObject({ minPriceKurus: 50_000, offerCount: 1 });
  });

  it('takes an event without offers off the feed and leaves it reachable', async () => {
    await ingestListings(createListing('biletix'));
    advanceHours(48);

    await runExpiryJob();

    expect((await server.visitor.get('/events')).body.items).toEqual([]);
    expect((await server.visitor.get(`/events/${(await selectOnlyEvent()).id}`)).body.offers).toEqual([]);
  });

  it.each([
    ['before its start plus 4 hours', null, 239, 'scheduled'],
    ['at its start plus 4 hours', null, 240, 'past'],
    ['before its end', getStartAfter(600), 599, 'scheduled'],
    ['at its end', getStartAfter(60), 60, 'past'],
  ])('leaves an event %s in the right status', async (_name, endsAt, minutes, expectedStatus) => {
    await ingestListings(createListing('biletix', { endsAt }));
    server.clock.now = getStartAfter(minutes);

    await runExpiryJob();

    expect((await selectOnlyEvent()).status).toBe(expectedStatus);
  });

  it('marks an ended meetup as past and leaves a cancelled one cancelled', async () => {
    const host = await createMember(server);
    await createMeetup(server, host);
    await createMeetup(server, host, [], { status: 'cancelled' });
    advanceHours(30 * 24);

    await runExpiryJob();

    const rows = await server.database.select().from(events).orderBy(events.status);
    expect(rows.map((row) => row.status)).toEqual(['cancelled', 'past']);
  });
});

describe('the daily job', () => {
  it('ingests every source', async () => {
    await ingestListingsJob.run(
      { ...server.context, ticketSources: [createSource('passo', [expensiveListing])] },
      {},
    );

    expect((await selectOnlyEvent()).minPriceKurus).toBe(50_000);
  });

  it('prunes runs, listings and history 90 days after the performance', async () => {
    await ingestListings(createListing('biletix'));
    advanceHours(120 * 24);

    await ingestListingsJob.run(server.context, {});

    expect(await server.database.$count(ingestionRuns)).toBe(0);
    expect(await server.database.$count(listings)).toBe(0);
    expect(await selectHistoryPrices()).toEqual([]);
  });
});
