import type { EpochMs } from '../dates';
import type { HealthRecord } from './healthRecord';

/** A record in Firestore. The app's SDK and the Admin SDK each have their own `Timestamp` class. */
export interface RecordDocument<Timestamp> extends Omit<HealthRecord, 'recordedAt' | 'updatedAt'> {
  userId: string;
  recordedAt: Timestamp;
  updatedAt: Timestamp;
}

export function toHealthRecord(document: RecordDocument<{ toMillis(): EpochMs }>): HealthRecord {
  const { userId, recordedAt, updatedAt, ...fields } = document;
  return { ...fields, recordedAt: recordedAt.toMillis(), updatedAt: updatedAt.toMillis() };
}
