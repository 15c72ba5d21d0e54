import type { Query } from 'firebase-admin/firestore';
import type { Schema } from 'yup';
import { tierSchema, type Tier } from '../../src/domain/benefits/tier';
import { municipalitySchema } from '../../src/domain/municipality';
import { parseStaffDocuments } from '../../src/domain/staffDocuments';
import { MunicipalityIndex } from '../cells/MunicipalityIndex';
import type { StoredDocument } from '../layouts/SheetLayout';
import { CommandError } from './CommandError';
import type { StaffContext } from './StaffContext';

export async function readDocuments(query: Query): Promise<StoredDocument[]> {
  return (await query.get()).docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Skips a malformed document, as the app does, and tells the operator. */
export async function readValidDocuments<Parsed>(
  { terminal }: StaffContext,
  query: Query,
  schema: Schema<Parsed>,
): Promise<Parsed[]> {
  return parseStaffDocuments(await readDocuments(query), schema, ({ id, field }) =>
    terminal.printStatus(`Skipped document ${id}: its field ${field} is invalid.`),
  );
}

export async function readMunicipalities(context: StaffContext): Promise<MunicipalityIndex> {
  const collection = context.firestore.collection('municipalities');
  const municipalities = await readValidDocuments(context, collection, municipalitySchema);
  if (municipalities.length === 0) {
    throw new CommandError(
      'The project has no municipalities. Check --project, or run npm run load:municipalities.',
    );
  }
  return new MunicipalityIndex(municipalities);
}

/** Returns the tiers in ascending order of `minPoints`. */
export async function readTiers(context: StaffContext): Promise<Tier[]> {
  const tiers = await readValidDocuments(
    context,
    context.firestore.collection('tiers'),
    tierSchema,
  );
  return tiers.sort((first, second) => first.minPoints - second.minPoints);
}
