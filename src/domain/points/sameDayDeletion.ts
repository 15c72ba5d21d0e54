import { toDateKey, type DateKey } from '../dates';
import type { HealthRecord } from '../records/healthRecord';

/** Compares the phone's `updatedAt`, so a deletion that is uploaded on a later day still counts. */
export function isSameDayDeletion(record: HealthRecord, awardedOn: DateKey): boolean {
  return record.deleted && toDateKey(record.updatedAt) <= awardedOn;
}
