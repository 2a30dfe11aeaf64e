import { randomUUID } from 'node:crypto';
import { and, eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { listColumns, prepareStatement } from '../../db/prepareQuery.ts';
import { messages } from '../../db/schema/messages.ts';
import { createSignalExpression } from '../../realtime/signalRepository.ts';
import { encodeSignal } from '../../realtime/signals.ts';
import { lockRoom, type RoomMember } from './accessRepository.ts';
import { mapMessage, messageColumns, type MessageRow } from './messageRow.ts';
import { isMessageVisible } from './messageVisibility.ts';
import type { ChatMessage } from './schemas.ts';

type MessageValues = typeof messages.$inferInsert;
export type NewMessage = Pick<
  MessageValues,
  'eventId' | 'senderId' | 'clientMessageId' | 'kind' | 'text' | 'systemCode' | 'lat' | 'lng' | 'createdAt'
>;
type MessageUpdate = Pick<MessageValues, 'isConfirmed' | 'isHidden'>;

/** The current value of the room's counter. */
export function selectLastSequence(event: string | SQLWrapper): SQL<number> {
  return sql`(select coalesce(max(latest.change_sequence), 0) from ${messages} latest where latest.event_id = ${event})`;
}

/** A RETURNING selection that also delivers the written message on commit, which saves a round trip. */
function createPublishingColumns(
  signalPayloads: string[] | Placeholder,
): typeof messageColumns & { signal: SQL } {
  return { ...messageColumns, signal: createSignalExpression(signalPayloads) };
}

const insertMessage = prepareStatement<NewMessage & { id: string; signalPayloads: string[] }, MessageRow>(
  ({ id, eventId, kind, createdAt, signalPayloads, ...optionalValues }) => {
    const {
      senderId = null,
      clientMessageId = null,
      text = null,
      systemCode = null,
      lat = null,
      lng = null,
    } = optionalValues;
    const sequence = sql`${selectLastSequence(eventId)} + 1`;
    return sql`
      insert into ${messages} (id, event_id, sequence, change_sequence, sender_id, client_message_id,
        kind, text, system_code, lat, lng, created_at)
      values (${id}, ${eventId}, ${sequence}, ${sequence}, ${senderId}, ${clientMessageId},
        ${kind}, ${text}, ${systemCode}, ${lat}, ${lng}, ${createdAt})
      on conflict (sender_id, client_message_id) do nothing
      returning ${listColumns(createPublishingColumns(signalPayloads))}`;
  },
);

/**
 * Stores a message and delivers it on commit. The transaction must hold `lockRoom`.
 * Returns undefined, and stores nothing, when the sender has already used `clientMessageId`.
 */
export async function appendMessage(
  transaction: Transaction,
  values: NewMessage,
): Promise<ChatMessage | undefined> {
  const id = randomUUID();
  const signalPayloads = encodeSignal({ type: 'message', messageId: id });
  const [row] = await insertMessage(transaction, { ...values, id, signalPayloads });
  return row && mapMessage(row);
}

/** Applies `update` and marks the message changed, so that open sockets and later catch-ups receive it. */
export async function changeMessage(
  transaction: Transaction,
  { id, eventId }: { id: string; eventId: string },
  update: MessageUpdate = {},
): Promise<ChatMessage> {
  await lockRoom(transaction, eventId);
  const [row] = await transaction
    .update(messages)
    .set({ ...update, changeSequence: sql`${selectLastSequence(eventId)} + 1` })
    .where(eq(messages.id, id))
    .returning(createPublishingColumns(encodeSignal({ type: 'message', messageId: id })));
  if (!row) throw new Error(`message (${id}) does not exist`);
  return mapMessage(row);
}

async function findMessage(transaction: Transaction, ...conditions: SQL[]): Promise<ChatMessage | undefined> {
  const [row] = await transaction
    .select(messageColumns)
    .from(messages)
    .where(and(...conditions));
  return row && mapMessage(row);
}

export function findSentMessage(
  transaction: Transaction,
  senderId: string,
  clientMessageId: string,
): Promise<ChatMessage | undefined> {
  return findMessage(
    transaction,
    eq(messages.senderId, senderId),
    eq(messages.clientMessageId, clientMessageId),
  );
}

/** Undefined for a point that is hidden, even when `userId` is its author. */
export function findMeetingPoint(
  transaction: Transaction,
  { eventId, userId }: RoomMember,
  messageId: string,
): Promise<ChatMessage | undefined> {
  return findMessage(
    transaction,
    eq(messages.id, messageId),
    eq(messages.eventId, eventId),
    eq(messages.kind, 'meeting_point'),
    eq(messages.isHidden, false),
    isMessageVisible(userId),
  );
}

export function findConfirmedPoint(
  transaction: Transaction,
  eventId: string,
): Promise<ChatMessage | undefined> {
  return findMessage(transaction, eq(messages.eventId, eventId), eq(messages.isConfirmed, true));
}
