import type { Group } from '../../domain/groups/group';
import type { Account } from '../account/Account';
import { runServerAction } from '../account/runServerAction';
import {
  getGroupMembersQuery,
  getGroupQuery,
  GROUP_QUERY_KEY,
  invalidateGroup,
  storeGroupName,
} from './groupQueries';

/** After a failure, `isApplied` receives the resident's refetched group, if there is one. */
function runGroupAction(
  account: Account,
  send: () => Promise<void>,
  isApplied: (group: Group) => boolean | Promise<boolean>,
): Promise<void> {
  return runServerAction(account, {
    send,
    queryKeys: [[GROUP_QUERY_KEY]],
    isApplied: async ({ groupId }) =>
      groupId !== null &&
      isApplied(await account.queryClient.fetchQuery(getGroupQuery(account, groupId))),
  });
}

function getCachedGroup({ queryClient, user }: Account): Group | undefined {
  return queryClient.getQueryData([GROUP_QUERY_KEY, user.get().groupId]);
}

function updateCachedGroup(account: Account, changes: Partial<Group>): void {
  const cachedGroup = getCachedGroup(account);
  if (cachedGroup === undefined) return;
  const group = { ...cachedGroup, ...changes };
  account.queryClient.setQueryData([GROUP_QUERY_KEY, group.id], group);
  storeGroupName(account, group);
}

export function createGroup(account: Account, name: string): Promise<void> {
  const { backend, user } = account;
  return runGroupAction(
    account,
    async () => {
      const { groupId } = await backend.callFunction('createGroup', { name });
      await user.update({ groupId });
    },
    (group) => group.ownerUserId === user.get().id && group.name === name,
  );
}

export function joinGroup(account: Account, joinCode: string): Promise<void> {
  const { backend, user } = account;
  return runGroupAction(
    account,
    async () => {
      const { groupId } = await backend.callFunction('joinGroup', { joinCode });
      await user.update({ groupId });
    },
    (group) => group.joinCode === joinCode,
  );
}

export async function leaveGroup(account: Account): Promise<void> {
  const { backend, user, queryClient } = account;
  const queryKey = [GROUP_QUERY_KEY, user.get().groupId];
  await runServerAction(account, {
    async send() {
      await backend.callFunction('leaveGroup', {});
      await user.update({ groupId: null });
    },
    isApplied: ({ groupId }) => groupId === null,
  });
  queryClient.removeQueries({ queryKey });
}

export function renameGroup(account: Account, name: string): Promise<void> {
  return runGroupAction(
    account,
    async () => {
      await account.backend.callFunction('renameGroup', { name });
      updateCachedGroup(account, { name });
    },
    (group) => group.name === name,
  );
}

export function rotateJoinCode(account: Account): Promise<void> {
  const previousCode = getCachedGroup(account)?.joinCode;
  return runGroupAction(
    account,
    async () => {
      updateCachedGroup(account, await account.backend.callFunction('rotateJoinCode', {}));
    },
    (group) => previousCode !== undefined && group.joinCode !== previousCode,
  );
}

export function removeGroupMember(account: Account, userId: string): Promise<void> {
  return runGroupAction(
    account,
    async () => {
      await account.backend.callFunction('removeGroupMember', { userId });
      await invalidateGroup(account);
    },
    async (group) => {
      const { members } = await account.queryClient.fetchQuery(
        getGroupMembersQuery(account, group.id),
      );
      return members.every(({ targetId }) => targetId !== userId);
    },
  );
}
