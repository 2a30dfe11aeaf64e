import type { Executor } from '../../db/client.ts';
import { publishFrame, resetCachedRooms } from '../../realtime/publish.ts';

/** Makes the users' phones reload their chats, pushes, notifications and reminders. It creates no notification. */
export async function announceVisibilityChange(executor: Executor, userIds: string[]): Promise<void> {
  await resetCachedRooms(executor, userIds);
  await publishFrame(executor, userIds, { type: 'notifications_changed', cause: 'event_changed' });
}
