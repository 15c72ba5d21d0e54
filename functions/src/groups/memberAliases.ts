import { createHash } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { getMembersQuery } from './groupDocuments';

const ALIAS_PATTERN = /^alias_(\d{1,13})_/;
/** Separates members who joined in the same millisecond, but is too short to confirm a user id. */
const DIGEST_LENGTH = 6;

/** Replaces the user id of a member without a public name, so that the owner can remove them. */
export function getMemberAlias({ id, cardNumber, groupJoinedAt }: UserDocument): string {
  const digest = createHash('sha256').update(id).update(cardNumber).digest('hex');
  return `alias_${groupJoinedAt?.toMillis()}_${digest.slice(0, DIGEST_LENGTH)}`;
}

/** `memberId` is a user id or an alias. Returns undefined when it is not in the group. */
export async function findMember(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
  memberId: string,
): Promise<UserDocument | undefined> {
  const [, joinedAtText] = ALIAS_PATTERN.exec(memberId) ?? [];
  if (joinedAtText === undefined) {
    const user = (await transaction.get(getUserRef(firestore, memberId))).data();
    return user?.groupId === groupId ? user : undefined;
  }

  const joinedAt = new Date(Number(joinedAtText));
  const query = getMembersQuery(firestore, groupId).where('groupJoinedAt', '==', joinedAt);
  const members = (await transaction.get(query)).docs.map((member) => member.data());
  return members.find((member) => getMemberAlias(member) === memberId);
}
