import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { prepareStatement } from '../../db/prepareQuery.ts';
import { events } from '../../db/schema/events.ts';
import { messages, readPositions } from '../../db/schema/messages.ts';
import { isAuthorVisible } from '../visibility/visibility.ts';
import { canAccessRoom } from './messageVisibility.ts';
import { selectLastSequence } from './messageRepository.ts';
import type { RoomMember } from './accessRepository.ts';

export async function advanceReadPosition(
  transaction: Transaction,
  { eventId, userId }: RoomMember,
  sequence: number | undefined,
): Promise<{ previous: number; current: number }> {
  // least() ignores null, which leaves the room's last sequence.
  const target = sql`least(${sequence ?? null}::integer, ${selectLastSequence(eventId)})`;
  const [position] = await transaction
    .insert(readPositions)
    .values({ eventId, userId, lastReadSequence: target })
    .onConflictDoUpdate({
      target: [readPositions.eventId, readPositions.userId],
      set: {
        lastReadSequence: sql`greatest(${readPositions.lastReadSequence}, excluded.last_read_sequence)`,
      },
    })
    .returning({
      current: readPositions.lastReadSequence,
      // A subquery in RETURNING sees the row as it was before the statement.
      previous: sql<number>`coalesce((select stored.last_read_sequence from ${readPositions} stored
        where stored.event_id = ${eventId} and stored.user_id = ${userId}), 0)`,
    });
  return position!;
}

export const saveJoinedSequence = prepareStatement<RoomMember & { sequence: number }>(
  ({ eventId, userId, sequence }) => sql`
    insert into ${readPositions} (event_id, user_id, joined_sequence) values (${eventId}, ${userId}, ${sequence})
    on conflict (event_id, user_id) do update set joined_sequence = excluded.joined_sequence`,
);

/** Only the authors of the newly read messages have a read mark to update. */
export async function selectAuthorIds(
  transaction: Transaction,
  { eventId, userId }: RoomMember,
  afterSequence: number,
  untilSequence: number,
): Promise<string[]> {
  const authors = await transaction
    .selectDistinct({ id: sql<string>`${messages.senderId}` })
    .from(messages)
    .innerJoin(events, eq(events.id, messages.eventId))
    .where(
      and(
        eq(messages.eventId, eventId),
        gt(messages.sequence, afterSequence),
        lte(messages.sequence, untilSequence),
        ne(messages.kind, 'system'),
        ne(messages.senderId, userId),
        isAuthorVisible(messages.senderId, userId),
        canAccessRoom(messages.senderId),
      ),
    );
  return authors.map(({ id }) => id);
}
