import type { AccountStores } from './AccountStores';

/** Replaces the local copy with the server's. A revoked session is detected here too. */
export async function reloadUser({ backend, user }: AccountStores): Promise<void> {
  const storeUser = user.beginRefresh();
  const result = await backend.callFunction('getAccount', {});
  if (result.user !== null) await storeUser(result.user);
}
