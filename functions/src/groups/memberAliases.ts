import { createHash } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { getMembersQuery } from './groupDocuments';

const ALIAS_PREFIX = 'alias_';
const DIGEST_LENGTH = 20;

export function isMemberAlias(memberId: string): boolean {
  return memberId.startsWith(ALIAS_PREFIX);
}

/**
 * Replaces the user id of a member without a public name, so that the owner can remove them. Other
 * members know neither `cardNumber` nor `groupJoinedAt`, so they cannot test an id against it.
 */
export function getMemberAlias({ id, cardNumber, groupJoinedAt }: UserDocument): string {
  const hash = createHash('sha256').update(`${id}/${cardNumber}/${groupJoinedAt?.toMillis()}`);
  return ALIAS_PREFIX + hash.digest('hex').slice(0, DIGEST_LENGTH);
}

/** Reads every member, outside any transaction so that none of them is locked. */
async function findUserIdByAlias(
  firestore: Firestore,
  groupId: string,
  alias: string,
): Promise<string | undefined> {
  const { docs } = await getMembersQuery(firestore, groupId).get();
  return docs.find((member) => getMemberAlias(member.data()) === alias)?.id;
}

/** `memberId` is a user id or an alias. Returns undefined when it is not in the group. */
export async function findMember(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
  memberId: string,
): Promise<UserDocument | undefined> {
  const userId = isMemberAlias(memberId)
    ? await findUserIdByAlias(firestore, groupId, memberId)
    : memberId;
  if (userId === undefined) return undefined;
  const user = (await transaction.get(getUserRef(firestore, userId))).data();
  return user?.groupId === groupId ? user : undefined;
}
