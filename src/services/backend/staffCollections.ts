import { collection, getDocs } from 'firebase/firestore/lite';
import type { Schema } from 'yup';
import { parseStaffDocuments } from '../../domain/staffDocuments';
import type { CoreServices } from '../CoreServices';

/** Reads a collection that staff edit by hand. A malformed document is skipped and reported. */
export async function fetchStaffCollection<Document>(
  { backend, platform }: CoreServices,
  collectionName: 'municipalities' | 'tiers',
  schema: Schema<Document>,
): Promise<Document[]> {
  const snapshot = await backend.applyRequestTimeout(
    getDocs(collection(backend.firestore, collectionName)),
  );
  const documents = snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
  return parseStaffDocuments(documents, schema, ({ id, field }) => {
    platform.crashReporter.reportFailure('invalid_staff_document', { collectionName, id, field });
  });
}
