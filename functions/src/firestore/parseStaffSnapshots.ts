import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { Schema } from 'yup';
import { parseStaffDocuments } from '../../../src/domain/staffDocuments';

/** Skips a malformed document, and logs its id and field but none of its values. */
export function parseStaffSnapshots<Parsed>(
  collectionName: string,
  snapshots: DocumentSnapshot[],
  schema: Schema<Parsed>,
): Parsed[] {
  const documents = snapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  return parseStaffDocuments(documents, schema, ({ id, field }) => {
    warn('invalid_staff_document', { collectionName, id, field });
  });
}
