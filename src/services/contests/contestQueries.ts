import type { UseQueryOptions } from '@tanstack/react-query';
import type { ListContestsResult } from '../../domain/api/contests';
import type { ContestStatus } from '../../domain/contests/contestStatus';
import type { CoreServices } from '../CoreServices';
import { RANKING_STALE_TIME_MS, RANKINGS_QUERY_KEY } from '../rankings/rankingQueries';

export const CONTESTS_QUERY_KEY = [RANKINGS_QUERY_KEY, 'contests'];

/** The data is null when staff have removed the contest. */
export function getContestQuery(
  { backend }: CoreServices,
  groupId: string | null,
  contestId: string,
): UseQueryOptions<ContestStatus | null> {
  return {
    queryKey: [...CONTESTS_QUERY_KEY, groupId, contestId],
    queryFn: async () => (await backend.callFunction('getContest', { contestId })).status,
    staleTime: RANKING_STALE_TIME_MS,
  };
}

export function getContestListQuery(
  { backend, queryClient }: CoreServices,
  groupId: string | null,
): UseQueryOptions<ListContestsResult> {
  const queryKey = [...CONTESTS_QUERY_KEY, groupId];
  return {
    queryKey,
    queryFn: async () => {
      const list = await backend.callFunction('listContests', {});
      // A listed contest then opens without a call, and offline.
      for (const status of list.current) {
        queryClient.setQueryData([...queryKey, status.contest.id], status);
      }
      return list;
    },
    staleTime: RANKING_STALE_TIME_MS,
  };
}
