import type {
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { JOIN_CODE_LENGTH, type Group } from '../../../src/domain/groups/group';
import { generateCode } from '../codes/generateCode';
import { getCollection, getUsersCollection, type Collection } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';

export interface GroupDocument extends Group {
  createdAt: Timestamp;
}

export function getGroupsCollection(firestore: Firestore): Collection<GroupDocument> {
  return getCollection(firestore, 'groups');
}

export function getGroupRef(
  firestore: Firestore,
  groupId: string,
): DocumentReference<GroupDocument, GroupDocument> {
  return getGroupsCollection(firestore).doc(groupId);
}

export function getMembersQuery(
  firestore: Firestore,
  groupId: string,
): Query<UserDocument, UserDocument> {
  return getUsersCollection(firestore).where('groupId', '==', groupId);
}

export async function findGroupByJoinCode(
  firestore: Firestore,
  transaction: Transaction,
  joinCode: string,
): Promise<GroupDocument | undefined> {
  const query = getGroupsCollection(firestore).where('joinCode', '==', joinCode).limit(1);
  return (await transaction.get(query)).docs[0]?.data();
}

export async function generateUnusedJoinCode(
  firestore: Firestore,
  transaction: Transaction,
): Promise<string> {
  const joinCode = generateCode(JOIN_CODE_LENGTH);
  const isUsed = (await findGroupByJoinCode(firestore, transaction, joinCode)) !== undefined;
  return isUsed ? generateUnusedJoinCode(firestore, transaction) : joinCode;
}
