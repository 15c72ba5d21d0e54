import { getTierStatus, type Tier, type TierStatus } from '../../domain/benefits/tier';
import { useUser } from '../account/useAccount';
import { useToday } from '../ui/useDeviceStatus';

/** Returns the signed-in resident's position among `tiers`. */
export function useTierStatus(tiers: Tier[]): TierStatus {
  return getTierStatus(tiers, useUser(), useToday());
}
