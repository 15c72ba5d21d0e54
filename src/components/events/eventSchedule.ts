import type { TFunction } from 'i18next';
import { toDateKey, type EpochMs } from '../../domain/dates';
import { getEventDateRange, type EventWindow } from '../../domain/events/healthEvent';
import type { Formatter } from '../../i18n/Formatter';

function isSingleDay(event: EventWindow): boolean {
  const { startDate, endDate } = getEventDateRange(event);
  return startDate === endDate;
}

/** Returns the times of a one-day event, or the dates of a longer one. */
export function formatEventBounds(
  event: EventWindow,
  formatter: Formatter,
): { start: string; end: string } {
  if (isSingleDay(event)) {
    return { start: formatter.formatTime(event.startsAt), end: formatter.formatTime(event.endsAt) };
  }
  const { startDate, endDate } = getEventDateRange(event);
  return {
    start: formatter.formatDate(startDate, 'monthDay'),
    end: formatter.formatDate(endDate, 'monthDay'),
  };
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
    const subtitle = t('events.range', formatEventBounds(event, formatter));
    return { title: formatDay(startsAt), subtitle };
  }
  return {
    title: t('events.from', { date: formatDay(startsAt), time: formatter.formatTime(startsAt) }),
    subtitle: t('events.until', { date: formatDay(endsAt), time: formatter.formatTime(endsAt) }),
  };
}
