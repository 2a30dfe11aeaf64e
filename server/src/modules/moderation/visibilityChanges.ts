import type { Transaction } from '../../db/client.ts';
import { publishFrame } from '../../realtime/publish.ts';
import { notifyEventChanged } from '../notifications/notify.ts';
import { announceVisibilityChange } from '../visibility/announceVisibilityChange.ts';
import {
  deleteUnavailableNotifications,
  selectAttendeeIds,
  selectAvailableMeetups,
  type EventScope,
} from './visibilityRepository.ts';

/**
 * Runs `applyChange`, which changes the visibility of or in the events within `scope`, and informs
 * their attendees. An upcoming meetup that disappears is notified once; the notice is withdrawn if it returns.
 */
export async function applyVisibilityChange(
  transaction: Transaction,
  scope: EventScope,
  now: Date,
  applyChange: () => Promise<void>,
): Promise<void> {
  const previousMeetups = await selectAvailableMeetups(transaction, scope, now);
  await applyChange();
  const availableIds = (await selectAvailableMeetups(transaction, scope, now)).map(({ id }) => id);

  for (const { id: eventId, hostId } of previousMeetups.filter(({ id }) => !availableIds.includes(id)))
    await notifyEventChanged(transaction, { eventId, changes: ['unavailable'], actorId: hostId, now });
  await deleteUnavailableNotifications(transaction, availableIds);
  await announceVisibilityChange(transaction, await selectAttendeeIds(transaction, scope));
}

/** Makes the room's phones reload their notifications and withdraw pushes that are no longer listed. */
export async function announceMessageChange(transaction: Transaction, eventId: string): Promise<void> {
  const userIds = await selectAttendeeIds(transaction, { eventId });
  await publishFrame(transaction, userIds, { type: 'notifications_changed', cause: 'read' });
}
