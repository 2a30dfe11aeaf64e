import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { signInWithGoogle, updateMe, type User } from '../api/generated';
import { getProblem } from '../api/problem';
import { getErrorMessage } from '../i18n/errorMessage';
import { i18n } from '../i18n/i18n';
import { usePlatform } from '../platform/PlatformContext';
import { usePreferencesStore } from '../store/preferences';
import { startSession, suspendSession, type Credentials } from '../store/session';
import { queryClient } from './queryClient';

export type SignInOutcome =
  | { status: 'signedIn' }
  | { status: 'needsProfile'; credentials: Credentials }
  | { status: 'cancelled' }
  | { status: 'suspended' };

/** Counts the token's lifetime from now, so that a wrong phone clock cannot end a new session. */
function createCredentials(token: string): Credentials {
  const { iat, exp } = jwtDecode<{ iat: number; exp: number }>(token);
  return { token, expiresAt: Date.now() + (exp - iat) * 1000 };
}

/** Waits for the refetch that a new session starts, so that it cannot overwrite the result of the next action. */
async function activateSession(credentials: Credentials, user: User): Promise<void> {
  startSession(credentials, user);
  await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
}

async function exchangeIdToken(idToken: string): Promise<SignInOutcome> {
  try {
    const { token, user } = (await signInWithGoogle({ body: { idToken } })).data;
    const credentials = createCredentials(token);
    if (!user.isProfileComplete) return { status: 'needsProfile', credentials };
    await activateSession(credentials, user);
    return { status: 'signedIn' };
  } catch (error) {
    const { token, reason = '' } = getProblem(error) ?? {};
    if (!token) throw error;
    suspendSession(createCredentials(token), reason);
    return { status: 'suspended' };
  }
}

export function useSignIn(): UseMutationResult<SignInOutcome, Error, void> {
  const { googleSignIn } = usePlatform();
  return useMutation({
    async mutationFn(): Promise<SignInOutcome> {
      const idToken = await googleSignIn.requestIdToken();
      return idToken === null ? { status: 'cancelled' } : exchangeIdToken(idToken);
    },
    meta: { isErrorHandled: true },
  });
}

export function getSignInErrorMessage(error: Error): string {
  if (!isAxiosError(error)) return i18n.t('account.signIn.googleFailed');
  return getProblem(error)?.code === 'account_suspended'
    ? i18n.t('account.signIn.banned')
    : getErrorMessage(error);
}

/** Completes a new account with a display name, the accepted terms and the visitor's preferences. */
export function useCompleteProfile(credentials: Credentials): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(displayName) {
      const { language, interests, homeCity } = usePreferencesStore.getState();
      const { data: user } = await updateMe({
        auth: credentials.token,
        body: {
          displayName,
          termsAccepted: true,
          language,
          homeCity,
          ...(interests.length > 0 && { interests }),
        },
      });
      await activateSession(credentials, user);
    },
  });
}
