import { ValidationError, type Schema } from 'yup';

export interface InvalidDocument {
  id: string;
  field: string;
}

/** Returns the documents that match `schema` without type coercion, and reports each other one. */
export function parseStaffDocuments<Parsed>(
  documents: { id: string }[],
  schema: Schema<Parsed>,
  reportInvalidDocument: (invalidDocument: InvalidDocument) => void,
): Parsed[] {
  return documents.flatMap((document) => {
    try {
      return [schema.validateSync(document, { strict: true })];
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      reportInvalidDocument({ id: document.id, field: error.path ?? '' });
      return [];
    }
  });
}
