import type { AppPlatform } from '../platform/AppPlatform';
import { usePreferencesStore } from '../store/preferences';
import { getCredentials, useSessionStore, type SessionState } from '../store/session';
import { createTaskQueue } from '../utils/taskQueue';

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

  // Writes are queued, so that a slow save cannot follow the removal at sign-out.
  const enqueueWrite = createTaskQueue();
  return useSessionStore.subscribe((state) => {
    const storedSession: StoredSession = { session: state.session, suspension: state.suspension };
    enqueueWrite(() =>
      getCredentials(state)
        ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(storedSession))
        : secureStorage.removeItem(STORAGE_KEY),
    ).catch(crashReporter.reportError);
  });
}
