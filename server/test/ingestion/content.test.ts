import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListing, createVenue } from './support.ts';

const server = await startTestServer();
const { ingestListings, selectOnlyEvent } = createIngestionDriver(server);

describe('content', () => {
  it('takes a missing category from another seller', async () => {
    await ingestListings(
      createListing('biletix', { category: null }),
      createListing('passo', { category: 'theatre' }),
    );

    expect((await selectOnlyEvent()).category).toBe('theatre');
  });

  it('files an event that no seller categorises under other', async () => {
    await ingestListings(createListing('biletix', { category: null }));

    expect((await selectOnlyEvent()).category).toBe('other');
  });

  it.each([
    ['Ada Tan Konseri', 'concert'],
    ['Ada Tan - Live In Concert', 'concert'],
    ['Gece Vapuru Müzikali', 'theatre'],
    ['Liman Fest', 'festival'],
    ['Kaçış Oyunu', 'other'],
    ['Konservatuvar Günleri', 'other'],
  ])('files %j under %s when no seller gives a category', async (title, expectedCategory) => {
    await ingestListings(createListing('bubilet', { title, category: null }));

    expect((await selectOnlyEvent()).category).toBe(expectedCategory);
  });

  it('prefers another seller’s category to the one in the title', async () => {
    await ingestListings(
      createListing('bubilet', { title: 'Son Konser', category: null }),
      createListing('passo', { title: 'Son Konser', category: 'theatre' }),
    );

    expect((await selectOnlyEvent()).category).toBe('theatre');
  });

  it('prefers stand-up to theatre', async () => {
    await ingestListings(
      createListing('biletix', { category: 'theatre' }),
      createListing('biletinial', { category: 'theatre' }),
      createListing('bubilet', { category: 'standup' }),
    );

    expect((await selectOnlyEvent()).category).toBe('standup');
  });

  it('chooses the title in mixed case, with its apostrophe and without affixes', async () => {
    await ingestListings(
      createListing('biletix', { title: 'Martının Sesi' }),
      createListing('biletinial', { title: "MARTI'NIN SESİ" }),
      createListing('passo', { title: "Martı'nın Sesi Oyunu" }),
      createListing('bubilet', { title: "Martı'nın Sesi | İstanbul" }),
    );

    expect((await selectOnlyEvent()).title).toEqual({ tr: "Martı'nın Sesi" });
  });

  it('chooses the longest description in each language', async () => {
    await ingestListings(
      createListing('biletix', { description: { tr: 'Kısa.', en: 'A night on the ferry.' } }),
      createListing('passo', { description: { tr: 'Daha uzun bir açıklama.' } }),
    );

    expect((await selectOnlyEvent()).description).toEqual({
      tr: 'Daha uzun bir açıklama.',
      en: 'A night on the ferry.',
    });
  });

  it('takes the images of the seller that has the most', async () => {
    const imageUrls = ['https://passo.example/1.jpg', 'https://passo.example/2.jpg'];
    await ingestListings(
      createListing('biletix', { imageUrls: ['https://biletix.example/1.jpg'] }),
      createListing('passo', { imageUrls }),
    );

    expect((await selectOnlyEvent()).imageUrls).toEqual(imageUrls);
  });

  it('makes the title, artists and venue searchable', async () => {
    await ingestListings(
      createListing('biletix', { artistNames: ['Işık Deniz'], venue: createVenue({ name: 'Çınar Salonu' }) }),
    );

    expect((await selectOnlyEvent()).searchText).toBe('gece vapuru isik deniz cinar salonu');
  });
});
