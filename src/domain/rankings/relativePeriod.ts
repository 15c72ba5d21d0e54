import type { DateKey } from '../dates';
import { getPeriod, getPreviousPeriod, type Period } from '../periods';

export const RELATIVE_PERIODS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;
export type RelativePeriod = (typeof RELATIVE_PERIODS)[number];

export function resolvePeriod(relativePeriod: RelativePeriod, today: DateKey): Period {
  const thisWeek = getPeriod('week', today);
  const thisMonth = getPeriod('month', today);
  const lastWeek = getPreviousPeriod(thisWeek);
  const lastMonth = getPreviousPeriod(thisMonth);
  return { thisWeek, lastWeek, thisMonth, lastMonth }[relativePeriod];
}
