import { Timestamp } from 'firebase-admin/firestore';
import { getRecordsCollection } from '../../../functions/src/firestore/collections';
import type { CallerContext } from '../../../functions/src/runtime/serverContext';
import { createRecordDocument } from '../../../src/domain/records/recordDocument';
import { type RecordFields, createTestRecord } from './testRecords';

export async function readRecords({ firestore, userId }: CallerContext) {
  return (await getRecordsCollection(firestore, userId).get()).docs.map((record) => record.data());
}

export async function storeRecord({ firestore, userId, now }: CallerContext, fields: RecordFields) {
  const record = createTestRecord(now, fields);
  await getRecordsCollection(firestore, userId)
    .doc(record.id)
    .set(createRecordDocument(record, userId, Timestamp));
  return record;
}
