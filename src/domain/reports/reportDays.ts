import type { DateKey } from '../dates';
import {
  HOME_BLOOD_PRESSURE_THRESHOLD,
  isBloodPressureRecord,
  type BloodPressure,
  type BloodPressureRecord,
} from '../records/bloodPressure';
import { calculateMean } from '../records/chartSeries';
import { getRecordDate, listActiveRecords, type HealthRecord } from '../records/healthRecord';
import { getDayPart, getReadingDate } from '../records/recordTime';

const TIME_SLOTS = ['morning', 'evening', 'daytime'] as const;
export type TimeSlot = (typeof TIME_SLOTS)[number];

/** One row of a blood pressure notebook. */
export interface ReportDay {
  date: DateKey;
  /** Oldest first. */
  readings: Record<TimeSlot, BloodPressureRecord[]>;
  /** The last weight of the day. */
  weightKg: number | null;
}

export interface DayGroup {
  firstDate: DateKey;
  days: ReportDay[];
}

/** Returns the days that have a blood pressure reading or a weight, oldest first. */
export function listReportDays(records: HealthRecord[]): ReportDay[] {
  const daysByDate: Record<DateKey, ReportDay> = {};
  function getDay(date: DateKey): ReportDay {
    const readings = { morning: [], evening: [], daytime: [] };
    return (daysByDate[date] ??= { date, readings, weightKg: null });
  }

  for (const record of listActiveRecords(records)) {
    if (isBloodPressureRecord(record)) {
      const slot = getDayPart(record) ?? 'daytime';
      getDay(getReadingDate(record)).readings[slot].push(record);
    } else if (record.weightKg !== null) {
      getDay(getRecordDate(record)).weightKg = record.weightKg;
    }
  }
  return Object.keys(daysByDate).sort().map(getDay);
}

/** Splits `days`, which are in date order, into the groups that share a key. */
export function groupDays(days: ReportDay[], getKey: (date: DateKey) => string): DayGroup[] {
  const groups: Record<string, DayGroup> = {};
  for (const day of days) {
    const group = (groups[getKey(day.date)] ??= { firstDate: day.date, days: [] });
    group.days.push(day);
  }
  return Object.values(groups);
}

export function listReadings(
  days: ReportDay[],
  slots: readonly TimeSlot[] = TIME_SLOTS,
): BloodPressureRecord[] {
  return days.flatMap(({ readings }) => slots.flatMap((slot) => readings[slot]));
}

export function listWeights(days: ReportDay[]): number[] {
  return days.flatMap(({ weightKg }) => weightKg ?? []);
}

/** A notebook always has morning and evening columns. Daytime appears only when it has readings. */
export function listReportedSlots(days: ReportDay[]): TimeSlot[] {
  return TIME_SLOTS.filter((slot) => slot !== 'daytime' || listReadings(days, [slot]).length > 0);
}

export function isAtOrAboveThreshold({ systolic, diastolic }: BloodPressure): boolean {
  return (
    systolic >= HOME_BLOOD_PRESSURE_THRESHOLD.systolic ||
    diastolic >= HOME_BLOOD_PRESSURE_THRESHOLD.diastolic
  );
}

/** Returns null when no reading has a pulse. */
export function calculateAveragePulse(readings: BloodPressureRecord[]): number | null {
  const pulses = readings.flatMap(({ pulse }) => pulse ?? []);
  return pulses.length === 0 ? null : calculateMean(pulses);
}

/** Returns null when no day has a weight. */
export function calculateAverageWeight(days: ReportDay[]): number | null {
  const weights = listWeights(days);
  return weights.length === 0 ? null : calculateMean(weights);
}
