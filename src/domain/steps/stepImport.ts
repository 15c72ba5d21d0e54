import { addDays, getTrailingRange, type DateKey, type DateRange } from '../dates';
import type { StepReading } from './dailySteps';

export const HEALTH_READ_DAY_COUNT = 7;
export const MAX_HEALTH_READ_DAY_COUNT = 30;

/**
 * Returns the last 7 days, extended after a gap to at most 30. The extension includes the day before
 * `lastReadDate`, because a watch can deliver the previous day's steps after a read.
 */
export function getHealthReadRange(today: DateKey, lastReadDate: DateKey | null): DateRange {
  const defaultRange = getTrailingRange(today, HEALTH_READ_DAY_COUNT);
  if (lastReadDate === null || lastReadDate > defaultRange.startDate) return defaultRange;

  const startDate = addDays(lastReadDate, -1);
  const maxRange = getTrailingRange(today, MAX_HEALTH_READ_DAY_COUNT);
  return startDate < maxRange.startDate ? maxRange : { startDate, endDate: today };
}

/**
 * Decides whether `reading` replaces the stored value of its day. `restoredOn` is the date on which
 * this phone downloaded the history: its health store may hold only part of the days up to then.
 */
export function shouldReplaceSteps(
  stored: StepReading | undefined,
  reading: StepReading,
  restoredOn: DateKey | null,
): boolean {
  if (reading.source === 'manual') return stored?.source !== 'health';
  if (reading.steps === 0) return false;
  if (stored === undefined) return true;

  const isRestoredDay = restoredOn !== null && reading.date <= restoredOn;
  if (isRestoredDay && reading.steps < stored.steps) return false;
  return stored.source === 'manual' || reading.steps !== stored.steps;
}
