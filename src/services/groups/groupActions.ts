import type { JoinGroupResult } from '../../domain/api/groups';
import type { Group } from '../../domain/groups/group';
import type { Account } from '../account/Account';
import { reloadUser } from '../account/userDocument';
import { getFailureReason } from '../backend/failure';
import { getGroupQuery, GROUP_QUERY_KEY, invalidateGroup } from './groupQueries';

async function enterGroup(account: Account, call: Promise<JoinGroupResult>): Promise<void> {
  try {
    await account.user.update({ groupId: (await call).groupId });
  } catch (error) {
    if (getFailureReason(error) !== 'already_in_group') throw error;
    // An earlier attempt succeeded, but its reply was lost.
    await reloadUser(account);
  }
}

function updateCachedGroup(account: Account, changes: Partial<Group>): void {
  const { queryKey } = getGroupQuery(account, account.user.get().groupId);
  account.queryClient.setQueryData<Group>(queryKey, (group) => group && { ...group, ...changes });
}

export function createGroup(account: Account, name: string): Promise<void> {
  return enterGroup(account, account.backend.callFunction('createGroup', { name }));
}

export function joinGroup(account: Account, joinCode: string): Promise<void> {
  return enterGroup(account, account.backend.callFunction('joinGroup', { joinCode }));
}

export async function leaveGroup({ backend, user, queryClient }: Account): Promise<void> {
  const { groupId } = user.get();
  await backend.callFunction('leaveGroup', {});
  await user.update({ groupId: null });
  queryClient.removeQueries({ queryKey: [GROUP_QUERY_KEY, groupId] });
}

export async function renameGroup(account: Account, name: string): Promise<void> {
  await account.backend.callFunction('renameGroup', { name });
  updateCachedGroup(account, { name });
}

export async function rotateJoinCode(account: Account): Promise<void> {
  updateCachedGroup(account, await account.backend.callFunction('rotateJoinCode', {}));
}

export async function removeGroupMember(account: Account, userId: string): Promise<void> {
  await account.backend.callFunction('removeGroupMember', { userId });
  await invalidateGroup(account);
}
