import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopList } from '../../components/benefits/ShopList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/routes';

export function ShopsScreen({ route }: ScreenProps<'Shops'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasList header={<StackHeader title={t('shops.screenTitle')} />}>
      <ShopList initialMunicipalityId={route.params.municipalityId} />
    </Screen>
  );
}
