import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/istanbulTime.ts';
import { findNotifications, isRead, revision, type NotificationRow } from './repository.ts';
import { MAX_MESSAGE_COUNT } from './roomItems.ts';

/** Lets a burst of messages share one push, and lets readers of an open room mark it read first. */
const MIN_ROOM_DISPATCH_DELAY_MS = 500;
/** A dispatch covers every message so far, so this bounds a busy room's work to 200 recipients a second. */
const DISPATCH_DELAY_PER_ATTENDEE_MS = 5;
/** Between pushes to a recipient whose unread count is at its limit, and so no longer changes. */
const BACKLOG_DISPATCH_INTERVAL_MS = MINUTE_MS;

/** In milliseconds. */
export function selectRoomDispatchDelay(eventId: string): SQL<number> {
  return sql`greatest(${MIN_ROOM_DISPATCH_DELAY_MS}::int,
    (select ${events.attendeeCount} * ${DISPATCH_DELAY_PER_ATTENDEE_MS} from ${events} where ${events.id} = ${eventId}))`;
}

/** Serialises the dispatches of one group until the transaction ends. */
export async function lockGroup(transaction: Transaction, groupKey: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${groupKey}, 0))`);
}

/** The group's unread notifications whose revision has not been dispatched. */
export function selectDueNotifications(
  executor: Executor,
  { groupKey, sequence, now }: { groupKey: string; sequence: number | undefined; now: Date },
): Promise<NotificationRow[]> {
  const filter = and(
    eq(notifications.groupKey, groupKey),
    sequence === undefined ? undefined : isRoomDispatchDue(sequence, now),
    gt(revision, notifications.dispatchedRevision),
    not(isRead),
  );
  return findNotifications(executor, { filter, now });
}

/** Reads only the row's own columns, so that a job with nothing to do aggregates no messages. */
function isRoomDispatchDue(sequence: number, now: Date): SQL {
  const { type, readSequence, dispatchedRevision, dispatchedAt } = notifications;
  return sql`(${readSequence} < ${sequence} and ${dispatchedRevision} < ${sequence}
    and (${type} = 'join' or ${dispatchedRevision} < ${readSequence} + ${MAX_MESSAGE_COUNT}
      or ${dispatchedAt} <= ${addMilliseconds(now, -BACKLOG_DISPATCH_INTERVAL_MS)}))`;
}

export async function recordDispatch(executor: Executor, rows: NotificationRow[], now: Date): Promise<void> {
  const outcomes = rows.map((row) => ({
    id: row.id,
    revision: row.revision,
    is_pushed: row.isPushAllowed,
  }));
  await executor.execute(sql`
    update notifications set dispatched_revision = outcome.revision, is_pushed = outcome.is_pushed, dispatched_at = ${now}
    from json_to_recordset(${JSON.stringify(outcomes)}::json) as outcome(id uuid, revision integer, is_pushed boolean)
    where notifications.id = outcome.id`);
}
