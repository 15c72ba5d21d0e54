import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ListContestsResult } from '../../domain/api/contests';
import type { ContestStatus } from '../../domain/contests/contestStatus';
import { getContestListQuery, getContestQuery } from '../../services/contests/contestQueries';
import { useAccount, useUser } from '../account/useAccount';

export function useContestList(): UseQueryResult<ListContestsResult> {
  const query = getContestListQuery(useAccount(), useUser().groupId);
  return useQuery({ ...query, enabled: useIsFocused() });
}

export function useContest(contestId: string): UseQueryResult<ContestStatus | null> {
  const query = getContestQuery(useAccount(), useUser().groupId, contestId);
  return useQuery({ ...query, enabled: useIsFocused() });
}
