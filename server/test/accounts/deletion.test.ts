import { describe, expect, it } from 'vitest';
import { artists } from '../../src/db/schema/artists.ts';
import { favourites, follows } from '../../src/db/schema/interests.ts';
import { users } from '../../src/db/schema/users.ts';
import { eq } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.ts';
import { createRoom, fetchMessages, postMessage } from '../chat/support.ts';
import {
  createBlock,
  createListedEvent,
  createMeetup,
  createMember,
  type TestMember,
} from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import { connectMember } from '../support/sockets.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { requestSignIn } from './support.ts';

const server = await startTestServer();

const PAST_START = { startsAt: new Date('2027-01-01T10:00:00Z') };

async function fetchEvent(eventId: string) {
  return (await server.visitor.get(`/events/${eventId}`).expect(200)).body;
}

async function fetchTextMessages(reader: TestMember, eventId: string) {
  return (await fetchMessages(reader, eventId)).filter(({ kind }) => kind === 'text');
}

async function suspendMember({ id }: TestMember) {
  await server.database.update(users).set({ status: 'suspended' }).where(eq(users.id, id));
}

async function followArtist({ id: userId }: TestMember, followerCount: number) {
  const [artist] = await server.database
    .insert(artists)
    .values({ name: 'Lodos', searchText: 'lodos', followerCount })
    .returning();
  await server.database.insert(follows).values({ userId, artistId: artist!.id, createdAt: TEST_NOW });
}

