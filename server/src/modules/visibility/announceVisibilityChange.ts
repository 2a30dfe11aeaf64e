import type { Executor } from '../../db/client.ts';
import { publishFrames, resetCachedRooms } from '../../realtime/publish.ts';

/** Makes the users' phones reload their chats, notifications and reminders. It creates no notification. */
export async function announceVisibilityChange(executor: Executor, userIds: string[]): Promise<void> {
  await resetCachedRooms(executor, userIds);
  await publishFrames(executor, [
    // `event_changed` reloads the reminders, and `read` withdraws the pushes that are no longer listed.
    { userIds, frame: { type: 'notifications_changed', cause: 'event_changed' } },
    { userIds, frame: { type: 'notifications_changed', cause: 'read' } },
  ]);
}
