import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { messages } from '../../db/schema/messages.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { isRoomItem, isRoomNotification } from './roomItems.ts';

const latestRoomSequence = sql`(select max(${messages.sequence}) from ${messages} where ${messages.eventId} = ${notifications.eventId})`;

/** Without `groupKey`, all of the user's notifications. */
export type ReadScope = { groupKey?: string } | { eventId: string; sequence: number };

function isInScope(scope: ReadScope): SQL | undefined {
  if ('eventId' in scope) return and(eq(notifications.eventId, scope.eventId), isRoomNotification);
  return scope.groupKey === undefined ? undefined : eq(notifications.groupKey, scope.groupKey);
}

/**
 * Room notifications are read up to `scope.sequence`, or to the room's latest message.
 * Returns false when no notification changed.
 */
export async function updateReadState(
  executor: Executor,
  userId: string,
  scope: ReadScope,
): Promise<boolean> {
  const readSequence = sql`least(${'sequence' in scope ? scope.sequence : null}::int, ${latestRoomSequence})`;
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
        isInScope(scope),
        sql`case when ${isRoomNotification} then ${notifications.readSequence} < ${readSequence} else not ${notifications.isRead} end`,
      ),
    );
  return Boolean(rowCount);
}
