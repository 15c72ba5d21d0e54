import { randomUUID } from 'node:crypto';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { EpochMs } from '../../../src/domain/dates';
import type { RankedEntry } from '../../../src/domain/rankings/rankEntries';
import { getRankingId, type RankingKey } from '../../../src/domain/rankings/ranking';
import { deleteQueryResults, writeInBatches } from '../firestore/writeInBatches';
import type { ServerContext } from '../runtime/serverContext';
import {
  getPagesCollection,
  getRankingsCollection,
  type RankingDocument,
} from './rankingDocuments';
import { getPageId, paginateRows } from './rankingPages';

/** A ranking whose pages are all stored, but to which no reader is directed yet. */
export interface StagedRanking {
  rankingId: string;
  document: RankingDocument;
}

interface RankingContent extends Pick<
  RankingDocument,
  'cohortAverages' | 'contestId' | 'exclusionHash'
> {
  rows: RankedEntry[];
}

/** Makes run ids sort by start time. */
function getRunIdPrefix(startedAt: EpochMs): string {
  return new Date(startedAt).toISOString().replace(/\D/g, '');
}

export async function stageRanking(
  { firestore, now }: ServerContext,
  key: RankingKey,
  { rows, ...fields }: RankingContent,
): Promise<StagedRanking> {
  const runId = `${getRunIdPrefix(now)}-${randomUUID().slice(0, 8)}`;
  const rankingId = getRankingId(key);
  const pages = getPagesCollection(firestore, rankingId);
  await writeInBatches(firestore, paginateRows(rows, runId), (batch, page) =>
    batch.set(pages.doc(getPageId(runId, page.pageIndex)), page),
  );

  const document = {
    ...fields,
    scope: key.scope,
    runId,
    computedAt: Timestamp.fromMillis(now),
    rowCount: rows.length,
  };
  return { rankingId, document };
}

/** Directs readers to the staged pages, unless a run that started later has already published. */
export async function publishRanking(
  firestore: Firestore,
  { rankingId, document }: StagedRanking,
): Promise<void> {
  const rankingRef = getRankingsCollection(firestore).doc(rankingId);
  const startedAt = document.computedAt.toMillis();
  const pages = getPagesCollection(firestore, rankingId);

  const obsoletePages = await firestore.runTransaction(async (transaction) => {
    const published = (await transaction.get(rankingRef)).data();
    if (published !== undefined && published.computedAt.toMillis() > startedAt) {
      return pages.where('runId', '==', document.runId);
    }

    transaction.set(rankingRef, document);
    // No earlier run can publish after this commit. The replaced run stays for its current readers.
    const earlierPages = pages.where('runId', '<', getRunIdPrefix(startedAt));
    return published ? earlierPages.where('runId', '!=', published.runId) : earlierPages;
  });
  await deleteQueryResults(obsoletePages);
}
