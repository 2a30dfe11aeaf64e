import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { revokeSession, signOut as requestSignOut } from '../api/generated';
import { endSession, getCredentials } from '../store/session';

/** Each key ends in a session id, which can revoke the session but cannot use it or identify its account. */
const PENDING_KEY_PREFIX = 'fuaye.pendingRevocation.';

/** The pending key is removed only if `request` succeeds. */
async function completeRevocation(sessionId: string, request: Promise<unknown>): Promise<void> {
  await request.then(
    () => AsyncStorage.removeItem(PENDING_KEY_PREFIX + sessionId),
    () => undefined,
  );
}

/** Clears the phone at once. If the request does not arrive, `revokePendingSessions` revokes the session later. */
export async function signOut(): Promise<void> {
  const token = getCredentials()?.token;
  if (!token) return;
  endSession({ hasExpired: false });
  const { jti: sessionId } = jwtDecode<{ jti: string }>(token);
  await AsyncStorage.setItem(PENDING_KEY_PREFIX + sessionId, 'pending');
  await completeRevocation(sessionId, requestSignOut({ auth: token }));
}

export async function revokePendingSessions(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PENDING_KEY_PREFIX));
  for (const sessionId of keys.map((key) => key.slice(PENDING_KEY_PREFIX.length)))
    await completeRevocation(sessionId, revokeSession({ body: { sessionId } }));
}
