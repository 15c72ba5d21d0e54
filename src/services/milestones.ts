import type { Account } from './account/Account';
import type { Setting } from './account/AccountSettings';
import { updateUser } from './account/userDocument';
import { getFailureReason } from './backend/failure';

/** The milestones dismissed on this phone. `seenMilestoneIds` lacks them until they are uploaded. */
export const DISMISSED_MILESTONE_IDS: Setting<string[]> = {
  key: 'dismissedMilestoneIds',
  defaultValue: [],
};

function mergeIds(firstIds: string[], secondIds: string[]): string[] {
  return [...new Set([...firstIds, ...secondIds])];
}

/** Sends no request when the server has every id. Never rejects: the next call retries. */
export async function uploadDismissedMilestones(account: Account): Promise<void> {
  const { settings, user, device, platform } = account;
  const { seenMilestoneIds } = user.get();
  const dismissedIds = settings.get(DISMISSED_MILESTONE_IDS);
  if (dismissedIds.every((id) => seenMilestoneIds.includes(id))) return;

  try {
    await updateUser(account, { seenMilestoneIds: mergeIds(seenMilestoneIds, dismissedIds) });
  } catch (error) {
    if (!device.store.getState().isConnected) return;
    const reason = getFailureReason(error);
    platform.crashReporter.reportFailure('milestone_upload_failed', { reason });
  }
}

export async function dismissMilestones(account: Account, ids: string[]): Promise<void> {
  const { settings } = account;
  await settings.set(DISMISSED_MILESTONE_IDS, mergeIds(settings.get(DISMISSED_MILESTONE_IDS), ids));
  await uploadDismissedMilestones(account);
}
