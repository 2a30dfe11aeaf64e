import { Image } from 'expo-image';
import { usePreferencesStore } from '../store/preferences';
import { endSession } from '../store/session';
import { signInTestMember } from '../test/accountFactories';
import { startAccountDataSync } from './accountDataSync';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

let stopSync: () => void;

beforeEach(() => {
  jest.mocked(Image.clearDiskCache).mockClear();
  stopSync = startAccountDataSync();
  signInTestMember({ interests: ['walk'], homeCity: 'Ankara' });
});

afterEach(() => stopSync());

it("copies the account's interests and city to the preferences", () => {
  expect(usePreferencesStore.getState()).toMatchObject({ interests: ['walk'], homeCity: 'Ankara' });
});

it('clears the interests and city at sign-out', () => {
  endSession({ hasExpired: false });
  expect(usePreferencesStore.getState()).toMatchObject({ interests: [], homeCity: null });
});

it('clears the stored images at sign-out', () => {
  endSession({ hasExpired: false });
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
