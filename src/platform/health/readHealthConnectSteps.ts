import {
  aggregateRecord,
  readRecords,
  RecordingMethod,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';
import {
  getDayStart,
  getNextDayStart,
  listDates,
  type DateKey,
  type DateRange,
} from '../../domain/dates';
import type { HealthStepCount } from './HealthStore';

type StepRecord = RecordResult<'Steps'>;

/**
 * The filter ends at midnight, also for today. Samsung Health writes one record for the whole day,
 * which Health Connect would prorate if the filter ended at the current time.
 */
function createTimeRangeFilter({
  startDate,
  endDate,
}: DateRange): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(getDayStart(startDate)).toISOString(),
    endTime: new Date(getNextDayStart(endDate)).toISOString(),
  };
}

/** The grouped aggregate calls split days in the phone's zone, so each day is a separate call. */
async function readDeduplicatedTotal(date: DateKey): Promise<number> {
  const timeRangeFilter = createTimeRangeFilter({ startDate: date, endDate: date });
  const aggregate = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
  return aggregate.COUNT_TOTAL;
}

function isManualRecord({ metadata }: StepRecord): boolean {
  return metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;
}

/** Aggregates cannot filter by recording method, so manual entries come from the raw records. */
async function readManualRecords(range: DateRange): Promise<StepRecord[]> {
  const timeRangeFilter = createTimeRangeFilter(range);
  const manualRecords: StepRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('Steps', { timeRangeFilter, pageToken });
    manualRecords.push(...page.records.filter(isManualRecord));
    pageToken = page.pageToken;
  } while (pageToken);
  return manualRecords;
}

/** Returns the part of the record's count that falls on `date`, as the aggregate prorates it. */
function prorateStepCount(record: StepRecord, date: DateKey): number {
  const startTime = Date.parse(record.startTime);
  // Records have nanosecond precision, so both bounds can parse to the same millisecond.
  const endTime = Math.max(Date.parse(record.endTime), startTime + 1);
  const overlapMs =
    Math.min(endTime, getNextDayStart(date)) - Math.max(startTime, getDayStart(date));
  return (record.count * Math.max(overlapMs, 0)) / (endTime - startTime);
}

export async function readHealthConnectSteps(range: DateRange): Promise<HealthStepCount[]> {
  const manualRecords = await readManualRecords(range);
  const stepCounts: HealthStepCount[] = [];
  for (const date of listDates(range)) {
    const totalSteps = await readDeduplicatedTotal(date);
    const manualSteps = manualRecords.reduce(
      (sum, record) => sum + prorateStepCount(record, date),
      0,
    );
    const steps = Math.round(totalSteps - manualSteps);
    if (steps > 0) stepCounts.push({ date, steps });
  }
  return stepCounts;
}
