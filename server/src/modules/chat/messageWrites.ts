import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { publishSignal } from '../../realtime/signals.ts';
import { mapMessage, messageColumns } from './messageRow.ts';
import type { ChatMessage } from './schemas.ts';

export type NewMessage = Omit<typeof messages.$inferInsert, 'sequence' | 'changeSequence'>;
type MessageUpdate = Partial<Pick<NewMessage, 'isConfirmed' | 'isHidden'>>;

/** Serialises the room's writes with each other and with joining, leaving and cancelling. */
export async function lockRoom(transaction: Transaction, eventId: string): Promise<void> {
  await transaction.select({ id: events.id }).from(events).where(eq(events.id, eventId)).for('no key update');
}

/** The current value of the room's counter. */
export function selectLastSequence(event: string | SQLWrapper): SQL<number> {
  return sql`(select coalesce(max(latest.change_sequence), 0) from ${messages} latest where latest.event_id = ${event})`;
}

/** Stores a message and delivers it on commit. The transaction must hold `lockRoom`. */
export async function appendMessage(transaction: Transaction, values: NewMessage): Promise<ChatMessage> {
  const sequence = sql`${selectLastSequence(values.eventId)} + 1`;
  const [row] = await transaction
    .insert(messages)
    .values({ ...values, sequence, changeSequence: sequence })
    .returning(messageColumns);
  await publishSignal(transaction, { type: 'message', messageId: row!.id });
  return mapMessage(row!);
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
    .returning(messageColumns);
  if (!row) throw new Error(`message (${id}) does not exist`);
  await publishSignal(transaction, { type: 'message', messageId: id });
  return mapMessage(row);
}
