import NetInfo from '@react-native-community/netinfo';

/**
 * Turns off NetInfo's reachability test, which requests a Google address; `useConnectivityMonitor` probes the
 * server instead. Call it before Bugsnag starts: it removes every NetInfo listener that exists.
 */
export function configureNetInfo(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}
