import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { listings } from '../../src/db/schema/ingestion.ts';
import { favourites } from '../../src/db/schema/interests.ts';
import { notifications } from '../../src/db/schema/notifications.ts';
import { partitionDays } from '../../src/ingestion/storage/partitionDays.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createVenue, getStartAfter, SHOW_START } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, advanceHours, selectEvents, selectOnlyEvent } =
  createIngestionDriver(server);

const DAY_MINUTES = 24 * 60;
const HOUR_LATER = getStartAfter(60);
const WEEK_LATER = getStartAfter(7 * DAY_MINUTES);

describe('one seller', () => {
  it.each([
    ['with a performance id by an hour', '001', HOUR_LATER],
    ['with a performance id by a week', '001', WEEK_LATER],
    ['without a performance id by an hour', null, HOUR_LATER],
    ['without a performance id by a week', null, WEEK_LATER],
  ])('keeps the event id of a listing that moves %s', async (_name, performanceId, startsAt) => {
    await ingestListings(createListing('mobilet', { performanceId }));
    const { id } = await selectOnlyEvent();

    await ingestNextDay(createListing('mobilet', { performanceId, startsAt }));

    expect(await selectOnlyEvent()).toMatchObject({ id, startsAt, offerCount: 1 });
  });

  it('keeps the event id when the venue changes', async () => {
    await ingestListings(createListing('mobilet', { performanceId: null }));
    const { id } = await selectOnlyEvent();

    const venue = createVenue({ name: 'Fener KM', coordinates: { lat: 40.99, lng: 29.03 } });
    await ingestNextDay(createListing('mobilet', { performanceId: null, venue }));

    expect(await selectOnlyEvent()).toMatchObject({ id, venueName: 'Fener KM', lat: 40.99 });
  });

  it('moves one date of a run without performance ids within its day', async () => {
    const createRun = (startsAt: Date) =>
      [startsAt, WEEK_LATER].map((date) => createListing('mobilet', { performanceId: null, startsAt: date }));
    await ingestListings(...createRun(SHOW_START));
    const ids = (await selectEvents()).map((event) => event.id);

    await ingestNextDay(...createRun(HOUR_LATER));

    expect(await selectEvents()).toMatchObject([{ id: ids[0], startsAt: HOUR_LATER }, { id: ids[1] }]);
  });

  it('creates a new event when a site reuses the id of a performance that took place', async () => {
    await ingestListings(createListing('biletix'));
    server.clock.now = getStartAfter(DAY_MINUTES);

    await ingestListings(createListing('biletix', { startsAt: WEEK_LATER }));

    expect(await selectEvents()).toMatchObject([
      { status: 'past' },
      { status: 'scheduled', startsAt: WEEK_LATER },
    ]);
  });

  it('keeps the event when a performance id appears', async () => {
    await ingestListings(createListing('bubilet', { performanceId: null, isDetailMissing: true }));
    const { id } = await selectOnlyEvent();

    await ingestNextDay(createListing('bubilet', { performanceId: '77' }));

    expect((await selectOnlyEvent()).id).toBe(id);
  });
});

describe('several sellers', () => {
  it('keeps both offers on the event while only one seller has the new hour', async () => {
    await ingestListings(createListing('biletix'), createListing('passo'));
    const { id } = await selectOnlyEvent();

    await ingestNextDay(createListing('biletix'), createListing('passo', { startsAt: HOUR_LATER }));

    expect(await selectOnlyEvent()).toMatchObject({ id, startsAt: HOUR_LATER, offerCount: 2 });
  });

  it('never shows offers for different days on one event', async () => {
    await ingestListings(createListing('biletix'), createListing('passo'));
    const { id } = await selectOnlyEvent();

    await ingestNextDay(createListing('biletix'), createListing('passo', { startsAt: WEEK_LATER }));

    expect(await selectEvents()).toMatchObject([
      { offerCount: 1 },
      { id, startsAt: WEEK_LATER, offerCount: 1 },
    ]);
  });

  it('re-pairs an offer when the other site adds a nearer session', async () => {
    const laterSession = { performanceId: '002', startsAt: getStartAfter(30) };
    await ingestListings(createListing('biletix'), createListing('passo', laterSession));
    const { id } = await selectOnlyEvent();

    await ingestNextDay(
      createListing('biletix'),
      createListing('biletix', laterSession),
      createListing('passo', laterSession),
    );

    expect(await selectEvents()).toMatchObject([{ id, offerCount: 1 }, { offerCount: 2 }]);
  });

  it('gives an event whose offers expired to a new seller', async () => {
    await ingestListings(createListing('biletix'));
    const { id } = await selectOnlyEvent();
    advanceHours(72);

    await ingestListings(createListing('passo'));

    expect(await selectOnlyEvent()).toMatchObject({ id, offerCount: 1 });
  });
});

describe('matching partitions', () => {
  const selectPartitionCount = async () => (await partitionDays(server.database, 34, 1)).length;

  it('separates days that nothing links', async () => {
    await ingestListings(createListing('biletix'), createListing('passo', { startsAt: WEEK_LATER }));

    expect(await selectPartitionCount()).toBe(2);
  });

  it('keeps two days together when a match window spans them', async () => {
    await ingestListings(
      createListing('biletix', { title: 'Son Perde', startsAt: new Date('2027-01-29T23:50:00Z') }),
      createListing('passo', { startsAt: new Date('2027-01-30T00:10:00Z') }),
    );

    expect(await selectPartitionCount()).toBe(1);
  });

  it('keeps two days together when one event has listings on both', async () => {
    await ingestListings(createListing('biletix'), createListing('passo'));
    await server.database.update(listings).set({ startsAt: WEEK_LATER }).where(eq(listings.siteId, 'passo'));

    expect(await selectPartitionCount()).toBe(1);
  });
});

describe('two events that turn out to be one', () => {
  async function ingestSeparateEvents() {
    await ingestListings(createListing('biletix'));
    await ingestNextDay(createListing('biletix'), createListing('passo', { startsAt: WEEK_LATER }));
    const [older, newer] = await selectEvents();
    return { older: older!, newer: newer! };
  }
  const ingestCorrection = () => ingestNextDay(createListing('biletix'), createListing('passo'));

  it('keeps the older event and leaves the other without offers', async () => {
    const { older, newer } = await ingestSeparateEvents();

    await ingestCorrection();

    expect(await selectEvents()).toMatchObject([
      { id: older.id, offerCount: 2 },
      { id: newer.id, offerCount: 0, minPriceKurus: null },
    ]);
  });

  it('hands favourites and meetups to the remaining event', async () => {
    const { older, newer } = await ingestSeparateEvents();
    const member = await createMember(server);
    await server.database
      .insert(favourites)
      .values({ userId: member.id, eventId: newer.id, createdAt: TEST_NOW });
    await createMeetup(server, member, [], { listedEventId: newer.id });

    await ingestCorrection();

    expect(await server.database.select().from(favourites)).toMatchObject([{ eventId: older.id }]);
    expect(await server.database.select().from(events)).toContainEqual(
      expect.objectContaining({ source: 'user', listedEventId: older.id }),
    );
  });

  it('tells those who saved the moved event about the remaining one', async () => {
    const { older, newer } = await ingestSeparateEvents();
    const { id: userId } = await createMember(server);
    await server.database.insert(favourites).values({ userId, eventId: newer.id, createdAt: TEST_NOW });

    await ingestCorrection();

    expect(await server.database.select().from(notifications)).toMatchObject([
      { userId, eventId: older.id, change: 'time' },
    ]);
  });
});
