import {
  getDayStart,
  getNextDayStart,
  isInRange,
  listMonths,
  type DateKey,
  type DateRange,
  type MonthKey,
} from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import type { HealthRecord } from '../../domain/records/healthRecord';
import type { DailySteps } from '../../domain/steps/dailySteps';
import type { History, LocalData, OutboxEntry, SyncStatus } from './localData';

export type LocalSteps = DailySteps & SyncStatus;
export type LocalRecord = HealthRecord & SyncStatus;

const UPLOADED_STATUS: SyncStatus = { syncState: 'uploaded', failureReason: null };

function getSyncStatus({ syncState, failureReason }: OutboxEntry): SyncStatus {
  return { syncState, failureReason };
}

function listHistories({ months }: LocalData, range: DateRange): History[] {
  return listMonths(range).flatMap((month) => months[month] ?? []);
}

/** Returns the stored days of `range`, by date. */
export function selectSteps(data: LocalData, range: DateRange): Map<DateKey, LocalSteps> {
  const uploadedDays = listHistories(data, range)
    .flatMap(({ steps }) => steps)
    .map((day) => ({ ...day, ...UPLOADED_STATUS }));
  const queuedDays = data.outbox.flatMap((entry) =>
    entry.kind === 'steps' ? { ...entry.value, ...getSyncStatus(entry) } : [],
  );
  const days = [...uploadedDays, ...queuedDays].filter(({ date }) => isInRange(date, range));
  return new Map(days.map((day) => [day.date, day]));
}

/** Applies the outbox to `histories`, and returns the matching records, newest first. */
function mergeRecords(
  histories: History[],
  outbox: OutboxEntry[],
  isMatch: (record: HealthRecord) => boolean,
): LocalRecord[] {
  const queuedIds = new Set(outbox.map(({ id }) => id));
  const uploadedRecords = histories
    .flatMap(({ records }) =>
      records.filter((record) => isMatch(record) && !queuedIds.has(record.id)),
    )
    .map((record) => ({ ...record, ...UPLOADED_STATUS }));
  const queuedRecords = outbox
    .flatMap((entry) =>
      entry.kind === 'record' ? { ...entry.value, ...getSyncStatus(entry) } : [],
    )
    .filter((record) => isMatch(record) && !record.deleted);
  return [...uploadedRecords, ...queuedRecords].sort(
    (first, second) => second.recordedAt - first.recordedAt,
  );
}

/** Returns the records of `range` that are not deleted, newest first. */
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

export function isMonthMissing({ manifest, months }: LocalData, month: MonthKey): boolean {
  return manifest === null || (month < manifest.firstMonth && !(month in months));
}

/** Returns the months of `range` that must be downloaded before the range is complete. */
export function selectMissingMonths(data: LocalData, range: DateRange): MonthKey[] {
  return listMonths(range).filter((month) => isMonthMissing(data, month));
}
