import type { Transaction } from 'firebase-admin/firestore';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import type {
  GroupNameInput,
  JoinCodePayload,
  RemoveGroupMemberInput,
} from '../../../src/domain/api/groups';
import { getUserRef } from '../firestore/collections';
import { assertNameAllowed } from '../publicNames/assertNameAllowed';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';
import { generateUnusedJoinCode, getGroupRef } from './groupDocuments';
import { removeMembership } from './leaveGroup';

/** Runs `updateGroup` on the caller's group, and refuses a caller who is not its owner. */
function runOwnerTransaction<Result>(
  context: CallerContext,
  updateGroup: (transaction: Transaction, groupId: string) => Promise<Result>,
): Promise<Result> {
  const { firestore, userId } = context;
  return firestore.runTransaction(async (transaction) => {
    const { groupId } = await readCurrentUser(context, transaction);
    if (groupId === null) throw createRefusal('not_in_group', 'user.groupId is null');

    const group = (await transaction.get(getGroupRef(firestore, groupId))).data();
    if (group?.ownerUserId !== userId) {
      throw createRefusal('not_group_owner', 'group.ownerUserId is not the caller');
    }
    return updateGroup(transaction, groupId);
  });
}

export function handleRenameGroup(
  context: CallerContext,
  { name }: GroupNameInput,
): Promise<EmptyPayload> {
  return runOwnerTransaction(context, async (transaction, groupId) => {
    assertNameAllowed(name);
    transaction.update(getGroupRef(context.firestore, groupId), { name });
    return {};
  });
}

export function handleRotateJoinCode(context: CallerContext): Promise<JoinCodePayload> {
  return runOwnerTransaction(context, async (transaction, groupId) => {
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
  const { firestore } = context;
  return runOwnerTransaction(context, async (transaction, groupId) => {
    const member = (await transaction.get(getUserRef(firestore, userId))).data();
    if (member?.groupId === groupId) {
      await removeMembership(firestore, transaction, { userId, groupId });
    }
    return {};
  });
}
