import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/client.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { ProblemError } from '../../http/problem.ts';
import { lockMember } from '../accounts/repository.ts';
import type { EventCard, Reader } from '../events/eventCard.ts';
import { listDiscoverableEvents } from '../events/listDiscoverableEvents.ts';
import type { Artist } from '../events/schemas.ts';
import {
  addToFollowerCount,
  deleteFollow,
  insertFollow,
  isEventOfArtist,
  selectArtist,
  selectMatchingArtists,
  selectPopularArtists,
} from './repository.ts';

export function listArtists(
  { database, clock }: AppContext,
  { q, limit }: { q?: string; limit: number },
): Promise<Artist[]> {
  return q
    ? selectMatchingArtists(database, q, limit)
    : selectPopularArtists(database, clock.getNow(), limit);
}

export async function getArtist(executor: Executor, artistId: string): Promise<Artist> {
  const artist = await selectArtist(executor, artistId);
  if (!artist) throw new ProblemError('not_found', `artist (${artistId}) does not exist`);
  return artist;
}

export function listArtistEvents(
  executor: Executor,
  artistId: string,
  query: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  return listDiscoverableEvents(executor, isEventOfArtist(artistId), query, reader);
}

/** The follower count changes only when a row does, so repeated and concurrent calls keep it exact. */
export function setFollow(
  { database, clock }: AppContext,
  key: { userId: string; artistId: string },
  isFollowed: boolean,
): Promise<void> {
  return database.transaction(async (transaction) => {
    // Account deletion also changes follower counts.
    if (!(await lockMember(transaction, key.userId)))
      throw new ProblemError('unauthorized', `user (${key.userId}) does not exist`);
    if (isFollowed) await getArtist(transaction, key.artistId);
    const change = isFollowed
      ? await insertFollow(transaction, key, clock.getNow())
      : -(await deleteFollow(transaction, key));
    if (change !== 0) await addToFollowerCount(transaction, key.artistId, change);
  });
}
