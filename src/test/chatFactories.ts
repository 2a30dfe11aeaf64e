import type { ChatMessage, ChatRoom, MessagePage } from '../api/generated';
import { createEventCard } from './eventFactories';

/** A text from Ece, one second after the previous sequence. */
export function createMessage(sequence: number, values: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${sequence}`,
    eventId: 'event-1',
    sequence,
    changeSequence: sequence,
    kind: 'text',
    clientMessageId: null,
    senderId: 'ece',
    senderName: 'Ece',
    senderAvatarUrl: null,
    text: `Text ${sequence}`,
    systemCode: null,
    lat: null,
    lng: null,
    confirmed: false,
    hidden: false,
    hiddenBy: null,
    createdAt: new Date(Date.UTC(2027, 0, 10, 9, 0, sequence)).toISOString(),
    ...values,
  };
}

/** `messages` are oldest first. */
export function createMessagePage(messages: ChatMessage[], values: Partial<MessagePage> = {}): MessagePage {
  const changeSequence = messages.at(-1)?.changeSequence ?? 0;
  return { items: [...messages].reverse(), nextCursor: null, changeSequence, visibilityKey: '', ...values };
}

export function createChatRoom(values: Partial<ChatRoom> = {}): ChatRoom {
  return {
    event: createEventCard({ source: 'user', category: 'walk', attendeeCount: 3, capacity: 12 }),
    isHost: false,
    meetingPoint: null,
    unreadCount: 0,
    lastReadSequence: 0,
    othersReadSequence: 0,
    ...values,
  };
}
