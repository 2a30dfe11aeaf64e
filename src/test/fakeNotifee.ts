import type { Event, InitialNotification, Notification, TimestampTrigger } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Import this before notifee. Only the native module is fake, so notifee's own validators run.

const EVENT_NAME = 'app.notifee.notification-event';

/** What the system holds. */
export const notifeeState = createInitialState();

function createInitialState() {
  return {
    authorizationStatus: 1,
    badgeCount: 0,
    shown: new Map<string, Notification>(),
    scheduled: new Map<string, { notification: Notification; trigger: TimestampTrigger }>(),
    initialNotification: null as InitialNotification | null,
  };
}

const getSettings = async () => ({
  authorizationStatus: notifeeState.authorizationStatus,
  android: {},
  ios: {},
});
const removeShown = async (ids: string[]) => ids.forEach((id) => notifeeState.shown.delete(id));
const removeScheduled = async (id: string) => void notifeeState.scheduled.delete(id);

export const notifeeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn().mockResolvedValue(undefined),
  setNotificationCategories: jest.fn().mockResolvedValue(undefined),
  openNotificationSettings: jest.fn(async () => undefined),
  requestPermission: jest.fn(getSettings),
  getNotificationSettings: getSettings,
  getInitialNotification: async () => notifeeState.initialNotification,
  displayNotification: jest.fn(
    async (notification: Notification) => void notifeeState.shown.set(notification.id!, notification),
  ),
  getDisplayedNotifications: async () =>
    [...notifeeState.shown.values()].map((notification) => ({ notification })),
  createTriggerNotification: async (notification: Notification, trigger: TimestampTrigger) =>
    void notifeeState.scheduled.set(notification.id!, { notification, trigger }),
  getTriggerNotificationIds: async () => [...notifeeState.scheduled.keys()],
  setBadgeCount: async (count: number) => void (notifeeState.badgeCount = count),
  cancelAllNotifications: async () =>
    [notifeeState.shown, notifeeState.scheduled].forEach((map) => map.clear()),
  cancelDisplayedNotificationsWithIds: removeShown,
  cancelTriggerNotification: removeScheduled,
  /** Android's single method for both, where type 2 is a trigger notification. */
  cancelAllNotificationsWithIds: (ids: string[], type: number) =>
    type === 2 ? removeScheduled(ids[0]!) : removeShown(ids),
};

NativeModules.NotifeeApiModule = notifeeModule;

const headlessTasks = new Map<string, () => (event: Event) => Promise<void>>();
AppRegistry.registerHeadlessTask = (name, provider) => void headlessTasks.set(name, provider);

export function emitForegroundEvent(event: Event) {
  DeviceEventEmitter.emit(EVENT_NAME, event);
}

/** Android runs a headless task; iOS emits an event of another name. */
export async function emitBackgroundEvent(event: Event) {
  if (Platform.OS === 'android') await headlessTasks.get(EVENT_NAME)!()(event);
  else DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
}

beforeEach(() => {
  Object.assign(notifeeState, createInitialState());
  notifeeModule.displayNotification.mockClear();
});
