import type { GetRankingInput, GetRankingResult } from '../../../src/domain/api/rankings';
import { getOwnTargetId } from '../../../src/domain/rankings/ownRank';
import { toPublicRow, type OwnRank } from '../../../src/domain/rankings/ranking';
import { findOwnTeam } from '../contests/contestDocuments';
import type { OwnerContext } from '../runtime/callable';
import { findPublishedRanking, type PublishedRanking } from './rankingDocuments';
import { findOwnRank, STORED_PAGE_SIZE } from './rankingPages';
import { findTargetPage, readRows } from './readPages';
import { getNearbyRange, getPageRange, type RowRange } from './rowRange';

interface OwnRow {
  ownRank: OwnRank | null;
  /** The index in the whole ranking, or -1 without a row. */
  rowIndex: number;
}

const MISSING_ROW: OwnRow = { ownRank: null, rowIndex: -1 };

export async function readOwnRow(
  context: OwnerContext,
  ranking: PublishedRanking,
  targetId: string | null,
): Promise<OwnRow> {
  const page = targetId === null ? undefined : await findTargetPage(context, ranking, targetId);
  if (targetId === null || page === undefined) return MISSING_ROW;
  const indexInPage = page.rows.findIndex((row) => row.targetId === targetId);
  const rowIndex = page.pageIndex * STORED_PAGE_SIZE + indexInPage;
  return { ownRank: findOwnRank(page, targetId), rowIndex };
}

async function findOwnTargetId(
  context: OwnerContext,
  { scope, contestId }: PublishedRanking,
): Promise<string | null> {
  if (contestId === undefined) return getOwnTargetId(context.user, scope);
  return (await findOwnTeam(context, contestId))?.groupId ?? null;
}

function getRowRange(ranking: PublishedRanking, pageIndex: number | null, own: OwnRow): RowRange {
  if (pageIndex === null) return getNearbyRange(own.rowIndex);
  // The map shades every municipality, so their ranking is one page.
  if (ranking.scope === 'municipality') return { startIndex: 0, endIndex: ranking.rowCount };
  return getPageRange(pageIndex);
}

export async function handleGetRanking(
  context: OwnerContext,
  { rankingId, pageIndex }: GetRankingInput,
): Promise<GetRankingResult> {
  const ranking = await findPublishedRanking(context.firestore, rankingId);
  if (ranking === null) return { ranking: null };

  const ownTargetId = await findOwnTargetId(context, ranking);
  const isLaterPage = pageIndex !== null && pageIndex > 0;
  const own = isLaterPage ? MISSING_ROW : await readOwnRow(context, ranking, ownTargetId);
  const rows = await readRows(context, ranking, getRowRange(ranking, pageIndex, own));
  return {
    ranking: {
      computedAt: ranking.computedAt.toMillis(),
      rowCount: ranking.rowCount,
      rows: rows.map((row) => toPublicRow(row, ownTargetId)),
      ownRank: own.ownRank,
      cohortAverages: ranking.cohortAverages,
    },
  };
}
