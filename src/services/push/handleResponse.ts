import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { markRoomRead, sendMessage } from '../../api/generated';
import { getErrorMessage } from '../../i18n/errorMessage';
import { i18n } from '../../i18n/i18n';
import type { NotificationPayload, NotificationResponse } from '../../platform/notificationDisplay';
import { requestTargetScreen } from '../../store/notifications';
import { useSessionStore } from '../../store/session';
import { readNotification, refreshNotifications } from '../notifications';
import { captureSession } from './captureSession';
import type { NotificationTray } from './notificationTray';

/** Stored, because Android reports the launching tap again when it recreates the activity. */
const OPENED_IDS_KEY = 'fuaye.notifications.openedIds';
const MAX_OPENED_ID_COUNT = 20;

/** Handles a tap or an action on a system notification. Calls must not overlap. */
export async function handleResponse(tray: NotificationTray, response: NotificationResponse): Promise<void> {
  const { payload } = response;
  if (payload.accountId !== useSessionStore.getState().session?.user.id) return;
  if (response.action === 'open') return openNotification(payload);

  const eventId = payload.target!.id;
  if (response.action === 'reply' && !(await sendReply(tray, eventId, response.text))) return;
  await markRoomRead({ path: { id: eventId }, body: { sequence: payload.push?.revision } });
  await refreshNotifications();
  await tray.waitUntilIdle();
}

export function clearOpenedIds(): Promise<void> {
  return AsyncStorage.removeItem(OPENED_IDS_KEY);
}

async function openNotification({ displayId, target, push }: NotificationPayload): Promise<void> {
  const openedIds: string[] = JSON.parse((await AsyncStorage.getItem(OPENED_IDS_KEY)) ?? '[]');
  if (openedIds.includes(displayId)) return;
  await AsyncStorage.setItem(
    OPENED_IDS_KEY,
    JSON.stringify([...openedIds, displayId].slice(-MAX_OPENED_ID_COUNT)),
  );
  requestTargetScreen(target);
  if (push) void readNotification(push.groupKey);
}

/** Returns whether the reply was sent. A failure shows a notification that keeps the text. */
async function sendReply(tray: NotificationTray, eventId: string, text: string): Promise<boolean> {
  const isSessionCurrent = captureSession();
  const clientMessageId = randomUUID();
  try {
    await sendMessage({ path: { id: eventId }, body: { text, clientMessageId } });
    return true;
  } catch (error) {
    if (!isSessionCurrent()) return false;
    await tray.showNotification({
      id: `replyFailed:${clientMessageId}`,
      channel: 'message',
      title: i18n.t('notifications.replyFailed.title'),
      body: i18n.t('notifications.replyFailed.body', { reason: getErrorMessage(error), text }),
      timestamp: Date.now(),
      target: { kind: 'room', id: eventId },
    });
    return false;
  }
}
