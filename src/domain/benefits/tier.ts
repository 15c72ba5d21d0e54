import { number, object, string, type InferType } from 'yup';
import { addDays, getFiscalYear, isDateKey, type DateKey } from '../dates';
import type { PointTotals } from '../points/pointTotals';

const EXPIRY_WARNING_DAY_COUNT = 30;

export const tierSchema = object({
  id: string().required(),
  name: string().required(),
  nameEn: string().nullable(),
  minPoints: number().integer().min(0).required(),
  /** The last day on which the card is valid. */
  validUntil: string().required().test('dateKey', isDateKey),
  /** If set, `minPoints` applies to the points dated in that fiscal year instead of the balance. */
  fiscalYear: number().integer().min(2000).max(2999).nullable(),
});

export type Tier = InferType<typeof tierSchema>;

export interface TierProgress {
  nextTier: Tier;
  remainingPoints: number;
  /** From 0 at the previous tier to 1 at `nextTier`. */
  fraction: number;
}

export interface TierStatus {
  /** The highest tier that is reached and not expired. */
  currentTier: Tier | null;
  /** True from 30 days before `currentTier.validUntil`. */
  isExpiringSoon: boolean;
  /** The highest of the reached tiers that expired last. */
  expiredTier: Tier | null;
  /** The tiers that have started and not expired, lowest first. */
  validTiers: Tier[];
  /** The valid tiers that today's points count towards. */
  openTiers: Tier[];
  /** Null when every open tier is reached. */
  progress: TierProgress | null;
}

/** Returns the points that are compared with the tier's `minPoints`. */
export function getTierPoints({ fiscalYear }: Tier, totals: PointTotals): number {
  return fiscalYear ? (totals.pointsByFiscalYear?.[fiscalYear] ?? 0) : totals.pointsBalance;
}

export function isTierReached(tier: Tier, totals: PointTotals): boolean {
  return getTierPoints(tier, totals) >= tier.minPoints;
}

function listStartedTiers(tiers: Tier[], today: DateKey): Tier[] {
  return tiers
    .filter(({ fiscalYear }) => !fiscalYear || fiscalYear <= getFiscalYear(today))
    .sort(
      (first, second) =>
        first.minPoints - second.minPoints || first.validUntil.localeCompare(second.validUntil),
    );
}

/** Returns the tiers that have started and not expired, lowest first. */
export function listValidTiers(tiers: Tier[], today: DateKey): Tier[] {
  return listStartedTiers(tiers, today).filter(({ validUntil }) => validUntil >= today);
}

function calculateProgress(openTiers: Tier[], totals: PointTotals): TierProgress | null {
  const nextTier = openTiers.find((tier) => !isTierReached(tier, totals));
  if (nextTier === undefined) return null;

  const points = getTierPoints(nextTier, totals);
  const startPoints = openTiers.findLast(({ minPoints }) => minPoints <= points)?.minPoints ?? 0;
  return {
    nextTier,
    remainingPoints: nextTier.minPoints - points,
    fraction: Math.max(0, points - startPoints) / Math.max(1, nextTier.minPoints - startPoints),
  };
}

export function getTierStatus(tiers: Tier[], totals: PointTotals, today: DateKey): TierStatus {
  const expiredTiers = listStartedTiers(tiers, today)
    .filter((tier) => tier.validUntil < today && isTierReached(tier, totals))
    .sort((first, second) => first.validUntil.localeCompare(second.validUntil));
  const validTiers = listValidTiers(tiers, today);
  const currentTier = validTiers.findLast((tier) => isTierReached(tier, totals)) ?? null;
  const openTiers = validTiers.filter(
    ({ fiscalYear }) => !fiscalYear || fiscalYear === getFiscalYear(today),
  );
  return {
    currentTier,
    isExpiringSoon:
      currentTier !== null && currentTier.validUntil <= addDays(today, EXPIRY_WARNING_DAY_COUNT),
    expiredTier: expiredTiers.at(-1) ?? null,
    validTiers,
    openTiers,
    progress: calculateProgress(openTiers, totals),
  };
}

/** Returns the last day on which points count towards `tier`. */
export function getEarningDeadline({ fiscalYear, validUntil }: Tier): DateKey {
  return fiscalYear && getFiscalYear(validUntil) > fiscalYear
    ? `${fiscalYear + 1}-03-31`
    : validUntil;
}
