import { useSessionStore } from '../../store/session';

/** Returns a test of whether the session at the time of this call is still signed in. */
export function captureSession(): () => boolean {
  const token = useSessionStore.getState().session?.token;
  return () => token !== undefined && token === useSessionStore.getState().session?.token;
}
