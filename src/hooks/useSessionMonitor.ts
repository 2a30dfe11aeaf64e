import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { navigationRef } from '../navigators/navigationRef';
import { saveUserChanges, useAccountRefresh } from '../services/account';
import { revokePendingSessions } from '../services/signOut';
import { useIsOffline } from '../store/connectivity';
import { usePreferencesStore } from '../store/preferences';
import { endSession, getCredentials, useMember, useSessionStore, type SessionState } from '../store/session';
import { useServerFrames } from './useSocket';

const SESSION_PROBLEM_CODES = ['unauthorized', 'account_suspended'];
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

function endExpiredSession(): void {
  const credentials = getCredentials();
  if (credentials && credentials.expiresAt <= Date.now()) endSession({ hasExpired: true });
}

/** After an expiry the screens stay beneath sign-in, so that a form survives it; they close if it is dismissed. */
function closeMemberScreens({ session, hasExpired }: SessionState, previous: SessionState): void {
  const isSignedOut = (previous.session !== null || previous.hasExpired) && !session && !hasExpired;
  if (isSignedOut && navigationRef.isReady() && navigationRef.getRootState()?.index)
    navigationRef.dispatch(StackActions.popToTop());
}

/** Keeps the session in step with the server and the clock, and navigates when it ends. */
export function useSessionMonitor(): void {
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const isOffline = useIsOffline();
  const accountLanguage = useMember()?.language;
  const language = usePreferencesStore((state) => state.language);
  const { refetch: refreshAccount } = useAccountRefresh();

  // The HTTP answer confirms the refusal and carries the suspension reason.
  useServerFrames((frame) => {
    if (frame.type === 'error' && SESSION_PROBLEM_CODES.includes(frame.code)) void refreshAccount();
  });

  useEffect(() => {
    endExpiredSession();
    const interval = setInterval(endExpiredSession, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  useEffect(() => useSessionStore.subscribe(closeMemberScreens), []);

  useEffect(() => {
    if (hasExpired) navigationRef.navigate('SignIn');
  }, [hasExpired]);

  useEffect(() => {
    if (!isOffline) void revokePendingSessions();
  }, [isOffline]);

  // The server writes pushes in the account's language, which follows the phone's. A failure is retried at the next start.
  useEffect(() => {
    if (accountLanguage && accountLanguage !== language && !isOffline)
      saveUserChanges({ language }).catch(() => undefined);
  }, [accountLanguage, language, isOffline]);
}
