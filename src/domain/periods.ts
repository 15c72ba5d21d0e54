import {
  addDays,
  countDays,
  getMonthRange,
  getWeekRange,
  toMonthKey,
  type DateKey,
  type DateRange,
} from './dates';

export const PERIOD_TYPES = ['week', 'month'] as const;
export type PeriodType = (typeof PERIOD_TYPES)[number];

/** The number of days after the end of a period or contest on which uploads still count. */
export const LATE_UPLOAD_DAY_COUNT = 7;

export interface Period extends DateRange {
  type: PeriodType;
}

/** Ranked steps by period key. A key exists only if the resident synced or walked in the period. */
export type StepTotals = Record<string, number>;

export function getPeriod(type: PeriodType, date: DateKey): Period {
  return { type, ...(type === 'week' ? getWeekRange(date) : getMonthRange(toMonthKey(date))) };
}

export function listCurrentPeriods(today: DateKey): Period[] {
  return PERIOD_TYPES.map((type) => getPeriod(type, today));
}

export function getPreviousPeriod({ type, startDate }: Period): Period {
  return getPeriod(type, addDays(startDate, -1));
}

export function getPeriodKey({ type, startDate }: Period): string {
  return `${type}_${startDate}`;
}

/** Counts the days of the range up to and including `today`. */
export function countElapsedDays({ startDate, endDate }: DateRange, today: DateKey): number {
  return countDays({ startDate, endDate: today < endDate ? today : endDate });
}

export function getLastUploadDate({ endDate }: DateRange): DateKey {
  return addDays(endDate, LATE_UPLOAD_DAY_COUNT);
}
