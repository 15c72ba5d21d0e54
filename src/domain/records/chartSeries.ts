import { addDays, countDays, getTrailingRange, type DateRange } from '../dates';
import { PRESSURE_FIELDS } from './bloodPressure';
import {
  calculateSlotAverage,
  listDisplayedSlots,
  type RecordDay,
  type TimeSlot,
} from './recordDays';
import { calculateMovingAverageWeight, selectDays, type RecordPeriod } from './recordPeriod';
import { calculateAverageWeight } from './weight';

export const CHART_TYPES = ['bp', 'weight'] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const CHART_DAY_COUNTS = [30, 90, 365] as const;
export type ChartDayCount = (typeof CHART_DAY_COUNTS)[number];

/** A longer range plots weekly averages, because daily points would overlap. */
const MAX_DAILY_POINT_COUNT = 90;
const DAYS_PER_POINT = { day: 1, week: 7 };

/** The dates that one point averages. */
export interface ChartBucket {
  range: DateRange;
  days: RecordDay[];
  /** The middle of `range` on the date axis, from 0 to 1. */
  position: number;
}

interface ChartPoint extends ChartBucket {
  value: number;
}

export type SeriesName = TimeSlot | 'weight' | 'movingAverage' | 'weeklyAverage';

/** One line, for the app's chart and for the report's. */
export interface ChartSeries {
  name: SeriesName;
  /** Oldest first, and never empty. */
  points: ChartPoint[];
}

export function getPointInterval(range: DateRange): keyof typeof DAYS_PER_POINT {
  return countDays(range) > MAX_DAILY_POINT_COUNT ? 'week' : 'day';
}

/** Counts back from the last date, so that the latest week is whole. The oldest takes the remainder. */
function listBuckets({ range, days }: RecordPeriod): ChartBucket[] {
  const dayCount = countDays(range);
  const daysPerPoint = DAYS_PER_POINT[getPointInterval(range)];
  const bucketCount = Math.floor(dayCount / daysPerPoint);
  return Array.from({ length: bucketCount }, (_, index) => {
    const followingDayCount = (bucketCount - 1 - index) * daysPerPoint;
    const bucketDayCount = index === 0 ? dayCount - followingDayCount : daysPerPoint;
    const bucketRange = getTrailingRange(
      addDays(range.endDate, -followingDayCount),
      bucketDayCount,
    );
    return {
      range: bucketRange,
      days: selectDays(days, bucketRange),
      position: 1 - (followingDayCount + (bucketDayCount - 1) / 2) / (dayCount - 1),
    };
  });
}

function listPoints(
  buckets: ChartBucket[],
  getValue: (bucket: ChartBucket) => number | null,
): ChartPoint[] {
  return buckets.flatMap((bucket) => {
    const value = getValue(bucket);
    return value === null ? [] : { ...bucket, value };
  });
}

/** Returns a systolic and then a diastolic series for each time slot that has a reading. */
export function listBloodPressureSeries(period: RecordPeriod): ChartSeries[] {
  const buckets = listBuckets(period);
  return listDisplayedSlots(period.days)
    .flatMap((slot) =>
      PRESSURE_FIELDS.map((field) => ({
        name: slot,
        points: listPoints(
          buckets,
          ({ days }) => calculateSlotAverage(days, slot)?.[field] ?? null,
        ),
      })),
    )
    .filter(({ points }) => points.length > 0);
}

/** Returns the daily weights and their moving average. A weekly point is such an average itself. */
export function listWeightSeries(period: RecordPeriod): ChartSeries[] {
  const points = listPoints(listBuckets(period), ({ days }) => calculateAverageWeight(days));
  if (points.length === 0) return [];
  if (getPointInterval(period.range) === 'week') return [{ name: 'weeklyAverage', points }];

  const averages = listPoints(points, ({ range }) =>
    calculateMovingAverageWeight(period, range.endDate),
  );
  return [
    { name: 'weight', points },
    { name: 'movingAverage', points: averages },
  ];
}
