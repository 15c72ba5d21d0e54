import type { ListGroupMembersResult } from '../../../src/domain/api/groups';
import { toDateKey, type EpochMs } from '../../../src/domain/dates';
import { countElapsedDays, getPeriod, getPeriodKey } from '../../../src/domain/periods';
import { getPublicNickname } from '../../../src/domain/publicNames/publicNames';
import {
  calculateAverageSteps,
  rankEntries,
  type RankingEntry,
} from '../../../src/domain/rankings/rankEntries';
import type { UserDocument } from '../firestore/userDocument';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext, ServerContext } from '../runtime/serverContext';
import { getGroupRef, getMembersQuery } from './groupDocuments';
import { getMemberAlias } from './memberAliases';
import { readCachedMemberList, type MemberList } from './memberListCache';

/** A computed list costs one read per member, so the members of a larger group share a cached one. */
const MAX_UNCACHED_MEMBER_COUNT = 20;

function toWeekEntries(users: UserDocument[], now: EpochMs): RankingEntry[] {
  const today = toDateKey(now);
  const week = getPeriod('week', today);
  const dayCount = countElapsedDays(week, today);
  return users.map((user) => {
    const label = getPublicNickname(user);
    const totalSteps = user.isExcludedFromRankings ? 0 : user.stepTotals[getPeriodKey(week)];
    return {
      targetId: label === null ? getMemberAlias(user) : user.id,
      label,
      avgSteps: calculateAverageSteps(totalSteps ?? 0, dayCount),
    };
  });
}

async function computeMemberList(
  { firestore, now }: ServerContext,
  groupId: string,
): Promise<MemberList> {
  const { docs } = await getMembersQuery(firestore, groupId).get();
  const users = docs.map((document) => document.data()).filter(({ deleted }) => !deleted);
  return { entries: toWeekEntries(users, now), computedAt: now };
}

export async function handleListGroupMembers(
  context: CallerContext,
): Promise<ListGroupMembersResult> {
  const user = await readCurrentUser(context);
  const group = user.groupId && (await getGroupRef(context.firestore, user.groupId).get()).data();
  if (!group) throw createRefusal('not_in_group', 'user.groupId matches no group');

  const computeList = (): Promise<MemberList> => computeMemberList(context, group.id);
  const { entries, computedAt } =
    group.memberCount > MAX_UNCACHED_MEMBER_COUNT
      ? await readCachedMemberList(context, group.id, computeList)
      : await computeList();

  // A cached list may predate the caller's joining or latest steps.
  const ownIds = [user.id, getMemberAlias(user)];
  const members = rankEntries([
    ...entries.filter(({ targetId }) => !ownIds.includes(targetId)),
    ...toWeekEntries([user], context.now).map((entry) => ({ ...entry, targetId: user.id })),
  ]);
  return { members, computedAt };
}
