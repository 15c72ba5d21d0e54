import type { RankedEntry } from '../../../src/domain/rankings/rankEntries';
import type { OwnRank, RankedAverage, RankingRow } from '../../../src/domain/rankings/ranking';

/** The number of rows in a stored page. */
export const STORED_PAGE_SIZE = 100;

export interface RankingPage {
  runId: string;
  pageIndex: number;
  targetIds: string[];
  /** A row without a name keeps its `targetId` here. `toPublicRow` removes it for other phones. */
  rows: RankingRow[];
  /** The lowest average above that of the page's first row, or null when that row has rank 1. */
  nextHigher: RankedAverage | null;
}

export function getPageId(runId: string, pageIndex: number): string {
  return `${runId}_${pageIndex}`;
}

function toRankedAverage(row: RankedAverage | null | undefined): RankedAverage | null {
  return row ? { rank: row.rank, avgSteps: row.avgSteps } : null;
}

export function paginateRows(rows: RankedEntry[], runId: string): RankingPage[] {
  return Array.from({ length: Math.ceil(rows.length / STORED_PAGE_SIZE) }, (_, pageIndex) => {
    const pageRows = rows.slice(pageIndex * STORED_PAGE_SIZE, (pageIndex + 1) * STORED_PAGE_SIZE);
    // A rank is one more than the number of rows with a higher average.
    const higherRowCount = (pageRows[0]?.rank ?? 1) - 1;
    return {
      runId,
      pageIndex,
      targetIds: pageRows.map(({ targetId }) => targetId),
      rows: pageRows,
      nextHigher: toRankedAverage(rows[higherRowCount - 1]),
    };
  });
}

/** Returns null when `page` has no row for `targetId`. */
export function findOwnRank(
  page: Pick<RankingPage, 'rows' | 'nextHigher'>,
  targetId: string,
): OwnRank | null {
  const ownRow = page.rows.find((row) => row.targetId === targetId);
  if (ownRow === undefined) return null;

  const higherRow = page.rows.findLast((row) => row.avgSteps > ownRow.avgSteps);
  return { ...ownRow, nextHigher: toRankedAverage(higherRow ?? page.nextHigher) };
}
