import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, HOUR_MS } from '../domain/dates';
import type { CoreServices } from './CoreServices';
import { QUERY_CACHE_KEY } from './storage/storageKeys';

// Android cannot read back a stored value above about 2 MB, so the persisted cache is bounded.
const MAX_PERSISTED_AGE_MS = 30 * DAY_MS;

/** Query `meta` for data that must stay available offline however old it is. */
export const PERMANENT_QUERY_META = { isPermanent: true };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: HOUR_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the cache, persists its later changes, and refetches stale queries at each activation. */
export async function startQueryCache({
  queryClient,
  platform,
  device,
}: CoreServices): Promise<void> {
  // `onFocus` compares each observed query's age. The `stale` filter of `refetchQueries` depends on a
  // timer, which does not run while the app is suspended.
  device.subscribeToActivation(() => queryClient.getQueryCache().onFocus());

  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: platform.plainStorage,
      key: QUERY_CACHE_KEY,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default predicate drops a query whose last refetch failed, which is the offline case.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined &&
        (meta?.isPermanent === true || Date.now() - state.dataUpdatedAt < MAX_PERSISTED_AGE_MS),
    },
  });
  await restoration;
}
