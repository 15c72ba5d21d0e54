import type { Transaction } from 'firebase-admin/firestore';
import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { createRefusal } from './refusal';
import type { CallerContext } from './serverContext';

export function assertTokenVersion(user: UserDocument, tokenVersion: number): void {
  if (user.tokenVersion !== tokenVersion) {
    throw createRefusal('session_revoked', `tokenVersion ${tokenVersion} is outdated`);
  }
}

/** Returns null when the caller has no user document. Refuses a deleted or transferred account. */
export async function findCurrentUser(
  { firestore, userId, tokenVersion, onSessionVerified }: CallerContext,
  transaction?: Transaction,
): Promise<UserDocument | null> {
  const userRef = getUserRef(firestore, userId);
  const snapshot = await (transaction ? transaction.get(userRef) : userRef.get());
  const user = snapshot.data();
  if (user === undefined) return null;
  if (user.deleted) throw createRefusal('session_revoked', 'user.deleted is true');
  assertTokenVersion(user, tokenVersion);
  onSessionVerified?.(user);
  return user;
}

/** Refuses a missing, deleted or transferred account with `session_revoked`. */
export async function readCurrentUser(
  context: CallerContext,
  transaction?: Transaction,
): Promise<UserDocument> {
  const user = await findCurrentUser(context, transaction);
  if (user === null) throw createRefusal('session_revoked', 'user document does not exist');
  return user;
}
