import type { ContestHeading, ContestStatus } from '../contests/contestStatus';
import type { EmptyPayload } from './emptyPayload';
import type { GetRankingResult, RowSelection } from './rankings';

export interface ContestInput {
  contestId: string;
}

export type GetTeamRankingInput = ContestInput & RowSelection;

export interface GetContestResult {
  /** Null when staff have removed the contest. */
  status: ContestStatus | null;
}

export interface ListContestsResult {
  /** Running, then counting, then announced, then recently final. */
  current: ContestStatus[];
  /** All other contests, latest first. */
  past: ContestHeading[];
}

export interface ContestCallables {
  listContests: { input: EmptyPayload; result: ListContestsResult };
  getContest: { input: ContestInput; result: GetContestResult };
  getTeamRanking: { input: GetTeamRankingInput; result: GetRankingResult };
  enterContest: { input: ContestInput; result: EmptyPayload };
  withdrawFromContest: { input: ContestInput; result: EmptyPayload };
}
