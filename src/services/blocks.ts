import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type Query,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  blockUser,
  getBlockRevision,
  listBlockedUsers,
  unblockUser,
  type BlockedUser,
  type UserSummary,
} from '../api/generated';
import { i18n } from '../i18n/i18n';
import { showToast } from '../utils/toast';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryClient } from './queryClient';

export type NamedUser = Pick<UserSummary, 'id' | 'displayName'>;

export const blockKeys = {
  list: ['blocks', 'list'] as const,
  revision: ['blockRevision'] as const,
};

/** Any other query is assumed to hold users' content, so that a new one is purged by default. */
const UNAFFECTED_KEY_PREFIXES: unknown[] = ['account', 'places', 'moderation', ...blockKeys.revision];

function isAffected({ queryKey }: Query): boolean {
  return !UNAFFECTED_KEY_PREFIXES.includes(queryKey[0]);
}

/**
 * Discards cached content, in memory and in storage. Queries on screen keep their data until the refetch
 * settles, so that lists keep their position and forms their text.
 */
export async function purgeUserContent(): Promise<void> {
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.resetQueries({ predicate: isAffected, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate: isAffected });
  await queryClient.resetQueries({
    predicate: (query) => isAffected(query) && query.state.status === 'error',
  });
}

/** Purges the cache when the revision differs from the stored one, which covers a block made while offline. */
export function useBlockRevision(isEnabled: boolean): UseQueryResult<string> {
  return useQuery({
    queryKey: blockKeys.revision,
    async queryFn({ signal }) {
      const { revision } = (await getBlockRevision({ signal })).data;
      const storedRevision = queryClient.getQueryData(blockKeys.revision) ?? revision;
      if (storedRevision !== revision) void purgeUserContent();
      return revision;
    },
    enabled: isEnabled,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useBlockedUsers(): UseInfiniteQueryResult<BlockedUser[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: blockKeys.list,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listBlockedUsers({ query: { cursor }, signal })).data,
    select: flattenPages<BlockedUser>,
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Resetting the revision keeps the socket's announcement of the same change from purging again. */
function applyOwnChange(): Promise<void> {
  void queryClient.resetQueries({ queryKey: blockKeys.revision });
  return purgeUserContent();
}

export function useBlockUser(onBlocked?: () => void): UseMutationResult<unknown, Error, NamedUser> {
  return useMutation({
    mutationFn: ({ id }) => blockUser({ path: { userId: id } }),
    onSuccess(_response, { displayName: name }) {
      showToast('success', i18n.t('safety.block.done', { name }));
      onBlocked?.();
      return applyOwnChange();
    },
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, NamedUser> {
  return useMutation({
    mutationFn: ({ id }) => unblockUser({ path: { userId: id } }),
    onSuccess(_response, { displayName: name }) {
      showToast('success', i18n.t('safety.blocked.done', { name }));
      return applyOwnChange();
    },
  });
}
