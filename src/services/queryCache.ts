import { QueryClient } from '@tanstack/react-query';
import { HOUR_MS } from '../domain/dates';
import type { CoreServices } from './CoreServices';
import { startQueryPersistence } from './storage/queryPersistence';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: HOUR_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the cache, persists its later changes, and refetches stale queries at each activation. */
export function startQueryCache({ queryClient, platform, device }: CoreServices): Promise<void> {
  // `onFocus` compares each observed query's age. The `stale` filter of `refetchQueries` depends on a
  // timer, which does not run while the app is suspended.
  device.subscribeToActivation(() => queryClient.getQueryCache().onFocus());
  return startQueryPersistence(queryClient, platform);
}
