import type { DateRange } from '../../domain/dates';
import type { RankPosition } from '../../domain/rankings/ranking';
import { useOverview } from '../home/useOverview';

/**
 * Returns the resident's rank in this or last week, as of the last sync. Null means no row, and
 * undefined that no sync has returned `week`.
 */
export function useWeekRank(week: DateRange): RankPosition | null | undefined {
  return useOverview().weekRanks?.[week.startDate];
}
