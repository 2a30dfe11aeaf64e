import { describe, expect, it } from 'vitest';
import { artists, eventArtists } from '../../src/db/schema/artists.ts';
import { venueAliases, venues } from '../../src/db/schema/venues.ts';
import type { Listing, ListingVenue } from '../../src/ingestion/ticketSource.ts';
import { getCity } from '../../src/modules/places/cities.ts';
import { findDistrict } from '../../src/modules/places/locations.ts';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createVenue, getStartAfter } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, selectEvents, selectOnlyEvent } = createIngestionDriver(server);

const EXACT_POINT = { lat: 41.0667, lng: 29.0172, isLocationApproximate: false };

function createListingOnDay(day: number, values: Partial<Listing> = {}, venue: Partial<ListingVenue> = {}) {
  const startsAt = getStartAfter(day * 24 * 60);
  return createListing('passo', { listingId: `day-${day}`, startsAt, venue: createVenue(venue), ...values });
}

describe('venues', () => {
  it('stores two spellings as one venue with two aliases', async () => {
    await ingestListings(
      createListingOnDay(0, {}, { name: 'Fener KM' }),
      createListingOnDay(1, {}, { name: 'Fener Kültür Merkezi - İstanbul' }),
    );

    expect(await server.database.$count(venues)).toBe(1);
    expect(await server.database.$count(venueAliases)).toBe(2);
  });

  it('learns an alias from a performance that two sites sell', async () => {
    await ingestListings(
      createListing('biletix'),
      createListingOnDay(0, {}, { name: 'Liman Sahne Beşiktaş' }),
    );

    expect(await server.database.$count(venues)).toBe(1);
  });

  it('keeps two halls apart', async () => {
    await ingestListings(
      createListingOnDay(0, {}, { name: 'Fener KM A Salonu' }),
      createListingOnDay(1, {}, { name: 'Fener KM B Salonu' }),
    );

    expect(await server.database.$count(venues)).toBe(2);
  });

  it.each([
    ['missing', null],
    ['0,0', { lat: 0, lng: 0 }],
    ['in another city', { lat: 39.92, lng: 32.85 }],
  ])('takes another site’s coordinates when they are %s', async (_name, coordinates) => {
    await ingestListings(
      createListing('bubilet'),
      createListingOnDay(1, { title: 'Son Perde' }, { coordinates }),
    );

    expect(await selectEvents()).toMatchObject([EXACT_POINT, EXACT_POINT]);
  });

  it('falls back to the centre of the district in the address', async () => {
    await ingestListings(
      createListingOnDay(0, {}, { coordinates: null, address: 'Rıhtım Cad. 5, KADIKÖY / İstanbul' }),
    );

    const { lat, lng } = findDistrict(34, 'Kadıköy')!;
    expect(await selectOnlyEvent()).toMatchObject({
      lat,
      lng,
      district: 'Kadıköy',
      isLocationApproximate: true,
    });
  });

  it('falls back to the centre of the city', async () => {
    await ingestListings(createListingOnDay(0, {}, { coordinates: null }));

    const { lat, lng } = getCity(34);
    expect(await selectOnlyEvent()).toMatchObject({ lat, lng, district: null, isLocationApproximate: true });
  });

  it('replaces an approximate location once a site gives coordinates', async () => {
    await ingestListings(createListingOnDay(0, {}, { coordinates: null }));

    await ingestNextDay(createListingOnDay(0));

    expect(await selectOnlyEvent()).toMatchObject(EXACT_POINT);
  });

  it('keeps known coordinates when the site stops giving them', async () => {
    await ingestListings(createListingOnDay(0));

    await ingestNextDay(createListingOnDay(0, {}, { coordinates: null }));

    expect(await selectOnlyEvent()).toMatchObject(EXACT_POINT);
  });

  it('distrusts one point that a site gives to three unrelated venues', async () => {
    await ingestListings(
      ...['Liman Sahnesi', 'Fener KM', 'Poyraz Salonu'].map((name, day) =>
        createListingOnDay(day, {}, { name }),
      ),
    );

    expect((await selectEvents()).map((event) => event.isLocationApproximate)).toEqual([true, true, true]);
  });
});

