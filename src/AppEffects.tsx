import { useConnectivityMonitor } from './hooks/useConnectivityMonitor';

/** Hosts the hooks that run for as long as the app does. */
export function AppEffects(): null {
  useConnectivityMonitor();
  return null;
}
