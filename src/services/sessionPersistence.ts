import { Image } from 'expo-image';
import type { AppPlatform } from '../platform/AppPlatform';
import { usePreferencesStore } from '../store/preferences';
import { addSignOutListener, getCredentials, useSessionStore, type SessionState } from '../store/session';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'fuaye.session';

type StoredSession = Pick<SessionState, 'session' | 'suspension'>;

/**
 * Restores the session from secure storage and stores its later changes. Call it after the preferences
 * are restored. Resolves to a function that stops it.
 */
export async function startSessionPersistence({
  secureStorage,
  crashReporter,
}: Pick<AppPlatform, 'secureStorage' | 'crashReporter'>): Promise<() => void> {
  try {
    const json = await secureStorage.getItem(STORAGE_KEY);
    // The iOS keychain outlives an uninstall, and a fresh install must start signed out.
    if (!usePreferencesStore.getState().hasCompletedOnboarding) await secureStorage.removeItem(STORAGE_KEY);
    else if (json) useSessionStore.setState(JSON.parse(json) as StoredSession);
  } catch {
    // The caught error is not reported, because a parse error can quote the token.
    crashReporter.reportError(new Error('stored session is unreadable'));
  }

  // Writes are chained, so that a slow save cannot follow the removal at sign-out.
  let lastWrite = Promise.resolve();
  const stopSaving = useSessionStore.subscribe((state) => {
    const storedSession: StoredSession = { session: state.session, suspension: state.suspension };
    lastWrite = lastWrite
      .then(() =>
        getCredentials(state)
          ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(storedSession))
          : secureStorage.removeItem(STORAGE_KEY),
      )
      .catch(crashReporter.reportError);
  });
  const stopCopying = useSessionStore.subscribe(copyAccountPreferences);
  const stopClearing = addSignOutListener(clearAccountData);
  return () => [stopSaving, stopCopying, stopClearing].forEach((stopListening) => stopListening());
}

/** Screens read the interests and home city from the preferences, for visitors and members alike. */
function copyAccountPreferences({ session }: SessionState): void {
  if (session)
    usePreferencesStore.setState({ interests: session.user.interests, homeCity: session.user.homeCity });
}

function clearAccountData(): void {
  usePreferencesStore.setState({ interests: [], homeCity: null });
  queryClient.getMutationCache().clear();
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}
