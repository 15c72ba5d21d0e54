import type { RankingView } from '../rankings/ranking';

export interface RowSelection {
  /** Null selects the rows around the caller's. */
  pageIndex: number | null;
}

export interface GetRankingInput extends RowSelection {
  rankingId: string;
}

export interface GetRankingResult {
  /** Null when the ranking has not been computed. */
  ranking: RankingView | null;
}

export interface RankingCallables {
  getRanking: { input: GetRankingInput; result: GetRankingResult };
}
