import { randomUUID } from 'node:crypto';
import { getUserRef } from '../../../functions/src/firestore/collections';
import {
  type UserDocument,
  createUserDocument,
} from '../../../functions/src/firestore/userDocument';
import type { CallerContext, ServerContext } from '../../../functions/src/runtime/serverContext';
import { createIsolatedContext } from '../server/contexts';

export const TEST_ACCOUNT_INPUT = {
  nickname: 'Haru',
  birthYear: 1970,
  sex: 'f',
  heightCm: 170,
  municipalityId: '35204',
  termsVersion: 1,
} as const;

/** Stores a user document, and returns the context that a handler receives for that user. */
export async function createTestUser(context: ServerContext, fields: Partial<UserDocument> = {}) {
  const userId = fields.id ?? randomUUID();
  const user = { ...createUserDocument(userId, TEST_ACCOUNT_INPUT, context.now), ...fields };
  await getUserRef(context.firestore, userId).set(user);
  return { ...context, userId, tokenVersion: user.tokenVersion, user };
}

/** Returns the only user of a new emulator project. */
export function createIsolatedUser(fields: Partial<UserDocument> = {}) {
  return createTestUser(createIsolatedContext(), fields);
}

export async function readUser({ firestore, userId }: CallerContext) {
  return (await getUserRef(firestore, userId).get()).data();
}

export function createTestUsers(context, userCount: number, fields = {}) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser(context, fields)));
}
