import {
  combineDateAndTime,
  getTimeOfDay,
  HOUR_MS,
  MINUTE_MS,
  toDateKey,
  type DateKey,
  type EpochMs,
} from '../dates';
import type { HealthRecord } from './healthRecord';

/** An instant, and the phone's time zone at that instant. */
export type RecordTime = Pick<HealthRecord, 'recordedAt' | 'utcOffsetMinutes'>;

export const DAY_PARTS = ['morning', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const JAPAN_UTC_OFFSET_MINUTES = 540;
const MORNING_START_HOUR = 3;
const MORNING_END_HOUR = 12;
export const EVENING_START_HOUR = 18;
const TYPICAL_MORNING_TIME = { hour: 7, minute: 0 };

function getOffsetFromJapanMs(utcOffsetMinutes: number = JAPAN_UTC_OFFSET_MINUTES): number {
  return (utcOffsetMinutes - JAPAN_UTC_OFFSET_MINUTES) * MINUTE_MS;
}

/** Shifts `recordedAt` so that the Japan-time functions return the phone's own date and time. */
export function toWallClockTime({ recordedAt, utcOffsetMinutes }: RecordTime): EpochMs {
  return recordedAt + getOffsetFromJapanMs(utcOffsetMinutes);
}

/** The inverse of `toWallClockTime`. */
export function fromWallClockTime(wallClockTime: EpochMs, utcOffsetMinutes?: number): EpochMs {
  return wallClockTime - getOffsetFromJapanMs(utcOffsetMinutes);
}

/** Morning is 03:00 to 11:59 and evening is 18:00 to 02:59. Returns null for other times. */
export function getDayPart(time: RecordTime): DayPart | null {
  const { hour } = getTimeOfDay(toWallClockTime(time));
  if (hour >= EVENING_START_HOUR || hour < MORNING_START_HOUR) return 'evening';
  return hour < MORNING_END_HOUR ? 'morning' : null;
}

/** A blood pressure reading before 03:00 belongs to the evening of the previous date. */
export function getReadingDate(time: RecordTime): DateKey {
  return toDateKey(toWallClockTime(time) - MORNING_START_HOUR * HOUR_MS);
}

/** Returns a time to suggest for a morning reading that is entered later, or null during the morning. */
export function getMissedMorningTime(now: RecordTime): EpochMs | null {
  if (getDayPart(now) === 'morning') return null;
  const wallClockTime = combineDateAndTime(getReadingDate(now), TYPICAL_MORNING_TIME);
  return fromWallClockTime(wallClockTime, now.utcOffsetMinutes);
}

/** Returns the day parts that have a blood pressure reading on the reading date of `time`. */
export function listRecordedDayParts(records: HealthRecord[], time: RecordTime): DayPart[] {
  const date = getReadingDate(time);
  const recordedParts = records
    .filter((record) => record.type === 'bp' && getReadingDate(record) === date)
    .map(getDayPart);
  return DAY_PARTS.filter((dayPart) => recordedParts.includes(dayPart));
}
