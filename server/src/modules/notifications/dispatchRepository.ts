import { and, eq, gt, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { isRead, prepareNotificationQuery, revision, type NotificationRow } from './repository.ts';
import { MAX_MESSAGE_COUNT } from './roomItems.ts';

/** Between pushes to a recipient whose unread count is at its limit, and so no longer changes. */
const BACKLOG_DISPATCH_INTERVAL = sql`interval '1 minute'`;

/** Serialises the dispatches of one group until the transaction ends. */
export async function lockGroup(transaction: Transaction, groupKey: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${groupKey}, 0))`);
}

/** The group's unread notifications whose revision has not been dispatched. */
export const selectDueNotifications = prepareNotificationQuery<{
  groupKey: string;
  sequence: number | undefined;
}>(({ groupKey, sequence, now }) =>
  and(
    eq(notifications.groupKey, groupKey),
    sequence === undefined ? undefined : isRoomDispatchDue(sequence, now),
    gt(revision, notifications.dispatchedRevision),
    not(isRead),
  ),
);

/** Reads only the row's own columns, so that a job with nothing to do aggregates no messages. */
function isRoomDispatchDue(sequence: number | Placeholder, now: Date | Placeholder): SQL {
  const { type, readSequence, dispatchedRevision, dispatchedAt } = notifications;
  return sql`(${readSequence} < ${sequence} and ${dispatchedRevision} < ${sequence}
    and (${type} = 'join' or ${dispatchedRevision} < ${readSequence} + ${MAX_MESSAGE_COUNT}
      or ${dispatchedAt} + ${BACKLOG_DISPATCH_INTERVAL} <= ${now}))`;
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
