import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';

export function selectAvailableMeetups(
  transaction: Transaction,
  eventFilter: SQL,
  now: Date,
): Promise<{ id: string; hostId: string | null }[]> {
  return transaction
    .select({ id: events.id, hostId: events.hostId })
    .from(events)
    .where(and(eventFilter, eq(events.source, 'user'), isEventDiscoverable(null, now)));
}

export async function selectAttendeeIds(transaction: Transaction, eventFilter: SQL): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ userId: attendances.userId })
    .from(attendances)
    .innerJoin(events, eq(events.id, attendances.eventId))
    .where(and(eventFilter, eq(attendances.state, 'going')));
  return rows.map(({ userId }) => userId);
}

export async function deleteUnavailableNotifications(
  transaction: Transaction,
  eventIds: string[],
): Promise<void> {
  await transaction
    .delete(notifications)
    .where(and(inArray(notifications.eventId, eventIds), eq(notifications.change, 'unavailable')));
}
