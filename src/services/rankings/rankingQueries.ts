import type { UseQueryOptions } from '@tanstack/react-query';
import type { User } from '../../domain/account/user';
import { SECOND_MS } from '../../domain/dates';
import { getOwnTargetId } from '../../domain/rankings/ownRank';
import { getRankingId, type RankingKey, type RankingView } from '../../domain/rankings/ranking';
import type { Account } from '../account/Account';
import type { Backend } from '../backend/Backend';
import type { CoreServices } from '../CoreServices';

/** The first element of the key of every query that holds ranking or contest data. */
export const RANKINGS_QUERY_KEY = 'rankings';

/** Each visit shows the latest run, while switching a selector back and forth costs no call. */
export const RANKING_STALE_TIME_MS = 30 * SECOND_MS;

/** A null `pageIndex` selects the rows around the resident's. Returns null before the first run. */
export async function fetchRanking(
  backend: Backend,
  key: RankingKey,
  pageIndex: number | null,
): Promise<RankingView | null> {
  const call =
    'contestId' in key && key.scope === 'individual'
      ? backend.callFunction('getTeamRanking', { contestId: key.contestId, pageIndex })
      : backend.callFunction('getRanking', { rankingId: getRankingId(key), pageIndex });
  return (await call).ranking;
}

/** Home shows the overview's rank, which must not be older than the Ranking screen's. */
function storeWeekRank({ overview, platform }: Account, key: RankingKey, view: RankingView): void {
  if (!('period' in key) || key.scope !== 'individual' || key.period.type !== 'week') return;
  const position = view.ownRank && { rank: view.ownRank.rank, rowCount: view.rowCount };
  overview
    .update({ weekRanks: { ...overview.get().weekRanks, [key.period.startDate]: position } })
    .catch((error: unknown) => platform.crashReporter.reportError(error));
}

export function getRankingQuery(
  account: Account,
  user: User,
  key: RankingKey,
  rowSelection: 'first' | 'nearby',
): UseQueryOptions<RankingView | null> {
  const ownTargetId = getOwnTargetId(user, key.scope);
  return {
    queryKey: [RANKINGS_QUERY_KEY, getRankingId(key), key.scope, rowSelection, ownTargetId],
    queryFn: async () => {
      const view = await fetchRanking(account.backend, key, rowSelection === 'first' ? 0 : null);
      if (view !== null) storeWeekRank(account, key, view);
      return view;
    },
    staleTime: RANKING_STALE_TIME_MS,
  };
}

export function invalidateRankings({ queryClient }: CoreServices): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RANKINGS_QUERY_KEY] });
}
