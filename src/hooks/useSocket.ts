import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { ServerFrame } from '../api/generated';
import { socketClient, type SocketStatus } from '../api/socketClient';

export function useSocketStatus(): SocketStatus {
  return useSyncExternalStore(socketClient.subscribeToStatus, socketClient.getStatus);
}

/** Calls the latest `onFrame` for every server frame while the component is mounted. */
export function useServerFrames(onFrame: (frame: ServerFrame) => void): void {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => socketClient.subscribeToFrames((frame) => handleFrame(frame)), []);
}
