import { describe, expect, it } from 'vitest';
import { venues } from '../../src/db/schema/venues.ts';
import { normalizeText } from '../../src/text/normalizeText.ts';
import { createArtist, createListedEvent } from '../support/factories.ts';
import { fetchIds, fetchPagedIds, getIds } from '../support/lists.ts';
import { startTestServer } from '../support/testServer.ts';
import { getStartAfterDays } from './support.ts';

const server = await startTestServer();

function createTitledEvent(title: string, dayCount = 5) {
  return createListedEvent(server, { title: { tr: title }, startsAt: getStartAfterDays(dayCount) });
}

async function createVenue(name: string) {
  const [venue] = await server.database
    .insert(venues)
    .values({ name, searchText: normalizeText(name), cityId: 34, district: 'Kadıköy', lat: 41, lng: 29 })
    .returning();
  return venue!;
}

describe.each(['/search', '/events'])('GET %s?q=', (path) => {
  it.each([
    ['isik', 'IŞIK'],
    ['isik', 'Işık'],
    ['IŞIK', 'isik'],
    ['ЩЕЛКУНЧИК', 'Щелкунчик'],
    ['  vapuru   gece ', 'Gece Vapuru'],
    ['ge vap', 'Gece Vapuru'],
    ['açık hava', 'Açıkhava Konseri'],
    ['gece vapru', 'Gece Vapuru'],
    ['gece vappuru', 'Gece Vapuru'],
    ['gece vaporu', 'Gece Vapuru'],
    ['gece vpauru', 'Gece Vapuru'],
    ['bapuru', 'Gece Vapuru'],
    ['gce vapuru', 'Gece Vapuru'],
    ['gecevapuru', 'Gece Vapuru'],
    ['%100 müzik', '%100 Müzik'],
    ['"90’lar"', "90'lar Gecesi"],
    ['ab cd ef gh ij kl mn op qr st', 'Ab Cd Ef Gh Ij Kl Mn Op Qr St'],
  ])('%s finds %s', async (q, title) => {
    const event = await createTitledEvent(title);
    await createTitledEvent('Son Perde');
    expect(await fetchIds(server.visitor.get(path).query({ q }))).toEqual([event.id]);
  });

  it.each([
    '%',
    '_',
    'g__e',
    '.*',
    '\\',
    "' or 1=1 --",
    '(',
    'gace vaporu',
    'vxpxru',
    'gece perde',
    'gce',
    '2026',
  ])('%s does not find Gece Vapuru 2027', async (q) => {
    await createTitledEvent('Gece Vapuru 2027');
    expect(await fetchIds(server.visitor.get(path).query({ q }))).toEqual([]);
  });

  it('refuses a query of more than 100 characters', async () => {
    const response = await server.visitor.get(path).query({ q: 'a'.repeat(101) });
    expect(response.body.code).toBe('invalid_input');
  });
});

describe('GET /search', () => {
  it('ranks title starts, word starts, infixes and typos in that order, across pages', async () => {
    const expected = [
      await createTitledEvent('Deniz Feneri', 8),
      await createTitledEvent('Denizaltı', 9),
      await createTitledEvent('Mavi Deniz', 7),
      await createTitledEvent('Akdeniz Akşamları', 6),
      await createTitledEvent('Beniz', 5),
    ];
    expect(await fetchPagedIds(() => server.visitor.get('/search?q=deniz'))).toEqual(getIds(expected));
  });

  it('leaves out events that are not discoverable', async () => {
    await createListedEvent(server, { isHidden: true });
    await createTitledEvent('Gece Vapuru', -1);
    expect(await fetchIds(server.visitor.get('/search?q=gece'))).toEqual([]);
  });

  it('returns artists, best match first', async () => {
    const typoMatch = await createArtist(server, 'Ali Işıl');
    const exactMatch = await createArtist(server, 'Zeynep Işık');
    const { body } = await server.visitor.get('/search?q=isik');
    expect(getIds(body.artists)).toEqual([exactMatch.id, typoMatch.id]);
  });

  it('returns only venues that have an upcoming event', async () => {
    await createVenue('Moda Kayıkhane');
    const { id } = await createVenue('Moda Sahnesi');
    await createListedEvent(server, { venueId: id });
    const { body } = await server.visitor.get('/search?q=moda').set('Accept-Language', 'ru');
    expect(body.venues).toEqual([{ id, name: 'Moda Sahnesi', district: 'Kadıköy', city: 'Стамбул' }]);
  });
});

describe('GET /venues/:id/events', () => {
  it("lists that venue's upcoming events only", async () => {
    const { id: venueId } = await createVenue('Moda Sahnesi');
    const event = await createListedEvent(server, { venueId });
    await createListedEvent(server, { venueId, status: 'cancelled' });
    await createListedEvent(server);
    expect(await fetchIds(server.visitor.get(`/venues/${venueId}/events`))).toEqual([event.id]);
  });
});
