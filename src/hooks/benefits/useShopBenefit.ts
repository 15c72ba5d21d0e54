import { useTranslation } from 'react-i18next';
import type { Shop } from '../../domain/benefits/shop';
import { getShopBenefit } from '../../domain/benefits/shopBenefit';
import { getLocalizedName } from '../../domain/language';
import { usePreferences } from '../ui/usePreferences';
import { useTierStatus } from './useTierStatus';

interface ShopBenefitTexts {
  /** Names the card that gives `benefit`. */
  condition: string;
  benefit: string;
  /** What a higher card gives, if that differs. */
  upgrade: string | null;
}

export function useShopBenefit(shop: Shop): ShopBenefitTexts {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { validTiers, currentTier } = useTierStatus();
  const { text, upgrade } = getShopBenefit(shop, { validTiers, currentTier, language });
  return {
    condition: currentTier
      ? t('shops.withOwnCard', { name: getLocalizedName(currentTier, language) })
      : t('shops.withFirstCard'),
    benefit: text,
    upgrade:
      upgrade &&
      t('shops.upgrade', { name: getLocalizedName(upgrade.tier, language), benefit: upgrade.text }),
  };
}
