import type { Transaction } from 'firebase-admin/firestore';
import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { createSessionRefusal } from './refusal';
import type { CallerContext } from './serverContext';

/** Accepts a `tokenVersion` above the stored one, which a restored backup leaves behind. */
export function assertTokenVersion(user: UserDocument, tokenVersion: number): void {
  if (tokenVersion < user.tokenVersion) throw createSessionRefusal('transferred');
}

/** Returns null when the caller has no user document. Refuses a deleted or transferred account. */
export async function findCurrentUser(
  { firestore, userId, tokenVersion }: CallerContext,
  transaction?: Transaction,
): Promise<UserDocument | null> {
  const userRef = getUserRef(firestore, userId);
  const snapshot = await (transaction ? transaction.get(userRef) : userRef.get());
  const user = snapshot.data();
  if (user === undefined) return null;
  if (user.deleted) throw createSessionRefusal('deleted');
  assertTokenVersion(user, tokenVersion);
  return user;
}

/** Refuses a missing, deleted or transferred account with `session_revoked`. */
export async function readCurrentUser(
  context: CallerContext,
  transaction?: Transaction,
): Promise<UserDocument> {
  const user = await findCurrentUser(context, transaction);
  if (user === null) throw createSessionRefusal('missing');
  return user;
}
