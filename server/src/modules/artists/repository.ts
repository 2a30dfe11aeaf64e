import { and, desc, eq, exists, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { artists, eventArtists } from '../../db/schema/artists.ts';
import { events } from '../../db/schema/events.ts';
import { follows } from '../../db/schema/interests.ts';
import type { Artist } from '../events/schemas.ts';
import { createMatchOrder, matchesSearchQuery } from '../search/matchesSearchQuery.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';

type FollowKey = Pick<typeof follows.$inferSelect, 'userId' | 'artistId'>;

const artistColumns = {
  id: artists.id,
  name: artists.name,
  imageUrl: artists.imageUrl,
  followerCount: artists.followerCount,
};

export function isEventOfArtist(artistId: string): SQL {
  return sql`${events.id} in (select event_id from event_artists where artist_id = ${artistId})`;
}

export async function selectArtist(executor: Executor, artistId: string): Promise<Artist | undefined> {
  const [artist] = await executor.select(artistColumns).from(artists).where(eq(artists.id, artistId));
  return artist;
}

export function selectMatchingArtists(
  executor: Executor,
  query: string,
  rowCount: number,
): Promise<Artist[]> {
  return executor
    .select(artistColumns)
    .from(artists)
    .where(matchesSearchQuery(artists.searchText, query))
    .orderBy(...createMatchOrder(artists.searchText, query), desc(artists.followerCount), artists.searchText)
    .limit(rowCount);
}

/** The most followed artists who have an upcoming event. */
export function selectPopularArtists(executor: Executor, now: Date, rowCount: number): Promise<Artist[]> {
  const upcomingEvents = executor
    .select({ id: events.id })
    .from(eventArtists)
    .innerJoin(events, eq(events.id, eventArtists.eventId))
    .where(and(eq(eventArtists.artistId, artists.id), isEventDiscoverable(null, now)));
  return executor
    .select(artistColumns)
    .from(artists)
    .where(exists(upcomingEvents))
    .orderBy(desc(artists.followerCount), artists.searchText)
    .limit(rowCount);
}

export function selectFollowedArtists(executor: Executor, userId: string): Promise<Artist[]> {
  return executor
    .select(artistColumns)
    .from(follows)
    .innerJoin(artists, eq(artists.id, follows.artistId))
    .where(eq(follows.userId, userId))
    .orderBy(artists.searchText);
}

/** Returns the number of rows inserted. */
export async function insertFollow(executor: Executor, key: FollowKey, createdAt: Date): Promise<number> {
  const { rowCount } = await executor
    .insert(follows)
    .values({ ...key, createdAt })
    .onConflictDoNothing();
  return rowCount ?? 0;
}

/** Returns the number of rows deleted. */
export async function deleteFollow(executor: Executor, { userId, artistId }: FollowKey): Promise<number> {
  const { rowCount } = await executor
    .delete(follows)
    .where(and(eq(follows.userId, userId), eq(follows.artistId, artistId)));
  return rowCount ?? 0;
}

export async function addToFollowerCount(
  executor: Executor,
  artistId: string,
  change: number,
): Promise<void> {
  await executor
    .update(artists)
    .set({ followerCount: sql`${artists.followerCount} + ${change}` })
    .where(eq(artists.id, artistId));
}
