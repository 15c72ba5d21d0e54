import type { EpochMs } from '../dates';
import { toDeletedRecord, type HealthRecord } from '../records/healthRecord';
import { findClaim } from './checkupClaims';
import { calculateDailyAwards, hasUnpaidAward } from './dailyAwards';
import { sumCappedPoints, sumPoints, type CheckupClaims, type PointEntry } from './pointEntry';
import { DAILY_POINT_CAP, RECORD_POINTS } from './pointValues';
import { isSameDayDeletion } from './sameDayDeletion';

/** The phone's copy of the data that decides one record's points. */
export interface RecordPointContext {
  dayEntries: PointEntry[];
  claims: CheckupClaims;
}

export interface RecordPoints {
  paidPoints: number;
  deferredPoints: number;
}

export type NoPointsReason = 'checkupClaimed' | 'alreadyEarned' | 'capReached' | 'dateOutOfRange';

export function getRecordPoints(
  record: HealthRecord,
  { dayEntries, claims }: RecordPointContext,
): RecordPoints {
  const claim = findClaim(claims, record.id);
  if (claim) {
    const deferredPoints = claim.remainingPoints;
    return { paidPoints: RECORD_POINTS.checkup - deferredPoints, deferredPoints };
  }
  const paidPoints = sumPoints(dayEntries.filter(({ refId }) => refId === record.id));
  return { paidPoints, deferredPoints: 0 };
}

/** Explains an uploaded record that has neither paid nor deferred points. */
export function getNoPointsReason(
  record: HealthRecord,
  { dayEntries }: RecordPointContext,
): NoPointsReason {
  if (record.type === 'checkup') return 'checkupClaimed';
  if (!hasUnpaidAward(record, dayEntries)) return 'alreadyEarned';
  return sumCappedPoints(dayEntries) >= DAILY_POINT_CAP ? 'capReached' : 'dateOutOfRange';
}

/** Returns the points, deferred ones included, that deleting `record` at `now` removes. */
export function calculateDeletionLoss(
  record: HealthRecord,
  { dayRecords, dayEntries, claims }: RecordPointContext & { dayRecords: HealthRecord[] },
  now: EpochMs,
): number {
  const deletedRecord = toDeletedRecord(record, now);
  if (record.type === 'checkup') {
    const claim = findClaim(claims, record.id);
    return claim && isSameDayDeletion(deletedRecord, claim.awardedOn) ? RECORD_POINTS.checkup : 0;
  }

  const entries = dayEntries.filter(({ reason }) => reason === record.type);
  const otherRecords = dayRecords.filter(
    ({ id, type }) => type === record.type && id !== record.id,
  );
  const paidPoints = sumPoints(entries);
  const awards = calculateDailyAwards([...otherRecords, deletedRecord], entries, paidPoints);
  return paidPoints - sumPoints(awards);
}
