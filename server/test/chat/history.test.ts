import { describe, expect, it } from 'vitest';
import { messages } from '../../src/db/schema/messages.ts';
import { MAX_CHANGE_COUNT } from '../../src/modules/chat/history.ts';
import { appendSystemMessage } from '../../src/modules/chat/systemMessages.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { connectMember, flushFrames } from '../support/sockets.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createRoom, fetchChanges, fetchRoom, postMessage } from './support.ts';

const server = await startTestServer();

describe('history', () => {
  it('pages from the newest message, unaffected by messages sent meanwhile', async () => {
    const { eventId, host, guest } = await createRoom(server);
    for (const text of ['1', '2', '3']) await postMessage(host, eventId, text);
    const { body: firstPage } = await guest.api.get(`/events/${eventId}/messages?limit=2`);
    await postMessage(host, eventId, '4');
    const { body: secondPage } = await guest.api.get(
      `/events/${eventId}/messages?limit=2&cursor=${firstPage.nextCursor}`,
    );
    expect([...firstPage.items, ...secondPage.items].map(({ text }) => text)).toEqual(['3', '2', '1']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('lists only the changes after the given sequence', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const { changeSequence } = await postMessage(host, eventId, 'Eski');
    const newer = await postMessage(host, eventId, 'Yeni');
    expect(await fetchChanges(guest, eventId, changeSequence)).toMatchObject({
      items: [newer],
      isComplete: true,
      changeSequence: newer.changeSequence,
    });
  });

  it('reports an incomplete catch-up when there are too many changes', async () => {
    const { eventId, guest } = await createRoom(server);
    await server.database.insert(messages).values(
      Array.from({ length: MAX_CHANGE_COUNT + 1 }, (_, index) => ({
        eventId,
        sequence: index + 1,
        changeSequence: index + 1,
        kind: 'text' as const,
        text: 'Selam',
        createdAt: TEST_NOW,
      })),
    );
    expect(await fetchChanges(guest, eventId, 0)).toMatchObject({ items: [], isComplete: false });
  });
});

describe('GET /chats', () => {
  it('orders rooms by latest message, with previews and unread counts, across pages', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const quietMeetup = await createMeetup(server, host, [guest]);
    const busyMeetup = await createMeetup(server, host, [guest]);
    server.clock.now = new Date(TEST_NOW.getTime() + 1000);
    await postMessage(host, eventId, 'Önce');
    server.clock.now = new Date(TEST_NOW.getTime() + 2000);
    await postMessage(host, busyMeetup.id, 'Sonra');
    await postMessage(guest, busyMeetup.id, 'Benden');

    const { body: firstPage } = await guest.api.get('/chats?limit=2').expect(200);
    const { body: secondPage } = await guest.api.get(`/chats?cursor=${firstPage.nextCursor}`).expect(200);
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { eventId: busyMeetup.id, unreadCount: 1, lastMessage: { text: 'Benden', senderName: 'Ece' } },
      { eventId, unreadCount: 1, lastMessage: { text: 'Önce' } },
      { eventId: quietMeetup.id, unreadCount: 0, lastMessage: null },
    ]);
    expect(secondPage.totalUnreadCount).toBe(2);
  });

  it('lists no room of which the caller is not an attendee', async () => {
    await createRoom(server);
    const outsider = await createMember(server);
    expect((await outsider.api.get('/chats').expect(200)).body.items).toEqual([]);
  });

  it('counts neither system lines nor messages from before joining as unread', async () => {
    const { eventId, host, guest, otherGuest } = await createRoom(server);
    await postMessage(host, eventId, 'Eski');
    for (const { id: actorId } of [guest, otherGuest]) {
      await server.database.transaction((transaction) =>
        appendSystemMessage(transaction, { eventId, code: 'joined', actorId, now: TEST_NOW }),
      );
    }
    await postMessage(host, eventId, 'Yeni');
    expect((await fetchRoom(guest, eventId)).unreadCount).toBe(1);
  });
});

describe('marking as read', () => {
  it('leaves later messages unread and never moves back', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const { sequence } = await postMessage(host, eventId, 'Bir');
    await postMessage(host, eventId, 'İki');
    await guest.api.post(`/events/${eventId}/messages/read`).send({ sequence }).expect(204);
    await guest.api.post(`/events/${eventId}/messages/read`).send({ sequence: 0 }).expect(204);
    expect(await fetchRoom(guest, eventId)).toMatchObject({ unreadCount: 1, lastReadSequence: sequence });
  });

  it('does not cover future messages when the sequence is too high', async () => {
    const { eventId, host, guest } = await createRoom(server);
    await guest.api.post(`/events/${eventId}/messages/read`).send({ sequence: 999 }).expect(204);
    await postMessage(host, eventId, 'Yeni');
    expect((await fetchRoom(guest, eventId)).unreadCount).toBe(1);
  });

  it("tells the author and the reader's devices, and no other attendee", async () => {
    const { eventId, host, guest, otherGuest } = await createRoom(server);
    const { sequence } = await postMessage(host, eventId, 'Okudun mu?');
    const author = await connectMember(server, host);
    const reader = await connectMember(server, guest);
    const otherAttendee = await connectMember(server, otherGuest);
    reader.sendFrame({ type: 'read', eventId });

    const expectedFrame = { type: 'read', eventId, userId: guest.id, sequence };
    expect(await author.waitForFrame('read')).toEqual(expectedFrame);
    expect(await reader.waitForFrame('read')).toEqual(expectedFrame);
    await flushFrames(server, otherGuest, otherAttendee);
    expect(otherAttendee.listFrames('read')).toEqual([]);
  });

  it("shows in the author's room", async () => {
    const { eventId, host, guest } = await createRoom(server);
    const { sequence } = await postMessage(host, eventId, 'Okudun mu?');
    await guest.api.post(`/events/${eventId}/messages/read`).send({}).expect(204);
    expect((await fetchRoom(host, eventId)).othersReadSequence).toBe(sequence);
  });
});
