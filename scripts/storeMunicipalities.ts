import type { Firestore } from 'firebase-admin/firestore';
import { array, object } from 'yup';
import { getMunicipalitiesCollection } from '../functions/src/firestore/collections';
import { municipalitySchema } from '../src/domain/municipality';
import { documentIdSchema } from '../src/domain/validation';

const entrySchema = municipalitySchema
  .noUnknown('${path} has unknown fields: ${unknown}')
  .test('documentId', '${path}.id must be a string that is a valid document id', ({ id }) =>
    documentIdSchema.isValidSync(id, { strict: true }),
  );
const fileSchema = object({ municipalities: array(entrySchema).required().min(1) }).typeError(
  'the file must hold an object with a municipalities array',
);

/**
 * Creates or replaces the municipalities in `fileContent`, and returns their count. It writes
 * nothing if any entry is invalid, and deletes no document, because residents refer to them.
 */
export async function storeMunicipalities(
  firestore: Firestore,
  fileContent: unknown,
): Promise<number> {
  const { municipalities } = fileSchema.validateSync(fileContent, { strict: true });
  const ids = municipalities.map(({ id }) => id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId !== undefined) throw new Error(`id ${duplicateId} appears more than once`);

  const batch = firestore.batch();
  for (const { id, ...fields } of municipalities) {
    batch.set(getMunicipalitiesCollection(firestore).doc(id), fields);
  }
  await batch.commit();
  return municipalities.length;
}
