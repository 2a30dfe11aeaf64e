import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  listMapMarkers,
  listNearbyEvents,
  type ListNearbyEventsData,
  type Marker,
  type NearbyEvent,
} from '../api/generated';
import type { Viewport } from '../utils/geometry';
import { eventKeys, type EventFilterQuery } from './events';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

const VIEWPORT_CACHE_TIME_MS = 60_000;

type NearbyQuery = NonNullable<ListNearbyEventsData['query']>;

/** They extend the feed's key, so whatever refreshes the feed (a join, a block) refreshes the map. */
const mapKeys = {
  markers: (viewport: Viewport, filters: EventFilterQuery) =>
    [...eventKeys.feeds, 'markers', viewport, filters] as const,
  nearby: (query: NearbyQuery) => [...eventKeys.feeds, 'nearby', query] as const,
};

/** A request for an earlier viewport is aborted, so its response cannot replace a newer one. */
export function useMarkers(viewport: Viewport, filters: EventFilterQuery): UseQueryResult<Marker[]> {
  return useQuery({
    queryKey: mapKeys.markers(viewport, filters),
    queryFn: async ({ signal }) =>
      (await listMapMarkers({ query: { ...filters, ...viewport }, signal })).data.items,
    gcTime: VIEWPORT_CACHE_TIME_MS,
  });
}

export function useNearbyEvents(query: NearbyQuery): UseInfiniteQueryResult<NearbyEvent[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: mapKeys.nearby(query),
    queryFn: async ({ pageParam, signal }) =>
      (await listNearbyEvents({ query: { ...query, cursor: pageParam }, signal })).data,
    select: flattenPages<NearbyEvent>,
    gcTime: VIEWPORT_CACHE_TIME_MS,
  });
}
