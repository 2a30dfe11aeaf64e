import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { canAccessRoom } from './messageVisibility.ts';

export interface RoomMember {
  eventId: string;
  userId: string;
}

/** Serialises the room's writes with each other and with joining, leaving and cancelling. */
export async function lockRoom(transaction: Transaction, eventId: string): Promise<void> {
  await transaction.select({ id: events.id }).from(events).where(eq(events.id, eventId)).for('no key update');
}

/** Undefined without room access. */
export async function selectAccessibleRoom(
  executor: Executor,
  { eventId, userId }: RoomMember,
): Promise<Pick<typeof events.$inferSelect, 'hostId' | 'status'> | undefined> {
  const [event] = await executor
    .select({ hostId: events.hostId, status: events.status })
    .from(events)
    .where(and(eq(events.id, eventId), canAccessRoom(userId)))
    .prepare('select_room_access')
    .execute();
  return event;
}
