import { readDocuments, readMunicipalities, readTiers } from '../runtime/staffCollections';
import type { StaffContext } from '../runtime/StaffContext';
import type { CollectionName } from './collectionNames';
import { createLayout } from './layouts';
import type { SheetLayout, StoredDocument } from './SheetLayout';

/** Reads every document of a collection, malformed ones included, and what its layout needs. */
export async function readCollection(
  context: StaffContext,
  name: CollectionName,
  fiscalYear?: number,
): Promise<{ layout: SheetLayout; documents: StoredDocument[] }> {
  const [municipalities, tiers, documents] = await Promise.all([
    readMunicipalities(context),
    name === 'shops' ? readTiers(context) : [],
    readDocuments(context.firestore.collection(name)),
  ]);
  const tierNames = [...new Set(tiers.map((tier) => tier.name))];
  const layout = createLayout(name, { municipalities, tierNames, fiscalYear, now: context.now });
  return { layout, documents };
}
