import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Tier } from '../../domain/benefits/tier';
import { getTiersQuery } from '../../services/benefits/benefitQueries';
import { useServices } from '../ui/useServices';

export function useTiers(): UseQueryResult<Tier[]> {
  return useQuery(getTiersQuery(useServices()));
}
