import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { getMe } from '../api/generated';
import { usePreferencesStore } from '../store/preferences';
import { addSignOutListener, useSessionStore } from '../store/session';
import { createMember, signInTestMember, TEST_SESSION_ID } from '../test/accountFactories';
import { apiMock } from '../test/apiMock';
import { saveUserChanges } from './account';
import { startSessionPersistence } from './sessionPersistence';
import { revokePendingSessions, signOut } from './signOut';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

const STORED_SESSION = { token: 'stored', expiresAt: 1, user: createMember() };
let stopPersistence: (() => void) | undefined;

async function startPersistence(storedValue?: string) {
  if (storedValue) await AsyncStorage.setItem('fuaye.session', storedValue);
  stopPersistence = await startSessionPersistence({
    secureStorage: AsyncStorage,
    crashReporter: { reportError: jest.fn() },
  });
}

function getSession() {
  return useSessionStore.getState().session;
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => stopPersistence?.());

describe('session persistence', () => {
  it('restores a stored session', async () => {
    await startPersistence(JSON.stringify({ session: STORED_SESSION }));
    expect(getSession()).toEqual(STORED_SESSION);
  });

  it('discards a session left in the keychain by an earlier install', async () => {
    usePreferencesStore.setState({ hasCompletedOnboarding: false });
    await startPersistence(JSON.stringify({ session: STORED_SESSION }));
    expect([getSession(), await AsyncStorage.getItem('fuaye.session')]).toEqual([null, null]);
  });

  it('stores a new session after finding a corrupt one', async () => {
    await startPersistence('{"session":');
    signInTestMember();
    await waitFor(async () => expect(await AsyncStorage.getItem('fuaye.session')).toContain('Ece'));
  });

  it("copies the account's interests and city to the preferences, until sign-out", async () => {
    await startPersistence();
    signInTestMember({ interests: ['walk'], homeCity: 'Ankara' });
    expect(usePreferencesStore.getState()).toMatchObject({ interests: ['walk'], homeCity: 'Ankara' });
    await signOut();
    expect(usePreferencesStore.getState()).toMatchObject({ interests: [], homeCity: null });
  });
});

describe('refused requests', () => {
  beforeEach(() => void signInTestMember());

  it('a 401 ends the session', async () => {
    apiMock.onGet(/me/).reply(401, { code: 'unauthorized' });
    await expect(getMe()).rejects.toThrow();
    expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
  });

  it('a 401 for an earlier token keeps the session', async () => {
    apiMock.onGet(/me/).reply(401, { code: 'unauthorized' });
    await expect(getMe({ auth: 'earlier' })).rejects.toThrow();
    expect(getSession()).not.toBeNull();
  });

  it('a 403 account_suspended records the reason', async () => {
    apiMock.onGet(/me/).reply(403, { code: 'account_suspended', reason: 'Spam' });
    await expect(getMe()).rejects.toThrow();
    expect(useSessionStore.getState()).toMatchObject({ session: null, suspension: { reason: 'Spam' } });
  });

  it('an unreachable server keeps the session', async () => {
    apiMock.onGet(/me/).networkError();
    await expect(getMe()).rejects.toThrow();
    expect(getSession()).not.toBeNull();
  });
});

describe('signOut', () => {
  beforeEach(() => void signInTestMember());

  it('calls the sign-out listeners, which a profile change does not', async () => {
    const listener = jest.fn();
    const removeListener = addSignOutListener(listener);
    signInTestMember({ displayName: 'Ece Y.' });
    await signOut();
    removeListener();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not undone by a late answer to a profile change', async () => {
    apiMock.onPatch(/me/).reply(async () => {
      await signOut();
      return [200, createMember()];
    });
    await saveUserChanges({ displayName: 'Ece' });
    expect(getSession()).toBeNull();
  });

  it('revokes the session once, when the server is reachable again', async () => {
    apiMock.onPost(/sign-out/).networkError();
    apiMock
      .onPost(/revoke/)
      .networkErrorOnce()
      .onPost(/revoke/)
      .reply(204);
    await signOut();
    for (let attempt = 0; attempt < 3; attempt++) await revokePendingSessions();

    const bodies = apiMock.history.post
      .filter(({ url }) => url?.includes('revoke'))
      .map(({ data }) => JSON.parse(data));
    expect(bodies).toEqual([{ sessionId: TEST_SESSION_ID }, { sessionId: TEST_SESSION_ID }]);
  });
});
