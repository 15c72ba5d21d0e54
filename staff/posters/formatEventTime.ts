import type { DateKey } from '../../src/domain/dates';
import { getEventDateRange, type EventWindow } from '../../src/domain/events/healthEvent';
import { END_OF_DAY, START_OF_DAY, toTimeText, type TimeText } from '../cells/timeCells';
import { formatMonthAndDay, getWeekdayName } from '../runtime/japaneseDates';

function formatDay(date: DateKey): string {
  return `${formatMonthAndDay(date)}（${getWeekdayName(date)}）`;
}

/** The bounds of a day mean that the organiser gave no time. */
function formatTime(time: TimeText): string {
  return time === START_OF_DAY || time >= END_OF_DAY ? '' : time.replace(/^0/, '');
}

export function formatEventTime(event: EventWindow): string {
  const { startDate, endDate } = getEventDateRange(event);
  const startTime = formatTime(toTimeText(event.startsAt, startDate));
  const endTime = formatTime(toTimeText(event.endsAt, endDate));
  const end = (endDate === startDate ? '' : formatDay(endDate)) + endTime;
  return formatDay(startDate) + (startTime || end ? `${startTime}〜${end}` : '');
}
