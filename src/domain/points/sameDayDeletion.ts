import { isInRange, toDateKey, type DateKey } from '../dates';
import { getRecordDate, type HealthRecord } from '../records/healthRecord';

/**
 * Compares the phone's `updatedAt`, so a deletion that is uploaded on a later day still counts.
 * An `updatedAt` before the record's own date comes from a wrong clock, and does not count.
 */
export function isSameDayDeletion(record: HealthRecord, awardedOn: DateKey): boolean {
  const range = { startDate: getRecordDate(record), endDate: awardedOn };
  return record.deleted && isInRange(toDateKey(record.updatedAt), range);
}
