import type { DailySteps } from './dailySteps';

type StepQuantity = 'steps' | 'distanceKm' | 'kcal' | 'yenSaved';

export interface StepSummary {
  totals: Pick<DailySteps, StepQuantity>;
  /** Over the days that have a value, rounded. */
  averageSteps: number;
  /** The earliest of the days with the most steps. */
  bestDay: DailySteps;
}

export type StepTrend = 'up' | 'steady' | 'down';

/** A smaller change in the daily average is not reported as a rise or a fall. */
const MIN_TREND_STEPS = 100;

/** Returns null when `days` is empty. */
export function summarizeSteps(days: DailySteps[]): StepSummary | null {
  const [bestDay] = [...days].sort(
    (first, second) => second.steps - first.steps || (first.date < second.date ? -1 : 1),
  );
  if (bestDay === undefined) return null;

  const sumQuantity = (quantity: StepQuantity): number =>
    days.reduce((total, day) => total + day[quantity], 0);
  const totals = {
    steps: sumQuantity('steps'),
    distanceKm: sumQuantity('distanceKm'),
    kcal: sumQuantity('kcal'),
    yenSaved: sumQuantity('yenSaved'),
  };
  return { totals, averageSteps: Math.round(totals.steps / days.length), bestDay };
}

export function getStepTrend(averageChange: number): StepTrend {
  if (Math.abs(averageChange) < MIN_TREND_STEPS) return 'steady';
  return averageChange > 0 ? 'up' : 'down';
}
