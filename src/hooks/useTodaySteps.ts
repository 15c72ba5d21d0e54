import { getDayRange } from '../domain/dates';
import type { DailySteps } from '../domain/steps/dailySteps';
import { useToday } from './useDeviceStatus';
import { useSteps } from './useLocalData';

export function useTodaySteps(): DailySteps | undefined {
  const today = useToday();
  return useSteps(getDayRange(today)).get(today);
}
