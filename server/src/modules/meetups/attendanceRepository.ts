import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { prepareQuery, prepareStatement, type Bindable } from '../../db/prepareQuery.ts';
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

interface AttendanceChange extends AttendanceKey {
  state: AttendanceState;
  now: Date;
}

/** A condition on `events`. */
export function isAttendedBy(userId: string): SQL {
  return sql`${events.id} in (select event_id from attendances where user_id = ${userId} and state = 'going')`;
}

const selectAttendance = prepareQuery(
  { state: attendances.state },
  ({ eventId, userId }: Bindable<AttendanceKey>) =>
    sql`from ${attendances} where event_id = ${eventId} and user_id = ${userId}`,
);

export async function selectAttendanceState(
  executor: Executor,
  key: AttendanceKey,
): Promise<AttendanceState | undefined> {
  const [row] = await selectAttendance(executor, key);
  return row?.state;
}

const upsertAttendance = prepareStatement<AttendanceChange>(
  ({ eventId, userId, state, now }) => sql`
    insert into ${attendances} (event_id, user_id, state, joined_at) values (${eventId}, ${userId}, ${state}, ${now})
    on conflict (event_id, user_id) do update set state = excluded.state,
      joined_at = case excluded.state when 'going' then excluded.joined_at else ${attendances.joinedAt} end`,
);

const recountAttendees = prepareStatement<AttendanceChange>(
  ({ eventId, now }) => sql`
    update ${events} set updated_at = ${now},
      attendee_count = (select count(*) from attendances where event_id = ${eventId} and state = 'going')
    where id = ${eventId}`,
);

/**
 * The only writer of attendance. It recounts `attendeeCount`, so the two cannot differ.
 * The caller holds the event's row lock.
 */
export async function saveAttendance(transaction: Transaction, change: AttendanceChange): Promise<void> {
  await upsertAttendance(transaction, change);
  await recountAttendees(transaction, change);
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
