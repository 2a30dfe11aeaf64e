import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  followArtist,
  getArtist,
  listArtistEvents,
  listArtists,
  listFollowedArtists,
  unfollowArtist,
  type Artist,
  type EventCard,
} from '../api/generated';
import { eventKeys } from './events';
import { useMemberQueryGuard } from './memberQuery';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { usePendingVariables } from './pendingVariables';
import { queryClient } from './queryClient';
import { recommendationKeys } from './recommendations';
import { SEARCH_GC_TIME_MS, searchKeys } from './search';

const artistKeys = {
  all: ['artists'] as const,
  followed: ['artists', 'followed'] as const,
  list: (q: string) => ['artists', 'list', q] as const,
  detail: (artistId: string) => ['artists', 'detail', artistId] as const,
  change: ['changeFollow'] as const,
};

/** Queries that hold follower counts or depend on the follows. */
const FOLLOW_DEPENDENT_KEYS = [artistKeys.all, eventKeys.details, recommendationKeys.all, searchKeys.all];

interface FollowChange {
  artist: Artist;
  isFollowed: boolean;
}

export function refreshArtists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: artistKeys.all });
}

export function refreshArtist(artistId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: artistKeys.detail(artistId) });
}

/** The artists that match `q`, or popular ones when it is empty. */
export function useArtists(q: string): UseQueryResult<Artist[]> {
  return useQuery({
    queryKey: artistKeys.list(q),
    queryFn: async ({ signal }) => (await listArtists({ query: { q }, signal })).data.items,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function useArtist(artistId: string): UseQueryResult<Artist> {
  return useQuery({
    queryKey: artistKeys.detail(artistId),
    queryFn: async ({ signal }) => (await getArtist({ path: { id: artistId }, signal })).data,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useArtistEvents(artistId: string): UseInfiniteQueryResult<EventCard[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...artistKeys.detail(artistId), 'events'],
    queryFn: async ({ pageParam, signal }) =>
      (await listArtistEvents({ path: { id: artistId }, query: { cursor: pageParam }, signal })).data,
    select: flattenPages<EventCard>,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useFollowedArtists(): UseQueryResult<Artist[]> {
  return useQuery({
    queryKey: artistKeys.followed,
    queryFn: async ({ signal }) => (await listFollowedArtists({ signal })).data.items,
    enabled: useMemberQueryGuard(),
    meta: { persist: true },
  });
}

/** Includes a change that the server has not confirmed yet. */
export function useIsFollowed(artistId: string): boolean {
  const { data: followedArtists = [] } = useFollowedArtists();
  const change = usePendingVariables<FollowChange>(artistKeys.change, ({ artist }) => artist.id === artistId);
  return change?.isFollowed ?? followedArtists.some((artist) => artist.id === artistId);
}

export function useChangeFollow(): UseMutationResult<unknown, Error, FollowChange> {
  return useMutation({
    mutationKey: artistKeys.change,
    // Rapid presses reach the server in order.
    scope: { id: 'follows' },
    mutationFn: ({ artist, isFollowed }: FollowChange) =>
      (isFollowed ? followArtist : unfollowArtist)({ path: { artistId: artist.id } }),
    async onSuccess(_result, { artist, isFollowed }) {
      // Invalidation would reuse a first request that is still in flight, and that could predate the change.
      await Promise.all(FOLLOW_DEPENDENT_KEYS.map((queryKey) => queryClient.cancelQueries({ queryKey })));
      queryClient.setQueryData<Artist[]>(artistKeys.followed, (artists = []) => [
        ...artists.filter(({ id }) => id !== artist.id),
        ...(isFollowed ? [artist] : []),
      ]);
      for (const queryKey of FOLLOW_DEPENDENT_KEYS) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
