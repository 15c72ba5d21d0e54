import type { DateKey } from '../dates';
import type { DailySteps } from './dailySteps';

type StepQuantity = 'steps' | 'distanceKm' | 'kcal' | 'yenSaved';

export interface StepSummary {
  totals: Pick<DailySteps, StepQuantity>;
  /** The number of days with steps. */
  dayCount: number;
  /** Over the days with steps, rounded. The unfinished today counts only if it is the only one. */
  averageSteps: number;
  /** The earliest of the days with the most steps. */
  bestDay: DailySteps;
}

export type StepTrend = 'up' | 'steady' | 'down';

/** A smaller change in the daily average is not reported as a rise or a fall. */
const MIN_TREND_STEPS = 100;

function sumQuantity(days: DailySteps[], quantity: StepQuantity): number {
  return days.reduce((total, day) => total + day[quantity], 0);
}

function calculateAverageSteps(days: DailySteps[], today: DateKey): number {
  const finishedDays = days.filter(({ date }) => date !== today);
  const countedDays = finishedDays.length > 0 ? finishedDays : days;
  return Math.round(sumQuantity(countedDays, 'steps') / countedDays.length);
}

/** Returns null when no day has steps. */
export function summarizeSteps(storedDays: DailySteps[], today: DateKey): StepSummary | null {
  const days = storedDays.filter(({ steps }) => steps > 0);
  const [bestDay] = [...days].sort(
    (first, second) => second.steps - first.steps || (first.date < second.date ? -1 : 1),
  );
  if (bestDay === undefined) return null;

  const totals = {
    steps: sumQuantity(days, 'steps'),
    distanceKm: sumQuantity(days, 'distanceKm'),
    kcal: sumQuantity(days, 'kcal'),
    yenSaved: sumQuantity(days, 'yenSaved'),
  };
  return {
    totals,
    dayCount: days.length,
    averageSteps: calculateAverageSteps(days, today),
    bestDay,
  };
}

export function getStepTrend(averageChange: number): StepTrend {
  if (Math.abs(averageChange) < MIN_TREND_STEPS) return 'steady';
  return averageChange > 0 ? 'up' : 'down';
}
