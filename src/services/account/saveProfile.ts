import type { Profile } from '../../domain/account/profile';
import type { Account } from './Account';
import { updateUser } from './userDocument';

/** Needs a connection. A new height also changes the distance and calories of recent days. */
export async function saveProfile(account: Account, profile: Profile): Promise<void> {
  await updateUser(account, profile);
  await account.steps.recalculateRecentDays();
  // Only a sync records `municipalityId` for the recount of this week and month.
  void account.sync.syncAllEntries();
}
