import type { NotificationItem } from '../../api/generated';
import { countDaysFromToday } from '../../utils/istanbulTime';

export type NotificationRow =
  | { type: 'header'; key: 'common.today' | 'notifications.earlier' }
  | { type: 'notification'; key: string; notification: NotificationItem };

/** Inserts the Today and Earlier headers into a list that is sorted newest first. */
export function createNotificationRows(notifications: NotificationItem[]): NotificationRow[] {
  const rows: NotificationRow[] = [];
  let previousHeader: string | undefined;
  for (const notification of notifications) {
    const header = countDaysFromToday(notification.createdAt) >= 0 ? 'common.today' : 'notifications.earlier';
    if (header !== previousHeader) rows.push({ type: 'header', key: header });
    rows.push({ type: 'notification', key: notification.id, notification });
    previousHeader = header;
  }
  return rows;
}
