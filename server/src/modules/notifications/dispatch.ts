import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/client.ts';
import type { Job } from '../../jobs/job.ts';
import { enqueueJob } from '../../jobs/repository.ts';
import { publishFrame, publishFrames } from '../../realtime/publish.ts';
import type { FrameDelivery } from '../../realtime/signals.ts';
import { lockGroup, recordDispatch, selectDueNotifications } from './dispatchRepository.ts';
import { getLocalizer } from './localizer.ts';
import { mapPush } from './mapNotification.ts';
import { findMessagePreviews, type NotificationRow } from './repository.ts';

/** Lets a burst of messages share one push, and lets readers of an open room mark it read first. */
const MIN_ROOM_DISPATCH_DELAY_MS = 500;
/** A dispatch covers every message so far, so this bounds a busy room's work to 200 recipients a second. */
const DISPATCH_DELAY_PER_ATTENDEE_MS = 5;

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
  dispatch: Required<Dispatch>,
  attendeeCount: number,
): Promise<void> {
  const delayMs = Math.max(MIN_ROOM_DISPATCH_DELAY_MS, attendeeCount * DISPATCH_DELAY_PER_ATTENDEE_MS);
  await enqueueJob(executor, dispatchJob, dispatch, delayMs);
}

/** The frames and the dispatched revisions commit together, so a retry repeats nothing. */
async function dispatchGroup(
  { database, clock }: AppContext,
  groupKey: string,
  sequence?: number,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockGroup(transaction, groupKey);
    const now = clock.getNow();
    const rows = await selectDueNotifications(transaction, { groupKey, sequence, now });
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
