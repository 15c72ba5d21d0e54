import { DIET_ITEMS, type RecordType } from '../records/healthRecord';
import { MAX_STEP_POINTS } from './stepPoints';

/** The most that one day earns, event points excluded. */
export const DAILY_POINT_CAP = 30;

export const POINTS_PER_DIET_ITEM = 1;

/** The most that each type earns: per day, or for a check-up per kind and fiscal year. */
export const RECORD_POINTS: Record<RecordType, number> = {
  bp: 3,
  weight: 2,
  diet: DIET_ITEMS.length * POINTS_PER_DIET_ITEM,
  checkup: 50,
};

export const MAX_DAILY_RECORD_POINTS = RECORD_POINTS.bp + RECORD_POINTS.weight + RECORD_POINTS.diet;

/** Deferred check-up points leave room under the cap for a full day of steps and records. */
export const DEFERRED_DAILY_LIMIT = DAILY_POINT_CAP - MAX_STEP_POINTS - MAX_DAILY_RECORD_POINTS;
