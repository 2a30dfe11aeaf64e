import type supertest from 'supertest';
import { artists, eventArtists } from '../../src/db/schema/artists.ts';
import { normalizeText } from '../../src/text/normalizeText.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { TEST_NOW, type TestServer } from '../support/testServer.ts';

export function getStartAfterDays(dayCount: number) {
  return addMilliseconds(TEST_NOW, dayCount * DAY_MS);
}

export async function createArtist(server: TestServer, name: string, events: { id: string }[] = []) {
  const [artist] = await server.database
    .insert(artists)
    .values({ name, searchText: normalizeText(name) })
    .returning();
  for (const { id: eventId } of events)
    await server.database.insert(eventArtists).values({ eventId, artistId: artist!.id });
  return artist!;
}

export function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}

export async function fetchIds(request: supertest.Test) {
  return getIds((await request.expect(200)).body.items);
}

/** Follows `nextCursor` to the end, one item per page. */
export async function fetchPagedIds(createRequest: () => supertest.Test) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await createRequest().query({ limit: 1, cursor }).expect(200);
    ids.push(...getIds(body.items));
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}