describe('artists', () => {
  it.each([
    ['IŞIK DENİZ', 'Işık Deniz'],
    ['Isik Deniz', 'Işık Deniz'],
    ['Kum & Koy', 'Kum ve Köy'],
    ['VAPUR 34', 'Vapur34'],
  ])('stores %s and %s as one artist in the better spelling', async (firstName, betterName) => {
    await ingestListings(createListingOnDay(0, { artistNames: [firstName] }));

    await ingestNextDay(createListingOnDay(1, { artistNames: [betterName] }));

    expect(await server.database.select().from(artists)).toMatchObject([{ name: betterName }]);
    expect(await server.database.$count(eventArtists)).toBe(2);
  });

  it('links the artists of all sellers', async () => {
    await ingestListings(
      createListing('biletix', { artistNames: ['Duru Er'] }),
      createListing('passo', { artistNames: ['Can Su'] }),
    );

    const { body } = await server.visitor.get(`/events/${(await selectOnlyEvent()).id}`);

    expect(body.artists).toMatchObject([{ name: 'Can Su' }, { name: 'Duru Er' }]);
  });

  it('unlinks an artist who leaves the line-up', async () => {
    await ingestListings(createListing('passo', { artistNames: ['Duru Er', 'Can Su'] }));

    await ingestNextDay(createListing('passo', { artistNames: ['Duru Er'] }));

    expect(await server.database.$count(eventArtists)).toBe(1);
  });

  it('prefers the poster of a solo event as the image', async () => {
    await ingestListings(
      createListingOnDay(0, {
        artistNames: ['Duru Er', 'Can Su'],
        imageUrls: ['https://passo.example/festival.jpg'],
      }),
      createListingOnDay(1, { artistNames: ['Duru Er'], imageUrls: ['https://passo.example/solo.jpg'] }),
    );

    expect(await server.database.select().from(artists).orderBy(artists.name)).toMatchObject([
      { name: 'Can Su', imageUrl: 'https://passo.example/festival.jpg' },
      { name: 'Duru Er', imageUrl: 'https://passo.example/solo.jpg' },
    ]);
  });
});

describe('productions', () => {
  const artistNames = ['Duru Er'];
  const IN_ANKARA = { name: 'Kale Salonu', cityId: 6, coordinates: null };
  const countProductions = async () =>
    new Set((await selectEvents()).map((event) => event.productionId)).size;

  it.each([
    ['the same venue', [createListingOnDay(0), createListingOnDay(1, { title: 'GECE VAPURU Konseri' })], 1],
    [
      'the same artist',
      [createListingOnDay(0, { artistNames }), createListingOnDay(1, { artistNames }, IN_ANKARA)],
      1,
    ],
    ['neither in common', [createListingOnDay(0), createListingOnDay(1, {}, IN_ANKARA)], 2],
    ['another category', [createListingOnDay(0), createListingOnDay(1, { category: 'theatre' })], 2],
  ])('counts the productions of one title with %s', async (_name, listings, expectedCount) => {
    await ingestListings(...listings);

    expect(await countProductions()).toBe(expectedCount);
  });

  it('gives a later date the stored production id', async () => {
    await ingestListings(createListingOnDay(1));
    const { productionId } = await selectOnlyEvent();

    await ingestNextDay(createListingOnDay(0), createListingOnDay(1));

    expect(await selectEvents()).toMatchObject([{ productionId }, { productionId }]);
  });

  it('merges two productions that a new date links', async () => {
    const listings = [createListingOnDay(0), createListingOnDay(1, { artistNames }, IN_ANKARA)];
    await ingestListings(...listings);

    await ingestNextDay(...listings, createListingOnDay(2, { artistNames }));

    expect(await countProductions()).toBe(1);
  });
});
