import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { publishFrame, publishFrames } from '../../realtime/publish.ts';
import type { FrameDelivery } from '../../realtime/signals.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/istanbulTime.ts';
import { mapPush } from './mapNotification.ts';
import {
  findMessagePreviews,
  findNotifications,
  isRead,
  revision,
  type NotificationRow,
} from './repository.ts';
import { MAX_MESSAGE_COUNT } from './roomItems.ts';
import { getLocalizer } from './localizer.ts';

/** Lets a burst of messages share one push, and lets readers of an open room mark it read first. */
const MIN_ROOM_DISPATCH_DELAY_MS = 500;
/** A dispatch covers every message so far, so this bounds a busy room's work to 200 recipients a second. */
const DISPATCH_DELAY_PER_ATTENDEE_MS = 5;
/** Between pushes to a recipient whose unread count is at its limit, and so no longer changes. */
const BACKLOG_DISPATCH_INTERVAL_MS = MINUTE_MS;

interface Dispatch {
  groupKeys: string[];
  /** For a room: the causing message. The job skips rows whose dispatch already covered it. */
  sequence?: number;
}

export const dispatchJob: Job<Dispatch> = {
  name: 'dispatch_notifications',
  async run(context, { groupKeys, sequence }) {
    for (const groupKey of groupKeys) await dispatchGroup(context, groupKey, sequence);
  },
};

export async function enqueueDispatch(executor: Executor, dispatch: Dispatch): Promise<void> {
  if (dispatch.groupKeys.length > 0) await enqueueJob(executor, dispatchJob, dispatch);
}

export async function enqueueRoomDispatch(
  executor: Executor,
  eventId: string,
  dispatch: Required<Dispatch>,
): Promise<void> {
  const delayMs = sql<number>`greatest(${MIN_ROOM_DISPATCH_DELAY_MS}::int,
    (select ${events.attendeeCount} * ${DISPATCH_DELAY_PER_ATTENDEE_MS} from ${events} where ${events.id} = ${eventId}))`;
  await enqueueJob(executor, dispatchJob, dispatch, delayMs);
}

/** The frames and the dispatched revisions commit together, so a retry repeats nothing. */
async function dispatchGroup(
  { database, clock }: AppContext,
  groupKey: string,
  sequence?: number,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${groupKey}, 0))`);
    const now = clock.getNow();
    const filter = and(
      eq(notifications.groupKey, groupKey),
      sequence === undefined ? undefined : isRoomDispatchDue(sequence, now),
      gt(revision, notifications.dispatchedRevision),
      not(isRead),
    );
    const rows = await findNotifications(transaction, { filter, now });
    if (!rows[0]) return;

    await recordDispatch(transaction, rows, now);
    await sendPushes(
      transaction,
      rows.filter((row) => row.isPushAllowed),
    );
    await publishFrame(
      transaction,
      rows.map((row) => row.userId),
      {
        type: 'notifications_changed',
        cause: rows[0].type === 'event_changed' ? 'event_changed' : 'created',
      },
    );
  });
}

/** Reads only the row's own columns, so that a job with nothing to do aggregates no messages. */
function isRoomDispatchDue(sequence: number, now: Date): SQL {
  const { type, readSequence, dispatchedRevision, dispatchedAt } = notifications;
  return sql`(${readSequence} < ${sequence} and ${dispatchedRevision} < ${sequence}
    and (${type} = 'join' or ${dispatchedRevision} < ${readSequence} + ${MAX_MESSAGE_COUNT}
      or ${dispatchedAt} <= ${addMilliseconds(now, -BACKLOG_DISPATCH_INTERVAL_MS)}))`;
}

async function recordDispatch(executor: Executor, rows: NotificationRow[], now: Date): Promise<void> {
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

/** Sends one frame per distinct push, to all the sockets of its recipients. */
async function sendPushes(executor: Executor, rows: NotificationRow[]): Promise<void> {
  const previews = await findMessagePreviews(executor, rows);

  const deliveries = new Map<string, FrameDelivery>();
  for (const row of rows) {
    const contentKey = [
      row.recipientLanguage,
      row.count,
      row.event.id,
      row.isEventAccessible,
      row.latestMessageIds,
    ].join();
    const delivery = deliveries.get(contentKey) ?? {
      frame: { type: 'push', push: mapPush(row, previews, getLocalizer(row.recipientLanguage)) },
      userIds: [],
    };
    delivery.userIds.push(row.userId);
    deliveries.set(contentKey, delivery);
  }
  await publishFrames(executor, [...deliveries.values()]);
}
