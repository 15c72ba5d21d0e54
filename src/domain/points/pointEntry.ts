import type { DateKey } from '../dates';
import { RECORD_TYPES, type DietItem } from '../records/healthRecord';

/** The reasons that settlement computes. Only they count towards the daily cap. */
const CAPPED_REASONS = ['steps', ...RECORD_TYPES] as const;
const POINT_REASONS = [...CAPPED_REASONS, 'event', 'adjustment'] as const;
export type PointReason = (typeof POINT_REASONS)[number];

export interface PointEntry {
  /** Deterministic, so that a repeated award overwrites the entry instead of adding one. */
  id: string;
  userId: string;
  /** The day that the points count for. */
  date: DateKey;
  reason: PointReason;
  /** The record or event that earned the points; null for steps and adjustments. */
  refId: string | null;
  /** Never 0. Only an adjustment can be negative. */
  points: number;
  /** The day on which the server first awarded the entry. */
  awardedOn: DateKey;
  /** The items that a diet entry pays for. */
  dietItems?: DietItem[];
  /** The event's title, or the explanation of an adjustment. The history shows it. */
  title?: string;
  titleEn?: string | null;
}

export interface CheckupClaim {
  refId: string;
  awardedOn: DateKey;
  remainingPoints: number;
}

/** Keyed by fiscal year and check-up kind. */
export type CheckupClaims = Record<string, CheckupClaim>;

export function sumPoints(entries: Pick<PointEntry, 'points'>[]): number {
  return entries.reduce((total, entry) => total + entry.points, 0);
}

export function createPointEntry(fields: Omit<PointEntry, 'id'>): PointEntry {
  const { date, reason, refId } = fields;
  return { ...fields, id: refId === null ? `${date}_${reason}` : `${date}_${reason}_${refId}` };
}

export function isCappedEntry(entry: PointEntry): boolean {
  return CAPPED_REASONS.some((reason) => reason === entry.reason);
}

/** Returns the points that count towards the daily cap. */
export function sumCappedPoints(entries: PointEntry[]): number {
  return sumPoints(entries.filter(isCappedEntry));
}

/** Returns `entries` by descending date, and within a date in the order of `POINT_REASONS`. */
export function sortPointEntries(entries: PointEntry[]): PointEntry[] {
  return [...entries].sort((first, second) => {
    if (first.date !== second.date) return first.date < second.date ? 1 : -1;
    return POINT_REASONS.indexOf(first.reason) - POINT_REASONS.indexOf(second.reason);
  });
}
