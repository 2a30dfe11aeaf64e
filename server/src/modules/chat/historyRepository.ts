import { and, asc, desc, eq, gt, lt, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { isAuthorVisible } from '../visibility/visibility.ts';
import { messageColumns, type MessageRow } from './messageRow.ts';
import { canAccessRoom, isMessageVisible } from './messageVisibility.ts';
import { selectLastSequence } from './messageRepository.ts';
import type { RoomMember } from './accessRepository.ts';

export interface SyncState {
  changeSequence: number;
  visibilityKey: string;
}

/** Undefined without room access. `visibilityKey` is a digest of the attendees hidden from the member. */
export async function selectSyncState(
  executor: Executor,
  { eventId, userId }: RoomMember,
): Promise<SyncState | undefined> {
  const author = sql`author.user_id`;
  const [state] = await executor
    .select({
      changeSequence: selectLastSequence(eventId),
      visibilityKey: sql<string>`(select coalesce(md5(string_agg(${author}::text, '' order by ${author})), '')
        from ${attendances} author where author.event_id = ${eventId} and not ${isAuthorVisible(author, userId)})`,
    })
    .from(events)
    .where(and(eq(events.id, eventId), canAccessRoom(userId)));
  return state;
}

/** Newest first. */
export function selectVisibleMessages(
  executor: Executor,
  { eventId, userId }: RoomMember,
  beforeSequence: number | undefined,
  limit: number,
): Promise<MessageRow[]> {
  const isOlder = beforeSequence === undefined ? undefined : lt(messages.sequence, beforeSequence);
  return executor
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.eventId, eventId), isOlder, isMessageVisible(userId)))
    .orderBy(desc(messages.sequence))
    .limit(limit);
}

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
