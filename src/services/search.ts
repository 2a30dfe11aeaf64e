import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listVenueEvents, searchCatalogue, type EventCard, type SearchResults } from '../api/generated';
import { MINUTE_MS } from '../constants/durations';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

/** Every pause in typing creates a query, so they are not kept for long. */
export const SEARCH_GC_TIME_MS = 5 * MINUTE_MS;

export const searchKeys = {
  all: ['search'] as const,
  results: (q: string) => ['search', q] as const,
  venueEvents: (venueId: string) => ['search', 'venue', venueId] as const,
};

export type SearchMatches = Pick<SearchResults, 'artists' | 'venues'> & { events: EventCard[] };

function mergePages(data: InfiniteData<SearchResults>): SearchMatches {
  return {
    events: flattenPages(data),
    artists: data.pages.flatMap((page) => page.artists),
    venues: data.pages.flatMap((page) => page.venues),
  };
}

/** The previous query's results stay until the new ones arrive. */
export function useSearch(q: string): UseInfiniteQueryResult<SearchMatches> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: searchKeys.results(q),
    queryFn: async ({ pageParam, signal }) =>
      (await searchCatalogue({ query: { q, cursor: pageParam }, signal })).data,
    select: mergePages,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function useVenueEvents(venueId: string): UseInfiniteQueryResult<EventCard[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: searchKeys.venueEvents(venueId),
    queryFn: async ({ pageParam, signal }) =>
      (await listVenueEvents({ path: { id: venueId }, query: { cursor: pageParam }, signal })).data,
    select: flattenPages<EventCard>,
    gcTime: SEARCH_GC_TIME_MS,
  });
}
