import { Column, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks } from '../../db/schema/blocks.ts';
import { events } from '../../db/schema/events.ts';
import { moderationCases } from '../../db/schema/moderation.ts';
import { users } from '../../db/schema/users.ts';
import type { HidingCause } from '../../vocabulary.ts';

/** A user id, or a column or placeholder that holds one. */
export type UserReference = string | SQLWrapper;

/** A block in either direction. PostgreSQL reads the blocks of `user` once if it is the same in every row. */
export function isBlockedBetween(user: UserReference, otherUser: UserReference): SQL {
  return sql`(${otherUser} in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${user}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${user}))`;
}

export function isUserSuspended(user: UserReference): SQL {
  return sql`exists (select from ${users} suspended_user where suspended_user.id = ${user} and suspended_user.status = 'suspended')`;
}

/** Suspended, or hidden by reports or a moderator. */
function isUserSuspendedOrHidden(user: UserReference): SQL {
  return sql`exists (select from ${users} withheld_user where withheld_user.id = ${user}
    and (withheld_user.status = 'suspended' or withheld_user.is_hidden))`;
}

/** Whether `viewer` (null for a visitor) may see `author` and what they wrote or host. A deleted author is null. */
export function isAuthorVisible(author: SQLWrapper, viewer: UserReference | null): SQL {
  const isWithheld = isUserSuspendedOrHidden(author);
  if (!viewer) return sql`(${author} is null or not ${isWithheld})`;
  // A column of viewers is checked against one author, and one viewer against many authors.
  const isBlocked = is(viewer, Column) ? isBlockedBetween(author, viewer) : isBlockedBetween(viewer, author);
  return sql`(${author} is null or ${author} = ${viewer} or (not ${isWithheld} and not ${isBlocked}))`;
}

/** The event opens by id: past and cancelled ones do, and a hidden one does for its host. */
export function isEventAccessible(viewer: UserReference | null): SQL {
  const isHost = viewer ? sql`or ${events.hostId} = ${viewer}` : sql``;
  return sql`((not ${events.isHidden} ${isHost}) and ${isAuthorVisible(events.hostId, viewer)})`;
}

export function isEventUpcoming(now: Date | SQLWrapper): SQL {
  return sql`(${events.status} = 'scheduled' and ${events.effectiveEndsAt} > ${now})`;
}

/** The event appears in the feed, on the map, in search and in recommendations. */
export function isEventDiscoverable(viewer: UserReference | null, now: Date | SQLWrapper): SQL {
  return sql`(${isEventUpcoming(now)} and not ${events.isHidden}
    and (${events.offerCount} > 0 or ${events.source} = 'user')
    and ${isAuthorVisible(events.hostId, viewer)})`;
}

/** Why the current row of `table` is hidden; null when it is not. It also works in a RETURNING clause. */
export function selectHidingCause(table: 'users' | 'events' | 'messages'): SQL<HidingCause | null> {
  const target = sql.identifier(table);
  return sql`(select hidden_by from ${moderationCases} where ${target}.is_hidden and target_id = ${target}.id)`;
}
