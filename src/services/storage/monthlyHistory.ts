import { replaceEqualDeep } from '@tanstack/react-query';
import { toMonthKey, type DateKey } from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import { getRecordDate, type HealthRecord } from '../../domain/records/healthRecord';
import type { DailySteps } from '../../domain/steps/dailySteps';
import {
  EMPTY_HISTORY,
  type History,
  type HistoryByMonth,
  type LocalData,
  type OutboxEntry,
  type Uploaded,
} from './localData';
import { isMonthMissing } from './localDataSelectors';

export function groupByMonth({ steps, records, pointEntries }: History): HistoryByMonth {
  const months: HistoryByMonth = {};
  function getHistory(date: DateKey): History {
    return (months[toMonthKey(date)] ??= { steps: [], records: [], pointEntries: [] });
  }

  for (const day of steps) getHistory(day.date).steps.push(day);
  for (const record of records) getHistory(getRecordDate(record)).records.push(record);
  for (const entry of pointEntries) getHistory(entry.date).pointEntries.push(entry);
  return months;
}

/** Other months keep their identity, which is how the store detects the months to write. */
function updateMonth(
  months: HistoryByMonth,
  date: DateKey,
  getChanges: (history: History) => Partial<History>,
): HistoryByMonth {
  const history = months[toMonthKey(date)] ?? EMPTY_HISTORY;
  return { ...months, [toMonthKey(date)]: { ...history, ...getChanges(history) } };
}

function applySteps(months: HistoryByMonth, day: Uploaded<DailySteps>): HistoryByMonth {
  return updateMonth(months, day.date, ({ steps }) => ({
    steps: [...steps.filter(({ date }) => date !== day.date), day],
  }));
}

function applyRecord(months: HistoryByMonth, record: Uploaded<HealthRecord>): HistoryByMonth {
  // An edit can move a record, so its previous version may be in any month.
  const monthsWithoutRecord = { ...months };
  for (const [month, history] of Object.entries(months)) {
    const records = history.records.filter(({ id }) => id !== record.id);
    if (records.length < history.records.length) {
      monthsWithoutRecord[month] = { ...history, records };
    }
  }
  return updateMonth(monthsWithoutRecord, getRecordDate(record), ({ records }) => ({
    records: [...records, record],
  }));
}

export function applyEntry(
  months: HistoryByMonth,
  { kind, value, revision }: OutboxEntry,
): HistoryByMonth {
  return kind === 'steps'
    ? applySteps(months, { ...value, revision })
    : applyRecord(months, { ...value, revision });
}

function compareIds(first: PointEntry, second: PointEntry): number {
  return first.id < second.id ? -1 : 1;
}

function hasSamePointEntries(first: PointEntry[], second: PointEntry[]): boolean {
  const sortedEntries = [...first].sort(compareIds);
  return replaceEqualDeep(sortedEntries, [...second].sort(compareIds)) === sortedEntries;
}

/** Replaces the point entries of `dates` with those in `pointEntries`. */
export function applyPointEntries(
  months: HistoryByMonth,
  dates: DateKey[],
  pointEntries: PointEntry[],
): HistoryByMonth {
  let updatedMonths = months;
  for (const date of dates) {
    const isOnDate = (entry: PointEntry): boolean => entry.date === date;
    const dayEntries = pointEntries.filter(isOnDate);
    const storedEntries = months[toMonthKey(date)]?.pointEntries.filter(isOnDate) ?? [];
    if (hasSamePointEntries(storedEntries, dayEntries)) continue;

    updatedMonths = updateMonth(updatedMonths, date, (history) => ({
      pointEntries: [...history.pointEntries.filter((entry) => !isOnDate(entry)), ...dayEntries],
    }));
  }
  return updatedMonths;
}

/** A change to a month that is not loaded must not create it, because it would count as complete. */
export function omitMissingMonths(data: LocalData, updatedMonths: HistoryByMonth): HistoryByMonth {
  if (updatedMonths === data.months) return updatedMonths;
  return Object.fromEntries(
    Object.entries(updatedMonths).filter(([month]) => !isMonthMissing(data, month)),
  );
}
