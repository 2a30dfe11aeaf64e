import type { Executor } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { selectAccessibleRoom, type RoomMember } from './accessRepository.ts';

export interface RoomAccess {
  isHost: boolean;
  isCancelled: boolean;
}

/** The same refusal serves an unknown event, so that it reveals nothing about hidden ones. */
export function createAccessError({ eventId }: RoomMember): ProblemError {
  return new ProblemError('not_attending', `attendance state for event (${eventId}) must be "going"`);
}

export async function requireRoomAccess(executor: Executor, member: RoomMember): Promise<RoomAccess> {
  const [event] = await selectAccessibleRoom(executor, member);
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
