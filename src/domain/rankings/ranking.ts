import type { DateKey, EpochMs } from '../dates';
import { getPeriod, getPeriodKey, getPreviousPeriod, type Period } from '../periods';
import type { CohortAverages } from './cohorts';

export const RANKING_SCOPES = ['individual', 'group', 'municipality'] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];

export interface PeriodRankingKey {
  scope: RankingScope;
  period: Period;
}

interface ContestRankingKey {
  /** `group` ranks the contest's teams, and `individual` the members of the viewer's team. */
  scope: 'group' | 'individual';
  contestId: string;
}

export type RankingKey = PeriodRankingKey | ContestRankingKey;

export interface RankedAverage {
  rank: number;
  avgSteps: number;
}

export interface RankingRow extends RankedAverage {
  /** The id of a user, group or municipality. Null for a deleted user, and after `toPublicRow`. */
  targetId: string | null;
  /** Null when the name is not public. */
  label: string | null;
}

export interface OwnRank extends RankingRow {
  /** The next rank to reach, or null at rank 1. */
  nextHigher: RankedAverage | null;
}

export interface RankPosition {
  rank: number;
  rowCount: number;
}

/** The part of one run that a phone receives. */
export interface RankingView {
  computedAt: EpochMs;
  rowCount: number;
  rows: RankingRow[];
  /** Null when the viewer has no row. Pages after the first do not look it up. */
  ownRank: OwnRank | null;
  /** Empty except in a month's individual ranking. */
  cohortAverages: CohortAverages;
}

export function getContestRankingId(contestId: string): string {
  return `contest_${contestId}`;
}

export function getRankingId(key: RankingKey): string {
  if ('contestId' in key) return getContestRankingId(key.contestId);
  return `${key.scope}_${getPeriodKey(key.period)}`;
}

/** Removes the id from another's unnamed row, because an earlier page may pair it with a name. */
export function toPublicRow(row: RankingRow, ownTargetId: string | null): RankingRow {
  return row.label === null && row.targetId !== ownTargetId ? { ...row, targetId: null } : row;
}

/** Only the current and the previous week and month have rankings. */
export function isPeriodExpired({ type, startDate }: Period, today: DateKey): boolean {
  return startDate < getPreviousPeriod(getPeriod(type, today)).startDate;
}
