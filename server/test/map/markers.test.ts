import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createGrid, projectLatitude } from '../../src/modules/map/grid.ts';
import { createBlock, createListedEvent, createMeetup, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createEvents, fetchMarkers, ISTANBUL_VIEWPORT, sumEventCounts } from './mapFixtures.ts';

const server = await startTestServer();

/** A low-discrepancy sequence: evenly spread without lining up with any grid. */
const SCATTERED_POINTS = Array.from({ length: 600 }, (_, index) => ({
  lat: 40.9 + ((index * 0.7548776662) % 1) * 0.3,
  lng: 28.85 + ((index * 0.5698402909) % 1) * 0.35,
}));

describe('GET /events/map', () => {
  it('returns at most 80 markers whose counts add up to the events in any viewport', async () => {
    await createEvents(server, SCATTERED_POINTS);
    const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const size = fc.constantFrom(0, 0.003, 0.02, 0.1, 0.25, 3, 45);
    await fc.assert(
      fc.asyncProperty(
        fc.tuple(createRange(40.9, 41.2), createRange(28.85, 29.2), size, size, createRange(0, 24)),
        async ([lat, lng, height, width, zoom]) => {
          const bounds = { west: lng - width, south: lat - height, east: lng + width, north: lat + height };
          const markers = await fetchMarkers(server, { ...bounds, zoom });
          const expectedPoints = SCATTERED_POINTS.filter(
            (point) =>
              point.lat >= bounds.south &&
              point.lat <= bounds.north &&
              point.lng >= bounds.west &&
              point.lng <= bounds.east,
          );
          expect(markers.length).toBeLessThanOrEqual(80);
          expect(sumEventCounts(markers)).toBe(expectedPoints.length);
        },
      ),
    );
  });

  it('fits 80 of the largest pin in 20 kB', async () => {
    const values = { category: 'breakfast', capacity: 500, lat: 41.0123456789, lng: 29.0123456789 } as const;
    await createEvents(server, Array(100).fill({ ...values, attendeeCount: 500, minPriceKurus: 0 }));
    const [marker] = await fetchMarkers(server, ISTANBUL_VIEWPORT);
    expect(JSON.stringify({ items: Array(80).fill(marker) }).length).toBeLessThan(20_000);
  });

  it('answers for the whole world', async () => {
    await createListedEvent(server);
    const markers = await fetchMarkers(server, { west: -180, south: -90, east: 180, north: 90, zoom: 0 });
    expect(sumEventCounts(markers)).toBe(1);
  });

  it('keeps every marker in place while panning, including those at the edge', async () => {
    await createEvents(server, SCATTERED_POINTS);
    const fetchPositions = async (query: object) =>
      (await fetchMarkers(server, query)).map(({ lat, lng }) => `${lat},${lng}`);
    const widerPositions = await fetchPositions(ISTANBUL_VIEWPORT);
    for (const offset of [0.001, 0.013, 0.031]) {
      const west = ISTANBUL_VIEWPORT.west + offset;
      const positions = await fetchPositions({ ...ISTANBUL_VIEWPORT, west, east: west + 0.09 });
      expect(positions.length).toBeGreaterThan(10);
      expect(widerPositions).toEqual(expect.arrayContaining(positions));
    }
  });

  it('merges markers that would overlap across a cell edge', async () => {
    const { cellSize } = createGrid(ISTANBUL_VIEWPORT, ISTANBUL_VIEWPORT.zoom);
    const edge = Math.round(29.01 / cellSize) * cellSize;
    await createEvents(server, [{ lng: edge - 0.001 }, { lng: edge + 0.001 }]);
    expect(await fetchMarkers(server, ISTANBUL_VIEWPORT)).toMatchObject([{ eventCount: 2, pin: null }]);
  });

  it('separates distant venues of a cluster at a closer zoom', async () => {
    await createEvents(server, [{ lat: 41.0667 }, { lat: 41.0687 }]);
    const [cluster] = await fetchMarkers(server, ISTANBUL_VIEWPORT);
    expect(cluster).toMatchObject({ pin: null, bounds: { south: 41.0667, north: 41.0687 } });
    expect(await fetchMarkers(server, { ...cluster!.bounds, zoom: 16 })).toHaveLength(2);
  });

  it('makes one pin of a coordinate, showing its cheapest event', async () => {
    await createEvents(server, [
      { category: 'concert', minPriceKurus: 40_000 },
      { category: 'standup', minPriceKurus: 25_000 },
      { category: 'theatre', minPriceKurus: null, isSoldOut: true },
    ]);
    const markers = await fetchMarkers(server, ISTANBUL_VIEWPORT);
    expect(markers).toMatchObject([{ lat: 41.0667, lng: 29.0172, eventCount: 3 }]);
    expect(markers[0]?.pin).toEqual({ category: 'standup', minPriceKurus: 25_000 });
  });

  it('returns only pins at the closest zoom', async () => {
    await createEvents(
      server,
      [0, 1, 2, 3, 4].map((index) => ({ lng: 29.0172 + index * 0.00011 })),
    );
    const markers = await fetchMarkers(server, {
      west: 29.017,
      south: 41.066,
      east: 29.018,
      north: 41.067,
      zoom: 18,
    });
    expect(markers.filter((marker) => marker.pin === null)).toEqual([]);
    expect(sumEventCounts(markers)).toBe(5);
  });

  it("shows a meetup's attendance", async () => {
    await createMeetup(server, await createMember(server));
    const [marker] = await fetchMarkers(server, ISTANBUL_VIEWPORT);
    expect(marker?.pin).toEqual({ category: 'walk', minPriceKurus: 0, attendeeCount: 1, capacity: 12 });
  });

  it("shows a venue's ticket price rather than a meetup held there", async () => {
    await createListedEvent(server);
    await createMeetup(server, await createMember(server));
    expect(await fetchMarkers(server, ISTANBUL_VIEWPORT)).toMatchObject([
      { eventCount: 2, pin: { minPriceKurus: 40_000 } },
    ]);
  });

  it("applies the feed's filters to counts and pins", async () => {
    await createEvents(server, [{ minPriceKurus: 100 }, { category: 'theatre', minPriceKurus: 30_000 }]);
    expect(await fetchMarkers(server, { ...ISTANBUL_VIEWPORT, category: 'theatre' })).toMatchObject([
      { eventCount: 1, pin: { category: 'theatre', minPriceKurus: 30_000 } },
    ]);
  });

  it('omits past, hidden, cancelled and offerless events', async () => {
    await createListedEvent(server, { startsAt: new Date('2027-01-09T18:00:00Z') });
    await createListedEvent(server, { isHidden: true });
    await createListedEvent(server, { status: 'cancelled' });
    await createListedEvent(server, { offerCount: 0 });
    expect(await fetchMarkers(server, ISTANBUL_VIEWPORT)).toEqual([]);
  });

  it("omits a blocked host's meetup", async () => {
    const [viewer, host] = [await createMember(server), await createMember(server)];
    await createMeetup(server, host);
    await createBlock(server, viewer, host);
    expect((await viewer.api.get('/events/map').query(ISTANBUL_VIEWPORT)).body.items).toEqual([]);
  });

  it.each([{ west: 30 }, { north: 91 }, { zoom: 'near' }, { south: undefined }])(
    'refuses %o',
    async (values) => {
      await server.visitor
        .get('/events/map')
        .query({ ...ISTANBUL_VIEWPORT, ...values })
        .expect(400);
    },
  );
});

describe('createGrid', () => {
  it('covers the viewport with whole cells', () => {
    const { bounds, cellSize } = createGrid(ISTANBUL_VIEWPORT, 11.3);
    for (const edge of [
      bounds.west,
      bounds.east,
      projectLatitude(bounds.south),
      projectLatitude(bounds.north),
    ])
      expect(edge / cellSize).toBeCloseTo(Math.round(edge / cellSize));
  });
});
