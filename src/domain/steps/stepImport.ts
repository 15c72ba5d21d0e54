import { countDays, getTrailingRange, type DateKey, type DateRange } from '../dates';
import type { StepReading } from './dailySteps';

export const HEALTH_READ_DAY_COUNT = 7;
export const MAX_HEALTH_READ_DAY_COUNT = 30;

/**
 * Returns the range of a day's first read: the last 30 days, without those more than 6 days before
 * `signUpDate`. It always includes the last 7 days.
 */
export function getFullHealthReadRange(today: DateKey, signUpDate: DateKey): DateRange {
  const accountAgeDays = Math.max(countDays({ startDate: signUpDate, endDate: today }) - 1, 0);
  const dayCount = Math.min(HEALTH_READ_DAY_COUNT + accountAgeDays, MAX_HEALTH_READ_DAY_COUNT);
  return getTrailingRange(today, dayCount);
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
  if (reading.source === 'manual') {
    return stored?.source !== 'health' && reading.steps !== (stored?.steps ?? 0);
  }
  if (reading.steps === 0) return false;
  if (stored?.source !== 'health') return true;

  const isRestoredDay = restoredOn !== null && reading.date <= restoredOn;
  return isRestoredDay ? reading.steps > stored.steps : reading.steps !== stored.steps;
}
