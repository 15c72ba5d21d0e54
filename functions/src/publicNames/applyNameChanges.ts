import type { Firestore } from 'firebase-admin/firestore';
import { streamDocuments } from '../firestore/streamDocuments';
import type { Population } from '../rankings/population';
import { getPagesCollection, type PublishedRanking } from '../rankings/rankingDocuments';
import { updateRankingRows } from './updateRankingRows';

/**
 * Replaces outdated names in `rankings`, which this run does not recompute. A phone writes its
 * nickname directly, so only this comparison detects the change. Costs one read per page.
 */
export async function applyNameChanges(
  firestore: Firestore,
  rankings: PublishedRanking[],
  { residents, groups }: Population,
): Promise<void> {
  const labelsById = new Map<string, string | null>();
  for (const { id, label } of [...residents, ...groups]) labelsById.set(id, label);

  const changedLabelsById = new Map<string, string | null>();
  for (const { id, runId } of rankings.filter(({ scope }) => scope !== 'municipality')) {
    const pages = getPagesCollection(firestore, id).where('runId', '==', runId);
    for await (const page of streamDocuments(pages, ['rows'])) {
      for (const { targetId, label: storedLabel } of page.data().rows) {
        if (targetId === null || storedLabel === null) continue;
        const label = labelsById.get(targetId);
        if (label !== undefined && label !== storedLabel) changedLabelsById.set(targetId, label);
      }
    }
  }

  for (const [targetId, label] of changedLabelsById) {
    // A null label stays null: the name may have been removed after this run read it.
    await updateRankingRows(firestore, targetId, (row) => (row.label === null ? {} : { label }));
  }
}
