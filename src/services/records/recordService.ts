import {
  createHealthRecord,
  toDeletedRecord,
  type HealthRecord,
  type RecordDraft,
} from '../../domain/records/healthRecord';
import type { Account } from '../account/Account';
import { getRecordPointContext } from './recordPointContext';
import { getSaveOutcome, type SaveOutcome } from './saveOutcome';

export interface StartedUpload {
  /** Resolves after the first attempt. Never rejects. */
  outcome: Promise<SaveOutcome>;
}

/** Stores all of `records` or none, each in place of one with the same `id`, and starts the upload. */
export async function saveRecords(
  account: Account,
  records: HealthRecord[],
): Promise<StartedUpload> {
  const { localStore, steps, sync, platform } = account;
  const before = getRecordPointContext(account);
  await localStore.saveEntries(records.map((value) => ({ kind: 'record', value })));
  if (records.some(({ type }) => type === 'weight')) {
    // The records are already stored, so this failure must not be reported as a failed save.
    await steps.recalculateRecentDays().catch((error) => platform.crashReporter.reportError(error));
  }

  const outcome = sync.syncDueEntries().then(() => {
    const { outbox } = localStore.getData();
    const queuedEntries = outbox.filter((entry) => records.some(({ id }) => id === entry.id));
    return getSaveOutcome(records, queuedEntries, {
      before,
      after: getRecordPointContext(account),
    });
  });
  return { outcome };
}

export async function saveRecord(account: Account, draft: RecordDraft): Promise<HealthRecord> {
  const record = createHealthRecord(draft, account.platform.clock.getTime());
  await saveRecords(account, [record]);
  return record;
}

export function deleteRecord(account: Account, record: HealthRecord): Promise<StartedUpload> {
  return saveRecords(account, [toDeletedRecord(record, account.platform.clock.getTime())]);
}
