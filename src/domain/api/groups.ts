import type { EpochMs } from '../dates';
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

/** `targetId` is the user id, or an alias for another member who has no public name. */
export interface GroupMember extends RankedEntry {
  /** When false, `avgSteps` is 0 and `rank` is the last one. */
  hasSynced: boolean;
}

export interface ListGroupMembersResult {
  /** Every member, by descending average. Those who have not synced in the period come last. */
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
  leaveGroup: { input: EmptyPayload; result: EmptyPayload };
  listGroupMembers: { input: ListGroupMembersInput; result: ListGroupMembersResult };
  renameGroup: { input: GroupNameInput; result: EmptyPayload };
  removeGroupMember: { input: RemoveGroupMemberInput; result: EmptyPayload };
  rotateJoinCode: { input: EmptyPayload; result: JoinCodePayload };
}
