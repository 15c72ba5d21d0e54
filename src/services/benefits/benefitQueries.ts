import type { UseQueryOptions } from '@tanstack/react-query';
import type { Versioned } from '../../domain/api/versioned';
import type { Shop } from '../../domain/benefits/shop';
import { listValidTiers, tierSchema, type Tier } from '../../domain/benefits/tier';
import { DAY_MS, HOUR_MS } from '../../domain/dates';
import { fetchVersioned } from '../backend/fetchVersioned';
import { fetchStaffCollection } from '../backend/staffCollections';
import type { CoreServices } from '../CoreServices';
import { PERMANENT_QUERY_NAMES } from '../storage/storageKeys';

const TIERS_STALE_TIME_MS = 3 * DAY_MS;

export function getTiersQuery(services: CoreServices): UseQueryOptions<Tier[]> {
  return {
    queryKey: [PERMANENT_QUERY_NAMES.tiers],
    queryFn: () => fetchStaffCollection(services, 'tiers', tierSchema),
    // Without a valid tier, the resident is waiting for staff to issue or extend one.
    staleTime: ({ state }) => {
      const validTiers = listValidTiers(state.data ?? [], services.device.store.getState().today);
      return validTiers.length > 0 ? TIERS_STALE_TIME_MS : HOUR_MS;
    },
  };
}

export function getShopsQuery({
  backend,
}: CoreServices): UseQueryOptions<Versioned<{ shops: Shop[] }>, Error, Shop[]> {
  return {
    queryKey: [PERMANENT_QUERY_NAMES.shops, 'versioned'],
    queryFn: ({ client, queryKey }) =>
      fetchVersioned<{ shops: Shop[] }>(client.getQueryData(queryKey), (input) =>
        backend.callFunction('listShops', input),
      ),
    select: ({ shops }) => shops,
    staleTime: HOUR_MS,
  };
}
