import { replaceEqualDeep } from '@tanstack/react-query';
import { doc, updateDoc } from 'firebase/firestore/lite';
import type { OwnerWritableFields, User } from '../../domain/account/user';
import type { Backend } from '../backend/Backend';
import type { AccountStores } from './AccountStores';
import { runServerAction } from './runServerAction';

export function writeUserFields(
  backend: Backend,
  userId: string,
  fields: Partial<OwnerWritableFields>,
): Promise<void> {
  return backend.applyRequestTimeout(updateDoc(doc(backend.firestore, 'users', userId), fields));
}

export function hasUserFields(user: User, fields: Partial<OwnerWritableFields>): boolean {
  return replaceEqualDeep(user, { ...user, ...fields }) === user;
}

/** Updates the server, then the local copy. Needs a connection. */
export function updateUser(
  account: AccountStores,
  fields: Partial<OwnerWritableFields>,
): Promise<void> {
  const { backend, user } = account;
  return runServerAction(account, {
    async send() {
      await writeUserFields(backend, user.get().id, fields);
      await user.update(fields);
    },
    isApplied: (serverUser) => hasUserFields(serverUser, fields),
  });
}
