import { events } from '../../src/db/schema/events.ts';
import type { Marker } from '../../src/modules/map/schemas.ts';
import { createListedEvent } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

export const ISTANBUL_VIEWPORT = { west: 28.95, south: 40.96, east: 29.08, north: 41.12, zoom: 11 };

export async function fetchMarkers(server: TestServer, query: object): Promise<Marker[]> {
  return (await server.visitor.get('/events/map').query(query).expect(200)).body.items;
}

export function sumEventCounts(markers: Marker[]): number {
  return markers.reduce((sum, marker) => sum + marker.eventCount, 0);
}

/** One event per element of `valuesList`, in a single insert. */
export async function createEvents(server: TestServer, valuesList: Partial<typeof events.$inferInsert>[]) {
  const [firstValues, ...otherValues] = valuesList;
  const template = await createListedEvent(server, firstValues);
  await server.database
    .insert(events)
    .values(otherValues.map((values) => ({ ...template, id: undefined, ...values })));
}
