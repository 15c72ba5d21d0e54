import { calculateMean } from './chartSeries';
import type { HealthRecord } from './healthRecord';
import { getDayPart, type DayPart } from './recordTime';

export interface BloodPressure {
  systolic: number;
  diastolic: number;
}

export type BloodPressureRecord = HealthRecord & BloodPressure;

/** Each average is null when it has no reading. */
export type BloodPressureAverages = Record<DayPart | 'overall', BloodPressure | null>;

/** The guide value for measurements at home. */
export const HOME_BLOOD_PRESSURE_THRESHOLD: BloodPressure = { systolic: 135, diastolic: 85 };

const ADVICE_THRESHOLD: BloodPressure = { systolic: 180, diastolic: 120 };

export function isBloodPressureRecord<Value extends HealthRecord>(
  record: Value,
): record is Value & BloodPressure {
  return record.systolic !== null && record.diastolic !== null;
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
    readings.filter((reading) => getDayPart(reading) === dayPart);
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
