import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/db/schema/users.ts';
import { connectMember } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createRoom, fetchChanges, fetchRoom, postMessage } from './support.ts';

const server = await startTestServer();

/** The guest has written one message, and the host is up to date. */
async function createConversation() {
  const { eventId, host, guest } = await createRoom(server);
  const message = await postMessage(guest, eventId, 'Selam');
  const fetchMessageChange = async () =>
    (await fetchChanges(host, eventId, message.changeSequence)).items.find(({ id }) => id === message.id);
  return { eventId, host, guest, message, fetchMessageChange };
}

describe('a profile edit', () => {
  it('puts the new name on earlier messages in a catch-up', async () => {
    const { guest, fetchMessageChange } = await createConversation();
    await guest.api.patch('/me').send({ displayName: 'Ece Nur' }).expect(200);
    expect(await fetchMessageChange()).toMatchObject({ text: 'Selam', senderName: 'Ece Nur' });
  });

  it('takes a removed avatar off earlier messages in a catch-up', async () => {
    const { guest, fetchMessageChange } = await createConversation();
    await server.database.update(users).set({ avatarUrl: '/images/old' }).where(eq(users.id, guest.id));
    await guest.api.patch('/me').send({ avatarImageId: null }).expect(200);
    expect(await fetchMessageChange()).toMatchObject({ senderAvatarUrl: null });
  });

  it('makes connected attendees catch up', async () => {
    const { host, guest } = await createConversation();
    const client = await connectMember(server, host);
    await guest.api.patch('/me').send({ displayName: 'Ece Nur' }).expect(200);
    expect(await client.waitForFrame('resync')).toEqual({ type: 'resync' });
  });

  it('does not make read messages unread', async () => {
    const { eventId, host, guest } = await createConversation();
    await host.api.post(`/events/${eventId}/messages/read`).send({}).expect(204);
    await guest.api.patch('/me').send({ displayName: 'Ece Nur' }).expect(200);
    expect((await fetchRoom(host, eventId)).unreadCount).toBe(0);
  });

  it('changes no message when the name and the avatar stay', async () => {
    const { guest, message, fetchMessageChange } = await createConversation();
    const changes = { displayName: message.senderName, avatarImageId: null, language: 'de' };
    await guest.api.patch('/me').send(changes).expect(200);
    expect(await fetchMessageChange()).toBeUndefined();
  });
});
