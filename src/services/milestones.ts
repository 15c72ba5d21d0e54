import { mergeSeenMilestones } from '../domain/milestones/milestones';
import type { Setting } from './account/AccountSettings';
import type { AccountStores } from './account/AccountStores';
import { hasUserFields, updateUser } from './account/userDocument';
import { getFailureReason } from './backend/failure';

/** The milestones dismissed on this phone. `seenMilestoneIds` lacks them until they are uploaded. */
export const DISMISSED_MILESTONE_IDS: Setting<string[]> = {
  key: 'dismissedMilestoneIds',
  defaultValue: [],
};

/** The ordinal of the last stamp dismissed on this phone, uploaded as `seenStampCount`. */
export const DISMISSED_STAMP_COUNT: Setting<number> = {
  key: 'dismissedStampCount',
  defaultValue: 0,
};

/** Sends no request when the server has every dismissal. Never rejects: the next call retries. */
export async function uploadSeenMilestones(account: AccountStores): Promise<void> {
  const { settings, user, device, platform } = account;
  const fields = mergeSeenMilestones(user.get(), {
    seenMilestoneIds: settings.get(DISMISSED_MILESTONE_IDS),
    seenStampCount: settings.get(DISMISSED_STAMP_COUNT),
  });
  if (hasUserFields({ seenStampCount: 0, ...user.get() }, fields)) return;

  try {
    await updateUser(account, fields);
  } catch (error) {
    if (!device.store.getState().isConnected) return;
    const reason = getFailureReason(error);
    platform.crashReporter.reportFailure('milestone_upload_failed', { reason });
  }
}

export async function dismissMilestones(account: AccountStores, ids: string[]): Promise<void> {
  const { settings } = account;
  const dismissedIds = new Set([...settings.get(DISMISSED_MILESTONE_IDS), ...ids]);
  await settings.set(DISMISSED_MILESTONE_IDS, [...dismissedIds]);
  await uploadSeenMilestones(account);
}

/** Marks the stamps up to `ordinal` as seen. */
export async function dismissStamps(account: AccountStores, ordinal: number): Promise<void> {
  await account.settings.set(DISMISSED_STAMP_COUNT, ordinal);
  await uploadSeenMilestones(account);
}
