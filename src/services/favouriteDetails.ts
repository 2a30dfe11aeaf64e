import type { QueryState } from '@tanstack/react-query';
import type { EventCard, EventDetail } from '../api/generated';
import { queryClient } from './queryClient';

/** One query per event, so that a full partition drops single events and never the list. */
const DETAILS_KEY = ['favouritesDetails'] as const;

queryClient.setQueryDefaults(DETAILS_KEY, { meta: { persist: true } });

/** Keeps a favourite's details for offline reading, and returns the part that its card shows. */
export function storeFavouriteDetail(event: EventDetail): EventCard {
  queryClient.setQueryData([...DETAILS_KEY, event.id], event);
  const { description, offers, artists, imageUrls, ...card } = event;
  return card;
}

export function getFavouriteDetail(eventId: string): QueryState<EventDetail> | undefined {
  return queryClient.getQueryState<EventDetail>([...DETAILS_KEY, eventId]);
}

export function removeFavouriteDetail(eventId: string): void {
  queryClient.removeQueries({ queryKey: [...DETAILS_KEY, eventId] });
}
