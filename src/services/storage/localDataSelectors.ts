import {
  getDayStart,
  getMonthRange,
  getNextDayStart,
  isInRange,
  listMonths,
  toMonthKey,
  type DateKey,
  type DateRange,
  type MonthKey,
} from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import type { HealthRecord } from '../../domain/records/healthRecord';
import type { DailySteps } from '../../domain/steps/dailySteps';
import type { History, LocalData, OutboxEntry, SyncStatus } from './localData';
import { getEntryDate } from './outbox';

export type LocalSteps = DailySteps & SyncStatus;
export interface LocalRecord extends HealthRecord, SyncStatus {
  /** True when the resident deleted the record, but the deletion could not be uploaded. */
  isDeletionFailed?: boolean;
}

const UPLOADED_STATUS: SyncStatus = { syncState: 'uploaded', failureReason: null };

function getSyncStatus({ syncState, failureReason }: OutboxEntry): SyncStatus {
  return { syncState, failureReason };
}

function listHistories({ months }: LocalData, { startDate, endDate }: DateRange): History[] {
  return Object.keys(months)
    .filter((month) => month >= toMonthKey(startDate) && month <= toMonthKey(endDate))
    .sort()
    .flatMap((month) => months[month] ?? []);
}

/** Returns the days of `range` that have steps, by date. */
export function selectSteps(data: LocalData, range: DateRange): Map<DateKey, LocalSteps> {
  const uploadedDays = listHistories(data, range)
    .flatMap(({ steps }) => steps)
    .map((day) => ({ ...day, ...UPLOADED_STATUS }));
  const queuedDays = data.outbox.flatMap((entry) =>
    entry.kind === 'steps' ? { ...entry.value, ...getSyncStatus(entry) } : [],
  );
  const daysByDate = new Map([...uploadedDays, ...queuedDays].map((day) => [day.date, day]));
  return new Map([...daysByDate].filter(([date, day]) => day.steps > 0 && isInRange(date, range)));
}

function isFailedDeletion({ kind, value, syncState }: OutboxEntry): boolean {
  return kind === 'record' && value.deleted && syncState === 'failed';
}

/** Applies the outbox to `histories`, and returns the matching records, newest first. */
function mergeRecords(
  histories: History[],
  outbox: OutboxEntry[],
  isMatch: (record: HealthRecord) => boolean,
): LocalRecord[] {
  const isVisible = (record: HealthRecord): boolean => !record.deleted && isMatch(record);
  const entriesById = new Map(outbox.map((entry) => [entry.id, entry]));
  const uploadedRecords = histories
    .flatMap(({ records }) => records.filter(isVisible))
    .flatMap((record): LocalRecord | [] => {
      const entry = entriesById.get(record.id);
      if (entry === undefined) return { ...record, ...UPLOADED_STATUS };
      if (!isFailedDeletion(entry)) return [];
      return { ...record, ...getSyncStatus(entry), isDeletionFailed: true };
    });
  const queuedRecords = outbox
    .flatMap((entry) =>
      entry.kind === 'record' ? { ...entry.value, ...getSyncStatus(entry) } : [],
    )
    .filter(isVisible);
  return [...uploadedRecords, ...queuedRecords].sort(
    (first, second) => second.recordedAt - first.recordedAt,
  );
}

/** Returns the records of `range` that are not deleted or whose deletion failed, newest first. */
export function selectRecords(data: LocalData, range: DateRange): LocalRecord[] {
  const startTime = getDayStart(range.startDate);
  const endTime = getNextDayStart(range.endDate);
  return mergeRecords(
    listHistories(data, range),
    data.outbox,
    ({ recordedAt }) => recordedAt >= startTime && recordedAt < endTime,
  );
}

export function selectPointEntries(data: LocalData, range: DateRange): PointEntry[] {
  return listHistories(data, range)
    .flatMap(({ pointEntries }) => pointEntries)
    .filter(({ date }) => isInRange(date, range));
}

/** Returns the latest weight on or before `date`, which must be in a retained month. */
export function selectLatestWeightKg(data: LocalData, date: DateKey): number | null {
  const { manifest } = data;
  if (manifest === null) return null;

  const startTime = getDayStart(`${manifest.firstMonth}-01`);
  const endTime = getNextDayStart(date);
  const [latestRecord] = mergeRecords(
    Object.values(data.months),
    data.outbox,
    ({ type, recordedAt }) => type === 'weight' && recordedAt >= startTime && recordedAt < endTime,
  );
  return latestRecord?.weightKg ?? manifest.priorWeightKg;
}

/** Returns a date on or after `today` and all stored data, which a wrong clock puts after `today`. */
export function selectLastDate({ months, outbox }: LocalData, today: DateKey): DateKey {
  const monthEndDates = Object.keys(months).map((month) => getMonthRange(month).endDate);
  return [...monthEndDates, ...outbox.map(getEntryDate)].reduce(
    (lastDate, date) => (date > lastDate ? date : lastDate),
    today,
  );
}

export function isMonthMissing({ manifest, months }: LocalData, month: MonthKey): boolean {
  return manifest === null || (month < manifest.firstMonth && !(month in months));
}

/** Returns the months of `range` that must be downloaded before the range is complete. */
export function selectMissingMonths(data: LocalData, range: DateRange): MonthKey[] {
  return listMonths(range).filter((month) => isMonthMissing(data, month));
}
