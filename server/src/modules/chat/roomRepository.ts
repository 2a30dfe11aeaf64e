import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { prepareNestedQuery } from '../../db/prepareNestedQuery.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages, readPositions } from '../../db/schema/messages.ts';
import { eventCardColumns, type EventCardRow } from '../events/eventCard.ts';
import { isAuthorVisible, type UserReference } from '../visibility/visibility.ts';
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

interface ChatPageValues {
  userId: string;
  beforeActivityAt: string | undefined;
  beforeId: string | undefined;
  rowCount: number;
}

interface ChatRoomRow {
  event: EventCardRow;
  hostId: string | null;
  meetingPoint: JoinedMessageRow;
  unreadCount: number;
  lastReadSequence: number;
  othersReadSequence: number;
}

function selectUnreadCount(userId: UserReference): SQL<number> {
  return sql`(select count(*)::integer from ${messages}
    where ${messages.eventId} = ${events.id} and ${isMessageUnread(userId, events.id)})`;
}

const attendedEvents = sql`${attendances} join ${events} on ${events.id} = ${attendances.eventId}`;
const lastActivityAt = sql<Date>`coalesce(${messages.createdAt}, ${attendances.joinedAt})`;
const unreadCount = selectUnreadCount(sql.placeholder('userId'));

/** Latest activity first. A room without messages is dated by the user's joining. */
export const selectChatSummaries: (executor: Executor, values: ChatPageValues) => Promise<ChatSummaryRow[]> =
  prepareNestedQuery(
    { event: eventCardColumns, lastMessage: messageColumns, lastActivityAt, unreadCount },
    ({ userId, beforeActivityAt, beforeId, rowCount }: Bindable<ChatPageValues>) => {
      const lastVisibleId = sql`(select ${messages.id} from ${messages}
      where ${messages.eventId} = ${events.id} and ${isMessageVisible(userId)}
      order by ${messages.sequence} desc limit 1)`;
      const isOlder = beforeId
        ? sql`(${lastActivityAt}, ${events.id}) < (${beforeActivityAt}, ${beforeId})`
        : undefined;
      return sql`from ${attendedEvents} left join ${messages} on ${messages.id} = ${lastVisibleId}
      where ${and(eq(attendances.userId, userId), canAccessRoom(userId), isOlder)}
      order by ${lastActivityAt} desc, ${events.id} desc limit ${rowCount}`;
    },
  );

const selectUnreadTotal = prepareQuery(
  { count: sql<number>`coalesce(sum(${unreadCount}), 0)::integer` },
  ({ userId }: Bindable<{ userId: string }>) =>
    sql`from ${attendedEvents} where ${attendances.userId} = ${userId} and ${canAccessRoom(userId)}`,
);

/** The number on the Chats tab. */
export async function countUnreadMessages(executor: Executor, userId: string): Promise<number> {
  const [total] = await selectUnreadTotal(executor, { userId });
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
