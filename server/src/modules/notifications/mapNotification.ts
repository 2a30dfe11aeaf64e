import {
  renderEventTitle,
  renderMessageText,
  renderNotification,
  renderSenderName,
} from './renderNotification.ts';
import type { MessagePreview, NotificationRow } from './repository.ts';
import type { NotificationItem, NotificationTarget, Push } from './schemas.ts';
import type { Localizer } from './localizer.ts';

type MessagePreviews = Map<string, MessagePreview>;
type Content = Pick<Push, 'groupKey' | 'type' | 'title' | 'body' | 'target' | 'createdAt'>;

export function mapNotificationItem(
  row: NotificationRow,
  previews: MessagePreviews,
  localizer: Localizer,
): NotificationItem {
  return {
    id: row.id,
    ...mapContent(row, previews, localizer),
    refId: row.event.id,
    change: row.change,
    count: row.count,
    category: row.event.category,
    imageUrl: (row.isEventAccessible && row.event.imageUrls[0]) || null,
    read: row.isRead,
  };
}

/** Holds nothing specific to the recipient, so that equal pushes can share one frame. */
export function mapPush(row: NotificationRow, previews: MessagePreviews, localizer: Localizer): Push {
  return {
    ...mapContent(row, previews, localizer),
    revision: row.revision,
    conversation: row.type === 'message' ? mapConversation(row, previews, localizer) : null,
  };
}

function mapContent(row: NotificationRow, previews: MessagePreviews, localizer: Localizer): Content {
  return {
    groupKey: row.groupKey,
    type: row.type,
    ...renderNotification(row, getLatestMessages(row, previews)[0], localizer),
    target: getTarget(row),
    createdAt: row.occurredAt.toISOString(),
  };
}

function mapConversation(
  row: NotificationRow,
  previews: MessagePreviews,
  localizer: Localizer,
): Push['conversation'] {
  return {
    title: renderEventTitle(row.event, localizer),
    canReply: row.event.status !== 'cancelled',
    messages: getLatestMessages(row, previews)
      .slice(0, row.count)
      .reverse()
      .map((message) => ({
        senderName: renderSenderName(message, localizer),
        text: renderMessageText(message, localizer),
        sentAt: message.createdAt.toISOString(),
      })),
  };
}

function getLatestMessages(row: NotificationRow, previews: MessagePreviews): MessagePreview[] {
  return row.latestMessageIds.flatMap((id) => previews.get(id) ?? []);
}

function getTarget(row: NotificationRow): NotificationTarget | null {
  if (!row.isEventAccessible) return null;
  if (row.artist && row.count > 1) return { kind: 'artist', id: row.artist.id };
  const isAboutRoom = row.type === 'message' || row.change === 'meeting_point';
  return { kind: isAboutRoom ? 'room' : 'event', id: row.event.id };
}
