import { AppState } from 'react-native';
import type { Push } from '../../api/generated';
import { isNotificationRedundant, isRoomOpen } from '../../navigators/notificationTargets';
import { useNotificationStore } from '../../store/notifications';
import { readNotification } from '../notifications';
import type { NotificationTray } from './notificationTray';

/** Uses the system's tray in the background, and the in-app banner unless the screen already shows its content. */
export async function presentPush(tray: NotificationTray, push: Push): Promise<void> {
  if (AppState.currentState === 'background') return tray.showPush(push);

  // The room reads messages and joins itself, and shows a change as a system line.
  if (push.type === 'event_changed' && isRoomOpen(push.target)) void readNotification(push.groupKey);
  if (!isNotificationRedundant(push.target)) useNotificationStore.setState({ bannerPush: push });
}
