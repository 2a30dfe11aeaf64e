import type { ChatMessage, ChatRoom, MessageChanges } from '../../src/modules/chat/schemas.ts';
import { createMeetup, createMember, type TestMember } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

/** A meetup hosted by Deniz, with Ece and Mert going. */
export async function createRoom(server: TestServer) {
  const host = await createMember(server, { displayName: 'Deniz' });
  const guest = await createMember(server, { displayName: 'Ece' });
  const otherGuest = await createMember(server, { displayName: 'Mert' });
  const { id: eventId } = await createMeetup(server, host, [guest, otherGuest]);
  return { eventId, host, guest, otherGuest };
}

export async function postMessage(sender: TestMember, eventId: string, text: string): Promise<ChatMessage> {
  return (await sender.api.post(`/events/${eventId}/messages`).send({ text }).expect(201)).body;
}

/** Oldest first. */
export async function fetchMessages(reader: TestMember, eventId: string): Promise<ChatMessage[]> {
  return (await reader.api.get(`/events/${eventId}/messages?limit=100`).expect(200)).body.items.reverse();
}

export async function fetchTexts(reader: TestMember, eventId: string) {
  return (await fetchMessages(reader, eventId)).map(({ text }) => text);
}

export async function fetchChanges(
  reader: TestMember,
  eventId: string,
  after: number,
): Promise<MessageChanges> {
  return (await reader.api.get(`/events/${eventId}/messages/changes?after=${after}`).expect(200)).body;
}

export async function fetchRoom(reader: TestMember, eventId: string): Promise<ChatRoom> {
  return (await reader.api.get(`/chats/${eventId}`).expect(200)).body;
}
