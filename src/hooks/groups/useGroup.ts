import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Group } from '../../domain/groups/group';
import { getGroupQuery } from '../../services/groups/groupQueries';
import { useAccount, useUser } from '../account/useAccount';

interface GroupOptions {
  isEnabled?: boolean;
  staleTime?: number;
}

/** Reads the resident's group while the screen is focused. Without a group there is no data. */
export function useGroup({
  isEnabled = true,
  ...queryOptions
}: GroupOptions = {}): UseQueryResult<Group> {
  const isFocused = useIsFocused();
  const { groupId } = useUser();
  return useQuery({
    ...getGroupQuery(useAccount(), groupId),
    ...queryOptions,
    enabled: isEnabled && isFocused && groupId !== null,
  });
}
