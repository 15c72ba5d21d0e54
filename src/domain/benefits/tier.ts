import { number, object, string, type InferType } from 'yup';
import { isDateKey, type DateKey } from '../dates';

export const tierSchema = object({
  id: string().required(),
  name: string().required(),
  nameEn: string().nullable(),
  minPoints: number().integer().min(0).required(),
  /** The last day on which the card is valid. */
  validUntil: string().required().test('dateKey', isDateKey),
});

export type Tier = InferType<typeof tierSchema>;

export interface TierStatus {
  /** The highest tier that is reached and not expired. */
  currentTier: Tier | null;
  /** The lowest tier that is neither reached nor expired. */
  nextTier: Tier | null;
  /** The highest tier that is reached but expired. */
  expiredTier: Tier | null;
}

function sortTiers(tiers: Tier[]): Tier[] {
  return [...tiers].sort(
    (first, second) =>
      first.minPoints - second.minPoints || first.validUntil.localeCompare(second.validUntil),
  );
}

export function isTierReached({ minPoints }: Tier, pointsBalance: number): boolean {
  return pointsBalance >= minPoints;
}

/** Returns the tiers that have not expired, lowest first. */
export function listValidTiers(tiers: Tier[], today: DateKey): Tier[] {
  return sortTiers(tiers).filter(({ validUntil }) => validUntil >= today);
}

export function getTierStatus(tiers: Tier[], pointsBalance: number, today: DateKey): TierStatus {
  const isReached = (tier: Tier): boolean => isTierReached(tier, pointsBalance);
  const validTiers = listValidTiers(tiers, today);
  const expiredTiers = sortTiers(tiers).filter((tier) => !validTiers.includes(tier));
  return {
    currentTier: validTiers.findLast(isReached) ?? null,
    nextTier: validTiers.find((tier) => !isReached(tier)) ?? null,
    expiredTier: expiredTiers.findLast(isReached) ?? null,
  };
}

export interface TierProgress {
  nextTier: Tier;
  remainingPoints: number;
  /** From 0 at the current tier to 1 at the next. */
  fraction: number;
}

export function getTierProgress(
  { currentTier, nextTier }: TierStatus,
  pointsBalance: number,
): TierProgress | null {
  if (nextTier === null) return null;
  const startPoints = currentTier?.minPoints ?? 0;
  return {
    nextTier,
    remainingPoints: nextTier.minPoints - pointsBalance,
    fraction: (pointsBalance - startPoints) / (nextTier.minPoints - startPoints),
  };
}
