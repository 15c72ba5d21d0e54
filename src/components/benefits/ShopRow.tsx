import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Shop } from '../../domain/benefits/shop';
import { useShopBenefit } from '../../hooks/benefits/useShopBenefit';
import { getLocalizedName } from '../../domain/language';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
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
  const { isLargeText } = useTheme();
  const name = getLocalizedName(shop, usePreferences().language);
  const { benefit, upgrade } = useShopBenefit(shop);
  const municipalityName = useMunicipalityName(shop.municipalityId ?? null);
  const area = shop.municipalityId
    ? hasMunicipalityName && municipalityName
    : t('shops.wholePrefecture');
  const detail = (upgrade ? [area, upgrade] : [area || shop.address, shop.hoursText])
    .filter(Boolean)
    .join(isLargeText ? '\n' : ' · ');

  return (
    <Touchable
      label={[name, benefit, detail].filter(Boolean).join(', ')}
      onPress={() => onPress(shop)}
      style={styles.row}
    >
      {!isLargeText && <ShopIcon shop={shop} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="bodyStrong" color="primary">
          {benefit}
        </AppText>
        {detail !== '' && (
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1 },
});
