import type { NotificationDisplay, NotificationResponse } from '../../src/platform/notificationDisplay';
import { fakeSystemRestored, useFakeSystem, useFakeSystemUi } from './fakeSystemState';

let responseHandler: ((response: NotificationResponse) => Promise<void>) | undefined;

function removeShown(ids: string[]): void {
  useFakeSystem.setState(({ shown }) => ({ shown: shown.filter(({ id }) => !ids.includes(id)) }));
}

/** The user's tap or action on the notification `id`, which removes it as the system does. */
export function respondToNotification(id: string, response: NotificationResponse): void {
  removeShown([id]);
  void responseHandler?.(response);
}

function showPermissionDialog(): Promise<void> {
  return new Promise((closePermissionDialog) => useFakeSystemUi.setState({ closePermissionDialog }));
}

export const fakeNotificationDisplay: NotificationDisplay = {
  configure: () => fakeSystemRestored,
  isPermissionGranted: async () => useFakeSystem.getState().permission === 'granted',
  requestPermission: showPermissionDialog,
  openSystemSettings: showPermissionDialog,
  async show(notification) {
    removeShown([notification.id]);
    useFakeSystem.setState(({ shown }) => ({ shown: [notification, ...shown] }));
  },
  listShownPayloads: async () => useFakeSystem.getState().shown.map(({ payload }) => payload),
  dismiss: async (ids) => removeShown(ids),
  replaceScheduled: async (scheduled) => void useFakeSystem.setState({ scheduled }),
  setBadgeCount: async (badgeCount) => void useFakeSystem.setState({ badgeCount }),
  clear: async () => void useFakeSystem.setState({ shown: [], scheduled: [], badgeCount: 0 }),
  onResponse(handler) {
    responseHandler = handler;
    void fakeSystemRestored.then(async () => {
      const { launchResponse } = useFakeSystem.getState();
      // notifee reports the launching tap both as the initial notification and as an event.
      if (launchResponse) await Promise.all([handler(launchResponse), handler(launchResponse)]);
    });
  },
};
