import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  listChats,
  type ChatMessage,
  type ChatPage,
  type ChatRoom,
  type ChatSummary,
  type ServerFrame,
} from '../api/generated';
import { client } from '../api/generated/client.gen';
import { socketClient, type RequestFrame, type SocketError } from '../api/socketClient';
import { useMember } from '../store/session';
import { throttleTask } from '../utils/throttleTask';
import { ChatCache, chatKeys } from './chatCache';
import type { ChatHistory } from './chatHistory';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryClient } from './queryClient';

const LIST_PAGE_SIZE = 30;
const LIST_REFRESH_INTERVAL_MS = 1000;

const chatCache = new ChatCache(queryClient, socketClient, client);

const listOptions = infiniteQueryOptions({
  ...CURSOR_PAGINATION,
  queryKey: chatKeys.list,
  queryFn: async ({ pageParam, signal }) =>
    (await listChats({ query: { cursor: pageParam, limit: LIST_PAGE_SIZE }, signal })).data,
  meta: { persist: true },
});

/** Counts are refetched rather than adjusted, so that they cannot drift from the server's. */
const refreshList = throttleTask(async () => {
  if (queryClient.isFetching({ queryKey: chatKeys.list }) > 0) refreshList();
  await queryClient.invalidateQueries({ queryKey: chatKeys.list }, { cancelRefetch: false });
}, LIST_REFRESH_INTERVAL_MS);

function isListAffected(frame: ServerFrame, userId: string): boolean {
  if (frame.type === 'read') return frame.userId === userId;
  return ['ready', 'resync', 'message', 'message_removed', 'room_revoked'].includes(frame.type);
}

function removeFromList(eventId: string): void {
  queryClient.setQueryData(
    listOptions.queryKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.filter((chat) => chat.eventId !== eventId),
        })),
      },
  );
}

export function applyChatFrame(frame: ServerFrame, userId: string): void {
  void chatCache.applyFrame(frame, userId);
  if (frame.type === 'room_revoked') removeFromList(frame.eventId);
  if (isListAffected(frame, userId)) refreshList();
}

export function useChats(): UseInfiniteQueryResult<ChatSummary[]> {
  return useInfiniteQuery({ ...listOptions, select: flattenPages<ChatSummary> });
}

function selectTotalUnreadCount({ pages }: InfiniteData<ChatPage>): number {
  return pages[0]?.totalUnreadCount ?? 0;
}

/** Unread messages in all rooms; 0 for a visitor. */
export function useUnreadMessageCount(): number {
  const isMember = useMember() !== null;
  const { data = 0 } = useInfiniteQuery({
    ...listOptions,
    select: selectTotalUnreadCount,
    enabled: isMember,
  });
  return isMember ? data : 0;
}

/** The data is null when the user has no access to the room. */
export function useChatRoom(eventId: string): UseQueryResult<ChatRoom | null> {
  return useQuery(chatCache.getRoomOptions(eventId));
}

/** The data is null when the user has no access to the room. */
export function useChatHistory(eventId: string): UseQueryResult<ChatHistory | null> {
  const history = useQuery(chatCache.getHistoryOptions(eventId));
  useEffect(() => () => chatCache.releaseHistory(eventId), [eventId]);
  return history;
}

export function useLoadOlderMessages(eventId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => chatCache.loadOlderMessages(eventId),
    meta: { isErrorHandled: true },
  });
}

/** Sends a text, a proposal or a confirmation. The caller shows the error. */
export function useRoomRequest(): UseMutationResult<ChatMessage, SocketError, RequestFrame> {
  return useMutation({
    mutationFn: (frame) => socketClient.requestMessage(frame),
    meta: { isErrorHandled: true },
  });
}

export function sendReadPosition(eventId: string, sequence: number): void {
  socketClient.sendFrame({ type: 'read', eventId, sequence });
}
