import { useQuery } from '@tanstack/react-query';
import { getTierStatus, type TierStatus } from '../../domain/benefits/tier';
import { getTiersQuery } from '../../services/benefits/benefitQueries';
import { useUser } from '../account/useAccount';
import { useToday } from '../ui/useDeviceStatus';
import { useServices } from '../ui/useServices';

/** Returns the resident's position among the cached tiers. Starts no request, so list rows can use it. */
export function useTierStatus(): TierStatus {
  const { data: tiers = [] } = useQuery({ ...getTiersQuery(useServices()), enabled: false });
  return getTierStatus(tiers, useUser(), useToday());
}
