import { MIN_RANKED_MEMBER_COUNT } from '../../domain/groups/group';
import {
  findUnrankedStepsReason,
  type MissingRowReason,
} from '../../domain/rankings/missingRowReason';
import type { PeriodRankingKey } from '../../domain/rankings/ranking';
import { useUser } from '../account/useAccount';
import { useGroup } from '../groups/useGroup';
import { useSteps } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

/** Says why the resident has no row in a ranking. Returns null while their group is loading. */
export function useMissingRowReason({ scope, period }: PeriodRankingKey): MissingRowReason | null {
  const { groupId, isExcludedFromRankings } = useUser();
  const days = useSteps(period);
  const { data: group } = useGroup({ isEnabled: scope === 'group' });
  const hasEnded = period.endDate < useToday();
  const defaultReason = hasEnded ? 'notCounted' : 'awaitingUpdate';

  switch (scope) {
    case 'individual':
      if (isExcludedFromRankings) return 'excluded';
      return findUnrankedStepsReason([...days.values()]) ?? defaultReason;
    case 'group':
      if (groupId === null) return 'noGroup';
      if (group === undefined) return null;
      if (group.isExcludedFromRankings) return 'excluded';
      if (hasEnded) return 'notCounted';
      return group.memberCount < MIN_RANKED_MEMBER_COUNT ? 'tooFewMembers' : defaultReason;
    case 'municipality':
      return defaultReason;
  }
}
