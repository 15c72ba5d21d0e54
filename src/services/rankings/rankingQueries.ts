import type { UseQueryOptions } from '@tanstack/react-query';
import { HOUR_MS, type DateKey } from '../../domain/dates';
import { getPeriod, type Period } from '../../domain/periods';
import type { CohortAverages } from '../../domain/rankings/cohorts';
import { findOwnRank, type OwnRank } from '../../domain/rankings/ownRank';
import { getRankingId, type RankingKey } from '../../domain/rankings/ranking';
import type { Account } from '../account/Account';
import type { CoreServices } from '../CoreServices';
import { fetchRankingSummary, fetchTargetPage } from './rankingReads';

/** The first element of the key of every query that holds ranking data. */
export const RANKINGS_QUERY_KEY = 'rankings';

/** Costs two reads. The data is null when `targetId` has no row. */
export function getOwnRankQuery(
  { backend }: CoreServices,
  key: RankingKey,
  targetId: string,
): UseQueryOptions<OwnRank | null> {
  const rankingId = getRankingId(key);
  return {
    queryKey: [RANKINGS_QUERY_KEY, rankingId, 'ownRank', targetId],
    queryFn: async () => {
      const summary = await fetchRankingSummary(backend, rankingId);
      if (summary === null) return null;
      const page = await fetchTargetPage(backend, { rankingId, runId: summary.runId }, targetId);
      return page && findOwnRank(summary, page, targetId);
    },
  };
}

export function getCohortAveragesQuery(
  { backend }: CoreServices,
  month: Period,
): UseQueryOptions<CohortAverages> {
  const rankingId = getRankingId({ scope: 'individual', period: month });
  return {
    queryKey: [RANKINGS_QUERY_KEY, rankingId, 'cohortAverages'],
    queryFn: async () => (await fetchRankingSummary(backend, rankingId))?.cohortAverages ?? {},
  };
}

export function invalidateRankings({ queryClient }: CoreServices): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RANKINGS_QUERY_KEY] });
}

/** Reads the resident's rank in the current week, unless the cached one is under an hour old. */
export function refreshWeekRank(account: Account, today: DateKey): Promise<void> {
  const key: RankingKey = { scope: 'individual', period: getPeriod('week', today) };
  const { queryKey, queryFn } = getOwnRankQuery(account, key, account.user.get().id);
  return account.queryClient.prefetchQuery({ queryKey, queryFn, staleTime: HOUR_MS });
}
