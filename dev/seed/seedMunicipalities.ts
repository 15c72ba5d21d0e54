import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { storeMunicipalities } from '../../scripts/storeMunicipalities';
import municipalitiesFile from './municipalities.json';

export async function seedMunicipalities({ firestore }: ServerContext): Promise<void> {
  await storeMunicipalities(firestore, municipalitiesFile);
}
