import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Shop } from '../../domain/benefits/shop';
import { createShopIndex, searchShops, type ShopFilter } from '../../domain/benefits/shopSearch';
import { getShopsQuery } from '../../services/benefits/benefitQueries';
import { useServices } from '../ui/useServices';

interface ShopSearch {
  query: UseQueryResult<Shop[]>;
  /** The matches of the filter. */
  shops: Shop[];
}

export function useShops({ municipalityId, searchText }: ShopFilter): ShopSearch {
  const query = useQuery(getShopsQuery(useServices()));
  const index = useMemo(() => createShopIndex(query.data ?? []), [query.data]);
  const shops = useMemo(
    () => searchShops(index, { municipalityId, searchText }),
    [index, municipalityId, searchText],
  );
  return { query, shops };
}
