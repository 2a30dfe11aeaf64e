import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidAction,
  type Event,
  type EventDetail,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { COLORS } from '../../constants/colors';
import { i18n } from '../../i18n/i18n';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationDisplay,
  NotificationPayload,
  NotificationResponse,
} from '../notificationDisplay';

type Conversation = NonNullable<LocalNotification['conversation']>;

const CHANNEL_IMPORTANCE: Record<NotificationChannel, AndroidImportance> = {
  message: AndroidImportance.HIGH,
  join: AndroidImportance.HIGH,
  event_changed: AndroidImportance.HIGH,
  reminder: AndroidImportance.HIGH,
  artist_event: AndroidImportance.DEFAULT,
  price_alert: AndroidImportance.DEFAULT,
};
const CONVERSATION_CATEGORY = 'conversation';
/** The only action id for which notifee launches the app on Android, and the id of a tap on iOS. */
const OPEN_ACTION = 'default';

const SILENT_IOS_OPTIONS: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, list: true, sound: false },
};

/** On Android notifee parses titles, bodies and messages as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function createAndroidConversation({ title, messages, canReply }: Conversation): NotificationAndroid {
  const actions: AndroidAction[] = [
    { title: i18n.t('notifications.actions.reply'), pressAction: { id: 'reply' }, input: true },
    { title: i18n.t('notifications.actions.markRead'), pressAction: { id: 'markRead' } },
  ];
  return {
    category: AndroidCategory.MESSAGE,
    actions: canReply ? actions : [],
    style: {
      type: AndroidStyle.MESSAGING,
      title: escapeText(title),
      group: true,
      person: { name: i18n.t('notifications.actions.you') },
      messages: messages.map(({ senderName, text, sentAt }) => ({
        text: escapeText(text),
        timestamp: Date.parse(sentAt),
        person: { name: senderName },
      })),
    },
  };
}

function createNotification(notification: LocalNotification): Notification {
  const { id, channel, title, body, timestamp, conversation, isSilent, payload } = notification;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { payload: JSON.stringify(payload) },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: COLORS.light.accent,
      timestamp,
      showTimestamp: true,
      onlyAlertOnce: Boolean(isSilent),
      pressAction: { id: OPEN_ACTION },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      ...(conversation && createAndroidConversation(conversation)),
    },
    ios: {
      ...(isSilent ? SILENT_IOS_OPTIONS : { sound: 'default' }),
      threadId: payload.target?.id ?? channel,
      ...(conversation?.canReply && { categoryId: CONVERSATION_CATEGORY }),
    },
  };
}

function parsePayload(notification: Notification | undefined): NotificationPayload | undefined {
  const serializedPayload = notification?.data?.payload;
  return typeof serializedPayload === 'string'
    ? (JSON.parse(serializedPayload) as NotificationPayload)
    : undefined;
}

function parseResponse({ notification, pressAction, input }: EventDetail): NotificationResponse | undefined {
  const payload = parsePayload(notification);
  if (!payload) return undefined;
  if (pressAction?.id === 'reply') return { action: 'reply', text: input ?? '', payload };
  return { action: pressAction?.id === 'markRead' ? 'markRead' : 'open', payload };
}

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
