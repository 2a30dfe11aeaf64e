import { describe, expect, it } from 'vitest';
import { artists } from '../../src/db/schema/artists.ts';
import { favourites, follows } from '../../src/db/schema/interests.ts';
import { notifications } from '../../src/db/schema/notifications.ts';
import type { Listing } from '../../src/ingestion/ticketSource.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import {
  CANCELLED,
  createIngestionDriver,
  createListing,
  createSource,
  createVenue,
  getStartAfter,
  SOLD_OUT,
} from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, runSources, advanceHours, selectOnlyEvent } =
  createIngestionDriver(server);

const artistNames = ['Işık Deniz'];

function selectNotifications() {
  return server.database.select().from(notifications);
}

async function ingestAndFollowArtist() {
  await ingestListings(createListing('biletix', { artistNames }));
  const [artist] = await server.database.select().from(artists);
  const { id: userId } = await createMember(server);
  await server.database.insert(follows).values({ userId, artistId: artist!.id, createdAt: TEST_NOW });
  return { userId, artistId: artist!.id };
}

async function ingestAndSaveEvent(listings: Listing[], hasPriceAlert = true) {
  await ingestListings(...listings);
  const { id: eventId } = await selectOnlyEvent();
  const { id: userId } = await createMember(server);
  await server.database.insert(favourites).values({ userId, eventId, hasPriceAlert, createdAt: TEST_NOW });
  return { userId, eventId };
}

describe('artist events', () => {
  it('sends one notification for a tour of 12 dates in several cities', async () => {
    const follow = await ingestAndFollowArtist();
    const tour = Array.from({ length: 12 }, (_value, index) =>
      createListing('passo', {
        listingId: `tour-${index}`,
        artistNames: ['IŞIK DENİZ'],
        startsAt: getStartAfter((index + 1) * 24 * 60),
        venue: createVenue({ cityId: index + 1, coordinates: null }),
      }),
    );

    await ingestNextDay(...tour);

    const rows = await selectNotifications();
    expect(rows).toMatchObject([{ type: 'artist_event', ...follow }]);
    expect(rows[0]!.tourEventIds).toHaveLength(12);
  });

  it('sends nothing for a second seller of a known event', async () => {
    await ingestAndFollowArtist();

    await ingestNextDay(createListing('biletix', { artistNames }), createListing('passo', { artistNames }));

    expect(await selectNotifications()).toEqual([]);
  });

  it('sends nothing when a site returns after its offers expired', async () => {
    await ingestAndFollowArtist();
    advanceHours(72);
    await ingestListings();

    await ingestListings(createListing('biletix', { artistNames }));

    expect(await selectNotifications()).toEqual([]);
  });
});

describe('price alerts', () => {
  it('announces a drop of the lowest price', async () => {
    const favourite = await ingestAndSaveEvent([createListing('biletix')]);

    await ingestNextDay(createListing('biletix', { priceMinKurus: 35_000 }));

    expect(await selectNotifications()).toMatchObject([
      { type: 'price_alert', ...favourite, previousPriceKurus: 40_000, priceKurus: 35_000 },
    ]);
  });

  it('announces tickets that are back on sale', async () => {
    await ingestAndSaveEvent([createListing('biletix', SOLD_OUT)]);

    await ingestNextDay(createListing('biletix'));

    expect(await selectNotifications()).toMatchObject([{ previousPriceKurus: null, priceKurus: 40_000 }]);
  });

  it('sends one alert for two drops on one day', async () => {
    await ingestAndSaveEvent([createListing('biletix')]);

    await ingestNextDay(createListing('biletix', { priceMinKurus: 35_000 }));
    advanceHours(1);
    await ingestListings(createListing('biletix', { priceMinKurus: 30_000 }));

    expect(await selectNotifications()).toHaveLength(1);
  });

  it('sends nothing for a favourite whose alert is off', async () => {
    await ingestAndSaveEvent([createListing('biletix')], false);

    await ingestNextDay(createListing('biletix', { priceMinKurus: 35_000 }));

    expect(await selectNotifications()).toEqual([]);
  });

  it.each([
    ['more expensive', { priceMinKurus: 50_000 }],
    ['sold out', SOLD_OUT],
  ])('sends nothing when a site recovers and the other one is %s', async (_name, values) => {
    const otherListing = createListing('passo', values);
    await ingestAndSaveEvent([createListing('biletix'), otherListing]);
    advanceHours(72);
    await runSources([
      createSource('biletix', [], new Error('HTTP 503')),
      createSource('passo', [otherListing]),
    ]);

    await ingestNextDay(createListing('biletix'), otherListing);

    expect(await selectNotifications()).toEqual([]);
  });
});

describe('changes of a listed event', () => {
  it('announces a new time to those who saved it and to the attendees of its meetups', async () => {
    const { userId, eventId } = await ingestAndSaveEvent([createListing('biletix')]);
    const host = await createMember(server);
    await createMeetup(server, host, [], { listedEventId: eventId });

    await ingestNextDay(createListing('biletix', { startsAt: getStartAfter(15) }));

    const rows = await selectNotifications();
    expect(rows.map((row) => row.userId).sort()).toEqual([userId, host.id].sort());
    expect(rows).toMatchObject([
      { eventId, change: 'time' },
      { eventId, change: 'time' },
    ]);
  });

  it('announces a new venue', async () => {
    await ingestAndSaveEvent([createListing('biletix')]);

    await ingestNextDay(createListing('biletix', { venue: createVenue({ name: 'Çınar Salonu' }) }));

    expect(await selectNotifications()).toMatchObject([{ change: 'place' }]);
  });

  it('announces a cancellation once', async () => {
    await ingestAndSaveEvent([createListing('biletix')]);
    const cancelledListing = createListing('biletix', CANCELLED);

    await ingestNextDay(cancelledListing);
    await ingestNextDay(cancelledListing);

    expect(await selectNotifications()).toMatchObject([{ change: 'cancelled' }]);
  });

  it('announces a move once when sellers publish it on different days', async () => {
    const startsAt = getStartAfter(60);
    await ingestAndSaveEvent([createListing('biletix'), createListing('passo')]);

    await ingestNextDay(createListing('biletix'), createListing('passo', { startsAt }));
    await ingestNextDay(createListing('biletix', { startsAt }), createListing('passo', { startsAt }));

    expect(await selectNotifications()).toMatchObject([{ change: 'time' }]);
  });

  it('sends nothing when a site respells the venue', async () => {
    await ingestAndSaveEvent([createListing('biletix')]);

    await ingestNextDay(createListing('biletix', { venue: createVenue({ name: 'Liman Sahnesi Beşiktaş' }) }));

    expect(await selectNotifications()).toEqual([]);
  });

  it('sends nothing when new sellers give the door time', async () => {
    await ingestAndSaveEvent([createListing('biletix')]);
    const startsAt = getStartAfter(-30);

    await ingestNextDay(
      createListing('biletix'),
      createListing('passo', { startsAt }),
      createListing('bubilet', { startsAt }),
    );

    expect(await selectNotifications()).toEqual([]);
  });
});
