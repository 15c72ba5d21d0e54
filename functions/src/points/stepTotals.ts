import { isInRange, type DateKey } from '../../../src/domain/dates';
import {
  getPeriod,
  getPeriodKey,
  getPreviousPeriod,
  PERIOD_TYPES,
  type StepTotals,
} from '../../../src/domain/periods';
import type { StoredDay } from '../../../src/domain/points/settlement';
import { DAILY_STEP_LIMIT } from '../../../src/domain/steps/dailySteps';
import type { UserDocument } from '../firestore/userDocument';

type RankedSteps = Pick<UserDocument, 'rankedStepsByDate' | 'stepTotals'>;

function getRankedStepCount({ steps: reading }: StoredDay): number {
  return reading?.source === 'health' && reading.steps <= DAILY_STEP_LIMIT ? reading.steps : 0;
}

/**
 * Applies `days` to the user's copy of the daily counts, and sums each period that contains one of
 * them again. Keeps only the current and previous week and month.
 */
export function calculateRankedSteps(
  stored: RankedSteps,
  days: StoredDay[],
  today: DateKey,
): RankedSteps {
  const currentPeriods = PERIOD_TYPES.map((type) => getPeriod(type, today));
  const periods = [...currentPeriods, ...currentPeriods.map(getPreviousPeriod)];
  const rankedDays = Object.entries({
    ...stored.rankedStepsByDate,
    ...Object.fromEntries(days.map((day) => [day.date, getRankedStepCount(day)])),
  }).filter(([date, steps]) => steps > 0 && periods.some((period) => isInRange(date, period)));

  const stepTotals: StepTotals = {};
  for (const period of periods) {
    const key = getPeriodKey(period);
    const periodDays = rankedDays.filter(([date]) => isInRange(date, period));
    const total = days.some(({ date }) => isInRange(date, period))
      ? periodDays.reduce((sum, [, steps]) => sum + steps, 0)
      : (stored.stepTotals[key] ?? 0);
    if (isInRange(today, period) || total > 0 || key in stored.stepTotals) stepTotals[key] = total;
  }
  return { rankedStepsByDate: Object.fromEntries(rankedDays), stepTotals };
}
