import { loadAccount, readStoredUser, type Account } from '../account/Account';
import type { CoreServices } from '../CoreServices';
import { JsonStorage } from '../storage/JsonStorage';
import { getUserPrefix, USER_KEYS, USERS_PREFIX } from '../storage/storageKeys';

// A hidden account is stored on the phone but is not `currentUserId`. Release 1.0.0 left one with
// all its data after a launch without an Auth user.

async function listStoredUserIds({ platform }: CoreServices): Promise<string[]> {
  const keys = await new JsonStorage(platform.plainStorage, USERS_PREFIX).listKeys();
  return [...new Set(keys.map((key) => key.slice(0, key.indexOf('/'))))];
}

/** Call it only while no account is open. */
export async function loadHiddenAccount(services: CoreServices): Promise<Account | null> {
  for (const userId of await listStoredUserIds(services)) {
    const user = await readStoredUser(services, userId);
    if (user !== null) return loadAccount(services, user);
  }
  return null;
}

/** Keeps each outbox, which has no other copy. It is not listed: `openUserId` may be another person. */
export async function eraseHiddenAccounts(
  services: CoreServices,
  openUserId: string,
): Promise<void> {
  for (const userId of await listStoredUserIds(services)) {
    if (userId === openUserId) continue;
    const storage = new JsonStorage(services.platform.plainStorage, getUserPrefix(userId));
    await storage.removeAll([USER_KEYS.outbox]);
  }
}
