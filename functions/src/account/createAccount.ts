import type { User } from '../../../src/domain/account/user';
import type { CreateAccountInput } from '../../../src/domain/api/account';
import { getMunicipalitiesCollection, getUserRef } from '../firestore/collections';
import { createUserDocument, toUser } from '../firestore/userDocument';
import { findCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';

/** Returns an existing account unchanged, so a retry after a lost reply is safe. */
export function handleCreateAccount(
  context: CallerContext,
  input: CreateAccountInput,
): Promise<User> {
  const { firestore, userId, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const existingUser = await findCurrentUser(context, transaction);
    if (existingUser !== null) return toUser(existingUser);

    const municipalityRef = getMunicipalitiesCollection(firestore).doc(input.municipalityId);
    const municipality = await transaction.get(municipalityRef);
    if (!municipality.exists) {
      throw createRefusal('invalid_argument', 'municipalityId matches no municipality');
    }

    const user = createUserDocument(userId, input, now);
    transaction.create(getUserRef(firestore, userId), user);
    return toUser(user);
  });
}
