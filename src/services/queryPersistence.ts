import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../constants/durations';
import { useSessionStore } from '../store/session';
import { queryClient } from './queryClient';
import { serializeWithinLimit } from './serializeCache';

const KEY_PREFIX = 'fuaye.cache.';
/** Increment when a persisted response changes shape; caches of other versions are discarded. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 60 * DAY_MS;
const VISITOR = 'visitor';

/** Each partition has its own storage key and size limit, so a long feed or chat cannot evict favourites. */
const PARTITIONS = ['feed', 'event', 'favourites', 'chat', 'notification', 'other'] as const;
type Partition = (typeof PARTITIONS)[number];

/** A query belongs to the partition with which the first element of its key starts. */
function getPartition({ queryKey }: Query): Partition {
  return PARTITIONS.find((partition) => String(queryKey[0]).startsWith(partition)) ?? 'other';
}

function getAccountId(): string {
  return useSessionStore.getState().session?.user.id ?? VISITOR;
}

function createPersister(accountId: string, partition: Partition): Persister {
  return createAsyncStoragePersister({
    key: `${KEY_PREFIX}${accountId}.${partition}`,
    serialize: serializeWithinLimit,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can fall due after its account has signed out.
      setItem: async (key, value) =>
        getAccountId() === accountId ? AsyncStorage.setItem(key, value) : undefined,
    },
  });
}

function createPersisters(accountId: string): Record<Partition, Persister> {
  return Object.fromEntries(
    PARTITIONS.map((partition) => [partition, createPersister(accountId, partition)]),
  ) as Record<Partition, Persister>;
}

async function removeOtherAccountsCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(KEY_PREFIX) && !key.startsWith(KEY_PREFIX + getAccountId()))
      .map((key) => AsyncStorage.removeItem(key)),
  );
}

function savePartition(persister: Persister, partition: Partition): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined && getPartition(query) === partition,
    },
  });
}

/**
 * Restores the current account's cache, stores later changes, and drops the cache when the account changes.
 * Call it after the session is restored. Resolves to a function that stops it.
 */
export async function startQueryPersistence(): Promise<() => void> {
  let accountId = getAccountId();
  let persisters = createPersisters(accountId);

  // A restore that fails, on corrupt data for instance, deletes that key.
  await Promise.allSettled([
    removeOtherAccountsCaches(),
    ...PARTITIONS.map((partition) =>
      persistQueryClientRestore({
        queryClient,
        persister: persisters[partition],
        buster: CACHE_VERSION,
        maxAge: MAX_AGE_MS,
      }),
    ),
  ]);

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    const partition = getPartition(event.query);
    if (hasDataChanged && event.query.meta?.persist) void savePartition(persisters[partition], partition);
  });

  const unsubscribeFromSession = useSessionStore.subscribe(() => {
    const previousAccountId = accountId;
    accountId = getAccountId();
    if (accountId === previousAccountId) return;
    persisters = createPersisters(accountId);
    void removeOtherAccountsCaches();
    // A visitor's data is public, so it stays on screen while the member's version loads.
    if (previousAccountId === VISITOR) void queryClient.invalidateQueries();
    else void queryClient.resetQueries();
  });

  return () => {
    unsubscribeFromCache();
    unsubscribeFromSession();
  };
}
