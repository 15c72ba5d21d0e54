import type { User } from '../account/user';
import type { EpochMs } from '../dates';
import {
  countPages,
  RANKING_PAGE_SIZE,
  type RankedAverage,
  type RankingPage,
  type RankingRow,
  type RankingScope,
  type RankingSummary,
} from './ranking';

/** The number of rows shown on each side of the viewer's row. */
const NEARBY_ROW_COUNT = 4;

export interface OwnRank extends RankingRow {
  rowCount: number;
  computedAt: EpochMs;
  /** The next rank to reach, or null at rank 1. */
  nextHigher: RankedAverage | null;
}

/** Returns null for the group scope when the user has no group. */
export function getOwnTargetId(user: User, scope: RankingScope): string | null {
  return { individual: user.id, group: user.groupId, municipality: user.municipalityId }[scope];
}

export function findOwnRank(
  { rowCount, computedAt }: RankingSummary,
  page: RankingPage,
  targetId: string,
): OwnRank | null {
  const ownRow = page.rows.find((row) => row.targetId === targetId);
  if (ownRow === undefined) return null;

  const higherRow = page.rows.findLast((row) => row.avgSteps > ownRow.avgSteps) ?? page.nextHigher;
  const nextHigher = higherRow && { rank: higherRow.rank, avgSteps: higherRow.avgSteps };
  return { ...ownRow, rowCount, computedAt, nextHigher };
}

/** Returns null in the lower half, where a percentage would only discourage. */
export function calculateTopPercent({ rank, rowCount }: OwnRank): number | null {
  const percent = Math.ceil((rank * 100) / rowCount);
  return percent <= 50 ? percent : null;
}

/** Returns the other page that holds rows near `targetId`, or null when `page` holds them all. */
export function findAdjacentPageIndex(
  { pageIndex, rows }: RankingPage,
  targetId: string,
  rowCount: number,
): number | null {
  const rowIndex = rows.findIndex((row) => row.targetId === targetId);
  if (rowIndex < NEARBY_ROW_COUNT && pageIndex > 0) return pageIndex - 1;

  const hasNextPage = pageIndex + 1 < countPages(rowCount);
  return rowIndex + NEARBY_ROW_COUNT >= RANKING_PAGE_SIZE && hasNextPage ? pageIndex + 1 : null;
}

/** `pages` are consecutive, in any order, and one of them contains `targetId`. */
export function selectNearbyRows(
  pages: RankingPage[],
  targetId: string,
  precedingRowCount: number = NEARBY_ROW_COUNT,
): RankingRow[] {
  const rows = [...pages]
    .sort((first, second) => first.pageIndex - second.pageIndex)
    .flatMap((page) => page.rows);
  const rowIndex = rows.findIndex((row) => row.targetId === targetId);
  return rows.slice(Math.max(0, rowIndex - precedingRowCount), rowIndex + NEARBY_ROW_COUNT + 1);
}
