import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Shop } from '../../domain/benefits/shop';
import { getLocalizedName } from '../../domain/language';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface ShopRowProps {
  shop: Shop;
  hasMunicipalityName: boolean;
}

export function ShopRow({ shop, hasMunicipalityName }: ShopRowProps): ReactNode {
  const { language } = usePreferences();
  const municipalityName = useMunicipalityName(
    hasMunicipalityName ? (shop.municipalityId ?? null) : null,
  );
  const benefit = getLocalizedName(
    { name: shop.benefitText, nameEn: shop.benefitTextEn },
    language,
  );
  return (
    <View accessible>
      <ListRow
        title={getLocalizedName(shop, language)}
        subtitle={municipalityName ? `${municipalityName} · ${benefit}` : benefit}
        subtitleVariant="body"
        leading={<IconTile icon={Store} color="points" />}
      />
    </View>
  );
}
