import { countPages, RANKING_PAGE_SIZE, type RankedAverage, type RankingPage } from './ranking';

export interface RankingEntry {
  targetId: string;
  label: string | null;
  avgSteps: number;
}

export type RankedEntry = RankingEntry & RankedAverage;

export function calculateAverageSteps(
  totalSteps: number,
  dayCount: number,
  residentCount = 1,
): number {
  return Math.round(totalSteps / (dayCount * residentCount));
}

function compareEntries(first: RankingEntry, second: RankingEntry): number {
  return second.avgSteps - first.avgSteps || (first.targetId < second.targetId ? -1 : 1);
}

/** Sorts by descending average. Equal averages share a rank (1, 1, 3) and are ordered by id. */
export function rankEntries(entries: RankingEntry[]): RankedEntry[] {
  const rows: RankedEntry[] = [];
  for (const { targetId, label, avgSteps } of [...entries].sort(compareEntries)) {
    const previousRow = rows.at(-1);
    const rank = previousRow?.avgSteps === avgSteps ? previousRow.rank : rows.length + 1;
    rows.push({ targetId, label, avgSteps, rank });
  }
  return rows;
}

function findNextHigher(rows: RankedEntry[], rowIndex: number): RankedAverage | null {
  // A rank is one more than the number of rows with a higher average.
  const higherRowCount = (rows[rowIndex]?.rank ?? 1) - 1;
  const row = rows[higherRowCount - 1];
  return row === undefined ? null : { rank: row.rank, avgSteps: row.avgSteps };
}

export function paginateRows(rows: RankedEntry[], runId: string): RankingPage[] {
  return Array.from({ length: countPages(rows.length) }, (_, pageIndex) => {
    const startIndex = pageIndex * RANKING_PAGE_SIZE;
    const pageRows = rows.slice(startIndex, startIndex + RANKING_PAGE_SIZE);
    return {
      runId,
      pageIndex,
      targetIds: pageRows.map(({ targetId }) => targetId),
      rows: pageRows,
      nextHigher: findNextHigher(rows, startIndex),
    };
  });
}
