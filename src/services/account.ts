import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { deleteMe, getMe, updateMe, type User, type UserChanges } from '../api/generated';
import { i18n } from '../i18n/i18n';
import { useIsOffline } from '../store/connectivity';
import { usePreferencesStore, type Preferences } from '../store/preferences';
import { endSession, getCredentials, startSession, useMember, useSessionStore } from '../store/session';
import { showToast } from '../utils/toast';
import { queryClient } from './queryClient';

export const accountKeys = {
  /** Invalidating it checks the session: a refused token ends or suspends it. */
  me: ['account', 'me'] as const,
};

/** Stores the user that `sendRequest` returns, unless the session has changed in the meantime. */
async function fetchAndStoreUser(
  sendRequest: (auth: string | undefined) => Promise<{ data: User }>,
): Promise<User> {
  const credentials = getCredentials();
  const { data: user } = await sendRequest(credentials?.token);
  if (credentials && credentials.token === getCredentials()?.token) startSession(credentials, user);
  return user;
}

/** Keeps the stored user current, and restores the session when a suspension is lifted. */
export function useAccountRefresh(): UseQueryResult<User> {
  const hasCredentials = useSessionStore((state) => getCredentials(state) !== null);
  return useQuery({
    queryKey: accountKeys.me,
    queryFn: ({ signal }) => fetchAndStoreUser((auth) => getMe({ auth, signal })),
    // The function form is read at refetch time, which can precede the render after a sign-out.
    enabled: () => hasCredentials && getCredentials() !== null,
  });
}

/** Sends PATCH /me and updates the session's user. */
export async function saveUserChanges(body: UserChanges): Promise<User> {
  const user = await fetchAndStoreUser((auth) => updateMe({ auth, body }));
  // A refresh that is still in flight could answer with the previous values.
  await queryClient.cancelQueries({ queryKey: accountKeys.me });
  return user;
}

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  return useMutation({ mutationFn: saveUserChanges });
}

/** Saves to the account for a member, and on the phone for a visitor. */
export function useSavePreferences(): UseMutationResult<
  void,
  Error,
  Partial<Pick<Preferences, 'interests' | 'homeCity'>>
> {
  return useMutation({
    async mutationFn(changes) {
      if (useSessionStore.getState().session) await saveUserChanges(changes);
      else usePreferencesStore.setState(changes);
    },
  });
}

/** True for a member who is offline. A visitor's preferences need no server. */
export function useIsAccountReadOnly(): boolean {
  const isOffline = useIsOffline();
  return useMember() !== null && isOffline;
}

export function useDeleteAccount(): UseMutationResult<void, Error, { shouldEraseMessages: boolean }> {
  return useMutation({
    async mutationFn({ shouldEraseMessages }) {
      await deleteMe({
        auth: getCredentials()?.token,
        query: { eraseMessages: shouldEraseMessages ? 'true' : 'false' },
      });
      endSession({ hasExpired: false });
      showToast('success', i18n.t('account.deletion.done'));
    },
  });
}
