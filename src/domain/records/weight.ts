import { getYear, type DateKey } from '../dates';
import { calculateMean, roundHalfUp } from './arithmetic';
import type { RecordDay } from './recordDays';

const CM_PER_METRE = 100;
const ADULT_AGE = 18;

interface DayWeight {
  date: DateKey;
  weightKg: number;
}

export interface WeightSummary {
  first: DayWeight;
  latest: DayWeight;
  /** Null when only one day has a weight. */
  changeKg: number | null;
}

/** Returns the first weight of each day that has one, rounded to 0.1 kg. */
export function listDayWeights(days: RecordDay[]): DayWeight[] {
  return days.flatMap(({ date, otherRecords }) => {
    const [weightKg] = otherRecords.flatMap((record) => record.weightKg ?? []);
    return weightKg === undefined ? [] : { date, weightKg: roundHalfUp(weightKg, 1) };
  });
}

/** Returns null when no day has a weight. */
export function calculateAverageWeight(days: RecordDay[]): number | null {
  return calculateMean(
    listDayWeights(days).map(({ weightKg }) => weightKg),
    1,
  );
}

/** Returns null when no day has a weight. */
export function summarizeWeights(days: RecordDay[]): WeightSummary | null {
  const [first, ...laterWeights] = listDayWeights(days);
  if (first === undefined) return null;

  const latest = laterWeights.at(-1);
  if (latest === undefined) return { first, latest: first, changeKg: null };
  return { first, latest, changeKg: roundHalfUp(latest.weightKg - first.weightKg, 1) };
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundHalfUp(weightKg / (heightCm / CM_PER_METRE) ** 2, 1);
}

/** The birthday is not stored, so the adult range applies from the year after the 18th. */
export function hasAdultBmiRange(birthYear: number, today: DateKey): boolean {
  return getYear(today) - birthYear > ADULT_AGE;
}

/** `changeKg` is already rounded to 0.1 kg. */
export function formatWeightChange(changeKg: number): string {
  if (changeKg === 0) return '±0.0';
  return `${changeKg > 0 ? '+' : '−'}${Math.abs(changeKg).toFixed(1)}`;
}
