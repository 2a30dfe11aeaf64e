import type { ChatMessage } from '../../api/generated';
import { MINUTE_MS } from '../../constants/durations';
import { getIstanbulDate } from '../../utils/istanbulTime';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageRowData {
  message: ChatMessage;
  isOwn: boolean;
  isRead: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** Rows hold only primitives and the message, so a shallow comparison finds the unchanged ones. */
export type RoomRow = { key: string } & (
  | { type: 'day'; createdAt: string }
  | { type: 'unread'; count: number }
  | { type: 'system'; message: ChatMessage; isOwn: boolean }
  | ({ type: 'message' } & MessageRowData)
);

/** The unread messages at the moment the room was opened. */
export interface UnreadMarker {
  afterSequence: number;
  count: number;
}

interface RowOptions {
  userId: string;
  othersReadSequence: number;
  unreadMarker: UnreadMarker | undefined;
}

export function isUnreadMessage(message: ChatMessage, userId: string, afterSequence: number): boolean {
  return message.sequence > afterSequence && message.kind !== 'system' && message.senderId !== userId;
}

function canGroupMessages(previous: ChatMessage, next: ChatMessage): boolean {
  return (
    previous.senderId === next.senderId &&
    previous.kind === 'text' &&
    next.kind === 'text' &&
    Date.parse(next.createdAt) - Date.parse(previous.createdAt) <= GROUP_INTERVAL_MS
  );
}

/** Takes messages oldest first and returns rows newest first, as an inverted list needs them. */
export function createRoomRows(
  messages: ChatMessage[],
  { userId, othersReadSequence, unreadMarker }: RowOptions,
): RoomRow[] {
  const firstUnread =
    unreadMarker && messages.find((message) => isUnreadMessage(message, userId, unreadMarker.afterSequence));
  const rows: RoomRow[] = [];
  let currentDate = '';

  for (const message of messages) {
    const date = getIstanbulDate(message.createdAt);
    if (date > currentDate) {
      currentDate = date;
      rows.push({ type: 'day', key: date, createdAt: message.createdAt });
    }
    if (unreadMarker && message === firstUnread)
      rows.push({ type: 'unread', key: 'unread', count: unreadMarker.count });

    const isOwn = message.senderId === userId;
    if (message.kind === 'system') {
      rows.push({ type: 'system', key: message.id, message, isOwn });
      continue;
    }
    const previousRow = rows.at(-1);
    const isContinuation = previousRow?.type === 'message' && canGroupMessages(previousRow.message, message);
    if (isContinuation) previousRow.isLastInGroup = false;
    const isRead = isOwn && message.sequence <= othersReadSequence;
    rows.push({
      type: 'message',
      key: message.id,
      message,
      isOwn,
      isRead,
      isFirstInGroup: !isContinuation,
      isLastInGroup: true,
    });
  }
  return rows.reverse();
}
