import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shop } from '../../domain/benefits/shop';
import { getLocalizedName } from '../../domain/language';
import { useShopBenefit } from '../../hooks/benefits/useShopBenefit';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { ListRow } from '../ui/ListRow';
import { ShopIcon } from './ShopIcon';

interface ShopRowProps {
  shop: Shop;
  hasMunicipalityName?: boolean;
  onPress: (shop: Shop) => void;
}

/** Memoised, because each keystroke in the search field renders the list. */
export const ShopRow = memo(function ShopRow({
  shop,
  hasMunicipalityName = false,
  onPress,
}: ShopRowProps): ReactNode {
  const { t } = useTranslation();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const name = getLocalizedName(shop, usePreferences().language);
  const { benefit, upgrade } = useShopBenefit(shop);
  const municipalityName = useMunicipalityName(shop.municipalityId ?? null);
  const listedMunicipality = hasMunicipalityName ? municipalityName : undefined;
  const area = shop.municipalityId ? listedMunicipality : t('shops.wholePrefecture');
  const details = upgrade ? [area, upgrade] : [area ?? shop.address, shop.hoursText];

  return (
    <ListRow
      leading={<ShopIcon shop={shop} />}
      title={name}
      highlight={benefit}
      subtitle={details.filter(Boolean).join(separator) || undefined}
      onPress={() => onPress(shop)}
    />
  );
});
