import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { sendReadPosition } from '../../services/chats';
import { useSocketStatus } from '../useSocket';
import { throttleTask } from '../../utils/throttleTask';

const REPORT_INTERVAL_MS = 1000;

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function createReadReporter(eventId: string): (sequence: number) => void {
  let latestSequence = 0;
  const requestReport = throttleTask(() => sendReadPosition(eventId, latestSequence), REPORT_INTERVAL_MS);
  return (sequence) => {
    latestSequence = sequence;
    requestReport();
  };
}

/** Marks messages as read while the user can see the latest one. Returns the last sequence seen. */
export function useReadTracking(eventId: string, latestSequence: number, isLatestOnScreen: boolean): number {
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const isConnected = useSocketStatus() === 'connected';
  const [reportRead] = useState(() => createReadReporter(eventId));
  const [seenSequence, setSeenSequence] = useState(0);
  if (isFocused && isAppActive && isLatestOnScreen && latestSequence > seenSequence)
    setSeenSequence(latestSequence);

  useEffect(() => {
    if (isConnected && seenSequence > 0) reportRead(seenSequence);
  }, [isConnected, seenSequence, reportRead]);

  return seenSequence;
}
