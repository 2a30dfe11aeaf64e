import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { foldText } from '../utils/foldText';
import { addSignOutListener } from './session';

const MAX_QUERY_COUNT = 8;

/** Newest first. */
export const useRecentSearchesStore = create<{ queries: string[] }>()(
  persist((): { queries: string[] } => ({ queries: [] }), {
    name: 'fuaye.recentSearches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

addSignOutListener(clearRecentSearches);

function getQueriesExcept(query: string): string[] {
  return useRecentSearchesStore.getState().queries.filter((other) => foldText(other) !== foldText(query));
}

export function addRecentSearch(query: string): void {
  if (!query) return;
  useRecentSearchesStore.setState({ queries: [query, ...getQueriesExcept(query)].slice(0, MAX_QUERY_COUNT) });
}

export function removeRecentSearch(query: string): void {
  useRecentSearchesStore.setState({ queries: getQueriesExcept(query) });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ queries: [] });
}
