import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { isAttendedBy } from '../meetups/attendanceRepository.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';

/** One event, or all the meetups that a user attends. */
export type EventScope = { eventId: string } | { attendeeId: string };

function isInScope(scope: EventScope): SQL {
  return 'eventId' in scope ? eq(events.id, scope.eventId) : isAttendedBy(scope.attendeeId);
}

export function selectAvailableMeetups(
  transaction: Transaction,
  scope: EventScope,
  now: Date,
): Promise<{ id: string; hostId: string | null }[]> {
  return transaction
    .select({ id: events.id, hostId: events.hostId })
    .from(events)
    .where(and(isInScope(scope), eq(events.source, 'user'), isEventDiscoverable(null, now)));
}

export async function selectAttendeeIds(transaction: Transaction, scope: EventScope): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ userId: attendances.userId })
    .from(attendances)
    .innerJoin(events, eq(events.id, attendances.eventId))
    .where(and(isInScope(scope), eq(attendances.state, 'going')));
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
