import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../src/domain/dates';
import { saveRecord } from '../../../src/services/records/recordService';
import type { TestPhone } from '../phone/TestPhone';
import { createTestRecord } from './testRecords';

/** Saves and uploads a record through the services, without a screen. */
export async function uploadRecord(phone: TestPhone, fields, dayOffset = 0) {
  const recordedAt = phone.clock.getTime() + dayOffset * DAY_MS;
  const record = await saveRecord(phone.account, { id: randomUUID(), recordedAt, ...fields });
  await phone.account.sync.syncDueEntries();
  return record;
}

/** Stores a weight on the phone without uploading it. */
export function savePendingWeight(phone: TestPhone, weightKg = 64.2) {
  const value = createTestRecord(phone.clock.getTime(), { type: 'weight', weightKg });
  return phone.account.localStore.saveEntries([{ kind: 'record', value }]);
}
