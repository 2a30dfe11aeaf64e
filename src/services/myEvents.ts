import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listMyEvents, type EventCard, type ListMyEventsData } from '../api/generated';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

export type MyEventsRole = NonNullable<NonNullable<ListMyEventsData['query']>['role']>;

export const myEventKeys = {
  all: ['myEvents'] as const,
  list: (role: MyEventsRole) => ['myEvents', role] as const,
};

export function useMyEvents(role: MyEventsRole): UseInfiniteQueryResult<EventCard[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: myEventKeys.list(role),
    queryFn: async ({ pageParam, signal }) =>
      (await listMyEvents({ query: { role, cursor: pageParam }, signal })).data,
    select: flattenPages<EventCard>,
    meta: { persist: true },
  });
}
