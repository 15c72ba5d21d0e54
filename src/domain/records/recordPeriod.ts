import { addDays, getTrailingRange, isInRange, type DateKey, type DateRange } from '../dates';
import type { HealthRecord } from './healthRecord';
import { listRecordDays, type RecordDay } from './recordDays';
import { calculateAverageWeight } from './weight';

const MOVING_AVERAGE_DAY_COUNT = 7;

/** The data of a trend card, a chart or the report. */
export interface RecordPeriod {
  range: DateRange;
  /** The days of `range` that have a record, oldest first. */
  days: RecordDay[];
  /** The days just before `range`, which the first moving averages include. */
  precedingDays: RecordDay[];
}

/**
 * Returns the Japan dates whose records `createRecordPeriod` needs. A record's day can differ from
 * its Japan date by one, after midnight or abroad.
 */
export function getPeriodSourceRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -MOVING_AVERAGE_DAY_COUNT), endDate: addDays(endDate, 1) };
}

export function selectDays(days: RecordDay[], range: DateRange): RecordDay[] {
  return days.filter(({ date }) => isInRange(date, range));
}

export function createRecordPeriod(records: HealthRecord[], range: DateRange): RecordPeriod {
  const days = listRecordDays(records);
  const precedingDays = days.filter(({ date }) => date < range.startDate);
  return { range, days: selectDays(days, range), precedingDays };
}

/** Returns the mean weight of the seven days that end on `date`. */
export function calculateMovingAverageWeight(period: RecordPeriod, date: DateKey): number | null {
  const range = getTrailingRange(date, MOVING_AVERAGE_DAY_COUNT);
  return calculateAverageWeight(selectDays([...period.precedingDays, ...period.days], range));
}
