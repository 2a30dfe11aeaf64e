import * as SecureStore from 'expo-secure-store';
import { keychainStorage } from './keychainStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(() => Promise.resolve('token')),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

it('stores a value so that only this phone can read it, even while locked', async () => {
  await keychainStorage.setItem('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', EXPECTED_OPTIONS);
});

it('reads a value from the keychain', async () => {
  expect(await keychainStorage.getItem('session')).toBe('token');
});

it('removes a value from the keychain', async () => {
  await keychainStorage.removeItem('session');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', EXPECTED_OPTIONS);
});
