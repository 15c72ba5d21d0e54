import type { EpochMs } from '../../domain/dates';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { LAST_SYNCED_AT } from '../sync/SyncEngine';

export type SessionEndCause = 'transfer' | 'deletion' | 'unknown';

export const DELETION_REQUESTED_AT: Setting<EpochMs | null> = {
  key: 'deletionRequestedAt',
  defaultValue: null,
};

/** A deletion whose reply was lost took effect unless a sync has succeeded since. */
export function getSessionEndCause({ settings }: AccountStores): SessionEndCause {
  const requestedAt = settings.get(DELETION_REQUESTED_AT);
  const lastSyncedAt = settings.get(LAST_SYNCED_AT) ?? 0;
  return requestedAt !== null && requestedAt >= lastSyncedAt ? 'deletion' : 'transfer';
}
