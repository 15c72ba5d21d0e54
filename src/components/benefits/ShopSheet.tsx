import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Shop } from '../../domain/benefits/shop';
import { getLocalizedName } from '../../domain/language';
import { createPhoneUrl } from '../../domain/links';
import { useShopBenefit } from '../../hooks/benefits/useShopBenefit';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ShopIcon } from './ShopIcon';

function BenefitSummary({ shop }: { shop: Shop }): ReactNode {
  const { condition, benefit, upgrade } = useShopBenefit(shop);
  return (
    <Card tint="primary" style={styles.benefit}>
      <AppText variant="caption" color="onSurfaceVariant">
        {condition}
      </AppText>
      <AppText variant="value">{benefit}</AppText>
      {upgrade !== null && (
        <AppText variant="caption" color="onSurfaceVariant">
          {upgrade}
        </AppText>
      )}
    </Card>
  );
}

export function ShopSheet({ shop, onClose }: { shop: Shop; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  const { showError } = useToast();
  const { language } = usePreferences();
  const { address, hoursText, phone, url } = shop;
  const municipalityName = useMunicipalityName(shop.municipalityId ?? null);
  const area = shop.municipalityId ? municipalityName : t('shops.wholePrefecture');
  const phoneUrl = phone ? createPhoneUrl(phone) : null;
  const mapQuery = address || [municipalityName, shop.name].filter(Boolean).join(' ');
  const details = [
    { key: 'address', icon: MapPin, text: address || area },
    { key: 'hours', icon: Clock, text: hoursText },
    { key: 'phone', icon: Phone, text: phone },
  ];

  /** Closes the sheet, which would cover the toast. */
  function handleLinkError(error: unknown): void {
    onClose();
    showError(error);
  }

  return (
    <Sheet
      title={getLocalizedName(shop, language)}
      leading={<ShopIcon shop={shop} />}
      onClose={onClose}
    >
      <BenefitSummary shop={shop} />
      <ListGroup>
        {details.map(({ key, icon, text }) =>
          text ? (
            <ListRow
              key={key}
              leading={<Icon icon={icon} color="onSurfaceVariant" />}
              title={text}
            />
          ) : null,
        )}
        {url ? (
          <ListRow
            leading={<Icon icon={Globe} color="onSurfaceVariant" />}
            title={t('shops.website')}
            onPress={() => void links.openUrl(url).catch(handleLinkError)}
          />
        ) : null}
      </ListGroup>
      <Columns>
        <Button
          icon={MapIcon}
          label={t('shops.map')}
          onPress={() => void links.openMap(mapQuery).catch(handleLinkError)}
        />
        {phoneUrl !== null && (
          <Button
            variant="secondary"
            icon={Phone}
            label={t('shops.call')}
            onPress={() => void links.openUrl(phoneUrl).catch(handleLinkError)}
          />
        )}
      </Columns>
    </Sheet>
  );
}

const styles = StyleSheet.create({ benefit: { gap: SPACING.xs } });
