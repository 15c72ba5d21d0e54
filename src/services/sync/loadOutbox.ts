import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { FULL_HEALTH_READ_DATE } from '../steps/StepService';
import type { OutboxEntry } from '../storage/localData';
import { USER_KEYS } from '../storage/storageKeys';
import { IS_HISTORY_OUTDATED } from './HistoryLoader';

/** True from the loss of unsent entries until the resident dismisses the notice. */
export const HAS_LOST_ENTRIES: Setting<boolean> = { key: 'hasLostEntries', defaultValue: false };

function isOutboxEntry(entry: Partial<OutboxEntry> | null): entry is OutboxEntry {
  if (typeof entry?.id !== 'string' || typeof entry.revision !== 'number') return false;
  if (entry.kind === 'steps') return entry.value?.date === entry.id;
  return entry.kind === 'record' && typeof entry.value?.recordedAt === 'number';
}

/**
 * Returns the stored outbox. A damaged one is copied to another key and replaced by its readable
 * entries; the next refresh then repeats the history download and the full health read.
 */
export async function loadOutbox({
  storage,
  settings,
  platform,
}: AccountStores): Promise<OutboxEntry[]> {
  const value = await storage.read<unknown>(USER_KEYS.outbox);
  if (Array.isArray(value) && value.every(isOutboxEntry)) return value;

  const copyKey = USER_KEYS.damagedOutboxPrefix + platform.createUuid();
  const isStored = await storage.copy(USER_KEYS.outbox, copyKey);
  if (!isStored) return [];

  await settings.set(HAS_LOST_ENTRIES, true);
  await settings.set(IS_HISTORY_OUTDATED, true);
  await settings.set(FULL_HEALTH_READ_DATE, null);
  // Written last, so that an interrupted repair starts again at the next launch.
  const readableEntries = Array.isArray(value) ? value.filter(isOutboxEntry) : [];
  await storage.write(USER_KEYS.outbox, readableEntries);
  return readableEntries;
}
