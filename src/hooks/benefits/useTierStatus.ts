import {
  getTierProgress,
  getTierStatus,
  type Tier,
  type TierProgress,
  type TierStatus,
} from '../../domain/benefits/tier';
import { useUser } from '../account/useAccount';
import { useToday } from '../ui/useDeviceStatus';

/** Returns the signed-in resident's position among `tiers`. */
export function useTierStatus(tiers: Tier[]): TierStatus & { progress: TierProgress | null } {
  const { pointsBalance } = useUser();
  const status = getTierStatus(tiers, pointsBalance, useToday());
  return { ...status, progress: getTierProgress(status, pointsBalance) };
}
