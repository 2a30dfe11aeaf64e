import type { AppContext } from '../../context.ts';
import { NOTIFICATION_TYPES, type NotificationType } from '../../db/schema/notifications.ts';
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
import { markNotificationsRead } from './markNotificationsRead.ts';
import { findMessagePreviews, selectOutstandingPushes, selectUserNotifications } from './repository.ts';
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
  const [beforeOccurredAt, beforeId] = decodeCursor(cursor, instantCursorSchema) ?? [];
  const rows = await selectUserNotifications(database, {
    userId: viewer.id,
    types: TYPES_BY_TAB[tab],
    beforeOccurredAt,
    beforeId,
    now: clock.getNow(),
    rowCount: limit + 1,
  });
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
  const rows = await selectOutstandingPushes(database, {
    userId: viewer.id,
    sessionId: viewer.sessionId,
    now: clock.getNow(),
    rowCount: MAX_OUTSTANDING_PUSH_COUNT,
  });
  const previews = await findMessagePreviews(database, rows);
  return rows.reverse().map((row) => mapPush(row, previews, getLocalizer(row.recipientLanguage)));
}

/** Without `groupKey`, reads all of the user's notifications. */
export function readNotifications(
  { database }: AppContext,
  viewer: Viewer,
  groupKey?: string,
): Promise<void> {
  return database.transaction((transaction) => markNotificationsRead(transaction, viewer.id, { groupKey }));
}
