import { and, gte, sql, type SQL } from 'drizzle-orm';
import { attendances } from '../../db/schema/attendances.ts';
import { messages } from '../../db/schema/messages.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { isMessageVisible } from '../chat/messageVisibility.ts';
import type { UserReference } from '../visibility/visibility.ts';

/** Bounds the cost of a row in a busy room; a full count reads "99+". */
export const MAX_MESSAGE_COUNT = 100;
const MAX_PREVIEW_COUNT = 5;

export const isRoomNotification = sql`${notifications.type} in ('message', 'join')`;

export function isAttending(user: UserReference): SQL {
  return sql`exists (select from ${attendances} where ${attendances.eventId} = ${notifications.eventId}
    and ${attendances.userId} = ${user} and ${attendances.state} = 'going')`;
}

/** Whether a `messages` row counts towards a `notifications` row. A joiner counts while still going. */
export const isRoomItem = sql`(${messages.eventId} = ${notifications.eventId}
  and ${messages.senderId} is distinct from ${notifications.userId}
  and case ${notifications.type}
    when 'message' then ${messages.kind} <> 'system'
    else ${messages.systemCode} = 'joined' and ${isAttending(messages.senderId)} end
  and ${isMessageVisible(notifications.userId)})`;

/** Only a join notification counts senders; skipping the others avoids two sorts per row. */
const isJoin = sql`${notifications.type} = 'join'`;
const isUnreadItem = sql`sequence > ${notifications.readSequence}`;

/** A lateral subquery that aggregates a notification's items. Its counts are 0 for other types. */
export const roomActivity = sql`lateral (
  select count(*)::int as item_count,
         count(*) filter (where ${isUnreadItem})::int as unread_item_count,
         count(distinct sender_id) filter (where ${isJoin})::int as sender_count,
         count(distinct sender_id) filter (where ${isJoin} and ${isUnreadItem})::int as unread_sender_count,
         max(sequence) as latest_sequence,
         max(created_at) as latest_at,
         (array_agg(id order by sequence desc))[1:${sql.raw(String(MAX_PREVIEW_COUNT))}] as latest_ids
  from (
    select ${messages.id}, ${messages.sequence}, ${messages.senderId}, ${messages.createdAt} from ${messages}
    where ${and(isRoomNotification, gte(messages.sequence, notifications.firstSequence), isRoomItem)}
    order by ${messages.sequence} desc
    limit case ${notifications.type} when 'message' then ${MAX_MESSAGE_COUNT}::int end
  ) items
) activity`;
