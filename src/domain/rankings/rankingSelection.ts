import type { DateKey } from '../dates';
import { getPeriod, getPreviousPeriod, type Period } from '../periods';
import type { RankingScope } from './ranking';

export const RELATIVE_PERIODS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;
type RelativePeriod = (typeof RELATIVE_PERIODS)[number];

/** The state of the Ranking screen's two controls. */
export interface RankingSelection {
  scope: RankingScope;
  relativePeriod: RelativePeriod;
}

export const DEFAULT_RANKING_SELECTION: RankingSelection = {
  scope: 'individual',
  relativePeriod: 'thisWeek',
};

export function resolvePeriod(relativePeriod: RelativePeriod, today: DateKey): Period {
  const thisWeek = getPeriod('week', today);
  const thisMonth = getPeriod('month', today);
  const lastWeek = getPreviousPeriod(thisWeek);
  const lastMonth = getPreviousPeriod(thisMonth);
  return { thisWeek, lastWeek, thisMonth, lastMonth }[relativePeriod];
}
