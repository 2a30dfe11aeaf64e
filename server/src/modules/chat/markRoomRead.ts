import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { messages, readPositions } from '../../db/schema/messages.ts';
import { publishFrame } from '../../realtime/publish.ts';
import { markRoomNotificationsRead } from '../notifications/notify.ts';
import { isAuthorVisible } from '../visibility/visibility.ts';
import { canAccessRoom } from './messageVisibility.ts';
import { selectLastSequence } from './messageWrites.ts';
import { requireRoomAccess, type RoomMember } from './roomAccess.ts';

/** Moves the read position forward to `sequence`, or to the latest message. It never moves back. */
export function markRoomRead({ database }: AppContext, member: RoomMember, sequence?: number): Promise<void> {
  const { eventId, userId } = member;
  return database.transaction(async (transaction) => {
    await requireRoomAccess(transaction, member);
    const { previous, current } = await advanceReadPosition(transaction, member, sequence);
    await markRoomNotificationsRead(transaction, { eventId, userId, sequence: current });
    if (current === previous) return;
    const authorIds = await selectAuthorIds(transaction, member, previous, current);
    await publishFrame(transaction, [userId, ...authorIds], {
      type: 'read',
      eventId,
      userId,
      sequence: current,
    });
  });
}

async function advanceReadPosition(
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

/** Only the authors of the newly read messages have a read mark to update. */
async function selectAuthorIds(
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
