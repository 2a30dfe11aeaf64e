import { create } from 'zustand';
import type { User } from '../api/generated';

/** A user who has completed the first sign-in. */
export type Member = User & { displayName: string };

export interface Credentials {
  token: string;
  /** Epoch milliseconds on the phone's clock. */
  expiresAt: number;
}

export interface Session extends Credentials {
  user: Member;
}

/** Its token can only sign out, delete the account and learn that the suspension is lifted. */
interface Suspension extends Credentials {
  reason: string;
}

/** At most one of `session` and `suspension` is set. */
export interface SessionState {
  session: Session | null;
  suspension: Suspension | null;
  /** True from an expiry or a 401 until the sign-in screen closes. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  suspension: null,
  hasExpired: false,
}));

/** The signed-in member, or null for a visitor. */
export function useMember(): Member | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

export function getCredentials({ session, suspension } = useSessionStore.getState()): Credentials | null {
  return session ?? suspension;
}

export function startSession({ token, expiresAt }: Credentials, user: User): void {
  const session = { token, expiresAt, user: { ...user, displayName: user.displayName ?? '' } };
  useSessionStore.setState({ session, suspension: null, hasExpired: false });
}

export function suspendSession({ token, expiresAt }: Credentials, reason: string): void {
  useSessionStore.setState({ session: null, suspension: { token, expiresAt, reason }, hasExpired: false });
}

export function endSession({ hasExpired }: { hasExpired: boolean }): void {
  useSessionStore.setState({ session: null, suspension: null, hasExpired });
}

/** Calls `listener` on sign-out, expiry, suspension and deletion. Returns a function that removes it. */
export function addSignOutListener(listener: () => void): () => void {
  return useSessionStore.subscribe(({ session }, previous) => {
    if (previous.session && previous.session.user.id !== session?.user.id) listener();
  });
}
