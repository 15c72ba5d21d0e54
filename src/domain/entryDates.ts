import { addDays, toDateKey, type DateKey, type DateRange, type EpochMs } from './dates';

export const MAX_ENTRY_AGE_DAYS = 30;

/** Returns the dates that a form accepts, which are also those whose points can still change. */
export function getEntryDateRange(today: DateKey): DateRange {
  return { startDate: addDays(today, -MAX_ENTRY_AGE_DAYS), endDate: today };
}

/** Returns the earliest date for which an account created at `createdAt` can hold data. */
export function getFirstEntryDate(createdAt: EpochMs): DateKey {
  return getEntryDateRange(toDateKey(createdAt)).startDate;
}
