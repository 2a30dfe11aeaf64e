import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getProblem, isUnreachableError } from '../api/problem';
import { getErrorMessage } from '../i18n/errorMessage';
import { showToast } from '../utils/toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` stores the query on the phone for offline reading. */
    queryMeta: { persist?: boolean };
    /** `isErrorHandled` suppresses the default error toast. */
    mutationMeta: { isErrorHandled?: boolean };
  }
}

const STALE_TIME_MS = 60_000;

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError(error, _variables, _context, mutation) {
      if (!mutation.meta?.isErrorHandled) showToast('error', getErrorMessage(error));
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS,
      // Garbage collection would also delete a persisted query from storage. High-volume queries set their own gcTime.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && !getProblem(error) && !isUnreachableError(error),
    },
    // The default network mode would queue a write while offline and send it later.
    mutations: { networkMode: 'always', retry: false },
  },
});
