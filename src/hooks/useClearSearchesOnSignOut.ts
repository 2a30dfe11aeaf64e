import { useEffect } from 'react';
import { clearRecentSearches } from '../store/recentSearches';
import { addSignOutListener } from '../store/session';

export function useClearSearchesOnSignOut(): void {
  useEffect(() => addSignOutListener(clearRecentSearches), []);
}
