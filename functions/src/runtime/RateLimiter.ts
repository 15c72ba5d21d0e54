import { SECOND_MS, type EpochMs } from '../../../src/domain/dates';

// One token equals one Firestore read. docs/programme-rules.md derives the daily cost.
const BUCKET_CAPACITY = 40_000;
const REFILL_PER_SECOND = 1;
const MAX_BUCKET_COUNT = 10_000;

interface Bucket {
  tokenCount: number;
  updatedAt: EpochMs;
}

/** A token bucket for each recent caller, in the memory of one function instance. */
export class RateLimiter {
  /** In order of last use. */
  private readonly bucketsByUserId = new Map<string, Bucket>();

  /** Returns false, and consumes nothing, when the user has fewer than `cost` tokens. */
  tryConsumeTokens(userId: string, cost: number, now: EpochMs): boolean {
    const tokenCount = this.countTokens(userId, now);
    const isAllowed = tokenCount >= cost;
    this.storeBucket(userId, {
      tokenCount: isAllowed ? tokenCount - cost : tokenCount,
      updatedAt: now,
    });
    return isAllowed;
  }

  private countTokens(userId: string, now: EpochMs): number {
    const bucket = this.bucketsByUserId.get(userId);
    if (bucket === undefined) return BUCKET_CAPACITY;
    const elapsedSeconds = Math.max(0, now - bucket.updatedAt) / SECOND_MS;
    return Math.min(BUCKET_CAPACITY, bucket.tokenCount + elapsedSeconds * REFILL_PER_SECOND);
  }

  private storeBucket(userId: string, bucket: Bucket): void {
    const buckets = this.bucketsByUserId;
    buckets.delete(userId);
    buckets.set(userId, bucket);
    const [oldestUserId = userId] = buckets.keys();
    if (buckets.size > MAX_BUCKET_COUNT) buckets.delete(oldestUserId);
  }
}
