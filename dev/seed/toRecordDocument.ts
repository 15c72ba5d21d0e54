import { Timestamp } from 'firebase-admin/firestore';
import type { RecordDocument } from '../../functions/src/firestore/collections';
import type { HealthRecord } from '../../src/domain/records/healthRecord';

export function toRecordDocument(record: HealthRecord, userId: string): RecordDocument {
  return {
    ...record,
    userId,
    recordedAt: Timestamp.fromMillis(record.recordedAt),
    updatedAt: Timestamp.fromMillis(record.updatedAt),
  };
}
