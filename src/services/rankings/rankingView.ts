import type { UseQueryOptions } from '@tanstack/react-query';
import { SECOND_MS, type EpochMs } from '../../domain/dates';
import { findOwnRank, type OwnRank } from '../../domain/rankings/ownRank';
import {
  getRankingId,
  type RankingKey,
  type RankingPage,
  type RankingRow,
} from '../../domain/rankings/ranking';
import type { Backend } from '../backend/Backend';
import type { CoreServices } from '../CoreServices';
import { getOwnRankQuery, RANKINGS_QUERY_KEY } from './rankingQueries';
import {
  fetchRankingPage,
  fetchRankingSummary,
  fetchTargetPage,
  MissingPageError,
  type RunReference,
} from './rankingReads';

const MAX_RELOAD_COUNT = 2;
/** Each visit shows the latest run, while switching a selector back and forth costs no read. */
const STALE_TIME_MS = 30 * SECOND_MS;

/** What the Ranking screen shows before any scrolling, all from one run. */
export interface RankingView extends RunReference {
  computedAt: EpochMs;
  rowCount: number;
  firstRows: RankingRow[];
  ownRank: OwnRank | null;
  ownPage: RankingPage | null;
}

async function fetchRankingView(
  backend: Backend,
  rankingId: string,
  targetId: string | null,
): Promise<RankingView | null> {
  const summary = await fetchRankingSummary(backend, rankingId);
  if (summary === null) return null;
  const { runId, computedAt, rowCount } = summary;
  const view = { rankingId, runId, computedAt, rowCount, ownRank: null, ownPage: null };
  if (rowCount === 0) return { ...view, firstRows: [] };

  const firstPage = await fetchRankingPage(backend, view, 0);
  const firstRows = firstPage.rows;
  if (targetId === null) return { ...view, firstRows };

  const canBeOnLaterPage = rowCount > firstRows.length && !firstPage.targetIds.includes(targetId);
  const ownPage = canBeOnLaterPage ? await fetchTargetPage(backend, view, targetId) : firstPage;
  const ownRank = ownPage && findOwnRank(summary, ownPage, targetId);
  return { ...view, firstRows, ownRank, ownPage: ownRank && ownPage };
}

/** Costs at most three reads. The data is null when the ranking has not been computed yet. */
export function getRankingViewQuery(
  services: CoreServices,
  key: RankingKey,
  targetId: string | null,
): UseQueryOptions<RankingView | null> {
  const rankingId = getRankingId(key);
  return {
    queryKey: [RANKINGS_QUERY_KEY, rankingId, 'view', targetId],
    queryFn: async () => {
      const view = await fetchRankingView(services.backend, rankingId, targetId);
      if (targetId !== null) {
        // Keeps the Home and Group screens in agreement with this view, without a read.
        const { queryKey } = getOwnRankQuery(services, key, targetId);
        services.queryClient.setQueryData(queryKey, view?.ownRank ?? null);
      }
      return view;
    },
    staleTime: STALE_TIME_MS,
    retry: (retryCount, error) =>
      error instanceof MissingPageError && retryCount < MAX_RELOAD_COUNT,
  };
}
