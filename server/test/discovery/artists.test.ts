import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { follows } from '../../src/db/schema/interests.ts';
import { createArtist, createListedEvent, createMember } from '../support/factories.ts';
import { fetchIds, getIds } from '../support/lists.ts';
import { startTestServer } from '../support/testServer.ts';
import { getStartAfterDays } from './support.ts';

const server = await startTestServer();

async function fetchFollowerCount(artistId: string) {
  return (await server.visitor.get(`/artists/${artistId}`).expect(200)).body.followerCount;
}

describe('artists', () => {
  it('finds an artist despite a typo', async () => {
    const artist = await createArtist(server, 'Lodos Quartet');
    await createArtist(server, 'Poyraz Trio');
    expect(await fetchIds(server.visitor.get('/artists?q=quartet+ldoos'))).toEqual([artist.id]);
  });

  it('suggests the most followed artists that have an upcoming event', async () => {
    const event = await createListedEvent(server);
    const unfollowed = await createArtist(server, 'Ada', [event]);
    const followed = await createArtist(server, 'Zeytin', [event]);
    await createArtist(server, 'Poyraz');
    await (await createMember(server)).api.put(`/follows/${followed.id}`);
    expect(await fetchIds(server.visitor.get('/artists'))).toEqual([followed.id, unfollowed.id]);
  });

  it("lists an artist's upcoming events in start order", async () => {
    const events = await Promise.all(
      [-2, 3, 9].map((dayCount) => createListedEvent(server, { startsAt: getStartAfterDays(dayCount) })),
    );
    await createListedEvent(server);
    const artist = await createArtist(server, 'Lodos', events);
    expect(await fetchIds(server.visitor.get(`/artists/${artist.id}/events`))).toEqual(
      getIds(events.slice(1)),
    );
  });
});

describe('follows', () => {
  it("lists only the caller's follows, by name", async () => {
    const [member, otherMember] = [await createMember(server), await createMember(server)];
    const followed = [await createArtist(server, 'Çınar'), await createArtist(server, 'Deniz')];
    for (const { id } of followed) await member.api.put(`/follows/${id}`).expect(204);
    await otherMember.api.put(`/follows/${(await createArtist(server, 'Ada')).id}`);
    expect(await fetchIds(member.api.get('/follows'))).toEqual(getIds(followed));
  });

  it('counts each member once when requests repeat concurrently', async () => {
    const { id } = await createArtist(server, 'Lodos');
    const members = await Promise.all(Array.from({ length: 8 }, () => createMember(server)));
    await Promise.all([...members, ...members].map(({ api }) => api.put(`/follows/${id}`).expect(204)));
    const leavers = members.slice(0, 3);
    await Promise.all([...leavers, ...leavers].map(({ api }) => api.delete(`/follows/${id}`).expect(204)));
    expect(await fetchFollowerCount(id)).toBe(5);
  });

  it('keeps the count equal to the rows when follows, unfollows and account deletions race', async () => {
    const { id } = await createArtist(server, 'Lodos');
    const members = await Promise.all(Array.from({ length: 8 }, () => createMember(server)));
    await Promise.all(members.map(({ api }) => api.put(`/follows/${id}`)));
    const responses = await Promise.all(
      members.flatMap(({ api }, index) => [
        api.delete(`/follows/${id}`),
        index % 2 === 0 ? api.delete('/me') : api.put(`/follows/${id}`),
      ]),
    );
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await fetchFollowerCount(id)).toBe(await server.database.$count(follows));
  });

  it('refuses to follow an unknown artist', async () => {
    const response = await (await createMember(server)).api.put(`/follows/${randomUUID()}`);
    expect(response.body.code).toBe('not_found');
  });
});
