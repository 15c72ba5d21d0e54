import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import type { CheckJoinCodeResult, ListGroupMembersResult } from '../../domain/api/groups';
import { MINUTE_MS } from '../../domain/dates';
import type { Group } from '../../domain/groups/group';
import type { PeriodType } from '../../domain/periods';
import type { Account } from '../account/Account';
import { reloadUser } from '../account/reloadUser';
import { getFailureReason } from '../backend/failure';
import type { CoreServices } from '../CoreServices';

export const GROUP_QUERY_KEY = 'group';

/** Short, because an organiser who has shared the code comes back to see who has joined. */
const GROUP_STALE_TIME_MS = MINUTE_MS;

/** `not_in_group` means that the owner has removed the resident, so the user is reloaded. */
async function waitForMemberRead<Result>(account: Account, read: Promise<Result>): Promise<Result> {
  try {
    return await read;
  } catch (error) {
    if (getFailureReason(error) === 'not_in_group') await reloadUser(account);
    throw error;
  }
}

/** Menu and Home show the overview's name, which must not be older than the group's own page. */
export function storeGroupName({ overview, platform }: Account, { id, name }: Group): void {
  overview
    .update({ group: { id, name } })
    .catch((error: unknown) => platform.crashReporter.reportError(error));
}

async function fetchOwnGroup(account: Account): Promise<Group> {
  const group = await waitForMemberRead(account, account.backend.callFunction('getGroup', {}));
  storeGroupName(account, group);
  return group;
}

export function getGroupQuery(account: Account, groupId: string | null): UseQueryOptions<Group> {
  return {
    queryKey: [GROUP_QUERY_KEY, groupId],
    queryFn: groupId === null ? skipToken : () => fetchOwnGroup(account),
    staleTime: GROUP_STALE_TIME_MS,
  };
}

export function getGroupMembersQuery(
  account: Account,
  groupId: string,
  periodType: PeriodType = 'week',
): UseQueryOptions<ListGroupMembersResult> {
  return {
    queryKey: [GROUP_QUERY_KEY, groupId, 'members', periodType],
    queryFn: () =>
      waitForMemberRead(account, account.backend.callFunction('listGroupMembers', { periodType })),
    staleTime: GROUP_STALE_TIME_MS,
  };
}

/** A wrong `joinCode` counts against the limit on wrong codes. */
export function getInvitedGroupQuery(
  { backend }: CoreServices,
  joinCode: string,
): UseQueryOptions<CheckJoinCodeResult> {
  return {
    queryKey: ['invitedGroup', joinCode],
    queryFn: () => backend.callFunction('checkJoinCode', { joinCode }),
    gcTime: 0,
  };
}

export function invalidateGroup({ queryClient }: CoreServices): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [GROUP_QUERY_KEY] });
}