/** The tables, in any schema, with a row that contains `text`. */
async function findTablesContaining(text: string) {
  const pool = server.database.$client;
  const { rows } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const tableNames = [];
  for (const { name } of rows) {
    const { rowCount } = await pool.query(`select from ${name} item where item::text ilike $1`, [
      `%${text}%`,
    ]);
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

/** A member who hosts, attends, writes, saves, follows, blocks and has an avatar and a push token. */
async function createActiveMember() {
  const member = await createMember(server, { displayName: 'Zeynep Karabulut', googleSub: 'google-108234' });
  const { eventId, host } = await createRoom(server);
  const hostedMeetup = await createMeetup(server, member);
  await host.api.post(`/events/${hostedMeetup.id}/join`).expect(200);
  await member.api.post(`/events/${eventId}/join`).expect(200);
  await postMessage(member, eventId, 'Merhaba');
  await postMessage(host, hostedMeetup.id, 'Selam');
  await member.api
    .patch('/me')
    .send({ avatarImageId: (await uploadImage(member)).id, pushToken: 'push-5531' });
  const concert = await createListedEvent(server);
  await server.database
    .insert(favourites)
    .values({ userId: member.id, eventId: concert.id, createdAt: TEST_NOW });
  await followArtist(member, 1);
  await createBlock(server, member, await createMember(server));
  await server.runDueJobs();
  return member;
}

describe('DELETE /me', () => {
  it.each(['active', 'suspended'])(
    'leaves the name, Google id and push token in no table (status %s)',
    async (status) => {
      const member = await createActiveMember();
      if (status === 'suspended') await suspendMember(member);
      expect(await findTablesContaining('Karabulut')).toEqual(['public.users']);

      await member.api.delete('/me').expect(204);
      await server.runDueJobs();

      for (const text of ['Karabulut', member.googleSub, 'push-5531'])
        expect(await findTablesContaining(text)).toEqual([]);
    },
  );

  it("leaves the user's id only in the expiring rate limit counter", async () => {
    const member = await createActiveMember();
    await member.api.delete('/me').expect(204);
    await server.runDueJobs();
    expect(await findTablesContaining(member.id)).toEqual(['public.rate_limits']);
  });

  it('revokes the session', async () => {
    const member = await createMember(server);
    await member.api.delete('/me').expect(204);
    await member.api.get('/me').expect(401);
  });

  it('cancels a hosted upcoming meetup and notifies its attendees', async () => {
    const { eventId, host, guest, otherGuest } = await createRoom(server);
    await host.api.delete('/me').expect(204);

    expect(await fetchEvent(eventId)).toMatchObject({ status: 'cancelled', host: null, attendeeCount: 2 });
    const rows = await server.database
      .select()
      .from(notifications)
      .where(eq(notifications.change, 'cancelled'));
    expect(rows.map(({ userId }) => userId).sort()).toEqual([guest.id, otherGuest.id].sort());
  });

  it('does not cancel a hosted past meetup', async () => {
    const host = await createMember(server);
    const meetup = await createMeetup(server, host, [], PAST_START);
    await host.api.delete('/me').expect(204);
    expect((await fetchEvent(meetup.id)).status).toBe('past');
  });

  it.each([
    ['upcoming', {}],
    ['past', PAST_START],
    ['cancelled', { status: 'cancelled' as const }],
  ])('corrects the attendee count of a meetup that is %s', async (_, values) => {
    const guest = await createMember(server);
    const meetup = await createMeetup(server, await createMember(server), [guest], values);
    await guest.api.delete('/me').expect(204);
    expect((await fetchEvent(meetup.id)).attendeeCount).toBe(1);
  });

  it('corrects follower counts once when the request is sent twice at the same time', async () => {
    const member = await createMember(server);
    await followArtist(member, 5);
    await Promise.all([member.api.delete('/me'), member.api.delete('/me')]);
    expect(await server.database.select().from(artists)).toMatchObject([{ followerCount: 4 }]);
  });

  it('deletes uploaded photos', async () => {
    const member = await createMember(server);
    const photo = await uploadImage(member);
    await member.api.delete('/me').expect(204);

    await server.visitor.get(`/images/${photo.id}`).expect(404);
  });

  it('removes uploaded photos from hosted meetups, keeping a poster', async () => {
    const host = await createMember(server);
    const photo = await uploadImage(host);
    const posterUrl = 'https://posters.example/gece-vapuru.jpg';
    const meetup = await createMeetup(server, host, [], { imageUrls: [photo.url, posterUrl] });
    await host.api.delete('/me').expect(204);

    expect((await fetchEvent(meetup.id)).imageUrls).toEqual([posterUrl]);
  });

  it.each([
    ['/me', 'Merhaba'],
    ['/me?eraseMessages=false', 'Merhaba'],
    ['/me?eraseMessages=true', null],
  ])('%s leaves a message without a sender and with text %s', async (path, expectedText) => {
    const { eventId, host, guest } = await createRoom(server);
    await postMessage(guest, eventId, 'Merhaba');
    await guest.api.delete(path).expect(204);
    expect(await fetchTextMessages(host, eventId)).toMatchObject([{ senderName: null, text: expectedText }]);
  });

  it('succeeds while other attendees send messages', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const sendMessages = () => Array.from({ length: 4 }, () => postMessage(host, eventId, 'Selam'));
    await Promise.all([...sendMessages(), guest.api.delete('/me').expect(204), ...sendMessages()]);
    expect(await fetchTextMessages(host, eventId)).toHaveLength(8);
  });

  it('starts an empty account on the next sign-in', async () => {
    const member = await createMember(server, { interests: ['walk'] });
    await member.api.delete('/me').expect(204);
    const { body } = await requestSignIn(server, { sub: member.googleSub });
    expect(body.user).toMatchObject({ displayName: null, interests: [] });
    expect(body.user.id).not.toBe(member.id);
  });
});

describe('DELETE /me by a suspended user', () => {
  it('works with the session from a refused sign-in', async () => {
    const member = await createMember(server, { status: 'suspended' });
    const { body } = await requestSignIn(server, { sub: member.googleSub });
    await server.visitor.delete('/me').auth(body.token, { type: 'bearer' }).expect(204);
  });

  it('refuses the next sign-in and creates no account', async () => {
    const member = await createMember(server, { status: 'suspended' });
    await member.api.delete('/me').expect(204);
    const { body } = await requestSignIn(server, { sub: member.googleSub });
    expect([body.code, body.token]).toEqual(['account_suspended', undefined]);
    expect(await server.database.$count(users)).toBe(0);
  });

  it('keeps their messages hidden', async () => {
    const { eventId, host, guest } = await createRoom(server);
    await postMessage(guest, eventId, 'Spam');
    await suspendMember(guest);
    await guest.api.delete('/me').expect(204);
    expect(await fetchTextMessages(host, eventId)).toEqual([]);
  });

  it('keeps their meetups hidden', async () => {
    const { eventId, host } = await createRoom(server);
    await suspendMember(host);
    await host.api.delete('/me').expect(204);
    await server.visitor.get(`/events/${eventId}`).expect(404);
  });
});

it.each([
  ['post', '/auth/sign-out'],
  ['delete', '/me'],
] as const)('%s %s closes the open socket', async (method, path) => {
  const member = await createMember(server);
  const client = await connectMember(server, member);
  await member.api[method](path).expect(204);
  await client.closeCode;
  expect(client.socket.readyState).toBe(client.socket.CLOSED);
});
