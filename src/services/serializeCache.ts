import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android reads at most 2 MB per key and stores at most 6 MB in all, which six partitions share. */
const MAX_PARTITION_BYTES = 900_000;
const MAX_STORED_PAGES = 5;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first pages of a list, and the last good data of a query whose refetch failed. */
function compactQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const storedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_STORED_PAGES), pageParams: data.pageParams.slice(0, MAX_STORED_PAGES) }
    : data;
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: storedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serialises the most recently updated queries that fit in MAX_PARTITION_BYTES. */
export function serializeWithinLimit(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: StoredQuery[] = [];
  let totalBytes = 0;
  for (const query of newestFirst) {
    const queryBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_PARTITION_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
