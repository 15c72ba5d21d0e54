import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../src/domain/dates';
import type { RankingRow } from '../../../src/domain/rankings/ranking';
import { getCollection, getUsersCollection, type Collection } from '../firestore/collections';
import { getGroupsCollection } from '../groups/groupDocuments';
import { getTargetPagesQuery } from '../rankings/rankingDocuments';
import type { ServerContext } from '../runtime/serverContext';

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

/** Removes the name of `targetId` from every stored page, and also the id of a deleted user. */
export async function redactRankingRows(
  firestore: Firestore,
  targetId: string,
  { isUserDeleted } = { isUserDeleted: false },
): Promise<void> {
  const redaction = { label: null, targetId: isUserDeleted ? null : targetId };
  const needsRedaction = (row: RankingRow): boolean =>
    row.targetId === targetId && (isUserDeleted || row.label !== null);

  const { docs: pages } = await getTargetPagesQuery(firestore, targetId).get();
  const affectedPages = pages.filter((page) => page.data().rows.some(needsRedaction));
  await Promise.all(
    affectedPages.map(({ ref }) =>
      // Reads the page again, because another redaction or a run's clean-up may have changed it.
      firestore.runTransaction(async (transaction) => {
        const page = (await transaction.get(ref)).data();
        if (page === undefined) return;
        const rows = page.rows.map((row) => (needsRedaction(row) ? { ...row, ...redaction } : row));
        transaction.update(ref, { rows, targetIds: rows.flatMap((row) => row.targetId ?? []) });
      }),
    ),
  );
}

async function applyRecordedRemovals({ firestore, now }: ServerContext): Promise<void> {
  const removals = getNameRemovalsCollection(firestore);
  for (const removal of (await removals.get()).docs) {
    await redactRankingRows(firestore, removal.id, removal.data());
  }

  const expiredRemovals = removals.where('removedAt', '<', new Date(now - REMOVAL_RETENTION_MS));
  await firestore.runTransaction(async (transaction) => {
    (await transaction.get(expiredRemovals)).forEach(({ ref }) => transaction.delete(ref));
  });
}

/** Staff edit `isNameHidden` in the console, where no function observes the change. */
async function applyStaffRemovals({ firestore }: ServerContext): Promise<void> {
  for (const collection of [getUsersCollection(firestore), getGroupsCollection(firestore)]) {
    const { docs } = await collection.where('isNameHidden', '==', true).select().get();
    for (const { id } of docs) await redactRankingRows(firestore, id);
  }
}

/** Redacts recently removed and staff-hidden names in every stored page, staged or final. */
export async function applyNameRemovals(context: ServerContext): Promise<void> {
  await applyStaffRemovals(context);
  await applyRecordedRemovals(context);
}
