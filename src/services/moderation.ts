import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createReport,
  decideModerationCase,
  listModerationActions,
  listModerationQueue,
  listSourceStatuses,
  undoModerationAction,
  type ModerationAction,
  type ModerationDecision,
  type NewReport,
  type QueueItem,
  type QueuePage,
  type SourceStatus,
} from '../api/generated';
import { getProblem } from '../api/problem';
import { i18n } from '../i18n/i18n';
import { showToast } from '../utils/toast';
import { refreshMeetupQueries } from './meetups';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryClient } from './queryClient';

/** These queries hold private messages, so they are never persisted. */
const moderationKeys = {
  all: ['moderation'] as const,
  queue: ['moderation', 'queue'] as const,
  actions: ['moderation', 'actions'] as const,
  sources: ['moderation', 'sources'] as const,
};

interface Queue {
  items: QueueItem[];
  totalCount: number;
}

function mergeQueuePages(data: InfiniteData<QueuePage>): Queue {
  return { items: flattenPages(data), totalCount: data.pages[0]?.totalCount ?? 0 };
}

/** A refusal also refreshes, because it shows that another moderator acted first. */
async function refreshAfterAction(_response: unknown, error: Error | null): Promise<void> {
  if (error && !getProblem(error)) return;
  refreshMeetupQueries();
  await queryClient.invalidateQueries({ queryKey: moderationKeys.all });
}

/** The caller shows the error. */
export function useCreateReport(): UseMutationResult<unknown, Error, NewReport> {
  return useMutation({ mutationFn: (body) => createReport({ body }), meta: { isErrorHandled: true } });
}

export function useModerationQueue(): UseInfiniteQueryResult<Queue> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: moderationKeys.queue,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listModerationQueue({ query: { cursor }, signal })).data,
    select: mergeQueuePages,
    staleTime: 0,
  });
}

export function useModerationActions(): UseInfiniteQueryResult<ModerationAction[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: moderationKeys.actions,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listModerationActions({ query: { cursor }, signal })).data,
    select: flattenPages<ModerationAction>,
    staleTime: 0,
  });
}

export function useSourceStatuses(): UseQueryResult<SourceStatus[]> {
  return useQuery({
    queryKey: moderationKeys.sources,
    queryFn: async ({ signal }) => (await listSourceStatuses({ signal })).data.items,
    staleTime: 0,
  });
}

export function useDecideCase(caseId: string): UseMutationResult<unknown, Error, ModerationDecision> {
  return useMutation({
    mutationKey: [...moderationKeys.queue, caseId],
    mutationFn: (body) => decideModerationCase({ path: { id: caseId }, body }),
    onSuccess: (_response, { type }) => showToast('success', i18n.t(`safety.history.types.${type}`)),
    onSettled: refreshAfterAction,
  });
}

export function useUndoAction(actionId: number): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationKey: [...moderationKeys.actions, actionId],
    mutationFn: () => undoModerationAction({ path: { id: actionId } }),
    onSuccess: () => showToast('success', i18n.t('safety.history.undoDone')),
    onSettled: refreshAfterAction,
  });
}
