import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { selectLastSequence } from './messageRepository.ts';

/** Returns the ids of the attendees of the rooms whose messages changed. */
export async function detachUserMessages(
  transaction: Transaction,
  userId: string,
  { shouldEraseText }: { shouldEraseText: boolean },
): Promise<string[]> {
  const authoredRooms = transaction
    .select({ eventId: messages.eventId })
    .from(messages)
    .where(eq(messages.senderId, userId));
  const lockedRooms = await transaction
    .select({ id: events.id })
    .from(events)
    .where(inArray(events.id, authoredRooms))
    .orderBy(events.id)
    .for('no key update');

  await transaction.execute(sql`
    update ${messages}
    set sender_id = null, client_message_id = null, change_sequence = numbered.change_sequence
      ${shouldEraseText ? sql`, text = null` : sql``}
    from (
      select authored.id, ${selectLastSequence(sql`authored.event_id`)}
        + row_number() over (partition by authored.event_id order by authored.sequence) as change_sequence
      from ${messages} authored where authored.sender_id = ${userId}
    ) numbered
    where ${messages.id} = numbered.id`);

  const eventIds = lockedRooms.map(({ id }) => id);
  const readers = await transaction
    .selectDistinct({ id: attendances.userId })
    .from(attendances)
    .where(and(inArray(attendances.eventId, eventIds), eq(attendances.state, 'going')));
  return readers.map(({ id }) => id);
}
