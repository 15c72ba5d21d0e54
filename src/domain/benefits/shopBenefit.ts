import { getLocalizedName, type Language } from '../language';
import type { Shop } from './shop';
import type { Tier } from './tier';

export interface ShopBenefit {
  /** For `currentTier`, or for the first tier while the resident has no card. */
  text: string;
  /** The nearest higher tier that gives something else. */
  upgrade: { tier: Tier; text: string } | null;
}

interface BenefitContext {
  /** Lowest first. */
  validTiers: Tier[];
  currentTier: Tier | null;
  language: Language;
}

/** Returns the benefit of `tier`, else that of the nearest lower tier, else the shop's general one. */
function getBenefitText(
  shop: Shop,
  tier: Tier | undefined,
  { validTiers, language }: BenefitContext,
): string {
  const lowerTiers = validTiers.filter(({ minPoints }) => minPoints < (tier?.minPoints ?? 0));
  for (const { name } of tier ? [tier, ...lowerTiers.reverse()] : []) {
    const text = shop.benefitsByTier?.[name];
    if (text)
      return getLocalizedName({ name: text, nameEn: shop.benefitsByTierEn?.[name] }, language);
  }
  return getLocalizedName({ name: shop.benefitText, nameEn: shop.benefitTextEn }, language);
}

export function getShopBenefit(shop: Shop, context: BenefitContext): ShopBenefit {
  const { validTiers, currentTier } = context;
  const ownTier = currentTier ?? validTiers[0];
  const text = getBenefitText(shop, ownTier, context);
  const upgrade = validTiers
    .filter(({ minPoints }) => minPoints > (ownTier?.minPoints ?? 0))
    .map((tier) => ({ tier, text: getBenefitText(shop, tier, context) }))
    .find((candidate) => candidate.text !== text);
  return { text, upgrade: upgrade ?? null };
}
