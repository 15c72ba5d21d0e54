import { Timestamp } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../firestore/writeInBatches';
import { removeUserFromDepartures } from '../groups/groupHistory';
import { getNameRemovalsCollection, redactDeletedUser } from '../publicNames/nameRemovals';
import { getNameReportsCollection } from '../publicNames/reportName';
import type { ServerContext } from '../runtime/serverContext';

/**
 * Removes the name and id of a user, who must already be marked `deleted`, from every stored
 * ranking page, team and past membership, and deletes the name reports by and about them.
 * Idempotent.
 */
export async function removeUserFromRankings(
  { firestore, now }: ServerContext,
  userId: string,
): Promise<void> {
  const removal = { isUserDeleted: true, removedAt: Timestamp.fromMillis(now) };
  await getNameRemovalsCollection(firestore).doc(userId).set(removal);
  await redactDeletedUser(firestore, userId);
  await removeUserFromDepartures(firestore, userId);

  const reports = getNameReportsCollection(firestore);
  await deleteQueryResults(reports.where('targetId', '==', userId));
  await deleteQueryResults(reports.where('reporterId', '==', userId));
}
