import { getDayRange } from '../../domain/dates';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { useSteps } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

export function useTodaySteps(): DailySteps | undefined {
  const today = useToday();
  return useSteps(getDayRange(today)).get(today);
}
