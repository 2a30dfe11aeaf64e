import { loadAsync as loadFonts } from 'expo-font';
import { configureApiClient } from './api/apiClient';
import { FONT_FILES } from './constants/fonts';
import { i18n } from './i18n/i18n';
import type { AppPlatform } from './platform/AppPlatform';
import { queryClient } from './services/queryClient';
import { startQueryPersistence } from './services/queryPersistence';
import { startSessionPersistence } from './services/sessionPersistence';
import { usePreferencesStore } from './store/preferences';

/** Restores everything that the first screen needs. The splash screen stays up meanwhile. */
export async function initializeApp(platform: AppPlatform): Promise<void> {
  configureApiClient(platform.apiUrl);
  await Promise.all([loadFonts(FONT_FILES), usePreferencesStore.persist.rehydrate()]);
  await followLanguagePreference();
  await startSessionPersistence(platform);
  await startQueryPersistence();
}

/** Cached responses are in the previous language, so a change refetches them. */
async function followLanguagePreference(): Promise<void> {
  await i18n.changeLanguage(usePreferencesStore.getState().language);
  usePreferencesStore.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    void i18n.changeLanguage(language);
    void queryClient.invalidateQueries();
  });
}
