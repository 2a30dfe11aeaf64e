import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { probeServer } from '../services/health';
import { queryClient } from '../services/queryClient';
import { setIsOffline, useIsOffline } from '../store/connectivity';

const PROBE_INTERVAL_MS = 4000;

/** Tracks the network, probes the server while offline, and refreshes queries on recovery and on foreground. */
export function useConnectivityMonitor(): void {
  const isOffline = useIsOffline();
  const [isDisconnected, setIsDisconnected] = useState(false);
  // A response that was in flight when the network dropped clears isOffline, so the network's state counts too.
  const shouldProbe = isOffline || isDisconnected;

  useEffect(() => {
    return NetInfo.addEventListener(({ isConnected }) => {
      setIsDisconnected(isConnected === false);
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
    if (!shouldProbe) return;
    const interval = setInterval(() => void probeServer(), PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [shouldProbe]);

  useEffect(() => {
    if (!isOffline) return;
    return () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [isOffline]);
}
