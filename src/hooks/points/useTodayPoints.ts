import { getDayRange } from '../../domain/dates';
import { sumPoints, type PointReason } from '../../domain/points/pointEntry';
import { usePointEntries } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

/** Returns the points earned today for `reason`, or for every reason when it is omitted. */
export function useTodayPoints(reason?: PointReason): number {
  const entries = usePointEntries(getDayRange(useToday()));
  return sumPoints(entries.filter((entry) => reason === undefined || entry.reason === reason));
}
