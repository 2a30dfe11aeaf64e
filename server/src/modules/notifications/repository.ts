import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from '../../db/client.ts';
import { prepareNestedQuery } from '../../db/prepareNestedQuery.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { artists } from '../../db/schema/artists.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { notifications, type NotificationType } from '../../db/schema/notifications.ts';
import { sessions, users } from '../../db/schema/users.ts';
import { canAccessRoom } from '../chat/messageVisibility.ts';
import { isBlockedBetween, isEventAccessible } from '../visibility/visibility.ts';
import { isPushAllowed } from './pushRules.ts';
import { isRoomNotification, roomActivity } from './roomItems.ts';

const isAccessible = isEventAccessible(notifications.userId);

/** A meetup's end is reported even when the meetup is hidden, but never across a block. */
const isVisible = sql`case
  when ${isRoomNotification} then activity.item_count > 0 and ${canAccessRoom(notifications.userId)}
  when ${notifications.change} in ('cancelled', 'unavailable') then not ${isBlockedBetween(events.hostId, notifications.userId)}
  else ${isAccessible} end`;

export const isRead = sql<boolean>`(case when ${isRoomNotification} then activity.unread_item_count = 0 else ${notifications.isRead} end)`;
const occurredAt = sql<Date>`coalesce(activity.latest_at, ${notifications.createdAt})`;
/** Grows whenever a cause collapses into the row. */
export const revision = sql<number>`coalesce(activity.latest_sequence, cardinality(${notifications.tourEventIds}), 1)`;

const notificationColumns = {
  id: notifications.id,
  userId: notifications.userId,
  type: notifications.type,
  groupKey: notifications.groupKey,
  change: notifications.change,
  priceKurus: notifications.priceKurus,
  previousPriceKurus: notifications.previousPriceKurus,
  isRead,
  revision,
  occurredAt,
  count: sql<number>`case ${notifications.type}
    when 'message' then coalesce(nullif(activity.unread_item_count, 0), activity.item_count)
    when 'join' then coalesce(nullif(activity.unread_sender_count, 0), activity.sender_count)
    else coalesce(cardinality(${notifications.tourEventIds}), 1) end`,
  latestMessageIds: sql<string[]>`coalesce(activity.latest_ids, '{}')`,
  isEventAccessible: sql<boolean>`${isAccessible}`,
  recipientLanguage: users.language,
  isPushAllowed: isPushAllowed(sql.placeholder('now')),
  artist: sql<{ id: string; name: string } | null>`(select json_build_object('id', id, 'name', name)
    from ${artists} where ${artists.id} = ${notifications.artistId})`,
  event: {
    id: events.id,
    source: events.source,
    status: events.status,
    category: events.category,
    title: events.title,
    imageUrls: events.imageUrls,
    venueName: events.venueName,
    cityId: events.cityId,
    startsAt: events.startsAt,
    attendeeCount: events.attendeeCount,
    capacity: events.capacity,
  },
};

export type NotificationRow = SelectResultFields<typeof notificationColumns>;

const notificationTables = sql`${notifications} join ${events} on ${events.id} = ${notifications.eventId} cross join ${roomActivity}`;

/** Without `rowCount`, the query has no limit. */
type QueryValues<FilterValues> = FilterValues & { now: Date; rowCount?: number };

/** A query of the visible notifications that match the filter, newest first. */
export function prepareNotificationQuery<FilterValues>(
  buildFilter: (values: Bindable<QueryValues<FilterValues>>) => SQL | undefined,
): (executor: Executor, values: QueryValues<FilterValues>) => Promise<NotificationRow[]> {
  return prepareNestedQuery<typeof notificationColumns, QueryValues<FilterValues>>(
    notificationColumns,
    (values) => sql`from ${notificationTables} join ${users} on ${users.id} = ${notifications.userId}
      where ${and(buildFilter(values), isVisible)}
      order by ${occurredAt} desc, ${notifications.id} desc limit ${values.rowCount ?? null}`,
  );
}

/** Before the sort key if one is given. */
export const selectUserNotifications = prepareNotificationQuery<{
  userId: string;
  types: readonly NotificationType[];
  beforeOccurredAt: string | undefined;
  beforeId: string | undefined;
}>(({ userId, types, beforeOccurredAt, beforeId }) =>
  and(
    eq(notifications.userId, userId),
    sql`${notifications.type} = any(${sql.param(types)})`,
    beforeId ? sql`(${occurredAt}, ${notifications.id}) < (${beforeOccurredAt}, ${beforeId})` : undefined,
  ),
);

/** The unread pushes dispatched since the session began; none without a push token. */
export const selectOutstandingPushes = prepareNotificationQuery<{ userId: string; sessionId: string }>(
  ({ userId, sessionId, now }) =>
    and(
      eq(notifications.userId, userId),
      eq(notifications.isPushed, true),
      sql`${notifications.dispatchedAt} >= (select ${sessions.createdAt} from ${sessions}
        where ${sessions.id} = ${sessionId} and ${sessions.pushToken} is not null)`,
      not(isRead),
      isPushAllowed(now),
    ),
);

const selectUnreadTotal = prepareQuery(
  { count: sql<number>`count(*)::int` },
  ({ userId }: Bindable<{ userId: string }>) =>
    sql`from ${notificationTables} where ${and(eq(notifications.userId, userId), isVisible, not(isRead))}`,
);

export async function countUnreadNotifications(executor: Executor, userId: string): Promise<number> {
  const [total] = await selectUnreadTotal(executor, { userId });
  return total!.count;
}

export interface MessagePreview {
  /** Null after the sender's account is deleted. */
  senderName: string | null;
  kind: (typeof messages.$inferSelect)['kind'];
  /** Null for a system line, a meeting point without a note and an erased message. */
  text: string | null;
  createdAt: Date;
}

const selectPreviews = prepareQuery(
  {
    id: messages.id,
    senderName: users.displayName,
    kind: messages.kind,
    text: messages.text,
    createdAt: messages.createdAt,
  },
  ({ messageIds }: Bindable<{ messageIds: string[] }>) =>
    sql`from ${messages} left join ${users} on ${users.id} = ${messages.senderId}
      where ${messages.id} = any(${sql.param(messageIds)})`,
);

/** The messages that `rows` refer to, by id. */
export async function findMessagePreviews(
  executor: Executor,
  rows: NotificationRow[],
): Promise<Map<string, MessagePreview>> {
  const messageIds = [...new Set(rows.flatMap((row) => row.latestMessageIds))];
  if (messageIds.length === 0) return new Map();
  const previews = await selectPreviews(executor, { messageIds });
  return new Map(previews.map((preview) => [preview.id, preview]));
}
