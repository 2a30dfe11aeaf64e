import { randomUUID } from 'node:crypto';
import type { Executor } from '../../db/client.ts';
import { EVENT_CHANGES, type EventChange } from '../../db/schema/notifications.ts';
import { enqueueDispatch, enqueueRoomDispatch } from './dispatch.ts';
import {
  deleteRoomNotifications,
  insertArtistNotifications,
  insertChangeNotifications,
  insertPriceNotifications,
  insertRoomNotifications,
  type PriceAlert,
  type RoomCause,
} from './writeRepository.ts';

export type { PriceAlert };

/** `unavailable` is for a meetup that is hidden, or whose host is suspended. */
export type ChangeCause = Exclude<EventChange, 'time_and_place'>;

/** For a text message or a proposed meeting point, not for a system line. */
export async function notifyMessage(
  transaction: Executor,
  { senderId, ...message }: { eventId: string; senderId: string; sequence: number; now: Date },
): Promise<void> {
  await notifyRoom(transaction, { ...message, type: 'message', actorId: senderId });
}

/** `sequence` is that of the room's `joined` system line. */
export async function notifyJoin(
  transaction: Executor,
  { joinerId, ...join }: { eventId: string; joinerId: string; sequence: number; now: Date },
): Promise<void> {
  // Cursors from an earlier attendance would count everything since the joiner left.
  await deleteRoomNotifications(transaction, { eventId: join.eventId, userId: joinerId });
  await notifyRoom(transaction, { ...join, type: 'join', actorId: joinerId });
}

async function notifyRoom(transaction: Executor, cause: RoomCause): Promise<void> {
  const groupKey = `${cause.type}:${cause.eventId}`;
  const [room] = await insertRoomNotifications(transaction, { ...cause, groupKey });
  await enqueueRoomDispatch(
    transaction,
    { groupKeys: [groupKey], sequence: cause.sequence },
    room!.attendeeCount,
  );
}

/**
 * Writes one notification per recipient for all of `changes`, and none for `actorId`. Without
 * `recipientIds` it goes to a meetup's attendees, or to the users who saved a listed event and the
 * attendees of its linked meetups.
 */
export async function notifyEventChanged(
  transaction: Executor,
  {
    changes,
    ...cause
  }: { eventId: string; changes: ChangeCause[]; actorId: string | null; recipientIds?: string[]; now: Date },
): Promise<void> {
  const change = summarizeChanges(changes);
  if (!change) return;
  const groupKey = `event_changed:${randomUUID()}`;
  await insertChangeNotifications(transaction, { ...cause, change, groupKey });
  await enqueueDispatch(transaction, { groupKeys: [groupKey] });
}

/** `eventIds` are new events with their artists stored. An artist's dates of one day share a row. */
export async function notifyArtistEvents(
  transaction: Executor,
  { eventIds, now }: { eventIds: string[]; now: Date },
): Promise<void> {
  await enqueueDispatch(transaction, {
    groupKeys: await insertArtistNotifications(transaction, eventIds, now),
  });
}

/** Skips a user who already had an alert for the event on the same Istanbul day. */
export async function notifyPriceAlerts(
  transaction: Executor,
  { alerts, now }: { alerts: PriceAlert[]; now: Date },
): Promise<void> {
  await enqueueDispatch(transaction, { groupKeys: await insertPriceNotifications(transaction, alerts, now) });
}

function summarizeChanges(causes: ChangeCause[]): EventChange | undefined {
  const changes = new Set<EventChange>(causes);
  if (changes.has('time') && changes.has('place')) changes.add('time_and_place');
  return EVENT_CHANGES.find((change) => changes.has(change));
}
