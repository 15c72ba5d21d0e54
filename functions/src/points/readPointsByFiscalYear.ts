import {
  addPointsByFiscalYear,
  type PointsByFiscalYear,
} from '../../../src/domain/points/pointTotals';
import { getPointsCollection } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import type { ServerContext } from '../runtime/serverContext';

/** Sums the entries of an account whose document has no `pointsByFiscalYear` yet. */
export async function readPointsByFiscalYear(
  { firestore }: Pick<ServerContext, 'firestore'>,
  user: Pick<UserDocument, 'id' | 'pointsByFiscalYear'>,
): Promise<PointsByFiscalYear> {
  if (user.pointsByFiscalYear !== undefined) return user.pointsByFiscalYear;
  const { docs } = await getPointsCollection(firestore, user.id).get();
  const entries = docs.map((snapshot) => snapshot.data());
  return addPointsByFiscalYear({}, entries);
}
