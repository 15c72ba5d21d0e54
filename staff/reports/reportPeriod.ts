import {
  addDays,
  toDateKey,
  type DateKey,
  type DateRange,
  type EpochMs,
} from '../../src/domain/dates';
import { CommandError } from '../runtime/CommandError';

/** The part of a fiscal year up to today. */
export interface ReportPeriod extends DateRange {
  fiscalYear: number;
  /** `endDate`, or the day before while `endDate` is the unfinished today. */
  lastCompleteDate: DateKey;
  today: DateKey;
}

export function getReportPeriod(fiscalYear: number, now: EpochMs): ReportPeriod {
  const today = toDateKey(now);
  const startDate = `${fiscalYear}-04-01`;
  const lastDate = `${fiscalYear + 1}-03-31`;
  if (today < startDate) {
    throw new CommandError(
      `Fiscal year ${fiscalYear} starts on ${startDate}. Pass an earlier one.`,
    );
  }
  return today > lastDate
    ? { fiscalYear, today, startDate, endDate: lastDate, lastCompleteDate: lastDate }
    : { fiscalYear, today, startDate, endDate: today, lastCompleteDate: addDays(today, -1) };
}

/** The result is empty, with `startDate` after `endDate`, when the ranges do not overlap. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}
