import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { usePreferencesStore } from '../store/preferences';
import { useSessionStore } from '../store/session';
import { createMember, signInTestMember } from '../test/accountFactories';
import { startSessionPersistence } from './sessionPersistence';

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
