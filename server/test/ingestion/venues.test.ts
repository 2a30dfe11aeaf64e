import { describe, expect, it } from 'vitest';
import { venueAliases, venues } from '../../src/db/schema/venues.ts';
import { getCity } from '../../src/modules/places/cities.ts';
import { findDistrict } from '../../src/modules/places/locations.ts';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createListingOnDay } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, selectEvents, selectOnlyEvent } = createIngestionDriver(server);

const EXACT_POINT = { lat: 41.0667, lng: 29.0172, isLocationApproximate: false };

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
