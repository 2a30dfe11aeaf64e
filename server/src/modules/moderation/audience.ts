import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { publishFrame } from '../../realtime/publish.ts';
import { notifyEventChanged } from '../notifications/notify.ts';
import { announceVisibilityChange } from '../visibility/announceVisibilityChange.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';

/**
 * Runs `applyChange`, which changes the visibility of or in the events that match `eventFilter`, and informs
 * their attendees. An upcoming meetup that disappears is notified once; the notice is withdrawn if it returns.
 */
export async function applyToAudience(
  transaction: Transaction,
  eventFilter: SQL,
  now: Date,
  applyChange: () => Promise<void>,
): Promise<void> {
  const previousMeetups = await selectAvailableMeetups(transaction, eventFilter, now);
  await applyChange();
  const availableIds = (await selectAvailableMeetups(transaction, eventFilter, now)).map(({ id }) => id);

  for (const { id: eventId, hostId } of previousMeetups.filter(({ id }) => !availableIds.includes(id)))
    await notifyEventChanged(transaction, { eventId, changes: ['unavailable'], actorId: hostId, now });
  await transaction
    .delete(notifications)
    .where(and(inArray(notifications.eventId, availableIds), eq(notifications.change, 'unavailable')));
  await announceVisibilityChange(transaction, await selectAttendeeIds(transaction, eventFilter));
}

/** Makes the room's phones reload their notifications and withdraw pushes that are no longer listed. */
export async function announceMessageChange(transaction: Transaction, eventId: string): Promise<void> {
  const userIds = await selectAttendeeIds(transaction, eq(events.id, eventId));
  await publishFrame(transaction, userIds, { type: 'notifications_changed', cause: 'read' });
}

function selectAvailableMeetups(
  transaction: Transaction,
  eventFilter: SQL,
  now: Date,
): Promise<{ id: string; hostId: string | null }[]> {
  return transaction
    .select({ id: events.id, hostId: events.hostId })
    .from(events)
    .where(and(eventFilter, eq(events.source, 'user'), isEventDiscoverable(null, now)));
}

async function selectAttendeeIds(transaction: Transaction, eventFilter: SQL): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ userId: attendances.userId })
    .from(attendances)
    .innerJoin(events, eq(events.id, attendances.eventId))
    .where(and(eventFilter, eq(attendances.state, 'going')));
  return rows.map(({ userId }) => userId);
}
