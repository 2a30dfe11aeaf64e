import { randomUUID } from 'node:crypto';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { createSignalExpression } from '../../realtime/signals.ts';
import { mapMessage, messageColumns } from './messageRow.ts';
import type { ChatMessage } from './schemas.ts';

export type NewMessage = Omit<typeof messages.$inferInsert, 'id' | 'sequence' | 'changeSequence'>;
type MessageUpdate = Partial<Pick<NewMessage, 'isConfirmed' | 'isHidden'>>;

/** Serialises the room's writes with each other and with joining, leaving and cancelling. */
export async function lockRoom(transaction: Transaction, eventId: string): Promise<void> {
  await transaction.select({ id: events.id }).from(events).where(eq(events.id, eventId)).for('no key update');
}

/** The current value of the room's counter. */
export function selectLastSequence(event: string | SQLWrapper): SQL<number> {
  return sql`(select coalesce(max(latest.change_sequence), 0) from ${messages} latest where latest.event_id = ${event})`;
}

/** A RETURNING selection that also delivers the written message on commit, which saves a round trip. */
function createPublishingColumns(messageId: string): typeof messageColumns & { signal: SQL } {
  return { ...messageColumns, signal: createSignalExpression({ type: 'message', messageId }) };
}

/**
 * Stores a message and delivers it on commit. The transaction must hold `lockRoom`.
 * Returns undefined, and stores nothing, when the sender has already used `clientMessageId`.
 */
export async function appendMessage(
  transaction: Transaction,
  values: NewMessage,
): Promise<ChatMessage | undefined> {
  const id = randomUUID();
  const sequence = sql`${selectLastSequence(values.eventId)} + 1`;
  const [row] = await transaction
    .insert(messages)
    .values({ ...values, id, sequence, changeSequence: sequence })
    .onConflictDoNothing({ target: [messages.senderId, messages.clientMessageId] })
    .returning(createPublishingColumns(id));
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
    .returning(createPublishingColumns(id));
  if (!row) throw new Error(`message (${id}) does not exist`);
  return mapMessage(row);
}
