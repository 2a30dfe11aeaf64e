import { Image } from 'expo-image';
import { usePreferencesStore } from '../store/preferences';
import { addSignOutListener, useSessionStore, type SessionState } from '../store/session';
import { queryClient } from './queryClient';

/** Copies the account's preferences to the phone, and clears its data at sign-out. Returns a function that stops it. */
export function startAccountDataSync(): () => void {
  const stopCopying = useSessionStore.subscribe(copyAccountPreferences);
  const stopClearing = addSignOutListener(clearAccountData);
  return () => {
    stopCopying();
    stopClearing();
  };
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
