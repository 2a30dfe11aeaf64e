import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages, readPositions } from '../../db/schema/messages.ts';
import { isAuthorVisible, isEventAccessible, type UserReference } from '../visibility/visibility.ts';

/** A condition on `events`: `viewer` may read and write in the event's room. */
export function canAccessRoom(viewer: UserReference): SQL {
  return sql`(exists (select from ${attendances} room_attendance
      where room_attendance.event_id = ${events.id} and room_attendance.user_id = ${viewer}
        and room_attendance.state = 'going')
    and ${isEventAccessible(viewer)})`;
}

/**
 * A condition on `messages`. Authors see their own hidden messages, and a confirmed meeting point is
 * exempt from blocks and suspension. Room access is a separate condition.
 */
export function isMessageVisible(viewer: UserReference): SQL {
  return sql`(${messages.senderId} is not distinct from ${viewer}
    or (not ${messages.isHidden} and (${messages.isConfirmed} or ${isAuthorVisible(messages.senderId, viewer)})))`;
}

/** The sequence after which messages in the room of `event` are unread for `viewer`. */
export function selectUnreadThreshold(event: SQLWrapper, viewer: UserReference): SQL<number> {
  return sql`coalesce((select greatest(own_position.last_read_sequence, own_position.joined_sequence)
    from ${readPositions} own_position
    where own_position.event_id = ${event} and own_position.user_id = ${viewer}), 0)`;
}

/** A condition on `messages`. Passing the outer query's event id as `event` allows an index range scan. */
export function isMessageUnread(viewer: UserReference, event: SQLWrapper = messages.eventId): SQL {
  return sql`(${messages.sequence} > ${selectUnreadThreshold(event, viewer)} and ${messages.kind} <> 'system'
    and ${messages.senderId} is distinct from ${viewer} and ${isMessageVisible(viewer)})`;
}
