import type { ContestStatus } from '../../domain/contests/contestStatus';
import type { Account } from '../account/Account';
import { runServerAction } from '../account/runServerAction';
import { GROUP_QUERY_KEY } from '../groups/groupQueries';
import { CONTESTS_QUERY_KEY, getContestQuery } from './contestQueries';

/** Enters the resident's group, or withdraws it when `isEntered` is false. */
export function setContestEntry(
  account: Account,
  contestId: string,
  isEntered: boolean,
): Promise<void> {
  const { backend, queryClient } = account;
  const { groupId } = account.user.get();
  const query = getContestQuery(account, groupId, contestId);
  const participation = isEntered ? 'entered' : 'none';
  return runServerAction(account, {
    async send() {
      await backend.callFunction(isEntered ? 'enterContest' : 'withdrawFromContest', { contestId });
      void queryClient.invalidateQueries({ queryKey: CONTESTS_QUERY_KEY, refetchType: 'none' });
      queryClient.setQueryData<ContestStatus | null>(
        query.queryKey,
        (status) => status && { ...status, participation },
      );
    },
    queryKeys: [CONTESTS_QUERY_KEY, [GROUP_QUERY_KEY]],
    isApplied: async (user) =>
      user.groupId === groupId &&
      (await queryClient.fetchQuery(query))?.participation === participation,
  });
}
