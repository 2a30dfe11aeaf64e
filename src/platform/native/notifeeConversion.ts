import {
  AndroidCategory,
  AndroidStyle,
  type AndroidAction,
  type EventDetail,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { COLORS } from '../../constants/colors';
import { i18n } from '../../i18n/i18n';
import type { LocalNotification, NotificationPayload, NotificationResponse } from '../notificationDisplay';

type Conversation = NonNullable<LocalNotification['conversation']>;

export const CONVERSATION_CATEGORY = 'conversation';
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

export function createNotification(notification: LocalNotification): Notification {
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

export function parsePayload(notification: Notification | undefined): NotificationPayload | undefined {
  const serializedPayload = notification?.data?.payload;
  return typeof serializedPayload === 'string'
    ? (JSON.parse(serializedPayload) as NotificationPayload)
    : undefined;
}

export function parseResponse({
  notification,
  pressAction,
  input,
}: EventDetail): NotificationResponse | undefined {
  const payload = parsePayload(notification);
  if (!payload) return undefined;
  if (pressAction?.id === 'reply') return { action: 'reply', text: input ?? '', payload };
  return { action: pressAction?.id === 'markRead' ? 'markRead' : 'open', payload };
}
