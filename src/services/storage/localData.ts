import type { DateKey, EpochMs, MonthKey } from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import type { HealthRecord } from '../../domain/records/healthRecord';
import type { DailySteps } from '../../domain/steps/dailySteps';
import type { FailureReason } from '../backend/failure';

type SyncState = 'pending' | 'uploaded' | 'failed';

export interface SyncStatus {
  syncState: SyncState;
  /** Why the last attempt failed; null if there was none or it succeeded. */
  failureReason: FailureReason | null;
}

/** A value that the phone owns and uploads. */
export type Entry = { kind: 'steps'; value: DailySteps } | { kind: 'record'; value: HealthRecord };

export interface RetryState extends SyncStatus {
  failedAttemptCount: number;
  nextAttemptAt: EpochMs;
}

export type OutboxEntry = Entry &
  RetryState & {
    /** The date of a steps entry, or the id of a record. */
    id: string;
    /** Rises with each save. The rules refuse a write whose revision is below the stored one. */
    revision: number;
    /** The dates whose points the entry can change. */
    affectedDates: DateKey[];
  };

/** An absent `revision` means 0. */
export type Uploaded<Value> = Value & { revision?: number };

/** Data that the server has confirmed. Deleted records and removed days stay, for their revision. */
export interface History {
  steps: Uploaded<DailySteps>[];
  records: Uploaded<HealthRecord>[];
  pointEntries: PointEntry[];
}

export type HistoryByMonth = Record<MonthKey, History>;

export interface Manifest {
  /** The stored months are outdated when this differs from the user's `tokenVersion`. */
  tokenVersion: number;
  /** The phone holds every month from this one on. Earlier months load on demand. */
  firstMonth: MonthKey;
  /** The date on which existing history was downloaded; null if the server had none. */
  restoredOn: DateKey | null;
  /** The latest weight before `firstMonth`. */
  priorWeightKg: number | null;
}

/** What the resident sees is `months` with `outbox` applied on top. */
export interface LocalData {
  /** Null until the recent history has been downloaded. */
  manifest: Manifest | null;
  months: HistoryByMonth;
  outbox: OutboxEntry[];
}

export const EMPTY_HISTORY: History = { steps: [], records: [], pointEntries: [] };
