import { loadAsync as loadFonts } from 'expo-font';
import { configureApiClient } from './api/apiClient';
import { FONT_FILES } from './constants/fonts';
import { i18n } from './i18n/i18n';
import type { AppPlatform } from './platform/AppPlatform';
import { startAccountDataSync } from './services/accountDataSync';
import { startNotifications } from './services/push/startNotifications';
import { queryClient } from './services/queryClient';
import { startQueryPersistence } from './services/queryPersistence';
import { startSessionPersistence } from './services/sessionPersistence';
import { usePreferencesStore } from './store/preferences';

/**
 * Call it from the entry point, because a background task starts the process without a UI. Resolves when
 * the first screen can render. A failed step leaves its defaults in place, so the app still opens.
 */
export async function initializeApp(platform: AppPlatform): Promise<void> {
  const { reportError } = platform.crashReporter;
  const stateRestored = restoreState(platform).catch(reportError);
  startNotifications(platform, stateRestored);
  await Promise.all([stateRestored, loadFonts(FONT_FILES).catch(reportError)]);
}

async function restoreState(platform: AppPlatform): Promise<void> {
  configureApiClient(platform.apiUrl);
  await usePreferencesStore.persist.rehydrate();
  followAppearancePreference(platform);
  await syncLanguagePreference();
  await startSessionPersistence(platform);
  startAccountDataSync();
  await startQueryPersistence();
}

function followAppearancePreference(platform: AppPlatform): void {
  platform.setAppearance(usePreferencesStore.getState().appearance);
  usePreferencesStore.subscribe(({ appearance }, previous) => {
    if (appearance !== previous.appearance) platform.setAppearance(appearance);
  });
}

/** Cached responses are in the previous language, so a change refetches them. */
async function syncLanguagePreference(): Promise<void> {
  await i18n.changeLanguage(usePreferencesStore.getState().language);
  usePreferencesStore.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    void i18n.changeLanguage(language);
    void queryClient.invalidateQueries();
  });
}
