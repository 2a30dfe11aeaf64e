import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { probeServer } from '../services/health';
import { queryClient } from '../services/queryClient';
import { setIsOffline, useIsOffline } from '../store/connectivity';

const PROBE_INTERVAL_MS = 4000;

/** Tracks the network, probes the server while offline, and refreshes queries on recovery and on foreground. */
export function useConnectivityMonitor(): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setIsOffline(true);
      else void probeServer();
    });
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isOffline) return;
    const interval = setInterval(() => void probeServer(), PROBE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    };
  }, [isOffline]);
}
