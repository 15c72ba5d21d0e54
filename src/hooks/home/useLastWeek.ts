import { toDateKey } from '../../domain/dates';
import { getPeriod, getPreviousPeriod, type Period } from '../../domain/periods';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { summarizeSteps, type StepSummary } from '../../domain/steps/stepSummary';
import { useUser } from '../account/useAccount';
import { useSteps } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

export interface LastWeek extends StepSummary {
  period: Period;
  days: DailySteps[];
}

/** Returns null if last week has no steps, or ended before sign-up. */
export function useLastWeek(): LastWeek | null {
  const { createdAt } = useUser();
  const today = useToday();
  const period = getPreviousPeriod(getPeriod('week', today));
  const days = [...useSteps(period).values()];
  const summary = summarizeSteps(days, today);
  if (summary === null || toDateKey(createdAt) > period.endDate) return null;
  return { ...summary, period, days };
}
