import { describe, expect, it } from 'vitest';
import type { NearbyEvent } from '../../src/modules/map/schemas.ts';
import { getDistanceMeters } from '../../src/modules/places/geometry.ts';
import { createListedEvent } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createEvents, fetchMarkers, ISTANBUL_VIEWPORT } from './mapFixtures.ts';

const server = await startTestServer();
const KADIKOY = { lat: 40.99, lng: 29.027 };

async function fetchAllPages(query: object, cursor?: string): Promise<NearbyEvent[]> {
  const { body } = await server.visitor
    .get('/events/nearby')
    .query({ ...query, cursor })
    .expect(200);
  return body.nextCursor ? [...body.items, ...(await fetchAllPages(query, body.nextCursor))] : body.items;
}

describe('GET /events/nearby', () => {
  it('sorts by great-circle distance from the origin', async () => {
    const ankara = await createListedEvent(server, { lat: 39.92, lng: 32.85 });
    const moda = await createListedEvent(server, { lat: 40.982, lng: 29.026 });
    expect(await fetchAllPages(KADIKOY)).toMatchObject(
      [moda, ankara].map((event) => ({
        id: event.id,
        distanceMeters: Math.round(getDistanceMeters(KADIKOY, event)),
      })),
    );
  });

  it('sorts events at one venue by start', async () => {
    const later = await createListedEvent(server, { startsAt: new Date('2027-01-20T18:00:00Z') });
    const sooner = await createListedEvent(server);
    expect((await fetchAllPages({ ...KADIKOY, limit: 1 })).map(({ id }) => id)).toEqual([
      sooner.id,
      later.id,
    ]);
  });

  it('pages through more coordinates than a page holds, including equally distant ones', async () => {
    const lngOffsets = [0.01, -0.01, 0.02, -0.02, 0.03, 0.03, 0.04, 0.05];
    await createEvents(
      server,
      lngOffsets.map((offset) => ({ ...KADIKOY, lng: KADIKOY.lng + offset })),
    );
    const expectedEvents = await fetchAllPages(KADIKOY);
    expect(expectedEvents).toHaveLength(lngOffsets.length);
    expect(await fetchAllPages({ ...KADIKOY, limit: 1 })).toEqual(expectedEvents);
  });

  it('keeps to the bounds and the filters', async () => {
    await createListedEvent(server, { category: 'theatre', lat: 39.92, lng: 32.85 });
    await createListedEvent(server, { category: 'concert' });
    const play = await createListedEvent(server, { category: 'theatre' });
    const query = { ...ISTANBUL_VIEWPORT, zoom: undefined, category: 'theatre' };
    expect(await fetchAllPages(query)).toMatchObject([{ id: play.id }]);
  });

  it("reaches every event of a pin through the pin's bounds, once each", async () => {
    await createEvents(server, Array(45).fill({ lat: 41.0123456789, lng: 29.0123454321 }));
    const [marker] = await fetchMarkers(server, ISTANBUL_VIEWPORT);
    const ids = (await fetchAllPages(marker!.bounds)).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
  });

  it.each(['lat=41', 'lat=95&lng=29', 'cursor=abc'])('refuses %s', async (queryString) => {
    await server.visitor.get(`/events/nearby?${queryString}`).expect(400);
  });
});
