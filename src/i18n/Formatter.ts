import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import {
  addDays,
  getTimeOfDay,
  getYear,
  toDateKey,
  type DateKey,
  type DateRange,
  type EpochMs,
  type MonthKey,
  type TimeOfDay,
} from '../domain/dates';
import type { Language } from '../domain/language';
import type { datePatterns } from './ja/common';

export type DateStyle = keyof typeof datePatterns;

const DATE_LOCALES = { ja, en: enUS };

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormatCache: Record<string, Intl.NumberFormat> = {};

/** Formats numbers, and dates and times in Japan time, for one language. */
export class Formatter {
  readonly language: Language;
  private readonly t: TFunction;
  private readonly today: DateKey;

  constructor(language: Language, t: TFunction, today: DateKey) {
    this.language = language;
    this.t = t;
    this.today = today;
  }

  formatNumber(value: number, fractionDigits = 0): string {
    const cacheKey = `${this.language}_${fractionDigits}`;
    numberFormatCache[cacheKey] ??= new Intl.NumberFormat(this.language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return numberFormatCache[cacheKey].format(value);
  }

  formatDate(date: DateKey | MonthKey, style: DateStyle): string {
    const pattern = this.t(`datePatterns.${style}`);
    return format(parseISO(date), pattern, { locale: DATE_LOCALES[this.language] });
  }

  formatDateRange({ startDate, endDate }: DateRange, style: DateStyle): string {
    const start = this.formatDate(startDate, style);
    const end = this.formatDate(endDate, style);
    return this.t('common.dateRange', { start, end });
  }

  /** States the year once if both dates are in the same year. */
  formatDateRangeWithYear(range: DateRange): string {
    const year = getYear(range.startDate);
    if (year !== getYear(range.endDate)) return this.formatDateRange(range, 'yearMonthDay');
    return this.t('common.datesInYear', { year, dates: this.formatDateRange(range, 'monthDay') });
  }

  /** Returns "Today", "Yesterday", or the date, with its year if that is not the current one. */
  formatRelativeDate(
    date: DateKey,
    style: DateStyle = 'monthDayWeekday',
    today: DateKey = this.today,
  ): string {
    if (date === today) return this.t('common.today');
    if (date === addDays(today, -1)) return this.t('common.yesterday');
    return this.formatDate(date, getYear(date) === getYear(today) ? style : 'yearMonthDay');
  }

  formatTimeOfDay({ hour, minute }: TimeOfDay): string {
    return `${hour}:${String(minute).padStart(2, '0')}`;
  }

  formatTime(time: EpochMs): string {
    return this.formatTimeOfDay(getTimeOfDay(time));
  }

  /** Returns the time alone for today, and the date and time for any other day. */
  formatTimestamp(time: EpochMs): string {
    const date = toDateKey(time);
    if (date === this.today) return this.formatTime(time);
    return `${this.formatDate(date, 'monthDay')} ${this.formatTime(time)}`;
  }
}
