import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Category, Language } from '../api/generated';
import type { ThemeMode } from '../constants/colors';
import { getDeviceLanguage } from '../i18n/languages';

export interface Preferences {
  language: Language;
  appearance: ThemeMode | 'system';
  interests: Category[];
  /** The city's Turkish name. */
  homeCity: string | null;
  hasCompletedOnboarding: boolean;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getDeviceLanguage(),
      appearance: 'system',
      interests: [],
      homeCity: null,
      hasCompletedOnboarding: false,
    }),
    {
      name: 'fuaye.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
