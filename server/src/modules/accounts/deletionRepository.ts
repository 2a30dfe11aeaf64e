import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { artists } from '../../db/schema/artists.ts';
import { events } from '../../db/schema/events.ts';
import { follows } from '../../db/schema/interests.ts';
import { messages } from '../../db/schema/messages.ts';
import { bannedIdentities, users } from '../../db/schema/users.ts';
import { isAttendedBy } from '../meetups/attendanceRepository.ts';
import { isEventUpcoming } from '../visibility/visibility.ts';
import type { UserRow } from './repository.ts';

/** Locks, in id order, every meetup that the user attends or has written in. */
export async function lockUserMeetups(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`
    select from events where id in (
      select event_id from attendances where user_id = ${userId}
      union select event_id from messages where sender_id = ${userId})
    order by id for no key update`);
}

/** Until the transaction ends, no other one can insert a row that references the user. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow | undefined> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  return user;
}

export function selectUpcomingMeetups(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<{ id: string; hostId: string | null }[]> {
  return transaction
    .select({ id: events.id, hostId: events.hostId })
    .from(events)
    .where(and(isAttendedBy(userId), isEventUpcoming(now)))
    .orderBy(events.id);
}

/** Suspension hides content through its author, so content without an author needs its own flag. */
export async function hideUserContent(transaction: Transaction, userId: string): Promise<void> {
  await transaction.update(events).set({ isHidden: true }).where(eq(events.hostId, userId));
  // A confirmed meeting point stays visible, as it does during the suspension.
  await transaction
    .update(messages)
    .set({ isHidden: true })
    .where(and(eq(messages.senderId, userId), eq(messages.isConfirmed, false)));
}

export async function insertBannedIdentity(
  transaction: Transaction,
  values: typeof bannedIdentities.$inferInsert,
): Promise<void> {
  await transaction.insert(bannedIdentities).values(values);
}

/** Decrements the counts of the attendance and follow rows that the delete cascades to. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .update(events)
    .set({ attendeeCount: sql`${events.attendeeCount} - 1` })
    .where(isAttendedBy(userId));
  const followedArtistIds = transaction
    .select({ id: follows.artistId })
    .from(follows)
    .where(eq(follows.userId, userId));
  await transaction
    .update(artists)
    .set({ followerCount: sql`${artists.followerCount} - 1` })
    .where(inArray(artists.id, followedArtistIds));
  await transaction.delete(users).where(eq(users.id, userId));
}
