import { favourites, follows } from '../../src/db/schema/interests.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { createArtist, createListedEvent, createMeetup, createMember } from '../support/factories.ts';
import { TEST_NOW, type TestServer } from '../support/testServer.ts';

/** The meetup "Sunday walk", hosted by Deniz, with Ece and Selin going. All three use English. */
export async function createRoom(server: TestServer, values: Parameters<typeof createMeetup>[3] = {}) {
  const host = await createEnglishMember(server, 'Deniz');
  const ece = await createEnglishMember(server, 'Ece');
  const selin = await createEnglishMember(server, 'Selin');
  const meetup = await createMeetup(server, host, [ece, selin], { title: { tr: 'Sunday walk' }, ...values });
  return { host, ece, selin, eventId: meetup.id };
}

export async function createEnglishMember(server: TestServer, displayName: string) {
  const member = await createMember(server, { displayName, language: 'en' });
  member.api.set('Accept-Language', 'en');
  return member;
}

export async function createMemberWithFavourite(
  server: TestServer,
  eventId: string,
  values: { hasPriceAlert?: boolean } = {},
) {
  const saver = await createEnglishMember(server, 'Kaan');
  await server.database
    .insert(favourites)
    .values({ userId: saver.id, eventId, createdAt: TEST_NOW, ...values });
  return saver;
}

/** One follower of all `names`, who perform together on `dateCount` days from 13 January. */
export async function createFollowedArtist(server: TestServer, dateCount: number, names = ['Lodos Quartet']) {
  const follower = await createEnglishMember(server, 'Mert');
  const eventIds: string[] = [];
  for (let index = 0; index < dateCount; index++) {
    const startsAt = addMilliseconds(TEST_NOW, (index + 3) * DAY_MS);
    eventIds.push((await createListedEvent(server, { startsAt })).id);
  }
  const artistIds: string[] = [];
  for (const name of names) {
    const { id: artistId } = await createArtist(
      server,
      name,
      eventIds.map((id) => ({ id })),
    );
    await server.database.insert(follows).values({ userId: follower.id, artistId, createdAt: TEST_NOW });
    artistIds.push(artistId);
  }
  return { follower, eventIds, artistId: artistIds[0]! };
}
