import { and, asc, eq, gt, lt, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { isAuthorVisible } from '../visibility/visibility.ts';
import { messageColumns, type MessageRow } from './messageRow.ts';
import { isMessageVisible } from './messageVisibility.ts';
import { selectLastSequence } from './messageRepository.ts';
import { buildAccessibleRoomClauses, type RoomMember } from './accessRepository.ts';

export interface SyncState {
  changeSequence: number;
  visibilityKey: string;
}

const author = sql`author.user_id`;

/** One row, or none without room access. `visibilityKey` is a digest of the attendees hidden from the member. */
export const selectSyncState = prepareQuery(
  {
    changeSequence: selectLastSequence(events.id),
    visibilityKey: sql<string>`(select coalesce(md5(string_agg(${author}::text, '' order by ${author})), '')
      from ${attendances} author
      where author.event_id = ${events.id} and not ${isAuthorVisible(author, sql.placeholder('userId'))})`,
  },
  buildAccessibleRoomClauses,
);

/** Newest first. */
export const selectVisibleMessages = prepareQuery(
  messageColumns,
  ({
    eventId,
    userId,
    beforeSequence,
    rowCount,
  }: Bindable<RoomMember & { beforeSequence: number | undefined; rowCount: number }>) => {
    const isOlder = beforeSequence === undefined ? undefined : lt(messages.sequence, beforeSequence);
    return sql`from ${messages} where ${and(eq(messages.eventId, eventId), isOlder, isMessageVisible(userId))}
      order by ${messages.sequence} desc limit ${rowCount}`;
  },
);

/** An invisible message is included only if it changed, since only then can a client hold a copy of it. */
export function selectChangedMessages(
  executor: Executor,
  { eventId, userId }: RoomMember,
  afterSequence: number,
  limit: number,
): Promise<(MessageRow & { isVisible: boolean })[]> {
  return executor
    .select({ ...messageColumns, isVisible: sql<boolean>`${isMessageVisible(userId)}` })
    .from(messages)
    .where(
      and(
        eq(messages.eventId, eventId),
        gt(messages.changeSequence, afterSequence),
        or(gt(messages.changeSequence, messages.sequence), isMessageVisible(userId)),
      ),
    )
    .orderBy(asc(messages.changeSequence))
    .limit(limit);
}
