import type { TFunction } from 'i18next';
import { getDayStart, getNextDayStart, MINUTE_MS, toDateKey, type EpochMs } from '../domain/dates';
import { getEventDateRange, type EventWindow } from '../domain/events/healthEvent';
import type { Formatter } from './Formatter';

function isSingleDay(event: EventWindow): boolean {
  const { startDate, endDate } = getEventDateRange(event);
  return startDate === endDate;
}

export function formatEventDates(event: EventWindow, formatter: Formatter): string {
  const range = getEventDateRange(event);
  return isSingleDay(event)
    ? formatter.formatDate(range.startDate, 'shortMonthDayWeekday')
    : formatter.formatDateRange(range, 'monthDay');
}

/** Returns the times of a one-day event, or the dates of a longer one. */
export function formatEventRange(event: EventWindow, formatter: Formatter, t: TFunction): string {
  if (!isSingleDay(event)) return formatEventDates(event, formatter);
  const { startsAt, endsAt } = event;
  const date = toDateKey(startsAt);
  const times = { start: formatter.formatTime(startsAt), end: formatter.formatTime(endsAt) };
  // An import stores a missing start or end time as that bound of the day.
  if (endsAt < getNextDayStart(date) - MINUTE_MS) return t('events.range', times);
  return startsAt === getDayStart(date) ? t('events.allDay') : t('events.openRange', times);
}

/** Returns the event's dates and times as the two lines of a row. */
export function formatEventSchedule(
  event: EventWindow,
  formatter: Formatter,
  t: TFunction,
): { title: string; subtitle: string } {
  function formatDay(time: EpochMs): string {
    return formatter.formatDate(toDateKey(time), 'monthDayWeekday');
  }

  const { startsAt, endsAt } = event;
  if (isSingleDay(event)) {
    return { title: formatDay(startsAt), subtitle: formatEventRange(event, formatter, t) };
  }
  return {
    title: t('events.from', { date: formatDay(startsAt), time: formatter.formatTime(startsAt) }),
    subtitle: t('events.until', { date: formatDay(endsAt), time: formatter.formatTime(endsAt) }),
  };
}
