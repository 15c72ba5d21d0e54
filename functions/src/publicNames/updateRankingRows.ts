import { isDeepStrictEqual } from 'node:util';
import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import type { RankingRow } from '../../../src/domain/rankings/ranking';
import { getTargetPagesQuery } from '../rankings/rankingDocuments';

/** A ranking that is staged but not yet published has no document, and no cached page. */
async function invalidateCachedPages(pageRef: DocumentReference): Promise<void> {
  try {
    await pageRef.parent.parent?.update({ labelRevision: FieldValue.increment(1) });
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

/** Changes the row of `targetId` in every stored page, staged or published. */
export async function updateRankingRows(
  firestore: Firestore,
  targetId: string,
  getChanges: (row: RankingRow) => Partial<RankingRow>,
): Promise<void> {
  const updateRows = (rows: RankingRow[]): RankingRow[] =>
    rows.map((row) => (row.targetId === targetId ? { ...row, ...getChanges(row) } : row));

  const { docs: pages } = await getTargetPagesQuery(firestore, targetId).get();
  const updates = pages
    .filter((page) => !isDeepStrictEqual(page.data().rows, updateRows(page.data().rows)))
    .map(async ({ ref }) => {
      // Reads the page again, because another update or a run's clean-up may have changed it.
      await firestore.runTransaction(async (transaction) => {
        const page = (await transaction.get(ref)).data();
        if (page === undefined) return;
        const rows = updateRows(page.rows);
        transaction.update(ref, { rows, targetIds: rows.flatMap((row) => row.targetId ?? []) });
      });
      await invalidateCachedPages(ref);
    });
  await Promise.all(updates);
}

export function setRowLabels(
  firestore: Firestore,
  targetId: string,
  label: string | null,
): Promise<void> {
  return updateRankingRows(firestore, targetId, () => ({ label }));
}
