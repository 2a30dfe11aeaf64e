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
