import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { selectLastSequence } from './messageRepository.ts';

/** Applies `assignments` to all of a user's messages and marks them changed. Returns their rooms' attendee ids. */
export async function changeUserMessages(
  transaction: Transaction,
  userId: string,
  assignments: SQL[] = [],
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
  const eventIds = lockedRooms.map(({ id }) => id);

  await transaction.execute(sql`
    update ${messages}
    set ${sql.join([sql`change_sequence = numbered.change_sequence`, ...assignments], sql`, `)}
    from (
      select authored.id, ${selectLastSequence(sql`authored.event_id`)}
        + row_number() over (partition by authored.event_id order by authored.sequence) as change_sequence
      from ${messages} authored
      where authored.sender_id = ${userId} and ${inArray(sql`authored.event_id`, eventIds)}
    ) numbered
    where ${messages.id} = numbered.id`);

  const readers = await transaction
    .selectDistinct({ id: attendances.userId })
    .from(attendances)
    .where(and(inArray(attendances.eventId, eventIds), eq(attendances.state, 'going')));
  return readers.map(({ id }) => id);
}

/** Removes the sender from all of a user's messages. Returns their rooms' attendee ids. */
export function detachUserMessages(
  transaction: Transaction,
  userId: string,
  { shouldEraseText }: { shouldEraseText: boolean },
): Promise<string[]> {
  const assignments = [sql`sender_id = null`, sql`client_message_id = null`];
  if (shouldEraseText) assignments.push(sql`text = null`);
  return changeUserMessages(transaction, userId, assignments);
}
