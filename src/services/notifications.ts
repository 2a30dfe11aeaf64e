import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  countUnreadNotifications,
  getRoomMute,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  muteRoom,
  unmuteRoom,
  type MuteDuration,
  type NotificationItem,
  type NotificationTab,
  type RoomMute,
} from '../api/generated';
import { useMember } from '../store/session';
import { myEventKeys } from './myEvents';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryClient } from './queryClient';

const MIN_MUTE_REFETCH_INTERVAL_MS = 30_000;

export const notificationKeys = {
  all: ['notifications'] as const,
  list: (tab: NotificationTab) => ['notifications', 'list', tab] as const,
  unreadCount: ['notifications', 'unreadCount'] as const,
  /** Its prefix is invalidated whenever the user joins, leaves, creates, edits or cancels a meetup. */
  reminders: [...myEventKeys.all, 'reminders'] as const,
  roomMute: (eventId: string) => ['notificationMute', eventId] as const,
};

/** The one source of the bell's and the app icon's count. It is never computed on the phone. */
export const unreadCountQuery = queryOptions({
  queryKey: notificationKeys.unreadCount,
  queryFn: async ({ signal }) => (await countUnreadNotifications({ signal })).data.count,
  meta: { persist: true },
});

export function useUnreadNotificationCount(): number {
  const isMember = useMember() !== null;
  const { data } = useQuery({ ...unreadCountQuery, enabled: isMember });
  return isMember ? (data ?? 0) : 0;
}

export function useNotifications(tab: NotificationTab): UseInfiniteQueryResult<NotificationItem[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: notificationKeys.list(tab),
    queryFn: async ({ pageParam, signal }) =>
      (await listNotifications({ query: { tab, cursor: pageParam }, signal })).data,
    select: flattenPages<NotificationItem>,
    meta: { persist: true },
  });
}

export function refreshNotifications(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: notificationKeys.all });
}

export function refreshReminders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: notificationKeys.reminders });
}

/** A failure is not reported, because the notification visibly stays unread. */
export async function readNotification(groupKey: string): Promise<void> {
  await markNotificationRead({ body: { groupKey } }).then(refreshNotifications, () => undefined);
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => markAllNotificationsRead(), onSuccess: refreshNotifications });
}

export function useRoomMute(eventId: string): UseQueryResult<RoomMute> {
  return useQuery({
    queryKey: notificationKeys.roomMute(eventId),
    queryFn: async ({ signal }) => (await getRoomMute({ path: { id: eventId }, signal })).data,
    refetchInterval: ({ state }) =>
      state.data?.endsAt
        ? Math.max(Date.parse(state.data.endsAt) - Date.now(), MIN_MUTE_REFETCH_INTERVAL_MS)
        : false,
    meta: { persist: true },
  });
}

/** A duration of null ends the mute. */
export function useSetRoomMute(eventId: string): UseMutationResult<RoomMute, Error, MuteDuration | null> {
  const path = { id: eventId };
  return useMutation({
    mutationFn: async (duration) =>
      (await (duration ? muteRoom({ path, body: { duration } }) : unmuteRoom({ path }))).data,
    onSuccess: (mute) => queryClient.setQueryData(notificationKeys.roomMute(eventId), mute),
  });
}
