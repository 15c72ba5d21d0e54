import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getOwnTargetId } from '../../domain/rankings/ownRank';
import type { RankingKey } from '../../domain/rankings/ranking';
import { getRankingViewQuery, type RankingView } from '../../services/rankings/rankingView';
import { useAccount, useUser } from '../account/useAccount';

export function useRankingView(key: RankingKey): UseQueryResult<RankingView | null> {
  return useQuery({
    ...getRankingViewQuery(useAccount(), key, getOwnTargetId(useUser(), key.scope)),
    // A visited tab stays mounted, and would otherwise be read again at each foreground.
    enabled: useIsFocused(),
  });
}
