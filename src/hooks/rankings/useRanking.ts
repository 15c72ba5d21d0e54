import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RankingKey, RankingView } from '../../domain/rankings/ranking';
import { getRankingQuery } from '../../services/rankings/rankingQueries';
import { useAccount, useUser } from '../account/useAccount';

/** Reads the first rows, or those around the resident's. The data is null before the first run. */
export function useRanking(
  key: RankingKey,
  rowSelection: 'first' | 'nearby',
): UseQueryResult<RankingView | null> {
  return useQuery({
    ...getRankingQuery(useAccount(), useUser(), key, rowSelection),
    // A visited tab stays mounted, and would otherwise be read again at each foreground.
    enabled: useIsFocused(),
  });
}
