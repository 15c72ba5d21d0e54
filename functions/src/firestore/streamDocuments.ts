import type {
  DocumentData,
  FieldPath,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

/**
 * Yields a consistent snapshot of `query` without retaining it. `fields` must include the field of
 * a range filter, because the SDK resumes an interrupted stream from that field's last value.
 */
export function streamDocuments<Document extends DocumentData>(
  query: Query<Document, Document>,
  fields: (string | FieldPath)[],
): AsyncIterable<QueryDocumentSnapshot<Document>> {
  const stream: AsyncIterable<unknown> = query.select(...fields).stream();
  return stream as AsyncIterable<QueryDocumentSnapshot<Document>>;
}
