import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createListedEvent, createOffer } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function fetchBadges(eventId: string) {
  const { body } = await server.visitor.get(`/events/${eventId}`).expect(200);
  return body.offers.map((offer: { siteName: string; isCheapest: boolean }) => [
    offer.siteName,
    offer.isCheapest,
  ]);
}

describe('GET /events/:id', () => {
  it('marks the cheapest on-sale offer and lists sold-out offers last', async () => {
    const { id } = await createListedEvent(server);
    await createOffer(server, id, { siteId: 'biletix', priceMinKurus: 45_000 });
    await createOffer(server, id, { siteId: 'biletinial', priceMinKurus: 38_000, availability: 'sold_out' });
    await createOffer(server, id, { siteId: 'bubilet', priceMinKurus: 40_000 });
    expect(await fetchBadges(id)).toEqual([
      ['Bubilet', true],
      ['Biletix', false],
      ['Biletinial', false],
    ]);
  });

  it('gives a tie to the earliest fetchedAt', async () => {
    const { id } = await createListedEvent(server);
    await createOffer(server, id, { siteId: 'biletix', fetchedAt: new Date('2027-01-10T03:10:00Z') });
    await createOffer(server, id, { siteId: 'passo', fetchedAt: new Date('2027-01-10T03:05:00Z') });
    expect(await fetchBadges(id)).toEqual([
      ['Passo', true],
      ['Biletix', false],
    ]);
  });

  it.each([
    { availability: 'sold_out' as const },
    { availability: 'unknown' as const },
    { priceMinKurus: null },
  ])('never marks an offer with %o', async (values) => {
    const { id } = await createListedEvent(server);
    await createOffer(server, id, values);
    expect(await fetchBadges(id)).toEqual([['Biletix', false]]);
  });

  it.each([
    ['en', 'en'],
    ['de-DE', 'tr'],
  ])('answers Accept-Language %s with the %s description', async (acceptLanguage, expectedLanguage) => {
    const { id } = await createListedEvent(server, { description: { tr: 'Açıklama', en: 'Description' } });
    const { body } = await server.visitor.get(`/events/${id}`).set('Accept-Language', acceptLanguage);
    expect(body.descriptionLanguage).toBe(expectedLanguage);
  });

  it('reports the status past after the end time', async () => {
    const { id } = await createListedEvent(server);
    server.clock.now = new Date('2027-01-15T22:00:00Z');
    expect((await server.visitor.get(`/events/${id}`)).body.status).toBe('past');
  });

  it('answers 404 for an unknown id', async () => {
    const { body } = await server.visitor.get(`/events/${randomUUID()}`).expect(404);
    expect(body.code).toBe('not_found');
  });
});
