import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getNextDayStart, toDateKey } from '../../domain/dates';
import type { Period } from '../../domain/periods';
import type { OwnRank } from '../../domain/rankings/ownRank';
import { getOwnRankQuery } from '../../services/rankings/rankingQueries';
import { useAccount, useUser } from '../account/useAccount';

/** Reads the resident's individual rank once a day. The data is null when they have no row. */
export function useOwnRank(period: Period): UseQueryResult<OwnRank | null> {
  return useQuery({
    ...getOwnRankQuery(useAccount(), { scope: 'individual', period }, useUser().id),
    staleTime: ({ state }) => getNextDayStart(toDateKey(state.dataUpdatedAt)) - state.dataUpdatedAt,
  });
}
