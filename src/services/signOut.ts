import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { revokeSessions, signOut as requestSignOut } from '../api/generated';
import { endSession, getCredentials } from '../store/session';

/** Holds session ids, which can revoke a session but cannot use it or identify its account. */
const PENDING_REVOCATIONS_KEY = 'fuaye.pendingRevocations';

async function readPendingSessionIds(): Promise<string[]> {
  return (await AsyncStorage.getItem(PENDING_REVOCATIONS_KEY))?.split(',') ?? [];
}

/** Clears the phone at once. If the request fails, `revokePendingSessions` revokes the session later. */
export async function signOut(): Promise<void> {
  const token = getCredentials()?.token;
  if (!token) return;
  endSession({ hasExpired: false });
  try {
    await requestSignOut({ auth: token });
  } catch {
    const sessionIds = [...(await readPendingSessionIds()), jwtDecode(token).jti];
    await AsyncStorage.setItem(PENDING_REVOCATIONS_KEY, sessionIds.join(','));
  }
}

/** After a failure the ids stay for the next call. */
export async function revokePendingSessions(): Promise<void> {
  const sessionIds = await readPendingSessionIds();
  if (sessionIds.length === 0) return;
  await revokeSessions({ body: { sessionIds } }).then(
    () => AsyncStorage.removeItem(PENDING_REVOCATIONS_KEY),
    () => undefined,
  );
}
