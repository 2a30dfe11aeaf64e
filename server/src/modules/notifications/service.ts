import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { NOTIFICATION_TYPES, notifications, type NotificationType } from '../../db/schema/notifications.ts';
import { sessions } from '../../db/schema/users.ts';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { Language } from '../../vocabulary.ts';
import type { Viewer } from '../accounts/sessions.ts';
import { mapNotificationItem, mapPush } from './mapNotification.ts';
import { isPushAllowed } from './pushRules.ts';
import { markRead } from './readState.ts';
import { findMessagePreviews, findNotifications, isRead, occurredAt } from './repository.ts';
import type { NotificationItem, NotificationTab, Push } from './schemas.ts';
import { getLocalizer } from './localizer.ts';

/** Older ones stay in the list but leave the system's tray, whose size per app is limited. */
const MAX_OUTSTANDING_PUSH_COUNT = 20;

const TYPES_BY_TAB: Record<NotificationTab, readonly NotificationType[]> = {
  all: NOTIFICATION_TYPES,
  messages: ['message'],
  joins: ['join'],
  events: ['artist_event', 'event_changed', 'price_alert'],
};

export async function listNotifications(
  { database, clock }: AppContext,
  viewer: Viewer,
  { tab, cursor, limit }: PageQuery & { tab: NotificationTab },
  language: Language,
): Promise<Page<NotificationItem>> {
  const after = decodeCursor(cursor, instantCursorSchema);
  const filter = and(
    eq(notifications.userId, viewer.id),
    inArray(notifications.type, TYPES_BY_TAB[tab]),
    after && sql`(${occurredAt}, ${notifications.id}) < (${after[0]}, ${after[1]})`,
  );
  const rows = await findNotifications(database, { filter, now: clock.getNow(), limit: limit + 1 });
  const previews = await findMessagePreviews(database, rows);
  return createPage(
    rows,
    limit,
    (row) => [row.occurredAt, row.id],
    (row) => mapNotificationItem(row, previews, getLocalizer(language)),
  );
}

/** The unread pushes dispatched since the session began, oldest first; none without a push token. */
export async function listOutstandingPushes(
  { database, clock }: AppContext,
  viewer: Viewer,
): Promise<Push[]> {
  const now = clock.getNow();
  const filter = and(
    eq(notifications.userId, viewer.id),
    eq(notifications.isPushed, true),
    sql`${notifications.dispatchedAt} >= (select ${sessions.createdAt} from ${sessions}
      where ${sessions.id} = ${viewer.sessionId} and ${sessions.pushToken} is not null)`,
    not(isRead),
    isPushAllowed(now),
  );
  const rows = await findNotifications(database, { filter, now, limit: MAX_OUTSTANDING_PUSH_COUNT });
  const previews = await findMessagePreviews(database, rows);
  return rows.reverse().map((row) => mapPush(row, previews, getLocalizer(row.recipientLanguage)));
}

/** Without `groupKey`, marks all of the user's notifications. */
export async function markNotificationsRead(
  { database }: AppContext,
  viewer: Viewer,
  groupKey?: string,
): Promise<void> {
  const filter = groupKey === undefined ? undefined : eq(notifications.groupKey, groupKey);
  await database.transaction((transaction) => markRead(transaction, viewer.id, filter));
}
