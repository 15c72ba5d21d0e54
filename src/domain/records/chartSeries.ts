import { DAY_MS, getDayStart, type DateKey, type DateRange } from '../dates';
import { getRecordDate, listActiveRecords, type HealthRecord } from './healthRecord';

export const CHART_TYPES = ['bp', 'weight'] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const CHART_DAY_COUNTS = [30, 90, 365] as const;
export type ChartDayCount = (typeof CHART_DAY_COUNTS)[number];

/** A year has more days than a phone has room for, so its points are weekly averages. */
export const DAYS_PER_POINT: Record<ChartDayCount, number> = { 30: 1, 90: 1, 365: 7 };

const AXIS_STEPS = [1, 2, 5, 10, 20, 50];
const LARGEST_AXIS_STEP = 100;
const MAX_STEPS_IN_VALUE_RANGE = 4;
const AXIS_MARGIN_IN_STEPS = 0.1;

/** The records that one point of a chart averages. */
export interface ChartBucket<Reading> {
  /** The mean number of days between the start of the range and the records. */
  dayOffset: number;
  firstDate: DateKey;
  lastDate: DateKey;
  records: Reading[];
}

export interface ValueAxis {
  min: number;
  max: number;
  /** From `max` down to `min`. */
  ticks: number[];
}

export function calculateMean(values: number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** Returns a bucket for each `daysPerPoint` days that have a record, oldest first. */
export function groupIntoBuckets<Reading extends HealthRecord>(
  records: Reading[],
  { startDate }: DateRange,
  daysPerPoint: number,
): ChartBucket<Reading>[] {
  const startTime = getDayStart(startDate);
  const getDayOffset = ({ recordedAt }: Reading): number =>
    Math.floor((recordedAt - startTime) / DAY_MS);

  const groups = new Map<number, [Reading, ...Reading[]]>();
  for (const record of listActiveRecords(records)) {
    const index = Math.floor(getDayOffset(record) / daysPerPoint);
    const group = groups.get(index);
    if (group) group.push(record);
    else groups.set(index, [record]);
  }
  return [...groups.values()].map((group) => ({
    dayOffset: calculateMean(group.map(getDayOffset)),
    firstDate: getRecordDate(group[0]),
    lastDate: getRecordDate(group.at(-1) ?? group[0]),
    records: group,
  }));
}

/** Returns round ticks that enclose `values` with a margin, also when all of them are equal. */
export function calculateValueAxis(
  values: number[],
  maxStepCount: number = MAX_STEPS_IN_VALUE_RANGE,
): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const step =
    AXIS_STEPS.find((size) => highest - lowest <= size * maxStepCount) ?? LARGEST_AXIS_STEP;
  const min = Math.floor(lowest / step - AXIS_MARGIN_IN_STEPS) * step;
  const max = Math.ceil(highest / step + AXIS_MARGIN_IN_STEPS) * step;
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => max - index * step);
  return { min, max, ticks };
}
