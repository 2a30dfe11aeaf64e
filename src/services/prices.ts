import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getPriceHistory, listProductionDates, type EventCard, type PriceHistory } from '../api/generated';
import { eventKeys } from './events';

const MAX_PRODUCTION_DATES = 100;

export function usePriceHistory(eventId: string): UseQueryResult<PriceHistory> {
  return useQuery({
    queryKey: [...eventKeys.detail(eventId), 'priceHistory'],
    queryFn: async ({ signal }) => (await getPriceHistory({ path: { id: eventId }, signal })).data,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useProductionDates(eventId: string): UseQueryResult<EventCard[]> {
  return useQuery({
    queryKey: [...eventKeys.detail(eventId), 'dates'],
    queryFn: async ({ signal }) =>
      (await listProductionDates({ path: { id: eventId }, query: { limit: MAX_PRODUCTION_DATES }, signal }))
        .data.items,
    staleTime: 0,
    meta: { persist: true },
  });
}
