import type { Executor } from '../db/client.ts';
import type { ServerFrame } from './frames.ts';
import { publishSignal } from './signalRepository.ts';
import type { FrameDelivery, SocketSelector } from './signals.ts';

// Each function takes effect on every server process when the executor's transaction commits.

export function publishFrame(executor: Executor, userIds: string[], frame: ServerFrame): Promise<void> {
  return publishFrames(executor, [{ userIds, frame }]);
}

/** Publishes different frames to different users in one statement. */
export async function publishFrames(executor: Executor, deliveries: FrameDelivery[]): Promise<void> {
  if (deliveries.some(({ userIds }) => userIds.length > 0))
    await publishSignal(executor, { type: 'frames', deliveries });
}

/** For sign-out, suspension and deletion. A client that reconnects learns the reason from `auth`. */
export function closeSockets(executor: Executor, selector: SocketSelector): Promise<void> {
  return publishSignal(executor, { type: 'close', selector });
}

/** Makes the user's clients delete the room. Delivery itself follows the attendance row. */
export function revokeRoomAccess(executor: Executor, eventId: string, userId: string): Promise<void> {
  return publishFrame(executor, [userId], { type: 'room_revoked', eventId });
}

/** Makes the users' clients discard and refetch all their rooms, after a change of visibility. */
export function resetCachedRooms(executor: Executor, userIds: string[]): Promise<void> {
  return publishFrame(executor, userIds, { type: 'rooms_reset' });
}
