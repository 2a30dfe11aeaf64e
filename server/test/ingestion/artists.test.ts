import { describe, expect, it } from 'vitest';
import { artists, eventArtists } from '../../src/db/schema/artists.ts';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createListingOnDay } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, selectOnlyEvent } = createIngestionDriver(server);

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
