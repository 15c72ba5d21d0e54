import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Shop } from '../../domain/benefits/shop';
import { getShopsQuery } from '../../services/benefits/benefitQueries';
import { useServices } from '../ui/useServices';

export function useShops(): UseQueryResult<Shop[]> {
  return useQuery(getShopsQuery(useServices()));
}

/** Downloads the shops once, for offline use. Only a screen that shows them refetches them. */
export function useShopsPrefetch(): void {
  useQuery({ ...getShopsQuery(useServices()), staleTime: Infinity });
}
