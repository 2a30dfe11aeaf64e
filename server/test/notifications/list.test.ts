import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { messages } from '../../src/db/schema/messages.ts';
import { users } from '../../src/db/schema/users.ts';
import { notifyEventChanged } from '../../src/modules/notifications/notify.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/time/istanbulTime.ts';
import { postMessage } from '../chat/support.ts';
import { createBlock } from '../support/factories.ts';
import { startTestServer, TEST_NOW as now } from '../support/testServer.ts';
import {
  createBacklog,
  fetchLines,
  fetchNotifications,
  fetchUnreadCount,
  joinAsNewMember,
  readRoom,
} from './actions.ts';
import { createRoom } from './fixtures.ts';

const server = await startTestServer();
const { database } = server;

describe('message notifications', () => {
  it('collapses unread messages into one row with the latest text', async () => {
    const { host, ece, selin, eventId } = await createRoom(server);
    await postMessage(ece, eventId, 'Hi all');
    await postMessage(host, eventId, 'Own message');
    await postMessage(ece, eventId, 'Which gate?');
    await postMessage(selin, eventId, 'Either works');
    expect(await fetchLines(host)).toEqual(['3 new messages | Sunday walk · Selin: Either works']);
  });

  it('reuses the row, counting from the read position, after the room was read', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await postMessage(ece, eventId, 'First');
    await readRoom(host, eventId);
    await postMessage(ece, eventId, 'Second');
    expect(await fetchLines(host)).toEqual(['New message | Sunday walk · Ece: Second']);
  });

  it('keeps a read room in the list as read', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await postMessage(ece, eventId, 'First');
    await readRoom(host, eventId);
    expect(await fetchNotifications(host)).toMatchObject([
      { read: true, title: 'Sunday walk', body: 'Ece: First' },
    ]);
  });

  it('leaves messages after the read sequence unread', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const { sequence } = await postMessage(ece, eventId, 'First');
    await postMessage(ece, eventId, 'Second');
    await readRoom(host, eventId, sequence);
    expect(await fetchNotifications(host)).toMatchObject([{ read: false, count: 1 }]);
  });

  it('shows 99+ for 100 or more unread messages', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await createBacklog(server, ece, eventId, 150);
    expect(await fetchNotifications(host)).toMatchObject([{ title: '99+ new messages' }]);
  });

  it.each(['blocked', 'suspended', 'hidden'] as const)(
    'neither shows nor counts a %s message',
    async (reason) => {
      const { host, ece, selin, eventId } = await createRoom(server);
      await postMessage(host, eventId, 'Welcome');
      const { id } = await postMessage(ece, eventId, 'Spam');
      if (reason === 'blocked') await createBlock(server, selin, ece);
      if (reason === 'suspended')
        await database.update(users).set({ status: 'suspended' }).where(eq(users.id, ece.id));
      if (reason === 'hidden')
        await database.update(messages).set({ isHidden: true }).where(eq(messages.id, id));
      expect(await fetchLines(selin)).toEqual(['New message | Sunday walk · Deniz: Welcome']);
    },
  );

  it('drops the row and its count when no message is visible', async () => {
    const { ece, selin, eventId } = await createRoom(server);
    await postMessage(ece, eventId, 'Spam');
    await createBlock(server, selin, ece);
    expect([await fetchLines(selin), await fetchUnreadCount(selin)]).toEqual([[], 0]);
  });

  it('names a deleted sender "Deleted user"', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await postMessage(ece, eventId, 'Bye');
    await database.delete(users).where(eq(users.id, ece.id));
    expect(await fetchLines(host)).toEqual(['New message | Sunday walk · Deleted user: Bye']);
  });

  it('shows nothing of a room after leaving, nor of the absence after rejoining', async () => {
    const { ece, selin, eventId } = await createRoom(server);
    await postMessage(ece, eventId, 'Before');
    await selin.api.post(`/events/${eventId}/leave`);
    await postMessage(ece, eventId, 'During');
    expect(await fetchLines(selin)).toEqual([]);
    await selin.api.post(`/events/${eventId}/join`).expect(200);
    expect(await fetchLines(selin)).toEqual([]);
  });
});

