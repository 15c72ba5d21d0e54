import type { DateKey } from '../dates';

export type StepSource = 'health' | 'manual';

export interface StepReading {
  date: DateKey;
  steps: number;
  source: StepSource;
}

export interface DailySteps extends StepReading {
  distanceKm: number;
  kcal: number;
  yenSaved: number;
  exceedsStepLimit: boolean;
}

export interface BodyMeasurements {
  heightCm: number;
  /** The latest weight on or before the day, or null when there is none. */
  weightKg: number | null;
}

/** A day above this count is flagged and excluded from rankings. */
export const DAILY_STEP_LIMIT = 100_000;
export const YEN_SAVED_PER_STEP = 0.061;

const STRIDE_TO_HEIGHT_RATIO = 0.45;
const CM_PER_KM = 100_000;
const KCAL_PER_KG_KM = 1.05;
const DEFAULT_WEIGHT_KG = 60;

export function omitDaysAboveLimit(days: DailySteps[]): DailySteps[] {
  return days.filter(({ exceedsStepLimit }) => !exceedsStepLimit);
}

export function calculateDistanceKm(steps: number, heightCm: number): number {
  return (steps * heightCm * STRIDE_TO_HEIGHT_RATIO) / CM_PER_KM;
}

export function calculateDailySteps(
  { date, steps, source }: StepReading,
  { heightCm, weightKg }: BodyMeasurements,
): DailySteps {
  const distanceKm = calculateDistanceKm(steps, heightCm);
  return {
    date,
    steps,
    source,
    distanceKm,
    kcal: KCAL_PER_KG_KM * (weightKg ?? DEFAULT_WEIGHT_KG) * distanceKm,
    yenSaved: steps * YEN_SAVED_PER_STEP,
    exceedsStepLimit: steps > DAILY_STEP_LIMIT,
  };
}

export function getRankedStepCount(reading: Pick<StepReading, 'source' | 'steps'> | null): number {
  return reading?.source === 'health' && reading.steps <= DAILY_STEP_LIMIT ? reading.steps : 0;
}
