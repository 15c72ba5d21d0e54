import { calculateMean } from './arithmetic';
import type { HealthRecord } from './healthRecord';

export const PRESSURE_FIELDS = ['systolic', 'diastolic'] as const;

export type BloodPressure = Record<(typeof PRESSURE_FIELDS)[number], number>;
export type BloodPressureRecord = HealthRecord & BloodPressure;

/** The value from which a reading is marked as high. */
export interface Threshold extends BloodPressure {
  source: 'guide' | 'target';
}

/** The guide value for measurements at home. */
export const HOME_BLOOD_PRESSURE_THRESHOLD: BloodPressure = { systolic: 135, diastolic: 85 };

const ADVICE_THRESHOLD: BloodPressure = { systolic: 180, diastolic: 120 };

export function isBloodPressureRecord<Value extends HealthRecord>(
  record: Value,
): record is Value & BloodPressure {
  return record.systolic !== null && record.diastolic !== null;
}

/** The doctor's `target` replaces the guide value. */
export function getThreshold(target: BloodPressure | null | undefined): Threshold {
  if (target) return { ...target, source: 'target' };
  return { ...HOME_BLOOD_PRESSURE_THRESHOLD, source: 'guide' };
}

export function isAtOrAboveThreshold(pressure: BloodPressure, threshold: BloodPressure): boolean {
  return pressure.systolic >= threshold.systolic || pressure.diastolic >= threshold.diastolic;
}

export function isVeryHighBloodPressure(pressure: BloodPressure): boolean {
  return isAtOrAboveThreshold(pressure, ADVICE_THRESHOLD);
}

/** Returns the mean in whole mmHg, or null when `readings` is empty. */
export function calculateAverageBloodPressure(readings: BloodPressure[]): BloodPressure | null {
  const calculateField = (field: keyof BloodPressure): number | null =>
    calculateMean(
      readings.map((reading) => reading[field]),
      0,
    );
  const systolic = calculateField('systolic');
  const diastolic = calculateField('diastolic');
  return systolic === null || diastolic === null ? null : { systolic, diastolic };
}

/** Returns null when no reading has a pulse. */
export function calculateAveragePulse(readings: BloodPressureRecord[]): number | null {
  return calculateMean(
    readings.flatMap(({ pulse }) => pulse ?? []),
    0,
  );
}

export function formatBloodPressure({ systolic, diastolic }: BloodPressure): string {
  return `${systolic}/${diastolic}`;
}
