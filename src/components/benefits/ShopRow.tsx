import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Shop } from '../../domain/benefits/shop';
import { getLocalizedName } from '../../domain/language';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { usePreferences } from '../../hooks/usePreferences';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

interface ShopRowProps {
  shop: Shop;
  hasMunicipalityName: boolean;
}

export function ShopRow({ shop, hasMunicipalityName }: ShopRowProps): ReactNode {
  const { language } = usePreferences();
  const municipalityName = useMunicipalityName(hasMunicipalityName ? shop.municipalityId : null);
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
