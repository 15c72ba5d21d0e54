import type { EpochMs } from '../dates';
import type { HealthRecord } from './healthRecord';

/** A record in Firestore. The app's SDK and the Admin SDK each have their own `Timestamp` class. */
export interface RecordDocument<Timestamp> extends Omit<HealthRecord, 'recordedAt' | 'updatedAt'> {
  userId: string;
  recordedAt: Timestamp;
  updatedAt: Timestamp;
}

export function createRecordDocument<Timestamp>(
  record: HealthRecord,
  userId: string,
  timestampClass: { fromMillis(time: EpochMs): Timestamp },
): RecordDocument<Timestamp> {
  return {
    ...record,
    userId,
    recordedAt: timestampClass.fromMillis(record.recordedAt),
    updatedAt: timestampClass.fromMillis(record.updatedAt),
  };
}

export function toHealthRecord(document: RecordDocument<{ toMillis(): EpochMs }>): HealthRecord {
  const { userId, recordedAt, updatedAt, ...fields } = document;
  return { ...fields, recordedAt: recordedAt.toMillis(), updatedAt: updatedAt.toMillis() };
}
