import type { Group } from '../../../src/domain/groups/group';
import { getPublicNickname } from '../../../src/domain/publicNames/publicNames';
import { getUserRef } from '../firestore/collections';
import type { OwnerContext } from '../runtime/callable';
import { createRefusal } from '../runtime/refusal';
import { getGroupRef, type GroupDocument } from './groupDocuments';

export async function readOwnGroup({ firestore, user }: OwnerContext): Promise<GroupDocument> {
  const group = user.groupId && (await getGroupRef(firestore, user.groupId).get()).data();
  if (!group) throw createRefusal('not_in_group', 'user.groupId matches no group');
  return group;
}

async function isUserIdVisible(context: OwnerContext, userId: string): Promise<boolean> {
  if (userId === context.userId) return true;
  const user = (await getUserRef(context.firestore, userId).get()).data();
  return user !== undefined && !user.deleted && getPublicNickname(user) !== null;
}

export async function handleGetGroup(context: OwnerContext): Promise<Group> {
  const group = await readOwnGroup(context);
  const { id, name, joinCode, memberCount, isNameHidden, isExcludedFromRankings = false } = group;
  const isOwnerVisible = await isUserIdVisible(context, group.ownerUserId);
  const ownerUserId = isOwnerVisible ? group.ownerUserId : null;
  return { id, name, joinCode, ownerUserId, memberCount, isNameHidden, isExcludedFromRankings };
}
