import type { UseQueryOptions } from '@tanstack/react-query';
import { DAY_MS } from '../domain/dates';
import { municipalitySchema, type Municipality } from '../domain/municipality';
import { fetchStaffCollection } from './backend/staffCollections';
import type { CoreServices } from './CoreServices';
import { PERMANENT_QUERY_NAMES } from './storage/storageKeys';

// Below the 24.8-day limit of the timer that react-query sets for the stale time.
const STALE_TIME_MS = 21 * DAY_MS;

export function getMunicipalitiesQuery(services: CoreServices): UseQueryOptions<Municipality[]> {
  return {
    queryKey: [PERMANENT_QUERY_NAMES.municipalities],
    queryFn: () => fetchStaffCollection(services, 'municipalities', municipalitySchema),
    staleTime: STALE_TIME_MS,
  };
}
