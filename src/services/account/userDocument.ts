import { doc, updateDoc } from 'firebase/firestore/lite';
import type { OwnerWritableFields } from '../../domain/account/user';
import type { Backend } from '../backend/Backend';
import type { AccountStores } from './AccountStores';

export function writeUserFields(
  backend: Backend,
  userId: string,
  fields: Partial<OwnerWritableFields>,
): Promise<void> {
  return backend.applyRequestTimeout(updateDoc(doc(backend.firestore, 'users', userId), fields));
}

/** Updates the server, then the local copy. Needs a connection. */
export async function updateUser(
  { backend, user }: AccountStores,
  fields: Partial<OwnerWritableFields>,
): Promise<void> {
  await writeUserFields(backend, user.get().id, fields);
  await user.update(fields);
}

/** Replaces the local copy with the server's. A revoked session is detected here too. */
export async function reloadUser({ backend, user }: AccountStores): Promise<void> {
  const storeUser = user.beginRefresh();
  const result = await backend.callFunction('getAccount', {});
  if (result.user !== null) await storeUser(result.user);
}
