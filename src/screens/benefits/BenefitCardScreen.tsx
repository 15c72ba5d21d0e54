import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitCard } from '../../components/benefits/BenefitCard';
import { ShopList } from '../../components/benefits/ShopList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { useUser } from '../../hooks/account/useAccount';
import { useTiers } from '../../hooks/benefits/useTiers';

export function BenefitCardScreen(): ReactNode {
  const { t } = useTranslation();
  const { municipalityId } = useUser();
  const tiersQuery = useTiers();
  return (
    <Screen hasList header={<StackHeader title={t('benefitCard.title')} />}>
      <ShopList initialMunicipalityId={municipalityId}>
        <QueryView query={tiersQuery} skeleton={<Skeleton blocks={['card']} />}>
          {() => <BenefitCard />}
        </QueryView>
      </ShopList>
    </Screen>
  );
}
