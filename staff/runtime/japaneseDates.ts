import { getYear, type DateKey, type DateRange } from '../../src/domain/dates';
import { listEraYears } from '../../src/domain/japaneseEra';

const WEEKDAY_NAMES = '日月火水木金土';

export function getWeekdayName(date: DateKey): string {
  return WEEKDAY_NAMES.charAt(new Date(date).getUTCDay());
}

/** Returns `令和9年`, as official documents write it, or the Gregorian year before that era. */
export function formatYear(year: number): string {
  const eraYear = listEraYears(year).find(({ era }) => era === 'reiwa')?.eraYear;
  return eraYear === undefined ? `${year}年` : `令和${eraYear}年`;
}

export function formatMonthAndDay(date: DateKey): string {
  const [, month, day] = date.split('-').map(Number);
  return `${month}月${day}日`;
}

export function formatDate(date: DateKey): string {
  return formatYear(getYear(date)) + formatMonthAndDay(date);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])].map(formatDate).join('〜');
}
