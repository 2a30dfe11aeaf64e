import { and, count, desc, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from '../../db/client.ts';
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
const occurredAt = sql`coalesce(activity.latest_at, ${notifications.createdAt})`;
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
  occurredAt: occurredAt.mapWith(notifications.createdAt),
  count: sql<number>`case ${notifications.type}
    when 'message' then coalesce(nullif(activity.unread_item_count, 0), activity.item_count)
    when 'join' then coalesce(nullif(activity.unread_sender_count, 0), activity.sender_count)
    else coalesce(cardinality(${notifications.tourEventIds}), 1) end`,
  latestMessageIds: sql<string[]>`coalesce(activity.latest_ids, '{}')`,
  isEventAccessible: sql<boolean>`${isAccessible}`,
  recipientLanguage: users.language,
  artist: { id: artists.id, name: artists.name },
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

export type NotificationRow = Omit<SelectResultFields<typeof notificationColumns>, 'artist'> & {
  artist: { id: string; name: string } | null;
  isPushAllowed: boolean;
};

/** The visible notifications that match `filter`, newest first. */
export async function findNotifications(
  executor: Executor,
  { filter, now, limit }: { filter: SQL | undefined; now: Date; limit?: number },
): Promise<NotificationRow[]> {
  const query = executor
    .select({ ...notificationColumns, isPushAllowed: isPushAllowed(now) })
    .from(notifications)
    .innerJoin(events, eq(events.id, notifications.eventId))
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(artists, eq(artists.id, notifications.artistId))
    .crossJoin(roomActivity)
    .where(and(filter, isVisible))
    .orderBy(desc(occurredAt), desc(notifications.id));
  return limit === undefined ? query : query.limit(limit);
}

/** Before the `[occurredAt, id]` sort key if one is given. */
export function selectUserNotifications(
  executor: Executor,
  { userId, types, now }: { userId: string; types: readonly NotificationType[]; now: Date },
  before: [string, string] | undefined,
  rowCount: number,
): Promise<NotificationRow[]> {
  const filter = and(
    eq(notifications.userId, userId),
    inArray(notifications.type, types),
    before && sql`(${occurredAt}, ${notifications.id}) < (${before[0]}, ${before[1]})`,
  );
  return findNotifications(executor, { filter, now, limit: rowCount });
}

/** The unread pushes dispatched since the session began; none without a push token. */
export function selectOutstandingPushes(
  executor: Executor,
  { id: userId, sessionId }: { id: string; sessionId: string },
  now: Date,
  rowCount: number,
): Promise<NotificationRow[]> {
  const filter = and(
    eq(notifications.userId, userId),
    eq(notifications.isPushed, true),
    sql`${notifications.dispatchedAt} >= (select ${sessions.createdAt} from ${sessions}
      where ${sessions.id} = ${sessionId} and ${sessions.pushToken} is not null)`,
    not(isRead),
    isPushAllowed(now),
  );
  return findNotifications(executor, { filter, now, limit: rowCount });
}

export async function countUnreadNotifications(executor: Executor, userId: string): Promise<number> {
  const [row] = await executor
    .select({ unreadCount: count() })
    .from(notifications)
    .innerJoin(events, eq(events.id, notifications.eventId))
    .crossJoin(roomActivity)
    .where(and(eq(notifications.userId, userId), isVisible, not(isRead)));
  return row?.unreadCount ?? 0;
}

export interface MessagePreview {
  /** Null after the sender's account is deleted. */
  senderName: string | null;
  kind: (typeof messages.$inferSelect)['kind'];
  /** Null for a system line, a meeting point without a note and an erased message. */
  text: string | null;
  createdAt: Date;
}

/** The messages that `rows` refer to, by id. */
export async function findMessagePreviews(
  executor: Executor,
  rows: NotificationRow[],
): Promise<Map<string, MessagePreview>> {
  const messageIds = [...new Set(rows.flatMap((row) => row.latestMessageIds))];
  if (messageIds.length === 0) return new Map();
  const previews = await executor
    .select({
      id: messages.id,
      senderName: users.displayName,
      kind: messages.kind,
      text: messages.text,
      createdAt: messages.createdAt,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(inArray(messages.id, messageIds));
  return new Map(previews.map((preview) => [preview.id, preview]));
}
