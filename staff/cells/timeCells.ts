import { getDayStart, MINUTE_MS, type DateKey, type EpochMs } from '../../src/domain/dates';
import { CellError } from './CellError';
import { splitRange, toComparisonKey } from './cellText';

/** `HH:MM` in Japan time, from `00:00` to `24:00`. */
export type TimeText = string;

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '23:59';

const MINUTES_PER_HOUR = 60;
const NOON_HOUR = 12;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const COLON_TIME = /^(?:午前|午後)?(\d{1,2}):([0-5]\d)(?::[0-5]\d)?(?:am|pm)?$/;
const KANJI_TIME = /^(?:午前|午後)?(\d{1,2})時(?:([0-5]?\d)分)?$/;
/** An Excel time whose cell has lost its format. */
const DAY_FRACTION = /^0\.\d+$/;
/** In a hand-kept sheet, `1:30` usually means 13:30. */
const AMBIGUOUS_HOUR = /^[1-4][:時]/;
const PERIOD_SUFFIX = /[ap]m$/i;

function createTimeError(): CellError {
  return new CellError({
    en: 'Write one time, such as 13:30, without notes. Give each session its own row.',
    ja: '時刻は「13:30」のように1つだけ書いてください。複数回ある場合は、行を分けてください。',
  });
}

function createPeriodError(): CellError {
  return new CellError({
    en: 'It can be before or after noon. Write a 24-hour time, such as 13:30 or 01:30.',
    ja: '午前か午後か分かりません。「13:30」や「午後1時30分」のように書いてください。',
  });
}

function formatMinutes(minuteCount: number): TimeText {
  return [Math.floor(minuteCount / MINUTES_PER_HOUR), minuteCount % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns `24:00` for the midnight that ends `date`. */
export function toTimeText(time: EpochMs, date: DateKey): TimeText {
  return formatMinutes(Math.floor((time - getDayStart(date)) / MINUTE_MS));
}

function to24Hour(hour: number, text: string): number {
  if (/午後|pm/.test(text)) return hour < NOON_HOUR ? hour + NOON_HOUR : hour;
  if (text.endsWith('am') && hour === NOON_HOUR) return 0;
  // 午前12時 is used for both noon and midnight.
  if (/午前|am/.test(text) && hour >= NOON_HOUR) throw createTimeError();
  return hour;
}

export function parseTime(cellText: string): TimeText {
  const text = toComparisonKey(cellText).replace('正午', '12時').replace('時半', '時30分');
  if (DAY_FRACTION.test(text)) return formatMinutes(Math.round(Number(text) * MINUTES_PER_DAY));

  const [, hour, minute = 0] = COLON_TIME.exec(text) ?? KANJI_TIME.exec(text) ?? [];
  if (hour === undefined) throw createTimeError();
  if (AMBIGUOUS_HOUR.test(text) && !PERIOD_SUFFIX.test(text)) throw createPeriodError();
  const minuteCount = to24Hour(Number(hour), text) * MINUTES_PER_HOUR + Number(minute);
  if (minuteCount > MINUTES_PER_DAY) throw createTimeError();
  return formatMinutes(minuteCount);
}

/** In `午後1時〜3時`, the prefix applies to both bounds. `6:30〜8:00 PM` is ambiguous. */
export function parseEndTime(endText: string, startText: string): TimeText {
  if (/pm$/i.test(endText) && !PERIOD_SUFFIX.test(startText)) throw createPeriodError();
  const prefix = startText.includes('午後') && !endText.startsWith('午') ? '午後' : '';
  return parseTime(prefix + endText);
}

/** Parses `13:30`, `13:30〜` or `13:30〜15:00`. */
export function parseTimeRange(text: string): { startTime: TimeText; endTime?: TimeText } {
  const [start = '', end, ...otherBounds] = splitRange(text.replace(/[-－–]/, '〜'));
  if (otherBounds.length > 0) throw createTimeError();
  return { startTime: parseTime(start), endTime: end ? parseEndTime(end, start) : undefined };
}
