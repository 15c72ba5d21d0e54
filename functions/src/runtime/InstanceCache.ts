import type { Firestore } from 'firebase-admin/firestore';
import type { EpochMs } from '../../../src/domain/dates';
import type { ServerContext } from './serverContext';

type CacheEntry<Value> = { value: Promise<Value>; loadedAt: EpochMs; version: number | string };

/** Shares loaded values, and loads in progress, between the calls that a function instance serves. */
export class InstanceCache<Value> {
  private readonly timeToLiveMs: number;
  private readonly entriesByDatabase = new WeakMap<Firestore, Map<string, CacheEntry<Value>>>();

  constructor(timeToLiveMs: number) {
    this.timeToLiveMs = timeToLiveMs;
  }

  /**
   * A changed `version` reloads the value at once. With a document count as `version`, only an edit
   * waits for the expiry.
   */
  getValue(
    { firestore, now }: Pick<ServerContext, 'firestore' | 'now'>,
    key: string,
    loadValue: () => Promise<Value>,
    version: number | string = 0,
  ): Promise<Value> {
    const entries = this.entriesByDatabase.get(firestore) ?? new Map<string, CacheEntry<Value>>();
    this.entriesByDatabase.set(firestore, entries);
    for (const [entryKey, { loadedAt }] of entries) {
      // `now` precedes `loadedAt` in a call that started before the one that loaded the entry.
      if (Math.abs(now - loadedAt) >= this.timeToLiveMs) entries.delete(entryKey);
    }
    const entry = entries.get(key);
    if (entry?.version === version) return entry.value;

    const value = loadValue();
    entries.set(key, { value, loadedAt: now, version });
    value.catch(() => entries.delete(key));
    return value;
  }
}
