import { useStore } from 'zustand';
import { getDayRange } from '../../domain/dates';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { useAccount } from '../account/useAccount';
import { useSteps } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

export function useTodaySteps(): DailySteps | undefined {
  const today = useToday();
  const savedDay = useSteps(getDayRange(today)).get(today);
  const unsavedDay = useStore(useAccount().steps.store, (state) => state.unsavedDay);
  return savedDay ?? (unsavedDay?.date === today ? unsavedDay : undefined);
}
