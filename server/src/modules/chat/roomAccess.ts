import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { ProblemError } from '../../http/problem.ts';
import { canAccessRoom } from './messageVisibility.ts';

export interface RoomMember {
  eventId: string;
  userId: string;
}

export interface RoomAccess {
  isHost: boolean;
  isCancelled: boolean;
}

/** The same refusal serves an unknown event, so that it reveals nothing about hidden ones. */
export function createAccessError({ eventId }: RoomMember): ProblemError {
  return new ProblemError('not_attending', `attendance state for event (${eventId}) must be "going"`);
}

export async function requireRoomAccess(executor: Executor, member: RoomMember): Promise<RoomAccess> {
  const [event] = await executor
    .select({ hostId: events.hostId, status: events.status })
    .from(events)
    .where(and(eq(events.id, member.eventId), canAccessRoom(member.userId)))
    .prepare('select_room_access')
    .execute();
  if (!event) throw createAccessError(member);
  return { isHost: event.hostId === member.userId, isCancelled: event.status === 'cancelled' };
}

export function createCancellationError(): ProblemError {
  return new ProblemError('event_cancelled', 'a cancelled event accepts no new messages');
}

export function assertRoomOpen({ isCancelled }: RoomAccess): void {
  if (isCancelled) throw createCancellationError();
}

export function assertHost({ isHost }: RoomAccess): void {
  if (!isHost) throw new ProblemError('forbidden', 'only the host can confirm a meeting point');
}
