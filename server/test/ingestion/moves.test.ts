import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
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
