import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { messages } from '../../db/schema/messages.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { publishFrame } from '../../realtime/publish.ts';
import { isRoomItem, isRoomNotification } from './roomItems.ts';

const latestRoomSequence = sql`(select max(${messages.sequence}) from ${messages} where ${messages.eventId} = ${notifications.eventId})`;

/**
 * Marks the user's notifications that match `filter` as read and tells the user's devices.
 * Room notifications are read up to `sequence`, which defaults to the room's latest message.
 */
export async function markRead(
  executor: Executor,
  userId: string,
  filter: SQL | undefined,
  sequence?: number,
): Promise<void> {
  const readSequence = sql`least(${sequence ?? null}::int, ${latestRoomSequence})`;
  const hasNewlyReadItem = sql`exists (select from ${messages} where ${isRoomItem}
    and ${messages.sequence} between ${notifications.readSequence} + 1 and ${readSequence})`;
  const { rowCount } = await executor
    .update(notifications)
    .set({
      isRead: true,
      readSequence: sql`case when ${isRoomNotification} then ${readSequence} end`,
      // A read row keeps describing the items that were read last.
      firstSequence: sql`case when ${hasNewlyReadItem} then ${notifications.readSequence} + 1 else ${notifications.firstSequence} end`,
    })
    .where(
      and(
        eq(notifications.userId, userId),
        filter,
        sql`case when ${isRoomNotification} then ${notifications.readSequence} < ${readSequence} else not ${notifications.isRead} end`,
      ),
    );
  if (rowCount) await publishFrame(executor, [userId], { type: 'notifications_changed', cause: 'read' });
}
