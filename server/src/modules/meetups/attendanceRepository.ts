import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { users } from '../../db/schema/users.ts';
import { isAuthorVisible } from '../visibility/visibility.ts';
import type { Attendee } from './schemas.ts';

type AttendanceState = typeof attendances.$inferSelect.state;
type AttendeeRow = Omit<Attendee, 'joinedAt'> & { joinedAt: Date };
/** `[isGuest, joinedAt, userId]`, which puts the host first. */
type AttendeeSortKey = [boolean, string, string];

export interface AttendanceKey {
  eventId: string;
  userId: string;
}

function matchesKey({ eventId, userId }: AttendanceKey): SQL | undefined {
  return and(eq(attendances.eventId, eventId), eq(attendances.userId, userId));
}

/** A condition on `events`. */
export function isAttendedBy(userId: string): SQL {
  return sql`${events.id} in (select event_id from attendances where user_id = ${userId} and state = 'going')`;
}

export async function selectAttendanceState(
  executor: Executor,
  key: AttendanceKey,
): Promise<AttendanceState | undefined> {
  const [row] = await executor.select({ state: attendances.state }).from(attendances).where(matchesKey(key));
  return row?.state;
}

/**
 * The only writer of attendance. It recounts `attendeeCount`, so the two cannot differ.
 * The caller holds the event's row lock.
 */
export async function saveAttendance(
  transaction: Transaction,
  { eventId, userId, state, now }: AttendanceKey & { state: AttendanceState; now: Date },
): Promise<void> {
  await transaction
    .insert(attendances)
    .values({ eventId, userId, state, joinedAt: now })
    .onConflictDoUpdate({
      target: [attendances.eventId, attendances.userId],
      set: state === 'going' ? { state, joinedAt: now } : { state },
    });
  const attendeeCount = sql`(select count(*) from attendances where event_id = ${eventId} and state = 'going')`;
  await transaction.update(events).set({ attendeeCount, updatedAt: now }).where(eq(events.id, eventId));
}

export function selectAttendees(
  executor: Executor,
  { eventId, viewerId }: { eventId: string; viewerId: string },
  after: AttendeeSortKey | undefined,
  rowCount: number,
): Promise<AttendeeRow[]> {
  const isGuest = sql`(${users.id} is distinct from ${events.hostId})`;
  return executor
    .select({
      id: users.id,
      displayName: sql<string>`${users.displayName}`,
      avatarUrl: users.avatarUrl,
      isHost: sql<boolean>`not ${isGuest}`,
      joinedAt: attendances.joinedAt,
    })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .innerJoin(events, eq(events.id, attendances.eventId))
    .where(
      and(
        eq(attendances.eventId, eventId),
        eq(attendances.state, 'going'),
        isAuthorVisible(attendances.userId, viewerId),
        after &&
          sql`(${isGuest}, ${attendances.joinedAt}, ${users.id}) > (${after[0]}, ${after[1]}, ${after[2]})`,
      ),
    )
    .orderBy(isGuest, attendances.joinedAt, users.id)
    .limit(rowCount);
}
