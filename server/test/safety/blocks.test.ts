import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMeetupFixture, readCounts } from '../meetups/support.ts';
import { createMeetup, createMember, createMembers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { blockUser } from './support.ts';

const server = await startTestServer();

describe('PUT /blocks/:userId', () => {
  it('lists a user once when repeated', async () => {
    const { host, guest } = await createMeetupFixture(server);
    await Promise.all([blockUser(host, guest), blockUser(host, guest)]);
    expect((await host.api.get('/blocks')).body.items).toEqual([
      { id: guest.id, displayName: 'Ece', avatarUrl: null, blockedAt: '2027-01-10T09:00:00.000Z' },
    ]);
  });

  it('lists nothing for the blocked user', async () => {
    const { host, guest } = await createMeetupFixture(server);
    await blockUser(host, guest);
    expect((await guest.api.get('/blocks')).body.items).toEqual([]);
  });

  it("refuses the caller's own id in any casing", async () => {
    const member = await createMember(server);
    await member.api.put(`/blocks/${member.id.toUpperCase()}`).expect(400);
  });

  it('answers 404 for an unknown user', async () => {
    await (await createMember(server)).api.put(`/blocks/${randomUUID()}`).expect(404);
  });

  it('keeps attendance at a past meetup', async () => {
    const { host, guest, meetup } = await createMeetupFixture(server, { startsAt: new Date('2027-01-01') });
    await blockUser(host, guest);
    expect(await readCounts(server, meetup.id)).toEqual({ attendeeCount: 2, goingCount: 2 });
  });

  it('leaves no blocked attendee when it races joins', async () => {
    const host = await createMember(server);
    const meetup = await createMeetup(server, host);
    for (const [index, guest] of (await createMembers(server, 16)).entries()) {
      const [joinResponse] = await Promise.all([
        guest.api.post(`/events/${meetup.id}/join`),
        index % 2 ? blockUser(host, guest) : blockUser(guest, host),
      ]);
      expect([200, 404]).toContain(joinResponse.status);
    }
    expect(await readCounts(server, meetup.id)).toEqual({ attendeeCount: 1, goingCount: 1 });
  });

  it('accepts two hosts who block each other at the same time', async () => {
    const { host, guest, meetup } = await createMeetupFixture(server);
    const otherMeetup = await createMeetup(server, guest, [host]);
    await Promise.all([blockUser(host, guest), blockUser(guest, host)]);
    for (const { id } of [meetup, otherMeetup]) expect((await readCounts(server, id)).goingCount).toBe(1);
  });
});

describe('DELETE /blocks/:userId', () => {
  it('allows joining again', async () => {
    const { host, guest, path } = await createMeetupFixture(server);
    await blockUser(host, guest);
    await host.api.delete(`/blocks/${guest.id}`).expect(204);
    await guest.api.post(`${path}/join`).expect(200);
  });

  it("does not remove the other user's block", async () => {
    const { host, guest, path } = await createMeetupFixture(server);
    await blockUser(host, guest);
    await guest.api.delete(`/blocks/${host.id}`).expect(204);
    await guest.api.get(path).expect(404);
  });
});

describe('GET /blocks', () => {
  it('pages through every blocked user', async () => {
    const member = await createMember(server);
    const others = await createMembers(server, 3);
    for (const other of others) await blockUser(member, other);
    const firstPage = (await member.api.get('/blocks?limit=2')).body;
    const secondPage = (await member.api.get(`/blocks?limit=2&cursor=${firstPage.nextCursor}`)).body;
    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids.sort()).toEqual(others.map(({ id }) => id).sort());
  });
});
