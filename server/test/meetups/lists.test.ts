import { describe, expect, it } from 'vitest';
import {
  createBlock,
  createListedEvent,
  createMeetup,
  createMember,
  createMembers,
  type TestMember,
} from '../support/factories.ts';
import { fetchPagedIds } from '../support/lists.ts';
import { startTestServer } from '../support/testServer.ts';
import { createMeetupFixture } from './support.ts';

const server = await startTestServer();

/** Follows the cursor one item at a time. */
function fetchAllIds({ api }: TestMember, path: string, query: object = {}): Promise<string[]> {
  return fetchPagedIds(() => api.get(path).query(query));
}

describe('GET /events/:id/attendees', () => {
  it('lists the host first, then guests in join order', async () => {
    const { host, guest, outsider, path } = await createMeetupFixture(server);
    server.clock.now = new Date('2027-01-10T10:00:00Z');
    await outsider.api.post(`${path}/join`).expect(200);
    expect(await fetchAllIds(guest, `${path}/attendees`)).toEqual([host.id, guest.id, outsider.id]);
  });

  it('exposes only public fields', async () => {
    const { host, outsider, path } = await createMeetupFixture(server);
    expect((await outsider.api.get(`${path}/attendees`)).body.items[0]).toEqual({
      id: host.id,
      displayName: 'Deniz',
      avatarUrl: null,
      isHost: true,
      joinedAt: '2027-01-10T09:00:00.000Z',
    });
  });

  it('omits users who left, are suspended or are blocked in either direction', async () => {
    const [host, viewer, leaver, blocker, blocked] = await createMembers(server, 5);
    const suspended = await createMember(server, { status: 'suspended' });
    const { id } = await createMeetup(server, host!, [leaver!, blocker!, blocked!, suspended]);
    await leaver!.api.post(`/events/${id}/leave`).expect(200);
    await createBlock(server, blocker!, viewer!);
    await createBlock(server, viewer!, blocked!);
    expect(await fetchAllIds(viewer!, `/events/${id}/attendees`)).toEqual([host!.id]);
  });

  it('refuses a visitor', async () => {
    const { path } = await createMeetupFixture(server);
    await server.visitor.get(`${path}/attendees`).expect(401);
  });

  it('refuses a user whom the host blocked', async () => {
    const { host, outsider, path } = await createMeetupFixture(server);
    await createBlock(server, host, outsider);
    await outsider.api.get(`${path}/attendees`).expect(404);
  });
});

describe('GET /events/:id/meetups', () => {
  it('lists only visible upcoming meetups linked to the event', async () => {
    const { id: listedEventId } = await createListedEvent(server);
    const { host, outsider, meetup } = await createMeetupFixture(server, { listedEventId });
    const blockedHost = await createMember(server);
    await createBlock(server, outsider, blockedHost);
    await createMeetup(server, blockedHost, [], { listedEventId });
    await createMeetup(server, host, [], { listedEventId, status: 'cancelled' });
    await createMeetup(server, host);
    expect(await fetchAllIds(outsider, `/events/${listedEventId}/meetups`)).toEqual([meetup.id]);
  });
});

describe('GET /me/events', () => {
  it('separates hosted meetups from joined ones', async () => {
    const { host, guest, meetup } = await createMeetupFixture(server);
    const joinedMeetup = await createMeetup(server, guest, [host]);
    expect(await fetchAllIds(host, '/me/events', { role: 'hosting' })).toEqual([meetup.id]);
    expect(await fetchAllIds(host, '/me/events', { role: 'going' })).toEqual([joinedMeetup.id]);
  });

  it('lists cancelled and ended meetups as past, latest first', async () => {
    const { host, guest } = await createMeetupFixture(server);
    const ended = await createMeetup(server, host, [guest], { startsAt: new Date('2027-01-03T07:00:00Z') });
    const cancelled = await createMeetup(server, guest, [], { status: 'cancelled' });
    expect(await fetchAllIds(guest, '/me/events', { role: 'past' })).toEqual([cancelled.id, ended.id]);
  });

  it('omits a meetup that the caller left', async () => {
    const { guest, path } = await createMeetupFixture(server);
    await guest.api.post(`${path}/leave`).expect(200);
    expect(await fetchAllIds(guest, '/me/events', { role: 'going' })).toEqual([]);
  });

  it('shows a hidden meetup to its host only', async () => {
    const { host, guest, meetup } = await createMeetupFixture(server, { isHidden: true });
    expect(await fetchAllIds(host, '/me/events', { role: 'hosting' })).toEqual([meetup.id]);
    expect(await fetchAllIds(guest, '/me/events', { role: 'going' })).toEqual([]);
  });
});
