import type { Executor } from '../../db/client.ts';
import { createPage, decodeCursor, instantCursorSchema, type PageQuery } from '../../http/pagination.ts';
import { mapEventCard, type Reader } from '../events/eventCard.ts';
import { mapMessage } from './messageRow.ts';
import type { RoomMember } from './accessRepository.ts';
import { createAccessError } from './roomAccess.ts';
import {
  countUnreadMessages,
  selectChatRoom,
  selectChatSummaries,
  type JoinedMessageRow,
} from './roomRepository.ts';
import type { ChatMessage, ChatPage, ChatRoom } from './schemas.ts';

function mapJoinedMessage(row: JoinedMessageRow): ChatMessage | null {
  return row?.id ? mapMessage(row) : null;
}

export async function listChats(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
  reader: Reader,
): Promise<ChatPage> {
  const [beforeActivityAt, beforeId] = decodeCursor(cursor, instantCursorSchema) ?? [];
  const [rows, totalUnreadCount] = await Promise.all([
    selectChatSummaries(executor, { userId, beforeActivityAt, beforeId, rowCount: limit + 1 }),
    countUnreadMessages(executor, userId),
  ]);
  const page = createPage(
    rows,
    limit,
    (row) => [row.lastActivityAt, row.event.id],
    (row) => ({
      eventId: row.event.id,
      event: mapEventCard(row.event, reader),
      lastMessage: mapJoinedMessage(row.lastMessage),
      lastActivityAt: row.lastActivityAt.toISOString(),
      unreadCount: row.unreadCount,
    }),
  );
  return { ...page, totalUnreadCount };
}

export async function getChatRoom(executor: Executor, member: RoomMember, reader: Reader): Promise<ChatRoom> {
  const row = await selectChatRoom(executor, member);
  if (!row) throw createAccessError(member);
  return {
    event: mapEventCard(row.event, reader),
    isHost: row.hostId === member.userId,
    meetingPoint: mapJoinedMessage(row.meetingPoint),
    unreadCount: row.unreadCount,
    lastReadSequence: row.lastReadSequence,
    othersReadSequence: row.othersReadSequence,
  };
}
