import type { EpochMs } from '../../domain/dates';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { getFailureReason } from '../backend/failure';
import { LAST_SYNCED_AT } from '../sync/SyncEngine';

export type SessionEndCause = 'transfer' | 'deletion' | 'unknown';

const DELETION_REQUESTED_AT: Setting<EpochMs | null> = {
  key: 'deletionRequestedAt',
  defaultValue: null,
};

export async function requestDeletion({
  backend,
  settings,
  platform,
}: AccountStores): Promise<void> {
  await settings.set(DELETION_REQUESTED_AT, platform.clock.getTime());
  try {
    await backend.callFunction('deleteAccount', {});
  } catch (error) {
    // Deleting a long history outlasts the timeout. If it has begun, this call revokes the session.
    if (getFailureReason(error) === 'timeout') await backend.callFunction('getAccount', {});
    throw error;
  }
}

/** A deletion whose reply was lost took effect unless a sync has succeeded since. */
export function getSessionEndCause({ settings }: AccountStores): SessionEndCause {
  const requestedAt = settings.get(DELETION_REQUESTED_AT);
  const lastSyncedAt = settings.get(LAST_SYNCED_AT) ?? 0;
  return requestedAt !== null && requestedAt >= lastSyncedAt ? 'deletion' : 'transfer';
}
