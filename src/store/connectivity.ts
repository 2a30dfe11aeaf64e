import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOffline: false }));

/** True when the phone has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}

export function setIsOffline(isOffline: boolean): void {
  if (useConnectivityStore.getState().isOffline !== isOffline) useConnectivityStore.setState({ isOffline });
}
