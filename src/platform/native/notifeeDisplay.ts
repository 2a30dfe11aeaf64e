import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { NotificationChannel, NotificationDisplay } from '../notificationDisplay';
import { CONVERSATION_CATEGORY, createNotification, parsePayload, parseResponse } from './notifeeConversion';

const CHANNEL_IMPORTANCE: Record<NotificationChannel, AndroidImportance> = {
  message: AndroidImportance.HIGH,
  join: AndroidImportance.HIGH,
  event_changed: AndroidImportance.HIGH,
  reminder: AndroidImportance.HIGH,
  artist_event: AndroidImportance.DEFAULT,
  price_alert: AndroidImportance.DEFAULT,
};

export const notifeeDisplay: NotificationDisplay = {
  async configure() {
    await notifee.createChannels(
      (Object.keys(CHANNEL_IMPORTANCE) as NotificationChannel[]).map((id) => ({
        id,
        name: i18n.t(`notifications.channels.${id}`),
        importance: CHANNEL_IMPORTANCE[id],
        sound: 'default',
      })),
    );
    const input = { buttonText: i18n.t('notifications.actions.send') };
    await notifee.setNotificationCategories([
      {
        id: CONVERSATION_CATEGORY,
        actions: [
          { id: 'reply', title: i18n.t('notifications.actions.reply'), input },
          { id: 'markRead', title: i18n.t('notifications.actions.markRead') },
        ],
      },
    ]);
  },

  async isPermissionGranted() {
    return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  // notifee's function does nothing on iOS.
  openSystemSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

  async show(notification) {
    await notifee.displayNotification(createNotification(notification));
  },

  async listShownPayloads() {
    return (await notifee.getDisplayedNotifications()).flatMap(
      ({ notification }) => parsePayload(notification) ?? [],
    );
  },

  dismiss: (ids) => notifee.cancelDisplayedNotifications(ids),

  async replaceScheduled(notifications) {
    // Cancelling all of them resolves on Android before the deletion ends, which could take the new ones too.
    for (const id of await notifee.getTriggerNotificationIds()) {
      if (!notifications.some((notification) => notification.id === id))
        await notifee.cancelTriggerNotification(id);
    }
    for (const notification of notifications) {
      // notifee throws for a time in the past.
      if (notification.timestamp <= Date.now()) continue;
      await notifee.createTriggerNotification(createNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestamp,
        // notifee silently drops an exact alarm without the SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  },

  setBadgeCount: (count) => notifee.setBadgeCount(count),

  async clear() {
    await Promise.all([notifee.cancelAllNotifications(), notifee.setBadgeCount(0)]);
  },

  onResponse(handler) {
    async function handleEvent({ type, detail }: Event): Promise<void> {
      const response = (type === EventType.PRESS || type === EventType.ACTION_PRESS) && parseResponse(detail);
      if (response) await handler(response);
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent((event) => void handleEvent(event));
    // The initial notification can also be an action, which arrives as an event and must not run twice.
    void notifee.getInitialNotification().then(async (initial) => {
      const response = initial && parseResponse(initial);
      if (response?.action === 'open') await handler(response);
    });
  },
};
