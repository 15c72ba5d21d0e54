import { getMunicipalitiesCollection } from '../../functions/src/firestore/collections';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { municipalities } from './municipalities.json';

export async function seedMunicipalities({ firestore }: ServerContext): Promise<void> {
  const batch = firestore.batch();
  for (const { id, ...fields } of municipalities) {
    batch.set(getMunicipalitiesCollection(firestore).doc(id), fields);
  }
  await batch.commit();
}
