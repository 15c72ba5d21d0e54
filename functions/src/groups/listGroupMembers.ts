import {
  MEMBER_STATUSES,
  type GroupMember,
  type ListGroupMembersInput,
  type ListGroupMembersResult,
  type MemberStatus,
} from '../../../src/domain/api/groups';
import { toDateKey, type DateKey } from '../../../src/domain/dates';
import {
  countElapsedDays,
  getPeriod,
  getPeriodKey,
  type PeriodType,
} from '../../../src/domain/periods';
import { getPublicNickname } from '../../../src/domain/publicNames/publicNames';
import { calculateAverageSteps, rankEntries } from '../../../src/domain/rankings/rankEntries';
import type { UserDocument } from '../firestore/userDocument';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext, ServerContext } from '../runtime/serverContext';
import { readOwnGroup } from './getGroup';
import { getMembersQuery } from './groupDocuments';
import { getMemberAlias } from './memberAliases';
import { readCachedMemberList, type MemberEntry, type MemberList } from './memberListCache';

/** A computed list costs one read per member, so the members of a larger group share a cached one. */
const MAX_UNCACHED_MEMBER_COUNT = 20;

/** `stepTotals` has the key of a period once the user has synced in it, with or without steps. */
function getAverageSteps(user: UserDocument, type: PeriodType, today: DateKey): number | null {
  const period = getPeriod(type, today);
  const totalSteps = user.stepTotals[getPeriodKey(period)];
  if (totalSteps === undefined || user.isExcludedFromRankings) return null;
  return calculateAverageSteps(totalSteps, countElapsedDays(period, today));
}

function toMemberEntry(user: UserDocument, today: DateKey): MemberEntry {
  const label = getPublicNickname(user);
  return {
    targetId: label === null ? getMemberAlias(user) : user.id,
    label,
    isExcluded: user.isExcludedFromRankings === true,
    avgSteps: {
      week: getAverageSteps(user, 'week', today),
      month: getAverageSteps(user, 'month', today),
    },
  };
}

async function computeMemberList(
  { firestore, now }: ServerContext,
  groupId: string,
): Promise<MemberList> {
  const { docs } = await getMembersQuery(firestore, groupId).get();
  const users = docs.map((document) => document.data()).filter(({ deleted }) => !deleted);
  return { entries: users.map((user) => toMemberEntry(user, toDateKey(now))), computedAt: now };
}

function getMemberStatus(entry: MemberEntry, periodType: PeriodType): MemberStatus {
  if (entry.isExcluded) return 'excluded';
  return entry.avgSteps[periodType] === null ? 'unsynced' : 'ranked';
}

function rankMembers(entries: MemberEntry[], periodType: PeriodType): GroupMember[] {
  return MEMBER_STATUSES.flatMap((status) => {
    const averages = entries
      .filter((entry) => getMemberStatus(entry, periodType) === status)
      .map((entry) => ({ ...entry, avgSteps: entry.avgSteps[periodType] ?? 0 }));
    return rankEntries(averages).map((member) => ({ ...member, status }));
  });
}

export async function handleListGroupMembers(
  context: CallerContext,
  { periodType = 'week' }: ListGroupMembersInput = {},
): Promise<ListGroupMembersResult> {
  const user = await readCurrentUser(context);
  const group = await readOwnGroup({ ...context, user });

  const computeList = (): Promise<MemberList> => computeMemberList(context, group.id);
  const { entries, computedAt } =
    group.memberCount > MAX_UNCACHED_MEMBER_COUNT
      ? await readCachedMemberList(context, group, computeList)
      : await computeList();

  // A cached list may predate the caller's latest steps.
  const ownEntry = { ...toMemberEntry(user, toDateKey(context.now)), targetId: user.id };
  const ownIds = [user.id, getMemberAlias(user)];
  const otherEntries = entries.filter(({ targetId }) => !ownIds.includes(targetId));
  return { members: rankMembers([...otherEntries, ownEntry], periodType), computedAt };
}
