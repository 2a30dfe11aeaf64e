import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  addFavourite,
  listFavourites,
  listFavouriteStates,
  removeFavourite,
  setPriceAlert,
  type EventCard,
  type FavouriteState,
} from '../api/generated';
import { removeFavouriteDetail, storeFavouriteDetail } from './favouriteDetails';
import { useMemberQueryGuard } from './memberQuery';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { usePendingVariables } from './pendingVariables';
import { queryClient } from './queryClient';

const PAGE_SIZE = 50;
/** As many as the persisted cache keeps of a list. */
const MAX_OFFLINE_COUNT = 250;

export const favouriteKeys = {
  list: ['favourites'] as const,
  /** Outside the `favourites` partition, where stored details could evict it. */
  states: ['savedEventStates'] as const,
  change: ['changeFavourite'] as const,
};

interface FavouriteChange {
  eventId: string;
  action: 'save' | 'remove' | 'enableAlert' | 'disableAlert';
}

type StatesByEventId = Record<string, FavouriteState | undefined>;

const STATES_QUERY = {
  queryKey: favouriteKeys.states,
  async queryFn({ signal }: { signal: AbortSignal }): Promise<StatesByEventId> {
    const { items } = (await listFavouriteStates({ signal })).data;
    return Object.fromEntries(items.map((state) => [state.eventId, state]));
  },
  meta: { persist: true },
};

function applyChange(
  state: FavouriteState | undefined,
  { eventId, action }: FavouriteChange,
): FavouriteState | undefined {
  if (action === 'remove') return undefined;
  if (action === 'disableAlert') return state && { eventId, hasPriceAlert: false };
  return (action === 'save' && state) || { eventId, hasPriceAlert: true };
}

function sendChange({ eventId, action }: FavouriteChange): Promise<unknown> {
  const path = { eventId };
  if (action === 'save') return addFavourite({ path });
  if (action === 'remove') return removeFavourite({ path });
  return setPriceAlert({ path, body: { isEnabled: action === 'enableAlert' } });
}

/** Undefined unless the event is saved. It includes unconfirmed changes and re-renders only for this event. */
export function useFavouriteState(eventId: string): FavouriteState | undefined {
  const { data: state } = useQuery({
    ...STATES_QUERY,
    enabled: useMemberQueryGuard(),
    select: (states) => states[eventId],
    // Every card mounts this hook; `useFavouritesSync` keeps the query fresh.
    refetchOnMount: false,
  });
  const change = usePendingVariables<FavouriteChange>(
    favouriteKeys.change,
    (variables) => variables.eventId === eventId,
  );
  return change ? applyChange(state, change) : state;
}

export function useChangeFavourite(): UseMutationResult<unknown, Error, FavouriteChange> {
  return useMutation({
    mutationKey: favouriteKeys.change,
    // Rapid presses reach the server in order.
    scope: { id: 'favourites' },
    mutationFn: sendChange,
    async onSuccess(_result, change) {
      const { eventId, action } = change;
      await queryClient.cancelQueries({ queryKey: favouriteKeys.states });
      queryClient.setQueryData<StatesByEventId>(favouriteKeys.states, (states) => ({
        ...states,
        [eventId]: applyChange(states?.[eventId], change),
      }));
      if (action === 'remove') removeFavouriteDetail(eventId);
      // A first request that is still in flight would be reused, and could predate the change.
      await queryClient.cancelQueries({ queryKey: favouriteKeys.list });
      void refreshFavourites();
    },
  });
}

export async function refreshFavourites(): Promise<void> {
  await Promise.all(
    [favouriteKeys.list, favouriteKeys.states].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

export function useFavourites(): UseInfiniteQueryResult<EventCard[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: favouriteKeys.list,
    async queryFn({ pageParam, signal }) {
      const { data: page } = await listFavourites({ query: { cursor: pageParam, limit: PAGE_SIZE }, signal });
      return { ...page, items: page.items.map(storeFavouriteDetail) };
    },
    select: flattenPages<EventCard>,
    enabled: useMemberQueryGuard(),
    refetchOnMount: 'always',
    meta: { persist: true },
  });
}

/** Keeps the favourites and their details on the phone, whether or not the member opens the list. */
export function useFavouritesSync(): void {
  useQuery({ ...STATES_QUERY, enabled: useMemberQueryGuard(), notifyOnChangeProps: [] });
  const { data: events = [], hasNextPage, isFetching, isError, fetchNextPage } = useFavourites();
  const shouldFetchNextPage = hasNextPage && !isFetching && !isError && events.length < MAX_OFFLINE_COUNT;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, events.length, fetchNextPage]);
}
