import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { publishFrame } from '../../realtime/publish.ts';
import { notifyEventChanged } from '../notifications/notify.ts';
import { announceVisibilityChange } from '../visibility/announceVisibilityChange.ts';
import {
  deleteUnavailableNotifications,
  selectAttendeeIds,
  selectAvailableMeetups,
} from './visibilityRepository.ts';

/**
 * Runs `applyChange`, which changes the visibility of or in the events that match `eventFilter`, and informs
 * their attendees. An upcoming meetup that disappears is notified once; the notice is withdrawn if it returns.
 */
export async function applyVisibilityChange(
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
  await deleteUnavailableNotifications(transaction, availableIds);
  await announceVisibilityChange(transaction, await selectAttendeeIds(transaction, eventFilter));
}

/** Makes the room's phones reload their notifications and withdraw pushes that are no longer listed. */
export async function announceMessageChange(transaction: Transaction, eventId: string): Promise<void> {
  const userIds = await selectAttendeeIds(transaction, eq(events.id, eventId));
  await publishFrame(transaction, userIds, { type: 'notifications_changed', cause: 'read' });
}
