import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { messages } from '../../src/db/schema/messages.ts';
import { appendSystemMessage } from '../../src/modules/chat/systemMessages.ts';
import { createMember } from '../support/factories.ts';
import { connectMember, flushFrames } from '../support/sockets.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createRoom, fetchMessages, fetchTexts, postMessage } from './support.ts';

const server = await startTestServer();

describe('sending', () => {
  it('delivers a committed message to the other attendees', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const [sender, receiver] = await Promise.all([connectMember(server, host), connectMember(server, guest)]);
    sender.sendFrame({ type: 'send', eventId, text: 'Günaydın' });

    const { message } = await receiver.waitForFrame('message');
    expect(message).toMatchObject({ text: 'Günaydın', senderId: host.id, senderName: 'Deniz' });
    expect(await fetchMessages(guest, eventId)).toEqual([message]);
  });

  it('delivers a message sent over HTTP', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const receiver = await connectMember(server, guest);
    const message = await postMessage(host, eventId, 'Yoldayım');
    expect(await receiver.waitForFrame('message')).toEqual({ type: 'message', message });
  });

  it('stores one row when the socket drops before the acknowledgement and the send is repeated', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const frame = { type: 'send', eventId, text: 'Geliyorum' };
    const clientMessageId = randomUUID();
    const receiver = await connectMember(server, guest);
    const firstSocket = await connectMember(server, host);
    firstSocket.socket.pause();
    firstSocket.sendFrame({ ...frame, clientMessageId });
    const { message } = await receiver.waitForFrame('message');
    firstSocket.socket.terminate();

    const secondSocket = await connectMember(server, host);
    expect(await secondSocket.requestReply(frame, clientMessageId)).toMatchObject({ type: 'ack', message });
    await flushFrames(server, guest, receiver);
    expect(receiver.listTexts()).toEqual(['Geliyorum']);
    expect(await fetchTexts(guest, eventId)).toEqual(['Geliyorum']);
  });

  it('stores two rows for the same text typed twice', async () => {
    const { eventId, host } = await createRoom(server);
    const sender = await connectMember(server, host);
    await sender.requestMessage({ type: 'send', eventId, text: 'Tamam' });
    await sender.requestMessage({ type: 'send', eventId, text: 'Tamam' });
    expect(await fetchTexts(host, eventId)).toEqual(['Tamam', 'Tamam']);
  });

  it('refuses a clientMessageId that is reused for different text', async () => {
    const { eventId, host } = await createRoom(server);
    const sender = await connectMember(server, host);
    const clientMessageId = randomUUID();
    await sender.requestReply({ type: 'send', eventId, text: 'Bir' }, clientMessageId);
    const reply = await sender.requestReply({ type: 'send', eventId, text: 'İki' }, clientMessageId);
    expect(reply).toMatchObject({ type: 'error', code: 'conflict' });
  });

  it('delivers concurrent messages in the order of the history', async () => {
    const { eventId, host, guest, otherGuest } = await createRoom(server);
    const receiver = await connectMember(server, otherGuest);
    await Promise.all(
      Array.from({ length: 20 }, (_, index) => postMessage(index % 2 ? host : guest, eventId, `${index}`)),
    );
    await receiver.waitForFrame('message', 20);
    expect(receiver.listTexts()).toEqual(await fetchTexts(otherGuest, eventId));
  });

  it.each([
    ['1,000 emoji', '🎭'.repeat(1000), 'ack'],
    ['1,001 characters', 'a'.repeat(1001), 'error'],
    ['only whitespace', ' \n ', 'error'],
    ['a NUL character', 'a\0b', 'error'],
  ])('answers text of %s', async (_description, text, expectedType) => {
    const { eventId, host } = await createRoom(server);
    const sender = await connectMember(server, host);
    expect((await sender.requestReply({ type: 'send', eventId, text })).type).toBe(expectedType);
  });

  it('refuses a member who is not attending', async () => {
    const { eventId } = await createRoom(server);
    const sender = await connectMember(server, await createMember(server));
    expect(await sender.requestReply({ type: 'send', eventId, text: 'Selam' })).toMatchObject({
      code: 'not_attending',
    });
    expect(await server.database.$count(messages)).toBe(0);
  });

  it('keeps a cancelled room readable but closed to new messages', async () => {
    const { eventId, host, guest } = await createRoom(server);
    await postMessage(host, eventId, 'Yağmur var');
    await server.database.update(events).set({ status: 'cancelled' }).where(eq(events.id, eventId));
    const { body } = await guest.api.post(`/events/${eventId}/messages`).send({ text: 'Tüh' }).expect(409);
    expect(body.code).toBe('event_cancelled');
    expect(await fetchTexts(guest, eventId)).toEqual(['Yağmur var']);
  });
});

describe('appendSystemMessage', () => {
  async function appendJoinedLine() {
    const { eventId, host, guest } = await createRoom(server);
    const receiver = await connectMember(server, host);
    await server.database.transaction((transaction) =>
      appendSystemMessage(transaction, { eventId, code: 'joined', actorId: guest.id, now: TEST_NOW }),
    );
    return { eventId, guest, receiver };
  }

  it('delivers a line with a code and its actor', async () => {
    const { receiver } = await appendJoinedLine();
    expect(await receiver.waitForFrame('message')).toMatchObject({
      message: { kind: 'system', systemCode: 'joined', senderName: 'Ece', text: null },
    });
  });

  it('delivers a join frame for a joined line', async () => {
    const { eventId, guest, receiver } = await appendJoinedLine();
    expect(await receiver.waitForFrame('join')).toEqual({ type: 'join', eventId, userId: guest.id });
  });

  it('delivers nothing when its transaction rolls back', async () => {
    const { eventId, host } = await createRoom(server);
    const receiver = await connectMember(server, host);
    const attempt = server.database.transaction(async (transaction) => {
      await appendSystemMessage(transaction, { eventId, code: 'cancelled', actorId: host.id, now: TEST_NOW });
      transaction.rollback();
    });
    await expect(attempt).rejects.toThrow('Rollback');
    await flushFrames(server, host, receiver);
    expect(receiver.listFrames('message')).toEqual([]);
  });
});
