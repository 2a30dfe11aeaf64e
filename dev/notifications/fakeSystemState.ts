import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalNotification, NotificationResponse } from '../../src/platform/notificationDisplay';

interface FakeSystemState {
  permission: 'undetermined' | 'granted' | 'denied';
  shown: LocalNotification[];
  scheduled: LocalNotification[];
  badgeCount: number;
  /** The tap that launches the app after a simulated cold start. */
  launchResponse: NotificationResponse | null;
}

/** What the operating system would keep. It is stored, so it outlives a reload as it would a process. */
export const useFakeSystem = create<FakeSystemState>()(
  persist(
    (): FakeSystemState => ({
      permission: 'undetermined',
      shown: [],
      scheduled: [],
      badgeCount: 0,
      launchResponse: null,
    }),
    {
      name: 'fuaye.dev.notificationSystem',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export const fakeSystemRestored = Promise.resolve(useFakeSystem.persist.rehydrate());

export const useFakeSystemUi = create<{
  isInBackground: boolean;
  closePermissionDialog: (() => void) | null;
}>(() => ({
  isInBackground: false,
  closePermissionDialog: null,
}));
