import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listMyEvents, type EventCard, type ListMyEventsData } from '../api/generated';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

export type MyEventsRole = NonNullable<NonNullable<ListMyEventsData['query']>['role']>;

export function useMyEvents(role: MyEventsRole): UseInfiniteQueryResult<EventCard[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['myEvents', role],
    queryFn: async ({ pageParam, signal }) =>
      (await listMyEvents({ query: { role, cursor: pageParam }, signal })).data,
    select: flattenPages<EventCard>,
    meta: { persist: true },
  });
}
