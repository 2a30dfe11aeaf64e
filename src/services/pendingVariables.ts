import { useSyncExternalStore } from 'react';
import { queryClient } from './queryClient';

function subscribeToMutations(listener: () => void): () => void {
  return queryClient.getMutationCache().subscribe(listener);
}

/**
 * The variables of the latest unfinished mutation under `mutationKey` that `isRelevant` accepts. A value shown from
 * them is optimistic, rolls back when the mutation fails, and cannot be overwritten by a refetch.
 * Unlike `useMutationState`, it follows a recycled list row to its new item within the same render.
 */
export function usePendingVariables<Variables>(
  mutationKey: readonly string[],
  isRelevant: (variables: Variables) => boolean,
): Variables | undefined {
  return useSyncExternalStore(subscribeToMutations, () =>
    queryClient
      .getMutationCache()
      .findAll({ mutationKey, status: 'pending' })
      .map((mutation) => mutation.state.variables as Variables)
      .filter(isRelevant)
      .at(-1),
  );
}
