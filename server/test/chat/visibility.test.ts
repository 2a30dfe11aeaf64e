import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { attendances } from '../../src/db/schema/attendances.ts';
import { users } from '../../src/db/schema/users.ts';
import { changeMessage } from '../../src/modules/chat/messageRepository.ts';
import { anonymizeUserMessages } from '../../src/modules/chat/senderChanges.ts';
import type { ChatMessage } from '../../src/modules/chat/schemas.ts';
import { createBlock, type TestMember } from '../support/factories.ts';
import { connectMember, flushFrames } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createRoom, fetchChanges, fetchMessages, fetchRoom, fetchTexts, postMessage } from './support.ts';

const server = await startTestServer();

function setHidden(message: ChatMessage, isHidden: boolean) {
  return server.database.transaction((transaction) => changeMessage(transaction, message, { isHidden }));
}

describe.each(['left', 'removed'] as const)('an attendee whose state becomes %s', (state) => {
  async function endAttendance(eventId: string, member: TestMember) {
    await server.database
      .update(attendances)
      .set({ state })
      .where(and(eq(attendances.eventId, eventId), eq(attendances.userId, member.id)));
  }

  it('can neither receive nor send on a socket that is already open', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const client = await connectMember(server, guest);
    await endAttendance(eventId, guest);
    await postMessage(host, eventId, 'Gizli');
    await flushFrames(server, guest, client);
    expect(client.listTexts()).toEqual([]);
    expect(await client.requestReply({ type: 'send', eventId, text: 'Selam' })).toMatchObject({
      code: 'not_attending',
    });
  });

  it('is refused by every room route', async () => {
    const { eventId, guest } = await createRoom(server);
    await endAttendance(eventId, guest);
    const responses = [
      await guest.api.get(`/chats/${eventId}`),
      await guest.api.get(`/events/${eventId}/messages`),
      await guest.api.get(`/events/${eventId}/messages/changes?after=0`),
      await guest.api.post(`/events/${eventId}/messages`).send({ text: 'Selam' }),
      await guest.api.post(`/events/${eventId}/messages/read`).send({}),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual(responses.map(() => 'not_attending'));
  });
});

describe.each(['blocker', 'blocked'])('for the %s user, the other one', (role) => {
  async function createBlockedPair() {
    const { eventId, host, guest: viewer, otherGuest: author } = await createRoom(server);
    await (role === 'blocker' ? createBlock(server, viewer, author) : createBlock(server, author, viewer));
    return { eventId, host, viewer, author };
  }

  it('is absent from history, catch-up and live delivery', async () => {
    const { eventId, viewer, author } = await createBlockedPair();
    const client = await connectMember(server, viewer);
    await postMessage(author, eventId, 'Görünmez');
    await flushFrames(server, viewer, client);
    expect([...client.listFrames('message'), ...client.listFrames('message_removed')]).toEqual([]);
    expect(await fetchTexts(viewer, eventId)).toEqual([]);
    expect((await fetchChanges(viewer, eventId, 0)).items).toEqual([]);
  });

  it('is absent from the preview and the unread counts', async () => {
    const { eventId, host, viewer, author } = await createBlockedPair();
    await postMessage(host, eventId, 'Görünür');
    await postMessage(author, eventId, 'Görünmez');
    expect((await viewer.api.get('/chats')).body).toMatchObject({
      items: [{ unreadCount: 1, lastMessage: { text: 'Görünür' } }],
      totalUnreadCount: 1,
    });
  });

  it('produces no read mark', async () => {
    const { eventId, viewer, author } = await createBlockedPair();
    const client = await connectMember(server, viewer);
    await postMessage(viewer, eventId, 'Selam');
    await author.api.post(`/events/${eventId}/messages/read`).send({}).expect(204);
    await flushFrames(server, viewer, client);
    expect(client.listFrames('read')).toEqual([]);
    expect((await fetchRoom(viewer, eventId)).othersReadSequence).toBe(0);
  });
});

describe('changes of visibility', () => {
  it('changes the visibility key after a block, so that an offline client discards its cache', async () => {
    const { eventId, guest, otherGuest } = await createRoom(server);
    const { visibilityKey } = await fetchChanges(guest, eventId, 0);
    await createBlock(server, otherGuest, guest);
    expect((await fetchChanges(guest, eventId, 0)).visibilityKey).not.toBe(visibilityKey);
  });

  it("hides a suspended user's messages", async () => {
    const { eventId, host, guest } = await createRoom(server);
    await postMessage(guest, eventId, 'Reklam');
    await server.database.update(users).set({ status: 'suspended' }).where(eq(users.id, guest.id));
    expect(await fetchTexts(host, eventId)).toEqual([]);
  });

  it('replaces a hidden message with a removal, live and in a catch-up', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const message = await postMessage(guest, eventId, 'Reklam');
    const client = await connectMember(server, host);
    const { id, sequence, changeSequence } = await setHidden(message, true);
    const expectedRemoval = { kind: 'removed', id, eventId, sequence, changeSequence };
    expect((await client.waitForFrame('message_removed')).message).toEqual(expectedRemoval);
    expect((await fetchChanges(host, eventId, message.changeSequence)).items).toEqual([expectedRemoval]);
  });

  it('shows a hidden message to its author as hidden', async () => {
    const { eventId, guest } = await createRoom(server);
    await setHidden(await postMessage(guest, eventId, 'Reklam'), true);
    expect(await fetchMessages(guest, eventId)).toMatchObject([{ text: 'Reklam', hidden: true }]);
  });

  it('brings a restored message back in a catch-up', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const hiddenMessage = await setHidden(await postMessage(guest, eventId, 'Selam'), true);
    await setHidden(hiddenMessage, false);
    expect((await fetchChanges(host, eventId, hiddenMessage.changeSequence)).items).toMatchObject([
      { text: 'Selam' },
    ]);
  });

  it.each([
    [false, 'Selam'],
    [true, null],
  ])('anonymizes messages with shouldEraseText %s', async (shouldEraseText, expectedText) => {
    const { eventId, host, guest } = await createRoom(server);
    await postMessage(guest, eventId, 'Selam');
    const { changeSequence } = await postMessage(guest, eventId, 'Selam');
    const client = await connectMember(server, host);
    await server.database.transaction((transaction) =>
      anonymizeUserMessages(transaction, guest.id, { shouldEraseText }),
    );

    await client.waitForFrame('rooms_reset');
    const expectedMessage = { senderId: null, senderName: null, text: expectedText };
    expect((await fetchChanges(host, eventId, changeSequence)).items).toMatchObject([
      expectedMessage,
      expectedMessage,
    ]);
  });
});
