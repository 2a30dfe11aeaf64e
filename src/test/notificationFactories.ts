import type { NotificationItem, Push } from '../api/generated';

export function createPush(values: Partial<Push> = {}): Push {
  const createdAt = new Date().toISOString();
  return {
    groupKey: 'message:event-1',
    revision: 1,
    type: 'message',
    title: 'New message',
    body: 'Sunday walk · Ece: Hi',
    target: { kind: 'room', id: 'event-1' },
    createdAt,
    conversation: {
      title: 'Sunday walk',
      canReply: true,
      messages: [{ senderName: 'Ece', text: 'Hi', sentAt: createdAt }],
    },
    ...values,
  };
}

export function createNotificationItem(values: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id: 'notification-1',
    groupKey: 'join:event-1',
    type: 'join',
    title: 'Ece joined',
    body: 'Sunday walk · 2 / 12',
    target: { kind: 'event', id: 'event-1' },
    refId: 'event-1',
    change: null,
    count: 1,
    category: 'walk',
    imageUrl: null,
    read: false,
    createdAt: new Date().toISOString(),
    ...values,
  };
}
