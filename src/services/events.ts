import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  countEvents,
  getEvent,
  listEvents,
  type CountEventsData,
  type EventCard,
  type EventDetail,
} from '../api/generated';
import { getFavouriteDetail } from './favouriteDetails';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryClient } from './queryClient';

export type EventFilterQuery = NonNullable<CountEventsData['query']>;

export const eventKeys = {
  feeds: ['feed'] as const,
  feed: (filters: EventFilterQuery) => ['feed', 'list', filters] as const,
  count: (filters: EventFilterQuery) => ['feed', 'count', filters] as const,
  details: ['event'] as const,
  /** Queries about one event extend this key, so invalidating it refreshes them all. */
  detail: (eventId: string) => ['event', eventId] as const,
};

export function refreshEvent(eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: eventKeys.detail(eventId) });
}

export function useFeed(filters: EventFilterQuery): UseInfiniteQueryResult<EventCard[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: eventKeys.feed(filters),
    queryFn: async ({ pageParam, signal }) =>
      (await listEvents({ query: { ...filters, cursor: pageParam }, signal })).data,
    select: flattenPages<EventCard>,
    meta: { persist: true },
  });
}

export function useEventCount(filters: EventFilterQuery, isEnabled = true): UseQueryResult<number> {
  return useQuery({
    queryKey: eventKeys.count(filters),
    queryFn: async ({ signal }) => (await countEvents({ query: filters, signal })).data.count,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

/** Falls back on a favourite's stored details while there is no response, or only an older one that cannot be refreshed. */
export function useEventDetail(eventId: string): UseQueryResult<EventDetail> {
  const query = useQuery(
    queryOptions({
      queryKey: eventKeys.detail(eventId),
      queryFn: async ({ signal }) => (await getEvent({ path: { id: eventId }, signal })).data,
      staleTime: 0,
      meta: { persist: true },
    }),
  );
  const { data, dataUpdatedAt = 0 } = getFavouriteDetail(eventId) ?? {};
  const isStoredCopyBetter = (!query.data || query.isError) && dataUpdatedAt > query.dataUpdatedAt;
  return isStoredCopyBetter ? ({ ...query, data, dataUpdatedAt } as UseQueryResult<EventDetail>) : query;
}
