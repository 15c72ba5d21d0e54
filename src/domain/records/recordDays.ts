import { toDateKey, type DateKey } from '../dates';
import {
  calculateAverageBloodPressure,
  isBloodPressureRecord,
  type BloodPressure,
} from './bloodPressure';
import { listActiveRecords, type HealthRecord } from './healthRecord';
import {
  DAY_PARTS,
  getDayPart,
  getReadingDate,
  toWallClockTime,
  type RecordTime,
} from './recordTime';

const TIME_SLOTS = [...DAY_PARTS, 'daytime'] as const;
export type TimeSlot = (typeof TIME_SLOTS)[number];

/** One date of Records, the charts and the report. Every list is oldest first. */
export interface RecordDay<Entry extends HealthRecord = HealthRecord> {
  date: DateKey;
  readings: Record<TimeSlot, (Entry & BloodPressure)[]>;
  /** Weights, diet entries and check-ups. */
  otherRecords: Entry[];
}

export function getTimeSlot(time: RecordTime): TimeSlot {
  return getDayPart(time) ?? 'daytime';
}

function createEmptyDay<Entry extends HealthRecord>(date: DateKey): RecordDay<Entry> {
  return { date, readings: { morning: [], evening: [], daytime: [] }, otherRecords: [] };
}

/** Returns the days that have a record, and those of `requiredDates`, oldest first. */
export function listRecordDays<Entry extends HealthRecord>(
  records: Entry[],
  requiredDates: DateKey[] = [],
): RecordDay<Entry>[] {
  const daysByDate: Record<DateKey, RecordDay<Entry>> = {};
  const getDay = (date: DateKey): RecordDay<Entry> => (daysByDate[date] ??= createEmptyDay(date));

  requiredDates.forEach(getDay);
  for (const record of listActiveRecords(records)) {
    if (isBloodPressureRecord(record)) {
      getDay(getReadingDate(record)).readings[getTimeSlot(record)].push(record);
    } else {
      getDay(toDateKey(toWallClockTime(record))).otherRecords.push(record);
    }
  }
  return Object.keys(daysByDate).sort().map(getDay);
}

export function listReadings<Entry extends HealthRecord>(
  days: RecordDay<Entry>[],
  slots: readonly TimeSlot[] = TIME_SLOTS,
): (Entry & BloodPressure)[] {
  return days.flatMap(({ readings }) => slots.flatMap((slot) => readings[slot]));
}

/** Returns morning and evening, and also daytime when it has a reading. */
export function listDisplayedSlots(days: RecordDay[]): TimeSlot[] {
  return TIME_SLOTS.filter((slot) => slot !== 'daytime' || listReadings(days, [slot]).length > 0);
}

/** Returns the mean of every reading of `slot`, or null when it has none. */
export function calculateSlotAverage(days: RecordDay[], slot: TimeSlot): BloodPressure | null {
  return calculateAverageBloodPressure(listReadings(days, [slot]));
}
