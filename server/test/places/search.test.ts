import { describe, expect, it } from 'vitest';
import { venues } from '../../src/db/schema/venues.ts';
import type { Place } from '../../src/modules/places/schemas.ts';
import { normalizeText } from '../../src/text/normalizeText.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function fetchPlaces(query: Record<string, string>, language = 'tr'): Promise<Place[]> {
  const response = await server.visitor
    .get('/places')
    .query(query)
    .set('Accept-Language', language)
    .expect(200);
  return response.body.items;
}

async function createVenue(name: string) {
  await server.database.insert(venues).values({
    name,
    searchText: normalizeText(name),
    district: 'Beşiktaş',
    cityId: 34,
    lat: 41.07,
    lng: 29.02,
  });
}

describe('GET /places', () => {
  it.each([
    ['kadikoy', 'Kadıköy', 'İstanbul'],
    ['KADIKÖY', 'Kadıköy', 'İstanbul'],
    ['Kadıköy ', 'Kadıköy', 'İstanbul'],
    ['kadı köy', 'Kadıköy', 'İstanbul'],
    ['kadik', 'Kadıköy', 'İstanbul'],
    ['Кадыкёй', 'Kadıköy', 'İstanbul'],
    ['Kadıköy, İstanbul', 'Kadıköy', 'İstanbul'],
    ['cankaya', 'Çankaya', 'Ankara'],
    ['izmir', 'İzmir', 'İzmir'],
    ['Стамбул', 'İstanbul', 'İstanbul'],
    ['Estambul', 'İstanbul', 'İstanbul'],
    ['moda', 'Moda', 'İstanbul'],
    ['besiktsa', 'Beşiktaş', 'İstanbul'],
    ['gölbaşı adıyaman', 'Gölbaşı', 'Adıyaman'],
  ])('puts the right place first for %j', async (q, name, city) => {
    expect((await fetchPlaces({ q }))[0]).toMatchObject({ name, city });
  });

  it("places a neighbourhood without a point at its district's centre, marked approximate", async () => {
    const [district] = await fetchPlaces({ q: 'kadikoy' });
    expect((await fetchPlaces({ q: 'Caferağa Mahallesi kadıköy' }))[0]).toMatchObject({
      kind: 'neighbourhood',
      name: 'Caferağa',
      lat: district!.lat,
      lng: district!.lng,
      isApproximate: true,
    });
  });

  it('ranks the namesake in the given city first', async () => {
    expect((await fetchPlaces({ q: 'yenişehir', city: 'mersin' }))[0]?.city).toBe('Mersin');
  });

  it.each(['zorlu p', 'PSM', 'zorlu beşiktaş'])('finds an ingested venue by %j', async (q) => {
    await createVenue('Zorlu PSM');
    expect((await fetchPlaces({ q }))[0]).toMatchObject({ kind: 'venue', name: 'Zorlu PSM' });
  });

  it('names a city in the language of the request', async () => {
    expect((await fetchPlaces({ q: 'istanbul' }, 'ru'))[0]?.name).toBe('Стамбул');
  });

  it.each(['', '  ', '%', 'qqqqqqqq'])('finds nothing for %j', async (q) => {
    await createVenue('Zorlu PSM');
    expect(await fetchPlaces({ q })).toEqual([]);
  });

  it('refuses a query over 100 characters', async () => {
    await server.visitor.get(`/places?q=${'a'.repeat(101)}`).expect(400);
  });
});

describe('GET /cities', () => {
  it('lists the largest cities first, with canonical names and localised labels', async () => {
    const { body } = await server.visitor.get('/cities').set('Accept-Language', 'ru').expect(200);
    expect(body.items).toHaveLength(81);
    expect(body.items.slice(0, 4)).toMatchObject([
      { name: 'İstanbul', label: 'Стамбул' },
      { name: 'Ankara', label: 'Анкара' },
      { name: 'İzmir', label: 'Измир' },
      { name: 'Ağrı', label: 'Агры' },
    ]);
  });
});
