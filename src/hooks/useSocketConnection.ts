import { useEffect } from 'react';
import { AppState } from 'react-native';
import { socketClient } from '../api/socketClient';
import { usePlatform } from '../platform/PlatformContext';
import { useIsOffline } from '../store/connectivity';
import { useSessionStore } from '../store/session';

/** Keeps the socket open while a member is signed in. */
export function useSocketConnection(): void {
  const { apiUrl } = usePlatform();
  const token = useSessionStore((state) => state.session?.token);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!token) return;
    socketClient.connect(apiUrl, token);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') socketClient.checkConnection();
    });
    return () => {
      subscription.remove();
      socketClient.disconnect();
    };
  }, [apiUrl, token]);

  useEffect(() => {
    if (!isOffline) socketClient.checkConnection();
  }, [isOffline]);
}
