import type {
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { JOIN_CODE_LENGTH, type Group } from '../../../src/domain/groups/group';
import { normalizeCode } from '../../../src/domain/input';
import { generateCode } from '../codes/generateCode';
import { getCollection, getUsersCollection, type Collection } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';

export interface GroupDocument extends Group {
  ownerUserId: string;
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

function getJoinCodeQuery(
  firestore: Firestore,
  joinCode: string,
): Query<GroupDocument, GroupDocument> {
  return getGroupsCollection(firestore).where('joinCode', '==', joinCode).limit(1);
}

/** Reads outside any transaction, because a lock on the group would abort concurrent joins. */
export async function findGroupByJoinCode(
  firestore: Firestore,
  typedCode: string,
): Promise<GroupDocument | undefined> {
  return (await getJoinCodeQuery(firestore, normalizeCode(typedCode)).get()).docs[0]?.data();
}

export async function generateUnusedJoinCode(
  firestore: Firestore,
  transaction: Transaction,
): Promise<string> {
  const joinCode = generateCode(JOIN_CODE_LENGTH);
  const isUsed = !(await transaction.get(getJoinCodeQuery(firestore, joinCode))).empty;
  return isUsed ? generateUnusedJoinCode(firestore, transaction) : joinCode;
}
