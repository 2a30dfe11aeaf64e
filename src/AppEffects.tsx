import { useChatSync } from './hooks/chat/useChatSync';
import { useConnectivityMonitor } from './hooks/useConnectivityMonitor';
import { useMeetupSync } from './hooks/useMeetupSync';
import { useSessionMonitor } from './hooks/useSessionMonitor';
import { useSocketConnection } from './hooks/useSocketConnection';
import { useFavouritesSync } from './services/favourites';
import { useVisibilitySync } from './hooks/useVisibilitySync';

/** Hosts the hooks that run for as long as the app does. */
export function AppEffects(): null {
  useConnectivityMonitor();
  useSessionMonitor();
  useSocketConnection();
  useChatSync();
  useMeetupSync();
  useVisibilitySync();
  useFavouritesSync();
  return null;
}
