import type { RankedAverage } from './ranking';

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
  return (
    second.avgSteps - first.avgSteps ||
    // Among ties in id order, the position of an unnamed row would reveal the range of its id.
    Number(first.label === null) - Number(second.label === null) ||
    (first.targetId < second.targetId ? -1 : 1)
  );
}

/** Sorts by descending average. Equal averages share a rank (1, 1, 3). */
export function rankEntries(entries: RankingEntry[]): RankedEntry[] {
  const rows: RankedEntry[] = [];
  for (const { targetId, label, avgSteps } of [...entries].sort(compareEntries)) {
    const previousRow = rows.at(-1);
    const rank = previousRow?.avgSteps === avgSteps ? previousRow.rank : rows.length + 1;
    rows.push({ targetId, label, avgSteps, rank });
  }
  return rows;
}
