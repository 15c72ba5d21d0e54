import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { CONTEST_HISTORY_DAY_COUNT } from '../../../src/domain/contests/contest';
import { DAY_MS, toDateKey } from '../../../src/domain/dates';
import type { ModerationFlags } from '../../../src/domain/publicNames/publicNames';
import { getCollection, type Collection } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { deleteQueryResults, writeInBatches } from '../firestore/writeInBatches';
import type { ServerContext } from '../runtime/serverContext';
import type { GroupDocument } from './groupDocuments';

/** A membership that has ended. */
interface DepartureDocument {
  groupId: string;
  /** Null once the user is deleted. */
  userId: string | null;
  joinedAt: Timestamp;
  leftAt: Timestamp;
}

/** Names a deleted group in the rankings and contests in which it still has a row. */
interface DeletedGroupDocument extends ModerationFlags {
  name: string;
  deletedAt: Timestamp;
}

export function getDeparturesCollection(firestore: Firestore): Collection<DepartureDocument> {
  return getCollection(firestore, 'groupDepartures');
}

export function getDeletedGroupsCollection(firestore: Firestore): Collection<DeletedGroupDocument> {
  return getCollection(firestore, 'deletedGroups');
}

export function recordDeparture(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  { id, deleted, groupId, groupJoinedAt: joinedAt }: UserDocument,
): void {
  // Rosters are fixed at midnight, so a membership that began today is in none of them.
  if (!groupId || !joinedAt || toDateKey(joinedAt.toMillis()) === toDateKey(now)) return;
  transaction.create(getDeparturesCollection(firestore).doc(), {
    groupId,
    userId: deleted ? null : id,
    joinedAt,
    leftAt: Timestamp.fromMillis(now),
  });
}

export function recordGroupDeletion(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  { id, name, isNameHidden, isExcludedFromRankings = false, createdAt }: GroupDocument,
): void {
  if (toDateKey(createdAt.toMillis()) === toDateKey(now)) return;
  transaction.set(getDeletedGroupsCollection(firestore).doc(id), {
    name,
    isNameHidden,
    isExcludedFromRankings,
    deletedAt: Timestamp.fromMillis(now),
  });
}

export async function removeUserFromDepartures(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const { docs } = await getDeparturesCollection(firestore).where('userId', '==', userId).get();
  await writeInBatches(firestore, docs, (batch, { ref }) => batch.update(ref, { userId: null }));
}

export function deleteExpiredDepartures({ firestore, now }: ServerContext): Promise<void> {
  const expiryTime = new Date(now - CONTEST_HISTORY_DAY_COUNT * DAY_MS);
  return deleteQueryResults(getDeparturesCollection(firestore).where('leftAt', '<', expiryTime));
}
