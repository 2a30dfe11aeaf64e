import { queryOptions, QueryObserver, type QueryKey, type QueryObserverOptions } from '@tanstack/react-query';
import { listReminders } from '../../api/generated';
import { useSessionStore } from '../../store/session';
import { notificationKeys, unreadCountQuery } from '../notifications';
import { queryClient } from '../queryClient';
import type { NotificationTray } from './notificationTray';

const remindersQuery = queryOptions({
  queryKey: notificationKeys.reminders,
  queryFn: async ({ signal }) => (await listReminders({ signal })).data.items,
});

/** Keeps the app icon's badge and the scheduled reminders equal to their queries, with or without a UI. */
export function startDeviceSync(tray: NotificationTray, reportError: (error: Error) => void): void {
  observeQuery(unreadCountQuery, (count) => void tray.setBadgeCount(count).catch(reportError));
  observeQuery(remindersQuery, (reminders) => void tray.scheduleReminders(reminders).catch(reportError));
}

/** Calls `listener` after each successful fetch, even with equal data, since the permission may have changed. */
function observeQuery<Data, Key extends QueryKey>(
  options: QueryObserverOptions<Data, Error, Data, Data, Key>,
  listener: (data: Data) => void,
): void {
  const observer = new QueryObserver(queryClient, {
    ...options,
    enabled: () => useSessionStore.getState().session !== null,
    // The gateway's catch-up and the server's frames decide when to refetch.
    staleTime: Infinity,
    notifyOnChangeProps: ['isFetching'],
  });
  observer.subscribe(({ data, isSuccess, isFetching }) => {
    if (isSuccess && !isFetching) listener(data);
  });
}
