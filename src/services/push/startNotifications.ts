import type { Push, ServerFrame } from '../../api/generated';
import { socketClient } from '../../api/socketClient';
import { i18n } from '../../i18n/i18n';
import type { AppPlatform } from '../../platform/AppPlatform';
import { dismissBanner, useNotificationStore } from '../../store/notifications';
import { useSessionStore } from '../../store/session';
import { coalesceTask, createTaskQueue } from '../../utils/taskQueue';
import { refreshNotifications, refreshReminders } from '../notifications';
import { startDeviceSync } from './deviceSync';
import { clearOpenedIds, handleResponse } from './handleResponse';
import { ignoreRequestErrors } from './ignoreRequestErrors';
import { NotificationTray } from './notificationTray';
import { presentPush } from './presentPush';
import { createRegistrationSync } from './pushRegistration';

type NotificationPlatform = Pick<AppPlatform, 'pushGateway' | 'notificationDisplay' | 'crashReporter'>;

/**
 * Call it from the entry point, outside React: the system starts the process without a UI for a
 * background task or a notification action, and expects the handlers to be registered synchronously.
 */
export function startNotifications(platform: NotificationPlatform, appInitialized: Promise<void>): void {
  const { pushGateway, notificationDisplay, crashReporter } = platform;
  const tray = new NotificationTray(notificationDisplay);
  const started = appInitialized.then(() => subscribeToAppChanges(platform, tray));

  const enqueueResponse = createTaskQueue();
  void enqueueResponse(() => started);
  notificationDisplay.onResponse((response) =>
    enqueueResponse(() => handleResponse(tray, response)).catch(
      ignoreRequestErrors(crashReporter.reportError),
    ),
  );

  pushGateway.onReceive((push) => presentPush(tray, push));
  pushGateway.onCatchUp(async (pushes) => {
    const { bannerPush } = useNotificationStore.getState();
    if (bannerPush && !pushes.some((push) => isSameContent(push, bannerPush))) dismissBanner();
    await Promise.all([tray.syncPushes(pushes), refreshNotifications(), refreshReminders()]);
    await tray.waitUntilIdle();
  });
  pushGateway.start(started);
}

function isSameContent(first: Push, second: Push): boolean {
  return first.groupKey === second.groupKey && first.body === second.body;
}

/** Follows the language, the session and the server's frames. */
function subscribeToAppChanges(
  { pushGateway, crashReporter }: NotificationPlatform,
  tray: NotificationTray,
): void {
  const runInBackground = (task: Promise<unknown>): void =>
    void task.catch(ignoreRequestErrors(crashReporter.reportError));
  const syncRegistration = createRegistrationSync(pushGateway);
  const refreshLists = coalesceTask(refreshNotifications);

  async function withdrawReadPushes(): Promise<void> {
    const isAnyShown =
      useNotificationStore.getState().bannerPush || (await tray.listShownPushes()).length > 0;
    if (isAnyShown) await pushGateway.catchUp();
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') runInBackground(syncRegistration());
    if (frame.type === 'message_removed') runInBackground(pushGateway.catchUp());
    if (frame.type !== 'notifications_changed') return;
    runInBackground(refreshLists());
    if (frame.cause === 'event_changed') runInBackground(refreshReminders());
    if (frame.cause === 'read') runInBackground(withdrawReadPushes());
  }

  runInBackground(tray.configure());
  i18n.on('languageChanged', () => runInBackground(tray.configure()));

  if (!useSessionStore.getState().session) runInBackground(tray.clear());
  runInBackground(syncRegistration());
  useSessionStore.subscribe(({ session }, previous) => {
    if (session?.token === previous.session?.token) return;
    useNotificationStore.setState(useNotificationStore.getInitialState());
    runInBackground(clearOpenedIds());
    runInBackground(tray.clear());
    runInBackground(syncRegistration());
  });

  socketClient.subscribeToFrames(handleFrame);
  startDeviceSync(tray, crashReporter.reportError);
}
