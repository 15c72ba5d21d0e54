import type { EpochMs } from '../dates';
import type { Group } from '../groups/group';
import type { PeriodType } from '../periods';
import type { RankedEntry } from '../rankings/rankEntries';
import type { EmptyPayload } from './emptyPayload';

export interface GroupNameInput {
  name: string;
}

export interface JoinCodePayload {
  joinCode: string;
}

export interface CheckJoinCodeResult {
  name: string;
}

export interface JoinGroupResult {
  groupId: string;
}

export type CreateGroupResult = JoinGroupResult & JoinCodePayload;

export interface ListGroupMembersInput {
  /** The current week, which is the default, or the current month. */
  periodType?: PeriodType;
}

/** In display order. An `unsynced` member has not synced in the period. */
export const MEMBER_STATUSES = ['ranked', 'unsynced', 'excluded'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** `targetId` is the user id, or an alias for another member who has no public name. */
export interface GroupMember extends RankedEntry {
  /** `rank` and `avgSteps` apply only to a `ranked` member. */
  status: MemberStatus;
}

export interface ListGroupMembersResult {
  /** Every member, by `status` and then by descending average. */
  members: GroupMember[];
  computedAt: EpochMs;
}

export interface RemoveGroupMemberInput {
  /** The member's `targetId`. */
  userId: string;
}

export interface GroupCallables {
  createGroup: { input: GroupNameInput; result: CreateGroupResult };
  checkJoinCode: { input: JoinCodePayload; result: CheckJoinCodeResult };
  joinGroup: { input: JoinCodePayload; result: JoinGroupResult };
  getGroup: { input: EmptyPayload; result: Group };
  leaveGroup: { input: EmptyPayload; result: EmptyPayload };
  listGroupMembers: { input: ListGroupMembersInput; result: ListGroupMembersResult };
  renameGroup: { input: GroupNameInput; result: EmptyPayload };
  removeGroupMember: { input: RemoveGroupMemberInput; result: EmptyPayload };
  rotateJoinCode: { input: EmptyPayload; result: JoinCodePayload };
}
