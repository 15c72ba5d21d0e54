import { getDayRange } from '../domain/dates';
import { sumPoints, type PointReason } from '../domain/points/pointEntry';
import { useToday } from './useDeviceStatus';
import { usePointEntries } from './useLocalData';

/** Returns the points earned today for `reason`, or for every reason when it is omitted. */
export function useTodayPoints(reason?: PointReason): number {
  const entries = usePointEntries(getDayRange(useToday()));
  return sumPoints(entries.filter((entry) => reason === undefined || entry.reason === reason));
}
