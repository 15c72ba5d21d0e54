import type { Firestore } from 'firebase-admin/firestore';
import type { EpochMs } from '../../../src/domain/dates';
import type { ServerContext } from './serverContext';

interface CacheEntry<Value> {
  value: Promise<Value>;
  loadedAt: EpochMs;
  version: number | string;
}

/** Shares loaded values, and loads in progress, between the calls that a function instance serves. */
export class InstanceCache<Value> {
  private readonly timeToLiveMs: number;
  private readonly entriesByDatabase = new WeakMap<Firestore, Map<string, CacheEntry<Value>>>();

  constructor(timeToLiveMs: number) {
    this.timeToLiveMs = timeToLiveMs;
  }

  /** A `version` that differs from the entry's, such as a document count, reloads it at once. */
  getValue(
    { firestore, now }: Pick<ServerContext, 'firestore' | 'now'>,
    key: string,
    loadValue: () => Promise<Value>,
    version: number | string = 0,
  ): Promise<Value> {
    const entries = this.entriesByDatabase.get(firestore) ?? new Map<string, CacheEntry<Value>>();
    this.entriesByDatabase.set(firestore, entries);
    const cachedEntry = entries.get(key);
    if (cachedEntry?.version === version && !this.isExpired(cachedEntry, now)) {
      return cachedEntry.value;
    }

    for (const [otherKey, otherEntry] of entries) {
      if (this.isExpired(otherEntry, now)) entries.delete(otherKey);
    }
    const entry = { value: loadValue(), loadedAt: now, version };
    entries.set(key, entry);
    entry.value.catch(() => {
      if (entries.get(key) === entry) entries.delete(key);
    });
    return entry.value;
  }

  /** `now` precedes `loadedAt` in a call that started before the one that loaded the entry. */
  private isExpired({ loadedAt }: CacheEntry<Value>, now: EpochMs): boolean {
    return Math.abs(now - loadedAt) >= this.timeToLiveMs;
  }
}
