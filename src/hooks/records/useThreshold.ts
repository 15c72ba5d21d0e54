import { getThreshold, type Threshold } from '../../domain/records/bloodPressure';
import { useUser } from '../account/useAccount';

export function useThreshold(): Threshold {
  return getThreshold(useUser().bloodPressureTarget);
}
