import type { DateKey, EpochMs } from '../dates';
import { getPeriod, getPeriodKey, getPreviousPeriod, type Period } from '../periods';
import type { CohortAverages } from './cohorts';

export const RANKING_SCOPES = ['individual', 'group', 'municipality'] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];

export const RANKING_PAGE_SIZE = 100;

export interface RankingKey {
  scope: RankingScope;
  period: Period;
}

export interface RankedAverage {
  rank: number;
  avgSteps: number;
}

export interface RankingRow extends RankedAverage {
  /** The id of a user, group or municipality. Null once the user is deleted. */
  targetId: string | null;
  /** Null when the name is not public. */
  label: string | null;
}

export interface RankingSummary {
  /** Selects the pages that are published. */
  runId: string;
  computedAt: EpochMs;
  rowCount: number;
  /** Empty except in a month's individual ranking. */
  cohortAverages: CohortAverages;
}

export interface RankingPage {
  runId: string;
  pageIndex: number;
  targetIds: string[];
  rows: RankingRow[];
  /** The lowest average above that of the page's first row, or null when that row has rank 1. */
  nextHigher: RankedAverage | null;
}

export function getRankingId({ scope, period }: RankingKey): string {
  return `${scope}_${getPeriodKey(period)}`;
}

export function getPageId(runId: string, pageIndex: number): string {
  return `${runId}_${pageIndex}`;
}

export function countPages(rowCount: number): number {
  return Math.ceil(rowCount / RANKING_PAGE_SIZE);
}

/** Only the current and the previous week and month have rankings. */
export function isPeriodExpired({ type, startDate }: Period, today: DateKey): boolean {
  return startDate < getPreviousPeriod(getPeriod(type, today)).startDate;
}
