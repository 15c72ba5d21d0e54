import {
  addDays,
  getFiscalYear,
  isDateKey,
  isInRange,
  type DateKey,
  type DateRange,
} from '../../src/domain/dates';
import { normalizeText } from '../../src/domain/input';
import { getWeekdayName } from '../runtime/japaneseDates';
import { CellError } from './CellError';
import { splitRange } from './cellText';
import { parseEndTime, parseTime, type TimeText } from './timeCells';

export interface DateCell {
  date: DateKey;
  /** Present when the cell also holds a time other than 0:00, which Excel appends to any date. */
  time?: TimeText;
}

/** A date outside this range is a typing error. */
const PLAUSIBLE_DATES: DateRange = { startDate: '2000-01-01', endDate: '2999-12-31' };
const EXCEL_DAY_ZERO = '1899-12-30';
/** The year before each era's first. */
const ERA_BASE_YEARS: Record<string, number> = { 令和: 2018, R: 2018, 平成: 1988, H: 1988 };

const ERA_YEAR = /^(令和|平成|R|H)\.? ?(\d{1,2}|元)/i;
/** Up to the year 2064, so that the era date 90403 is not read as one. */
const EXCEL_SERIAL_NUMBER = /^([3-5]\d{4})(\.\d+)?$/;
/** Excel stores a typed `5.10` as the number 5.1. */
const AMBIGUOUS_DECIMAL = /^\d{1,2}\.[1-3]$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const DATE = /^(?:(\d{4}) ?[年/.-] ?)?(\d{1,2}) ?[月/.-] ?(\d{1,2})(?![\d/.:-]) ?日?(.*)$/;
const DAY_OF_MONTH = /^\d{1,2} ?日/;
const TIME_OF_DAY = /^(午[前後] ?)?\d{1,2}[:時]/;
/** `aaa` is Excel's format code for a weekday, which some CSV converters leave unexpanded. */
const WEEKDAY =
  /^ ?\( ?(?:([日月火水木金土])(?:曜日?)?(?:[・、,/]?(?:祝日?|振?休))?|祝日?|aaa) ?\)/;

function createFormatError(): CellError {
  return new CellError({
    en: 'Write one date, such as 2027/4/3, or a range, such as 2027/4/3〜2027/4/5, without notes. Give each date of a list its own row.',
    ja: '日付は「2027/4/3」か「2027/4/3〜2027/4/5」のように、注記を付けずに書いてください。複数の日程は、行を分けてください。',
  });
}

/** Rewrites an era year, an Excel serial number or `YYYYMMDD` in a form that `DATE` matches. */
function toGregorianText(text: string): string {
  return text
    .replace(ERA_YEAR, (_, era: string, year: string) =>
      String((ERA_BASE_YEARS[era.toUpperCase()] ?? NaN) + (year === '元' ? 1 : Number(year))),
    )
    .replace(COMPACT_DATE, '$1-$2-$3')
    .replace(
      EXCEL_SERIAL_NUMBER,
      (_, dayCount: string, fraction?: string) =>
        addDays(EXCEL_DAY_ZERO, Number(dayCount)) + (fraction ? ` 0${fraction}` : ''),
    );
}

function resolveYear(monthAndDay: string, fiscalYear: number | undefined): number {
  if (fiscalYear === undefined) {
    throw new CellError({
      en: 'The date has no year. Add it, or pass --fiscal-year.',
      ja: '「2027/4/3」のように、年も書いてください。',
    });
  }
  return getFiscalYear(`${fiscalYear}-${monthAndDay}`) === fiscalYear ? fiscalYear : fiscalYear + 1;
}

function assertDateExists(date: DateKey, weekdayName: string | undefined): void {
  if (!isDateKey(date) || !isInRange(date, PLAUSIBLE_DATES)) {
    throw new CellError({
      en: `${date} is not a valid date. Correct it.`,
      ja: `${date} は正しい日付ではありません。確認してください。`,
    });
  }
  const actualName = getWeekdayName(date);
  if (weekdayName !== undefined && weekdayName !== actualName) {
    throw new CellError({
      en: `The weekday of ${date} is ${actualName}, not ${weekdayName}. Correct the cell or --fiscal-year.`,
      ja: `${date} は${actualName}曜日です。日付と曜日を確認してください。`,
    });
  }
}

function parseBound(text: string, fiscalYear: number | undefined): DateCell {
  const [, year, month, day, suffix = ''] = DATE.exec(toGregorianText(text)) ?? [];
  if (month === undefined || day === undefined) throw createFormatError();
  const timeText = suffix.replace(WEEKDAY, '').replace(/^[ T]|\+09:?00$/g, '');
  if (timeText !== '' && !TIME_OF_DAY.test(timeText) && !timeText.startsWith('0.')) {
    throw createFormatError();
  }

  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const date = `${year ?? resolveYear(monthAndDay, fiscalYear)}-${monthAndDay}`;
  assertDateExists(date, WEEKDAY.exec(suffix)?.[1]);
  const time = timeText === '' ? '00:00' : parseTime(timeText);
  return time === '00:00' ? { date } : { date, time };
}

/** The end of a range may omit the fiscal year, month or date that it shares with the start. */
function parseRangeEnd(text: string, startText: string, startDate: DateKey): DateCell {
  if (TIME_OF_DAY.test(text)) return { date: startDate, time: parseEndTime(text, startText) };
  const prefix = DAY_OF_MONTH.test(text) ? startDate.slice(0, -2) : '';
  return parseBound(prefix + text, getFiscalYear(startDate));
}

/** Parses one date or a range. A date without a year is in `fiscalYear`. */
export function parseDateRange(
  text: string,
  fiscalYear?: number,
): { start: DateCell; end?: DateCell } {
  const [startText = '', endText, ...otherBounds] = splitRange(text);
  if (otherBounds.length > 0 || AMBIGUOUS_DECIMAL.test(text)) throw createFormatError();
  const start = parseBound(startText, fiscalYear);
  if (endText === undefined) return { start };
  return { start, end: parseRangeEnd(endText, startText, start.date) };
}

export function parseDate(text: string, fiscalYear?: number): DateCell {
  const { start, end } = parseDateRange(text, fiscalYear);
  if (end !== undefined) throw createFormatError();
  return start;
}

/** Parses `2027`, `2027年度` or `令和9年度`. */
export function parseFiscalYear(text: string): number {
  const [, year] = /^(2\d{3})(?:年度?)?$/.exec(toGregorianText(normalizeText(text))) ?? [];
  if (year !== undefined) return Number(year);
  throw new CellError({
    en: 'Write the year in which the fiscal year starts, such as 2027.',
    ja: '年度は「2027」か「令和9年度」のように書いてください。',
  });
}
