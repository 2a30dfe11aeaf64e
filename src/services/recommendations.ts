import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listRecommendations, type Recommendation } from '../api/generated';
import { usePreferencesStore } from '../store/preferences';
import { eventKeys } from './events';
import { queryClient } from './queryClient';

export const recommendationKeys = { all: [...eventKeys.feeds, 'recommendations'] as const };

export function refreshRecommendations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: recommendationKeys.all });
}

/** The preferences mirror a member's account, so a change to either loads a new list. */
export function useRecommendations(): UseQueryResult<Recommendation[]> {
  const interest = usePreferencesStore((state) => state.interests);
  const homeCity = usePreferencesStore((state) => state.homeCity) ?? undefined;
  return useQuery({
    queryKey: [...recommendationKeys.all, { interest, homeCity }],
    queryFn: async ({ signal }) =>
      (await listRecommendations({ query: { interest, homeCity }, signal })).data.items,
    placeholderData: keepPreviousData,
    meta: { persist: true },
  });
}
