import type { EpochMs } from '../dates';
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

export interface ListGroupMembersResult {
  /** Ranked by this week's average. `targetId` is the user id. */
  members: RankedEntry[];
  computedAt: EpochMs;
}

export interface RemoveGroupMemberInput {
  userId: string;
}

export interface GroupCallables {
  createGroup: { input: GroupNameInput; result: CreateGroupResult };
  checkJoinCode: { input: JoinCodePayload; result: CheckJoinCodeResult };
  joinGroup: { input: JoinCodePayload; result: JoinGroupResult };
  leaveGroup: { input: EmptyPayload; result: EmptyPayload };
  listGroupMembers: { input: EmptyPayload; result: ListGroupMembersResult };
  renameGroup: { input: GroupNameInput; result: EmptyPayload };
  removeGroupMember: { input: RemoveGroupMemberInput; result: EmptyPayload };
  rotateJoinCode: { input: EmptyPayload; result: JoinCodePayload };
}
