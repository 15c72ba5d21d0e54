import type { DateRange } from '../dates';
import type { OwnRank } from '../rankings/ranking';
import type { Contest } from './contest';

export type ContestHeading = Pick<Contest, 'id' | 'title' | 'titleEn' | 'startDate' | 'endDate'>;

/**
 * - `none`: the resident is in no team, and their group has not entered.
 * - `entered`: their group has entered, and its team is not fixed yet.
 * - `dropped`: the team's size was out of bounds at the start.
 * - `joinedLate`: they joined a competing group after the start.
 * - `excluded`: staff have excluded them or their team.
 * - `member`: their steps count for a team, even if they have left its group.
 */
export type Participation = 'none' | 'entered' | 'dropped' | 'joinedLate' | 'excluded' | 'member';

/** A contest as one resident sees it. */
export interface ContestStatus {
  contest: Contest;
  participation: Participation;
  /** The team's size at the start, or null before it is fixed. */
  teamSize: number | null;
  /** The number of ranked teams, or null before the first run. */
  teamCount: number | null;
  ownRank: OwnRank | null;
}

/** The contest that Home shows beside the resident's group. */
export interface ContestOverview extends DateRange {
  groupId: string;
  /** Null for a contest that had not started at the time of the sync. */
  rank: number | null;
}
