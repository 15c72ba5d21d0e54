import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import {
  combineDateAndTime,
  getNextDayStart,
  toDateKey,
  type DateKey,
} from '../../src/domain/dates';
import { getEventDateRange } from '../../src/domain/events/healthEvent';
import { parseDate, parseDateRange } from '../cells/dateCells';
import {
  END_OF_DAY,
  parseTime,
  parseTimeRange,
  START_OF_DAY,
  toTimeText,
  type TimeText,
} from '../cells/timeCells';
import { createColumn } from './columns';
import type { Column, LayoutContext, RowValues } from './SheetLayout';

const START_DATE_ALIASES = ['開催日', '開催日時', '開始日時', '日時', '日付', '開催期間', '期間'];

/** `prefix` precedes the headings that an export writes, as in 掲載開始日. */
export function createDateColumns({ fiscalYear }: LayoutContext, prefix = ''): Column[] {
  return [
    {
      field: 'startDate',
      headings: [`${prefix}開始日`, '開始日', ...START_DATE_ALIASES, 'startsAt', 'date'],
      parseCell(text) {
        const { start, end } = parseDateRange(text, fiscalYear);
        return {
          startDate: start.date,
          startTime: start.time,
          endDate: end?.date,
          endTime: end?.time,
        };
      },
    },
    {
      field: 'endDate',
      headings: [`${prefix}終了日`, '終了日', '終了日時', 'endsAt'],
      parseCell(text) {
        const { date, time } = parseDate(text, fiscalYear);
        return { endDate: date, endTime: time };
      },
    },
  ];
}

export const TIME_COLUMNS: Column[] = [
  {
    field: 'startTime',
    headings: ['開始時間', '開始時刻', '開催時間', '時間', '時刻', '開始', 'time'],
    parseCell: parseTimeRange,
  },
  createColumn('endTime', ['終了時間', '終了時刻', '終了'], parseTime),
];

/** An empty end date is the start date. Publishers write an all-day event as 0:00 to 0:00. */
export function completeSchedule(values: RowValues, defaults: RowValues): RowValues {
  const isAllDay = values.startTime === START_OF_DAY && values.endTime === START_OF_DAY;
  return {
    ...(values.startDate && !defaults.endDate && { endDate: values.startDate }),
    ...values,
    ...(isAllDay && { endTime: END_OF_DAY }),
  };
}

export function getStartIdentity({ startDate, startTime }: RowValues): string {
  return `${startDate} ${startTime ?? START_OF_DAY}`;
}

export function toScheduleValues({ startsAt, endsAt }: DocumentData): RowValues {
  if (!(startsAt instanceof Timestamp)) return {};
  const startDate = toDateKey(startsAt.toMillis());
  const start = { startDate, startTime: toTimeText(startsAt.toMillis(), startDate) };
  if (!(endsAt instanceof Timestamp) || endsAt.toMillis() < startsAt.toMillis()) return start;

  const window = { startsAt: startsAt.toMillis(), endsAt: endsAt.toMillis() };
  const { endDate } = getEventDateRange(window);
  return { ...start, endDate, endTime: toTimeText(window.endsAt, endDate) };
}

function toTimestamp(date: DateKey, time: TimeText): Timestamp {
  if (time === END_OF_DAY) return Timestamp.fromMillis(getNextDayStart(date) - 1);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return Timestamp.fromMillis(combineDateAndTime(date, { hour, minute }));
}

/** Replaces the dates and times with `startsAt` and `endsAt`. */
export function toScheduleFields(values: RowValues): DocumentData {
  const { startDate, startTime, endDate, endTime, ...otherValues } = values;
  if (!startDate) return otherValues;
  return {
    ...otherValues,
    startsAt: toTimestamp(String(startDate), String(startTime ?? START_OF_DAY)),
    endsAt:
      endDate || endTime
        ? toTimestamp(String(endDate ?? startDate), String(endTime ?? END_OF_DAY))
        : null,
  };
}
