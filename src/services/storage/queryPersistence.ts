import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/query-persist-client-core';
import type { Query, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '../../domain/dates';
import type { PlatformServices } from '../../platform/PlatformServices';
import { PERMANENT_QUERY_NAMES, PERMANENT_QUERY_PREFIX, QUERY_CACHE_KEY } from './storageKeys';

/** Android cannot read back a stored value above about 2 MB. */
const MAX_VALUE_BYTES = 1_500_000;
/** Does not apply to permanent queries. */
const MAX_AGE_MS = 30 * DAY_MS;
const MIN_WRITE_INTERVAL_MS = 100;

/** The queries that share one storage key. Neither method rejects. */
interface Partition {
  restore: () => Promise<void>;
  save: () => Promise<void>;
}

function getStorageKey({ queryKey }: Query): string {
  const name = Object.values(PERMANENT_QUERY_NAMES).find((candidate) => candidate === queryKey[0]);
  return name === undefined ? QUERY_CACHE_KEY : PERMANENT_QUERY_PREFIX + name;
}

function serializeQueries(client: PersistedClient): string {
  const json = JSON.stringify(client);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`byteCount must be at most ${MAX_VALUE_BYTES}, received ${byteCount}`);
  }
  return json;
}

/** False for the start or failure of a request, and for every observer event. */
function isStoredStateChange(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || event.action.type === 'invalidate';
}

function createPartition(
  queryClient: QueryClient,
  { plainStorage, crashReporter }: PlatformServices,
  key: string,
): Partition {
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  const persister = createAsyncStoragePersister({
    storage: plainStorage,
    key,
    throttleTime: MIN_WRITE_INTERVAL_MS,
    serialize: serializeQueries,
    retry: removeOldestQuery,
  });

  // The default predicate drops a query whose last refetch failed, which is the offline case.
  function shouldDehydrateQuery(query: Query): boolean {
    if (getStorageKey(query) !== key || query.state.data === undefined) return false;
    return key !== QUERY_CACHE_KEY || Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS;
  }

  async function writeQueries(): Promise<void> {
    if (!queryClient.getQueryCache().getAll().some(shouldDehydrateQuery)) {
      return persister.removeClient();
    }
    const dehydrateOptions = { shouldDehydrateQuery };
    return persistQueryClientSave({ queryClient, persister, dehydrateOptions });
  }

  return {
    restore: () =>
      persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(reportError),
    save: () => writeQueries().catch(reportError),
  };
}

/** Restores the stored queries. Each later change rewrites only the value that holds its query. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  platform: PlatformServices,
): Promise<void> {
  const queryCache = queryClient.getQueryCache();
  const sharedPartition = createPartition(queryClient, platform, QUERY_CACHE_KEY);
  const permanentPartitions = new Map(
    Object.values(PERMANENT_QUERY_NAMES)
      .map((name) => PERMANENT_QUERY_PREFIX + name)
      .map((key) => [key, createPartition(queryClient, platform, key)]),
  );

  function saveQuery(query: Query): Promise<void> {
    return (permanentPartitions.get(getStorageKey(query)) ?? sharedPartition).save();
  }

  await sharedPartition.restore();
  // App version 1.0.0 stored the permanent queries in the shared value.
  const legacyQueries = queryCache
    .getAll()
    .filter((query) => getStorageKey(query) !== QUERY_CACHE_KEY);
  await Promise.all([...permanentPartitions.values()].map(({ restore }) => restore()));
  if (legacyQueries.length > 0) {
    await Promise.all(legacyQueries.map(saveQuery));
    await sharedPartition.save();
  }

  queryCache.subscribe((event) => {
    if (isStoredStateChange(event)) void saveQuery(event.query as Query);
  });
}
