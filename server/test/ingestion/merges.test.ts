import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { favourites } from '../../src/db/schema/interests.ts';
import { notifications } from '../../src/db/schema/notifications.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createIngestionDriver, createListing, getStartAfter } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, selectEvents } = createIngestionDriver(server);

const DAY_MINUTES = 24 * 60;
const WEEK_LATER = getStartAfter(7 * DAY_MINUTES);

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