describe('join notifications', () => {
  it('collapses joins into one row for the host and for other attendees', async () => {
    const { host, ece, eventId } = await createRoom(server);
    for (const name of ['Kaan', 'Mert', 'Zeynep']) await joinAsNewMember(server, eventId, name);
    const expectedLines = ['Zeynep and 2 others joined | Sunday walk · 6\u00A0/\u00A012'];
    expect([await fetchLines(host), await fetchLines(ece)]).toEqual([expectedLines, expectedLines]);
  });

  it('counts a member who joins twice once', async () => {
    const { host, eventId } = await createRoom(server);
    const kaan = await joinAsNewMember(server, eventId, 'Kaan');
    await kaan.api.post(`/events/${eventId}/leave`);
    await kaan.api.post(`/events/${eventId}/join`).expect(200);
    expect(await fetchLines(host)).toEqual(['Kaan joined | Sunday walk · 4\u00A0/\u00A012']);
  });

  it('keeps a read row while later messages are read', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await joinAsNewMember(server, eventId, 'Kaan');
    await readRoom(host, eventId);
    await postMessage(ece, eventId, 'Welcome');
    await readRoom(host, eventId);
    expect(await fetchNotifications(host, 'tab=joins')).toMatchObject([{ title: 'Kaan joined', read: true }]);
  });
});

describe('event changes', () => {
  it("tells attendees of a suspended host's meetup without its title or a target", async () => {
    const { host, ece, eventId } = await createRoom(server, {
      imageUrls: ['https://example.test/photo.jpg'],
    });
    await database.update(users).set({ status: 'suspended' }).where(eq(users.id, host.id));
    await notifyEventChanged(database, { eventId, changes: ['unavailable'], actorId: host.id, now });
    expect(await fetchNotifications(ece)).toMatchObject([
      {
        title: 'Meetup no longer available',
        body: 'It was planned for Fri 15 Jan, 21:00',
        target: null,
        imageUrl: null,
      },
    ]);
  });

  it("keeps the cancellation after the host's account is deleted", async () => {
    const { host, ece, eventId } = await createRoom(server);
    await host.api.post(`/events/${eventId}/cancel`);
    await database.delete(users).where(eq(users.id, host.id));
    expect(await fetchLines(ece)).toEqual(['Cancelled by the host | Sunday walk · Fri 15 Jan, 21:00']);
  });

  it('hides a cancellation across a block', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await host.api.post(`/events/${eventId}/cancel`);
    await createBlock(server, ece, host);
    expect(await fetchLines(ece)).toEqual([]);
  });

  it('hides an edit of an event that was hidden later', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await notifyEventChanged(database, { eventId, changes: ['place'], actorId: host.id, now });
    await database.update(events).set({ isHidden: true });
    expect(await fetchLines(ece)).toEqual([]);
  });
});

describe('the list', () => {
  /** Ece has, oldest first: a time change, a join and a message. */
  async function createThreeNotifications() {
    const room = await createRoom(server);
    const { host, eventId } = room;
    await postMessage(host, eventId, 'Early');
    await notifyEventChanged(database, { eventId, changes: ['time'], actorId: host.id, now });
    server.clock.now = addMilliseconds(now, MINUTE_MS);
    await joinAsNewMember(server, eventId, 'Kaan');
    server.clock.now = addMilliseconds(now, 2 * MINUTE_MS);
    await postMessage(host, eventId, 'Late');
    return room;
  }

  it('pages by the time of the latest cause', async () => {
    const { ece } = await createThreeNotifications();
    const firstPage = (await ece.api.get('/notifications?limit=2')).body;
    const items = [...firstPage.items, ...(await fetchNotifications(ece, `cursor=${firstPage.nextCursor}`))];
    expect(items.map(({ type }) => type)).toEqual(['message', 'join', 'event_changed']);
  });

  it.each([
    ['messages', 'message'],
    ['joins', 'join'],
    ['events', 'event_changed'],
  ])('filters the tab %s', async (tab, type) => {
    const { ece } = await createThreeNotifications();
    expect(await fetchNotifications(ece, `tab=${tab}`)).toMatchObject([{ type }]);
  });

  it('lowers the unread count by one for each notification that is read', async () => {
    const { ece } = await createThreeNotifications();
    const counts = [await fetchUnreadCount(ece)];
    for (const { groupKey } of await fetchNotifications(ece)) {
      await ece.api.post('/notifications/read').send({ groupKey }).expect(204);
      counts.push(await fetchUnreadCount(ece));
    }
    expect(counts).toEqual([3, 2, 1, 0]);
  });

  it('marks all as read for the caller only', async () => {
    const { ece, selin } = await createThreeNotifications();
    await ece.api.post('/notifications/read-all').expect(204);
    expect([await fetchUnreadCount(ece), await fetchUnreadCount(selin)]).toEqual([0, 3]);
  });
});
