import { getTrailingRange } from '../../domain/dates';
import { omitDaysAboveLimit } from '../../domain/steps/dailySteps';
import { getGoalOnDate, suggestGoal, type GoalSuggestion } from '../../domain/steps/stepGoal';
import { summarizeSteps, type StepSummary } from '../../domain/steps/stepSummary';
import { useUser } from '../account/useAccount';
import { useSteps } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

const RECENT_DAY_COUNT = 28;

export function useStepGoal(): number {
  return getGoalOnDate(useUser(), useToday());
}

/** Returns null when no recent day has steps. */
export function useRecentSteps(): StepSummary | null {
  const today = useToday();
  const days = [...useSteps(getTrailingRange(today, RECENT_DAY_COUNT)).values()];
  return summarizeSteps(omitDaysAboveLimit(days), today);
}

export function useGoalSuggestion(): GoalSuggestion {
  return suggestGoal(useRecentSteps()?.averageSteps ?? null, useUser().birthYear, useToday());
}
