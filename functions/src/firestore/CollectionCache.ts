import type { Query } from 'firebase-admin/firestore';
import type { EpochMs } from '../../../src/domain/dates';

interface CacheLookup {
  key: string;
  documentCount: number;
  now: EpochMs;
}

/** Costs one read for each 1,000 matches. */
export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/**
 * Shares values read from one collection between the calls that a function instance serves.
 * `documentCount` reveals an added or removed document at once. An edit waits for the expiry.
 */
export class CollectionCache<Value> {
  private readonly timeToLiveMs: number;
  private valuesByKey = new Map<string, Value>();
  private documentCount = 0;
  private expiresAt: EpochMs = 0;

  constructor(timeToLiveMs: number) {
    this.timeToLiveMs = timeToLiveMs;
  }

  async getValue(
    { key, documentCount, now }: CacheLookup,
    readValue: () => Promise<Value>,
  ): Promise<Value> {
    if (documentCount !== this.documentCount || now >= this.expiresAt) {
      this.valuesByKey = new Map();
      this.documentCount = documentCount;
      this.expiresAt = now + this.timeToLiveMs;
    }

    // A concurrent call may replace the map. This read must not be stored in the newer one.
    const { valuesByKey } = this;
    const value = valuesByKey.get(key) ?? (await readValue());
    valuesByKey.set(key, value);
    return value;
  }
}
