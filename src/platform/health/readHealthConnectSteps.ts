import {
  aggregateRecord,
  readRecords,
  RecordingMethod,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';
import {
  getDayRange,
  getDayStart,
  getNextDayStart,
  listDates,
  type DateKey,
  type DateRange,
  type EpochMs,
} from '../../domain/dates';
import type { HealthStepCount } from './HealthStore';

interface StepSample {
  startTime: EpochMs;
  endTime: EpochMs;
  count: number;
  /** The app that wrote the record. */
  origin: string | undefined;
  isManual: boolean;
}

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
  const timeRangeFilter = createTimeRangeFilter(getDayRange(date));
  const aggregate = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
  return aggregate.COUNT_TOTAL;
}

function toStepSample(record: RecordResult<'Steps'>): StepSample {
  const startTime = Date.parse(record.startTime);
  return {
    startTime,
    // Records have nanosecond precision, so both bounds can parse to the same millisecond.
    endTime: Math.max(Date.parse(record.endTime), startTime + 1),
    count: record.count,
    origin: record.metadata?.dataOrigin,
    isManual: record.metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
}

/**
 * Returns null when `range` holds a record whose start equals its end: Health Connect stores such
 * a record, but its client library rejects every page that contains one.
 */
async function readSamples(range: DateRange): Promise<StepSample[] | null> {
  const timeRangeFilter = createTimeRangeFilter(range);
  const samples: StepSample[] = [];
  let pageToken: string | undefined;
  try {
    do {
      const page = await readRecords('Steps', { timeRangeFilter, pageToken });
      samples.push(...page.records.map(toStepSample));
      pageToken = page.pageToken;
    } while (pageToken);
  } catch (error) {
    if ((error as { code?: string }).code === 'ARGUMENT_VALIDATION_ERROR') return null;
    throw error;
  }
  return samples;
}

/** Sums the part of each sample that falls on `date`, as the aggregate prorates it. */
function sumDaySteps(samples: StepSample[], date: DateKey): number {
  const dayStart = getDayStart(date);
  const dayEnd = getNextDayStart(date);
  return samples.reduce((sum, { startTime, endTime, count }) => {
    const overlapMs = Math.min(endTime, dayEnd) - Math.max(startTime, dayStart);
    return sum + (count * Math.max(overlapMs, 0)) / (endTime - startTime);
  }, 0);
}

/**
 * `totalSteps` may already lack manual steps that overlap measured ones, so the result is never
 * below the measured steps of a single origin.
 */
function subtractManualSteps(totalSteps: number, samples: StepSample[], date: DateKey): number {
  const manualSamples = samples.filter(({ isManual }) => isManual);
  const manualSteps = sumDaySteps(manualSamples, date);
  if (manualSteps === 0) return totalSteps;

  const measuredSamples = samples.filter(({ isManual }) => !isManual);
  const originTotals = [...new Set(measuredSamples.map(({ origin }) => origin))].map((origin) => {
    const originSamples = measuredSamples.filter((sample) => sample.origin === origin);
    return sumDaySteps(originSamples, date);
  });
  return Math.max(totalSteps - manualSteps, ...originTotals);
}

/** Aggregates cannot filter by recording method, so manual steps come from the raw records. */
export async function readHealthConnectSteps(range: DateRange): Promise<HealthStepCount[]> {
  const rangeSamples = await readSamples(range);
  const stepCounts: HealthStepCount[] = [];
  for (const date of listDates(range)) {
    const samples = rangeSamples ?? (await readSamples(getDayRange(date))) ?? [];
    const steps = Math.round(subtractManualSteps(await readDeduplicatedTotal(date), samples, date));
    if (steps > 0) stepCounts.push({ date, steps });
  }
  return stepCounts;
}
