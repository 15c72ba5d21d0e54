import type { DateKey } from '../dates';
import type { RecordType } from '../records/healthRecord';

export type PointReason = RecordType | 'steps' | 'event';

export interface PointEntry {
  /** Deterministic, so that a repeated award overwrites the entry instead of adding one. */
  id: string;
  userId: string;
  /** The day that the points count for. */
  date: DateKey;
  reason: PointReason;
  /** The record or event that earned the points; null for steps. */
  refId: string | null;
  points: number;
  /** The day on which the server first awarded the entry. */
  awardedOn: DateKey;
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
