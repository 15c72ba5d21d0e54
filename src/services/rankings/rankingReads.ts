import { collection, doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore/lite';
import { getPageId, type RankingPage, type RankingSummary } from '../../domain/rankings/ranking';
import type { Backend } from '../backend/Backend';

export interface RunReference {
  rankingId: string;
  runId: string;
}

/** The page's run has been deleted, so the reader must start again from the ranking document. */
export class MissingPageError extends Error {}

/** Returns null when the ranking has not been computed yet. */
export async function fetchRankingSummary(
  backend: Backend,
  rankingId: string,
): Promise<RankingSummary | null> {
  const snapshot = await backend.applyRequestTimeout(
    getDoc(doc(backend.firestore, 'rankings', rankingId)),
  );
  if (!snapshot.exists()) return null;
  const { runId, computedAt, rowCount, cohortAverages } = snapshot.data();
  return { runId, computedAt: computedAt.toMillis(), rowCount, cohortAverages };
}

export async function fetchRankingPage(
  backend: Backend,
  { rankingId, runId }: RunReference,
  pageIndex: number,
): Promise<RankingPage> {
  const path = `rankings/${rankingId}/pages/${getPageId(runId, pageIndex)}`;
  const snapshot = await backend.applyRequestTimeout(getDoc(doc(backend.firestore, path)));
  if (!snapshot.exists()) throw new MissingPageError(`${path} does not exist`);
  return snapshot.data() as RankingPage;
}

export async function fetchTargetPage(
  backend: Backend,
  { rankingId, runId }: RunReference,
  targetId: string,
): Promise<RankingPage | null> {
  const pageQuery = query(
    collection(backend.firestore, 'rankings', rankingId, 'pages'),
    where('runId', '==', runId),
    where('targetIds', 'array-contains', targetId),
    limit(1),
  );
  const [page] = (await backend.applyRequestTimeout(getDocs(pageQuery))).docs;
  return page === undefined ? null : (page.data() as RankingPage);
}
