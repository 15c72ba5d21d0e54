import { useQuery } from '@tanstack/react-query';
import { getMonthRange, getYear, HOUR_MS, type MonthKey } from '../../domain/dates';
import type { Period } from '../../domain/periods';
import { getCohort, getCohortKey, type Cohort } from '../../domain/rankings/cohorts';
import { isPeriodExpired } from '../../domain/rankings/ranking';
import { getRankingQuery } from '../../services/rankings/rankingQueries';
import { useAccount, useUser } from '../account/useAccount';
import { useToday } from '../ui/useDeviceStatus';

/**
 * Returns the average daily steps of the resident's age band and sex. Returns null while loading,
 * for a cohort that is too small, and for a month before the previous one.
 */
export function useCohortAverage(month: MonthKey): (Cohort & { avgSteps: number }) | null {
  const period: Period = { type: 'month', ...getMonthRange(month) };
  const isExpired = isPeriodExpired(period, useToday());
  const user = useUser();
  const cohort = getCohort(user, getYear(period.startDate));
  const query = useQuery({
    ...getRankingQuery(useAccount(), user, { scope: 'individual', period }, 'nearby'),
    staleTime: HOUR_MS,
    enabled: !isExpired,
  });

  const avgSteps = query.data?.cohortAverages[getCohortKey(cohort)];
  return isExpired || avgSteps === undefined ? null : { ...cohort, avgSteps };
}
