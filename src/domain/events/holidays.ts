import { parseISO } from 'date-fns/parseISO';
import { isHoliday } from 'japanese-holidays';
import type { DateKey } from '../dates';

export type DayKind = 'weekday' | 'saturday' | 'sundayOrHoliday';

const SUNDAY = 0;
const SATURDAY = 6;

/** Returns the Japanese name of the national holiday on `date`, substitute holidays included. */
export function getHolidayName(date: DateKey): string | undefined {
  return isHoliday(parseISO(date));
}

export function getDayKind(date: DateKey): DayKind {
  const weekday = parseISO(date).getDay();
  if (weekday === SUNDAY || getHolidayName(date) !== undefined) return 'sundayOrHoliday';
  return weekday === SATURDAY ? 'saturday' : 'weekday';
}
