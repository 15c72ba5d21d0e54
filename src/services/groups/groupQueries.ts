import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { doc, getDoc } from 'firebase/firestore/lite';
import type { CheckJoinCodeResult, ListGroupMembersResult } from '../../domain/api/groups';
import { MINUTE_MS } from '../../domain/dates';
import type { Group } from '../../domain/groups/group';
import type { PeriodType } from '../../domain/periods';
import type { Account } from '../account/Account';
import { reloadUser } from '../account/reloadUser';
import type { Backend } from '../backend/Backend';
import { getFailureReason } from '../backend/failure';
import type { CoreServices } from '../CoreServices';

export const GROUP_QUERY_KEY = 'group';

/** Short, because an organiser who has shared the code comes back to see who has joined. */
const GROUP_STALE_TIME_MS = MINUTE_MS;

async function fetchGroup(backend: Backend, id: string): Promise<Group> {
  const snapshot = await backend.applyRequestTimeout(getDoc(doc(backend.firestore, 'groups', id)));
  const { name, joinCode, ownerUserId, memberCount, isNameHidden, isExcludedFromRankings } =
    snapshot.data() as Group;
  return { id, name, joinCode, ownerUserId, memberCount, isNameHidden, isExcludedFromRankings };
}

/** A refused read means that the owner has removed the resident, so the user is reloaded. */
async function waitForMemberRead<Result>(account: Account, read: Promise<Result>): Promise<Result> {
  try {
    return await read;
  } catch (error) {
    const reason = getFailureReason(error);
    if (reason === 'permission_denied' || reason === 'not_in_group') await reloadUser(account);
    throw error;
  }
}

/** Menu and Home show the overview's name, which must not be older than the group's own page. */
export function storeGroupName({ overview, platform }: Account, { id, name }: Group): void {
  overview
    .update({ group: { id, name } })
    .catch((error: unknown) => platform.crashReporter.reportError(error));
}

async function fetchOwnGroup(account: Account, groupId: string): Promise<Group> {
  const group = await waitForMemberRead(account, fetchGroup(account.backend, groupId));
  storeGroupName(account, group);
  return group;
}

export function getGroupQuery(account: Account, groupId: string | null): UseQueryOptions<Group> {
  return {
    queryKey: [GROUP_QUERY_KEY, groupId],
    queryFn: groupId === null ? skipToken : () => fetchOwnGroup(account, groupId),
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
