import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages, readPositions } from '../../db/schema/messages.ts';
import { eventCardColumns, type EventCardRow } from '../events/eventCard.ts';
import { isAuthorVisible } from '../visibility/visibility.ts';
import { messageColumns, type MessageRow } from './messageRow.ts';
import {
  canAccessRoom,
  isMessageUnread,
  isMessageVisible,
  selectUnreadThreshold,
} from './messageVisibility.ts';
import type { RoomMember } from './accessRepository.ts';

/** The columns of a left-joined message, which are all null when there is none. */
export type JoinedMessageRow = MessageRow | { id: null } | null;

interface ChatSummaryRow {
  event: EventCardRow;
  lastMessage: JoinedMessageRow;
  lastActivityAt: Date;
  unreadCount: number;
}

interface ChatRoomRow {
  event: EventCardRow;
  hostId: string | null;
  meetingPoint: JoinedMessageRow;
  unreadCount: number;
  lastReadSequence: number;
  othersReadSequence: number;
}

function selectUnreadCount(userId: string): SQL<number> {
  return sql`(select count(*)::integer from ${messages}
    where ${messages.eventId} = ${events.id} and ${isMessageUnread(userId, events.id)})`;
}

/** Latest activity first. A room without messages is dated by the user's joining. */
export function selectChatSummaries(
  executor: Executor,
  userId: string,
  after: [lastActivityAt: string, eventId: string] | undefined,
  limit: number,
): Promise<ChatSummaryRow[]> {
  const lastVisibleId = sql`(select ${messages.id} from ${messages}
    where ${messages.eventId} = ${events.id} and ${isMessageVisible(userId)}
    order by ${messages.sequence} desc limit 1)`;
  const lastActivityAt = sql`coalesce(${messages.createdAt}, ${attendances.joinedAt})`.mapWith(
    messages.createdAt,
  );
  return executor
    .select({
      event: eventCardColumns,
      lastMessage: messageColumns,
      lastActivityAt,
      unreadCount: selectUnreadCount(userId),
    })
    .from(attendances)
    .innerJoin(events, eq(events.id, attendances.eventId))
    .leftJoin(messages, eq(messages.id, lastVisibleId))
    .where(
      and(
        eq(attendances.userId, userId),
        canAccessRoom(userId),
        after && sql`(${lastActivityAt}, ${events.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(lastActivityAt), desc(events.id))
    .limit(limit);
}

/** The number on the Chats tab. */
export async function countUnreadMessages(executor: Executor, userId: string): Promise<number> {
  const [total] = await executor
    .select({ count: sql<number>`coalesce(sum(${selectUnreadCount(userId)}), 0)::integer` })
    .from(attendances)
    .innerJoin(events, eq(events.id, attendances.eventId))
    .where(and(eq(attendances.userId, userId), canAccessRoom(userId)));
  return total!.count;
}

/** Undefined without room access. */
export async function selectChatRoom(
  executor: Executor,
  { eventId, userId }: RoomMember,
): Promise<ChatRoomRow | undefined> {
  const [row] = await executor
    .select({
      event: eventCardColumns,
      hostId: events.hostId,
      meetingPoint: messageColumns,
      unreadCount: selectUnreadCount(userId),
      lastReadSequence: selectUnreadThreshold(events.id, userId),
      othersReadSequence: sql<number>`(select coalesce(max(${readPositions.lastReadSequence}), 0) from ${readPositions}
        where ${readPositions.eventId} = ${eventId} and ${readPositions.userId} <> ${userId}
          and ${isAuthorVisible(readPositions.userId, userId)})`,
    })
    .from(events)
    .leftJoin(
      messages,
      sql`${messages.eventId} = ${eventId} and ${messages.isConfirmed} and not ${messages.isHidden}`,
    )
    .where(and(eq(events.id, eventId), canAccessRoom(userId)));
  return row;
}
