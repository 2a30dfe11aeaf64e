import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '../constants/durations';
import { useSessionStore, type Session } from '../store/session';
import { queryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';

const THROTTLE_MS = 2000;
let stopPersistence: () => void;

function setAccount(id: string | null) {
  useSessionStore.setState({ session: id ? ({ token: id, user: { id } } as Session) : null });
}

async function storeQuery(queryKey: unknown[], data: unknown) {
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, meta: { persist: true } });
  await jest.advanceTimersByTimeAsync(THROTTLE_MS);
}

async function restartApp() {
  stopPersistence();
  queryClient.clear();
  stopPersistence = await startQueryPersistence();
}

async function readStoredValues() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '');
}

async function storeThreeMegabytes() {
  for (let index = 0; index < 15; index++) {
    await storeQuery(['feed', index], 'ğ'.repeat(50_000));
    await storeQuery(['chat', index], 'ж'.repeat(50_000));
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  setAccount('ece');
  stopPersistence = await startQueryPersistence();
});

afterEach(() => {
  stopPersistence();
  jest.useRealTimers();
});

it('restores a query after a cold start a week later', async () => {
  await storeQuery(['favourites'], ['Gece Vapuru']);
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  await restartApp();
  expect(queryClient.getQueryData(['favourites'])).toEqual(['Gece Vapuru']);
});

it('keeps the last good data of a query whose refetch failed', async () => {
  await storeQuery(['feed', 1], 'first');
  await queryClient.prefetchQuery({
    queryKey: ['feed', 1],
    queryFn: () => Promise.reject(new Error('offline')),
    staleTime: 0,
    retry: false,
    meta: { persist: true },
  });
  await storeQuery(['feed', 2], 'second');
  await restartApp();
  expect(queryClient.getQueryData(['feed', 1])).toBe('first');
});

it('keeps favourites after 3 MB of feed and chat', async () => {
  await storeQuery(['favourites'], ['Gece Vapuru']);
  await storeThreeMegabytes();
  await restartApp();
  expect(queryClient.getQueryData(['favourites'])).toEqual(['Gece Vapuru']);
});

it('keeps every stored value under 1 MB', async () => {
  await storeThreeMegabytes();
  expect(Math.max(...(await readStoredValues()).map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1_000_000,
  );
});

it('discards a corrupt value and restores the others', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  await storeQuery(['favourites'], ['Gece Vapuru']);
  await AsyncStorage.setItem('fuaye.cache.ece.feed', '{"timestamp":');
  await restartApp();
  expect(await AsyncStorage.getItem('fuaye.cache.ece.feed')).toBeNull();
  expect(queryClient.getQueryData(['favourites'])).toEqual(['Gece Vapuru']);
});

it('leaves nothing of an account in storage or memory after sign-out', async () => {
  await storeQuery(['chat', 1], 'private');
  queryClient.setQueryData(['chat', 1], 'private, edited');
  queryClient.setQueryData(['chat', 1], 'private, edited again');
  setAccount(null);
  await jest.advanceTimersByTimeAsync(THROTTLE_MS);
  expect((await readStoredValues()).join()).not.toContain('private');
  expect(queryClient.getQueryData(['chat', 1])).toBeUndefined();
});
