import { getPointsCollection } from '../../../functions/src/firestore/collections';
import type { CallerContext } from '../../../functions/src/runtime/serverContext';

export async function readPointEntries({ firestore, userId }: CallerContext) {
  return (await getPointsCollection(firestore, userId).get()).docs.map((entry) => entry.data());
}
