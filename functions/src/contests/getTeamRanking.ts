import type { GetTeamRankingInput } from '../../../src/domain/api/contests';
import type { GetRankingResult } from '../../../src/domain/api/rankings';
import { getPublicNickname } from '../../../src/domain/publicNames/publicNames';
import {
  getContestRankingId,
  toPublicRow,
  type RankingRow,
} from '../../../src/domain/rankings/ranking';
import { getUserRef } from '../firestore/collections';
import { findPublishedRanking } from '../rankings/rankingDocuments';
import { findOwnRank } from '../rankings/rankingPages';
import { getNearbyRange, getPageRange } from '../rankings/rowRange';
import type { OwnerContext } from '../runtime/callable';
import { findOwnTeam } from './contestDocuments';

async function readNamedRow(context: OwnerContext, row: RankingRow): Promise<RankingRow> {
  if (row.targetId === null) return row;
  const user = (await getUserRef(context.firestore, row.targetId).get()).data();
  const label = user === undefined || user.deleted ? null : getPublicNickname(user);
  return toPublicRow({ ...row, label }, context.userId);
}

/** Ranks the members of the caller's team by their capped averages. Costs one read per row. */
export async function handleGetTeamRanking(
  context: OwnerContext,
  { contestId, pageIndex }: GetTeamRankingInput,
): Promise<GetRankingResult> {
  const { firestore, user } = context;
  const [team, ranking] = await Promise.all([
    findOwnTeam(context, contestId),
    findPublishedRanking(firestore, getContestRankingId(contestId)),
  ]);
  if (team?.rows === undefined || ranking === null) return { ranking: null };

  const { rows } = team;
  const { startIndex, endIndex } =
    pageIndex === null
      ? getNearbyRange(rows.findIndex(({ targetId }) => targetId === user.id))
      : getPageRange(pageIndex);
  const rowReads = rows.slice(startIndex, endIndex).map((row) => readNamedRow(context, row));
  const ownRank = findOwnRank({ rows, nextHigher: null }, user.id);
  return {
    ranking: {
      computedAt: ranking.computedAt.toMillis(),
      rowCount: rows.length,
      rows: await Promise.all(rowReads),
      ownRank: ownRank && { ...ownRank, label: getPublicNickname(user) },
      cohortAverages: {},
    },
  };
}
