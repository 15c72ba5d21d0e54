import { addDays as addCalendarDays } from 'date-fns/addDays';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;
/** A Gregorian date in Japan time, `YYYY-MM-DD`. Keys compare chronologically as strings. */
export type DateKey = string;
/** A Gregorian month in Japan time, `YYYY-MM`. */
export type MonthKey = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: DateKey;
  endDate: DateKey;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Contains every real date, and is within the range of a Firestore timestamp. */
export const SUPPORTED_DATE_RANGE: DateRange = { startDate: '1900-01-01', endDate: '2999-12-31' };

// Japan has no daylight saving time, and Hermes cannot resolve a named zone without polyfills.
const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;
const FISCAL_YEAR_FIRST_MONTH = 4;

function formatCalendarDate(calendarDate: Date): DateKey {
  return formatISO(calendarDate, { representation: 'date' });
}

export function toDateKey(time: EpochMs): DateKey {
  return new Date(time + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function toMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function isDateKey(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function getDayStart(date: DateKey): EpochMs {
  return Date.parse(`${date}T00:00:00Z`) - JAPAN_UTC_OFFSET_MS;
}

/** Returns the exclusive upper bound of `date`. */
export function getNextDayStart(date: DateKey): EpochMs {
  return getDayStart(date) + DAY_MS;
}

export function getTimeOfDay(time: EpochMs): TimeOfDay {
  const japanTime = new Date(time + JAPAN_UTC_OFFSET_MS);
  return { hour: japanTime.getUTCHours(), minute: japanTime.getUTCMinutes() };
}

export function combineDateAndTime(date: DateKey, { hour, minute }: TimeOfDay): EpochMs {
  return getDayStart(date) + hour * HOUR_MS + minute * MINUTE_MS;
}

export function getYear(date: DateKey): number {
  return Number(date.slice(0, 4));
}

export function getFiscalYear(date: DateKey): number {
  const month = Number(date.slice(5, 7));
  return month >= FISCAL_YEAR_FIRST_MONTH ? getYear(date) : getYear(date) - 1;
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return formatCalendarDate(addCalendarDays(parseISO(date), dayCount));
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  return toMonthKey(formatCalendarDate(addCalendarMonths(parseISO(month), monthCount)));
}

export function getDayRange(date: DateKey): DateRange {
  return { startDate: date, endDate: date };
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: DateKey): DateRange {
  const startDate = formatCalendarDate(startOfISOWeek(parseISO(date)));
  return { startDate, endDate: addDays(startDate, 6) };
}

export function getMonthRange(month: MonthKey): DateRange {
  return { startDate: `${month}-01`, endDate: formatCalendarDate(lastDayOfMonth(parseISO(month))) };
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: DateKey, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isInRange(date: DateKey, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (getNextDayStart(endDate) - getDayStart(startDate)) / DAY_MS;
}

export function listDates(range: DateRange): DateKey[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function listMonths({ startDate, endDate }: DateRange): MonthKey[] {
  const months: MonthKey[] = [];
  const lastMonth = toMonthKey(endDate);
  for (let month = toMonthKey(startDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
