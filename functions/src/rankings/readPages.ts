import { MINUTE_MS } from '../../../src/domain/dates';
import type { RankingRow } from '../../../src/domain/rankings/ranking';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';
import { getPagesCollection, type PublishedRanking } from './rankingDocuments';
import { getPageId, STORED_PAGE_SIZE, type RankingPage } from './rankingPages';
import type { RowRange } from './rowRange';

const pageCache = new InstanceCache<RankingPage | undefined>(MINUTE_MS);

/** `ranking` must be freshly read: its `labelRevision` is what discards a page with a removed name. */
function readCachedPage(
  context: ServerContext,
  { id, runId, labelRevision }: PublishedRanking,
  pageIndex: number,
): Promise<RankingPage | undefined> {
  const pageRef = getPagesCollection(context.firestore, id).doc(getPageId(runId, pageIndex));
  const readPage = async (): Promise<RankingPage | undefined> => (await pageRef.get()).data();
  return pageCache.getValue(context, pageRef.path, readPage, labelRevision);
}

export async function readRows(
  context: ServerContext,
  ranking: PublishedRanking,
  { startIndex, endIndex }: RowRange,
): Promise<RankingRow[]> {
  const rows: RankingRow[] = [];
  const firstPageIndex = Math.floor(startIndex / STORED_PAGE_SIZE);
  const endPageIndex = Math.ceil(Math.min(endIndex, ranking.rowCount) / STORED_PAGE_SIZE);
  for (let pageIndex = firstPageIndex; pageIndex < endPageIndex; pageIndex += 1) {
    rows.push(...((await readCachedPage(context, ranking, pageIndex))?.rows ?? []));
  }
  const offset = firstPageIndex * STORED_PAGE_SIZE;
  return rows.slice(startIndex - offset, endIndex - offset);
}

/** Costs one read. */
export async function findTargetPage(
  { firestore }: ServerContext,
  { id, runId }: PublishedRanking,
  targetId: string,
): Promise<RankingPage | undefined> {
  const query = getPagesCollection(firestore, id)
    .where('runId', '==', runId)
    .where('targetIds', 'array-contains', targetId);
  return (await query.limit(1).get()).docs[0]?.data();
}
