import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { favourites } from '../../db/schema/interests.ts';
import { createEventDetailColumns, type EventDetailRow } from '../events/repository.ts';
import { isEventAccessible } from '../visibility/visibility.ts';

type Favourite = typeof favourites.$inferSelect;
export type FavouriteKey = Pick<Favourite, 'userId' | 'eventId'>;
/** Whether the event has ended, its start in epoch milliseconds (negated if it has), and its id. */
type FavouriteSortKey = [boolean, number, string];

function hasKey({ userId, eventId }: FavouriteKey): SQL | undefined {
  return and(eq(favourites.userId, userId), eq(favourites.eventId, eventId));
}

/** Events that have not ended come first, soonest first; then the ended ones, latest first. */
export function selectFavouriteEvents(
  executor: Executor,
  { userId, now }: { userId: string; now: Date },
  after: FavouriteSortKey | undefined,
  rowCount: number,
): Promise<(EventDetailRow & { hasEnded: boolean; sortTime: number })[]> {
  const hasEnded = sql<boolean>`(${events.effectiveEndsAt} <= ${now})`;
  const sortTime = sql<number>`(extract(epoch from ${events.startsAt})
    * case when ${hasEnded} then -1000 else 1000 end)::float8`;
  return executor
    .select({ ...createEventDetailColumns(userId), hasEnded, sortTime })
    .from(favourites)
    .innerJoin(events, eq(events.id, favourites.eventId))
    .where(
      and(
        eq(favourites.userId, userId),
        isEventAccessible(userId),
        after && sql`(${hasEnded}, ${sortTime}, ${events.id}) > (${after[0]}, ${after[1]}, ${after[2]})`,
      ),
    )
    .orderBy(hasEnded, sortTime, events.id)
    .limit(rowCount);
}

export function selectFavouriteStates(
  executor: Executor,
  userId: string,
): Promise<Pick<Favourite, 'eventId' | 'hasPriceAlert'>[]> {
  return executor
    .select({ eventId: favourites.eventId, hasPriceAlert: favourites.hasPriceAlert })
    .from(favourites)
    .innerJoin(events, eq(events.id, favourites.eventId))
    .where(and(eq(favourites.userId, userId), isEventAccessible(userId)))
    .orderBy(favourites.eventId);
}

/** An existing row keeps its price alert setting. Returns false if the user cannot open the event. */
export function insertFavourite(database: Database, key: FavouriteKey, createdAt: Date): Promise<boolean> {
  return database.transaction(async (transaction) => {
    // The lock keeps ingestion from deleting the event between the two statements.
    const [event] = await transaction
      .select({ id: events.id })
      .from(events)
      .where(and(eq(events.id, key.eventId), isEventAccessible(key.userId)))
      .for('key share');
    if (!event) return false;
    await transaction
      .insert(favourites)
      .values({ ...key, createdAt })
      .onConflictDoNothing();
    return true;
  });
}

export async function updatePriceAlert(
  executor: Executor,
  key: FavouriteKey,
  hasPriceAlert: boolean,
): Promise<void> {
  await executor.update(favourites).set({ hasPriceAlert }).where(hasKey(key));
}

export async function deleteFavourite(executor: Executor, key: FavouriteKey): Promise<void> {
  await executor.delete(favourites).where(hasKey(key));
}
