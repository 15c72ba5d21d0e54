import {
  getNoPointsReason,
  sumRecordPoints,
  type NoPointsReason,
  type RecordPointContext,
} from '../../domain/points/recordPoints';
import type { HealthRecord } from '../../domain/records/healthRecord';
import type { FailureReason } from '../backend/failure';
import type { SyncStatus } from '../storage/localData';

export type SaveOutcome =
  | { status: 'saved' | 'pending' | 'pendingPoints' | NoPointsReason }
  | { status: 'earned' | 'earnedInPart' | 'deferred'; points: number; deferredPoints: number }
  | { status: 'reduced'; points: number }
  | { status: 'failed'; reason: FailureReason };

/** `queuedEntries` are those of `records` that the upload between `before` and `after` left. */
export function getSaveOutcome(
  records: HealthRecord[],
  queuedEntries: SyncStatus[],
  { before, after }: Record<'before' | 'after', RecordPointContext>,
): SaveOutcome {
  const failedEntry = queuedEntries.find(({ syncState }) => syncState === 'failed');
  if (failedEntry) return { status: 'failed', reason: failedEntry.failureReason ?? 'unexpected' };

  const reasons = records
    .filter(({ id }) => !before.records.some((record) => record.id === id))
    .map((newRecord) => getNoPointsReason(newRecord, { ...after, records: before.records }));
  if (queuedEntries.length > 0)
    return { status: reasons.includes(null) ? 'pendingPoints' : 'pending' };

  const previous = sumRecordPoints(records, before);
  const { paidPoints, deferredPoints } = sumRecordPoints(records, after);
  const change = paidPoints + deferredPoints - previous.paidPoints - previous.deferredPoints;
  const commonReason = new Set(reasons).size === 1 ? reasons[0] : null;
  if (change === 0) return { status: commonReason ?? 'saved' };
  if (change < 0) return { status: 'reduced', points: -change };

  const points = change - deferredPoints;
  if (deferredPoints === 0) return { status: 'earned', points, deferredPoints };
  return { status: points > 0 ? 'earnedInPart' : 'deferred', points, deferredPoints };
}
