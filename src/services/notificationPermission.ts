import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { NotificationDisplay } from '../platform/notificationDisplay';
import { refreshNotifications, refreshReminders } from './notifications';
import { queryClient } from './queryClient';

type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Android reports a permission that was never requested as denied, so the request is recorded. */
const REQUESTED_KEY = 'fuaye.notifications.permissionRequested';
const EXPLAINED_KEY = 'fuaye.notifications.permissionExplained';
const PERMISSION_QUERY_KEY = ['notificationPermission'];

async function getPermission(display: NotificationDisplay): Promise<NotificationPermission> {
  if (await display.isPermissionGranted()) return 'granted';
  return (await AsyncStorage.getItem(REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

/** Reads it again when the user returns from the system's settings. */
export function useNotificationPermission(
  display: NotificationDisplay,
): UseQueryResult<NotificationPermission> {
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => getPermission(display), staleTime: 0 });
}

export async function requestNotificationPermission(display: NotificationDisplay): Promise<void> {
  await display.requestPermission();
  await AsyncStorage.setItem(REQUESTED_KEY, 'true');
  await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  // The badge and the reminders were not set without the permission.
  await Promise.all([refreshNotifications(), refreshReminders()]);
}

/** True once per installation, and only while the permission has not been requested. */
export async function claimPermissionExplanation(display: NotificationDisplay): Promise<boolean> {
  if ((await getPermission(display)) !== 'undetermined' || (await AsyncStorage.getItem(EXPLAINED_KEY)))
    return false;
  await AsyncStorage.setItem(EXPLAINED_KEY, 'true');
  return true;
}
