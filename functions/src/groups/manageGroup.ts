import type { Transaction } from 'firebase-admin/firestore';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import type {
  GroupNameInput,
  JoinCodePayload,
  RemoveGroupMemberInput,
} from '../../../src/domain/api/groups';
import { sendMessage } from '../notices/sendMessage';
import { assertNameAllowed } from '../publicNames/assertNameAllowed';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';
import { generateUnusedJoinCode, getGroupRef, type GroupDocument } from './groupDocuments';
import { removeMembership } from './leaveGroup';
import { findMember } from './memberAliases';

/** Runs `updateGroup` on the caller's group, and refuses a caller who is not its owner. */
export function runOwnerTransaction<Result>(
  context: CallerContext,
  updateGroup: (transaction: Transaction, group: GroupDocument) => Promise<Result>,
): Promise<Result> {
  const { firestore, userId } = context;
  return firestore.runTransaction(async (transaction) => {
    const { groupId } = await readCurrentUser(context, transaction);
    if (groupId === null) throw createRefusal('not_in_group', 'user.groupId is null');

    const group = (await transaction.get(getGroupRef(firestore, groupId))).data();
    if (group?.ownerUserId !== userId) {
      throw createRefusal('not_group_owner', 'group.ownerUserId is not the caller');
    }
    return updateGroup(transaction, group);
  });
}

export function handleRenameGroup(
  context: CallerContext,
  { name }: GroupNameInput,
): Promise<EmptyPayload> {
  return runOwnerTransaction(context, async (transaction, { id: groupId }) => {
    assertNameAllowed(name);
    transaction.update(getGroupRef(context.firestore, groupId), { name });
    return {};
  });
}

export function handleRotateJoinCode(context: CallerContext): Promise<JoinCodePayload> {
  return runOwnerTransaction(context, async (transaction, { id: groupId }) => {
    const joinCode = await generateUnusedJoinCode(context.firestore, transaction);
    transaction.update(getGroupRef(context.firestore, groupId), { joinCode });
    return { joinCode };
  });
}

/** Succeeds without a change when `userId` is not a member, so a retry is safe. */
export function handleRemoveGroupMember(
  context: CallerContext,
  { userId }: RemoveGroupMemberInput,
): Promise<EmptyPayload> {
  return runOwnerTransaction(context, async (transaction, group) => {
    const member = await findMember(context.firestore, transaction, group.id, userId);
    if (member === undefined) return {};

    await removeMembership(context, transaction, member);
    sendMessage(context, transaction, member.id, {
      title: 'グループのメンバーから外れました',
      body: `代表者の操作により、「${group.name}」のメンバーから外れました。歩数とポイントはそのままです。`,
      titleEn: 'You were removed from your group',
      bodyEn: `The organiser removed you from “${group.name}”. You keep your steps and points.`,
      isUrgent: true,
    });
    return {};
  });
}
