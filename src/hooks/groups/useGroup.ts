import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Group } from '../../domain/groups/group';
import { getGroupQuery } from '../../services/groups/groupQueries';
import { useAccount, useUser } from '../account/useAccount';

/** Reads the resident's group while the screen is focused. Without a group there is no data. */
export function useGroup({
  isEnabled = true,
}: { isEnabled?: boolean } = {}): UseQueryResult<Group> {
  const isFocused = useIsFocused();
  const { groupId } = useUser();
  return useQuery({
    ...getGroupQuery(useAccount(), groupId),
    enabled: isEnabled && isFocused && groupId !== null,
  });
}
