import { getDayRange } from '../../domain/dates';
import {
  getNoPointsReason,
  getRecordPoints,
  type NoPointsReason,
  type RecordPointContext,
} from '../../domain/points/recordPoints';
import { getRecordDate, type HealthRecord } from '../../domain/records/healthRecord';
import type { Account } from '../account/Account';
import type { FailureReason } from '../backend/failure';
import { selectPointEntries } from '../storage/localDataSelectors';

export type SaveOutcome =
  | { status: 'pending' }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'earned'; points: number; deferredPoints: number }
  | { status: 'reduced'; points: number }
  | { status: 'unchanged' }
  | { status: 'noPoints'; reason: NoPointsReason };

function getRecordPointContext(account: Account, record: HealthRecord): RecordPointContext {
  const data = account.localStore.getData();
  const dayRange = getDayRange(getRecordDate(record));
  return {
    dayEntries: selectPointEntries(data, dayRange),
    claims: account.user.get().checkupClaims,
  };
}

function getTotalPoints(account: Account, record: HealthRecord): number {
  const points = getRecordPoints(record, getRecordPointContext(account, record));
  return points.paidPoints + points.deferredPoints;
}

/** Uploads a saved `record` and returns its effect on the points. An edit passes `previousRecord`. */
export async function syncSavedRecord(
  account: Account,
  record: HealthRecord,
  previousRecord?: HealthRecord,
): Promise<SaveOutcome> {
  const previousPoints = previousRecord ? getTotalPoints(account, previousRecord) : 0;
  await account.sync.syncDueEntries();

  const queuedEntry = account.localStore.getData().outbox.find(({ id }) => id === record.id);
  if (queuedEntry?.syncState === 'failed') {
    return { status: 'failed', reason: queuedEntry.failureReason ?? 'unexpected' };
  }
  if (queuedEntry) return { status: 'pending' };

  const context = getRecordPointContext(account, record);
  const { paidPoints, deferredPoints } = getRecordPoints(record, context);
  const change = paidPoints + deferredPoints - previousPoints;
  if (change > 0) return { status: 'earned', points: change - deferredPoints, deferredPoints };
  if (change < 0) return { status: 'reduced', points: -change };
  if (previousRecord) return { status: 'unchanged' };
  return { status: 'noPoints', reason: getNoPointsReason(record, context) };
}
