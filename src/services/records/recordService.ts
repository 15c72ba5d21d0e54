import {
  createHealthRecord,
  toDeletedRecord,
  type HealthRecord,
  type RecordDraft,
} from '../../domain/records/healthRecord';
import type { Account } from '../account/Account';

async function storeRecord(account: Account, record: HealthRecord): Promise<HealthRecord> {
  await account.localStore.saveEntries([{ kind: 'record', value: record }]);
  if (record.type === 'weight') {
    // The record is already stored, so this failure must not be reported as a failed save.
    await account.steps
      .recalculateRecentDays()
      .catch((error: unknown) => account.platform.crashReporter.reportError(error));
  }
  return record;
}

/** Adds the record, or replaces the one with the same `id`, as pending. The caller starts the sync. */
export function saveRecord(account: Account, draft: RecordDraft): Promise<HealthRecord> {
  return storeRecord(account, createHealthRecord(draft, account.platform.clock.getTime()));
}

/** Stores the deletion as pending. The caller starts the sync. */
export function deleteRecord(account: Account, record: HealthRecord): Promise<HealthRecord> {
  return storeRecord(account, toDeletedRecord(record, account.platform.clock.getTime()));
}
