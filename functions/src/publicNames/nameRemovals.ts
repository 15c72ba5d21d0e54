import { Filter, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../src/domain/dates';
import { removeUserFromTeams } from '../contests/contestDocuments';
import { getCollection, getUsersCollection, type Collection } from '../firestore/collections';
import { getGroupsCollection } from '../groups/groupDocuments';
import { getDeletedGroupsCollection } from '../groups/groupHistory';
import type { ServerContext } from '../runtime/serverContext';
import { setRowLabels, updateRankingRows } from './updateRankingRows';

/** Longer than the ranking job's timeout, so that every run in progress sees a removal. */
const REMOVAL_RETENTION_MS = HOUR_MS;

/** Tells a ranking run in progress that the name it read for a user is no longer public. */
interface NameRemovalDocument {
  isUserDeleted: boolean;
  removedAt: Timestamp;
}

/** Documents are keyed by user id. */
export function getNameRemovalsCollection(firestore: Firestore): Collection<NameRemovalDocument> {
  return getCollection(firestore, 'nameRemovals');
}

/** Removes the name and the id of `userId` from every stored page and team. */
export async function redactDeletedUser(firestore: Firestore, userId: string): Promise<void> {
  await updateRankingRows(firestore, userId, () => ({ label: null, targetId: null }));
  await removeUserFromTeams(firestore, userId);
}

async function applyRecordedRemovals({ firestore, now }: ServerContext): Promise<void> {
  const removals = getNameRemovalsCollection(firestore);
  for (const removal of (await removals.get()).docs) {
    if (removal.data().isUserDeleted) await redactDeletedUser(firestore, removal.id);
    else await setRowLabels(firestore, removal.id, null);
  }

  const expiredRemovals = removals.where('removedAt', '<', new Date(now - REMOVAL_RETENTION_MS));
  await firestore.runTransaction(async (transaction) => {
    (await transaction.get(expiredRemovals)).forEach(({ ref }) => transaction.delete(ref));
  });
}

/** Staff can set the flags in the console, where no function observes the change. */
async function applyStaffRemovals({ firestore }: ServerContext): Promise<void> {
  const filter = Filter.or(
    Filter.where('isNameHidden', '==', true),
    Filter.where('isExcludedFromRankings', '==', true),
  );
  const collections = [
    getUsersCollection(firestore),
    getGroupsCollection(firestore),
    getDeletedGroupsCollection(firestore),
  ];
  for (const collection of collections) {
    const { docs } = await collection.where(filter).select().get();
    for (const { id } of docs) await setRowLabels(firestore, id, null);
  }
}

/** Redacts recently removed and staff-hidden names in every stored page, staged or final. */
export async function applyNameRemovals(context: ServerContext): Promise<void> {
  await applyStaffRemovals(context);
  await applyRecordedRemovals(context);
}
