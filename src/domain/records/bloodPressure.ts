import { getTimeOfDay, type EpochMs } from '../dates';
import { calculateMean } from './chartSeries';
import type { HealthRecord } from './healthRecord';

export interface BloodPressure {
  systolic: number;
  diastolic: number;
}

export type BloodPressureRecord = HealthRecord & BloodPressure;
export type DayPart = 'morning' | 'evening';

/** Each average is null when it has no reading. */
export type BloodPressureAverages = Record<DayPart | 'overall', BloodPressure | null>;

/** The guide value for measurements at home. */
export const HOME_BLOOD_PRESSURE_THRESHOLD: BloodPressure = { systolic: 135, diastolic: 85 };

const ADVICE_THRESHOLD: BloodPressure = { systolic: 180, diastolic: 120 };
const MORNING_START_HOUR = 3;
const MORNING_END_HOUR = 12;
const EVENING_START_HOUR = 18;

export function isBloodPressureRecord<Value extends HealthRecord>(
  record: Value,
): record is Value & BloodPressure {
  return record.systolic !== null && record.diastolic !== null;
}

/** Morning is 03:00 to 11:59 and evening is 18:00 to 02:59. Returns null for other times. */
export function getDayPart(recordedAt: EpochMs): DayPart | null {
  const { hour } = getTimeOfDay(recordedAt);
  if (hour >= EVENING_START_HOUR || hour < MORNING_START_HOUR) return 'evening';
  return hour < MORNING_END_HOUR ? 'morning' : null;
}

/** Returns the mean in whole mmHg, or null when `readings` is empty. */
export function calculateAverageBloodPressure(readings: BloodPressure[]): BloodPressure | null {
  if (readings.length === 0) return null;
  return {
    systolic: Math.round(calculateMean(readings.map(({ systolic }) => systolic))),
    diastolic: Math.round(calculateMean(readings.map(({ diastolic }) => diastolic))),
  };
}

export function calculateBloodPressureAverages(
  readings: BloodPressureRecord[],
): BloodPressureAverages {
  const selectReadings = (dayPart: DayPart): BloodPressureRecord[] =>
    readings.filter(({ recordedAt }) => getDayPart(recordedAt) === dayPart);
  return {
    overall: calculateAverageBloodPressure(readings),
    morning: calculateAverageBloodPressure(selectReadings('morning')),
    evening: calculateAverageBloodPressure(selectReadings('evening')),
  };
}

export function isVeryHighBloodPressure({ systolic, diastolic }: BloodPressure): boolean {
  return systolic >= ADVICE_THRESHOLD.systolic || diastolic >= ADVICE_THRESHOLD.diastolic;
}

export function formatBloodPressure({ systolic, diastolic }: BloodPressure): string {
  return `${systolic}/${diastolic}`;
}
