import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BenefitCard } from '../../components/benefits/BenefitCard';
import { ShopRow } from '../../components/benefits/ShopRow';
import { MunicipalityFilter } from '../../components/municipalities/MunicipalityFilter';
import { AppText } from '../../components/ui/AppText';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeaderRow } from '../../components/ui/HeaderRow';
import { ListGroupItem } from '../../components/ui/ListGroup';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { useUser } from '../../hooks/account/useAccount';
import { useShops } from '../../hooks/benefits/useShops';
import { useTiers } from '../../hooks/benefits/useTiers';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { SPACING } from '../../theme/dimensions';

export function BenefitCardScreen(): ReactNode {
  const { t } = useTranslation();
  const tiersQuery = useTiers();
  const shopsQuery = useShops();
  const [municipalityId, setMunicipalityId] = useState<string | null>(useUser().municipalityId);
  const isFiltered = municipalityId !== null;
  const shops = (shopsQuery.data ?? []).filter(
    (shop) => !isFiltered || shop.municipalityId === municipalityId,
  );
  const refreshControl = usePullToRefresh(() =>
    Promise.all([tiersQuery.refetch(), shopsQuery.refetch()]),
  );
  const showAllAction = {
    label: t('benefitCard.showAllShops'),
    onPress: () => setMunicipalityId(null),
  };

  return (
    <Screen hasList header={<StackHeader title={t('benefitCard.title')} />}>
      <FlashList
        data={shops}
        keyExtractor={({ id }) => id}
        renderItem={({ item: shop, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === shops.length - 1}>
            <ShopRow shop={shop} hasMunicipalityName={!isFiltered} />
          </ListGroupItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <QueryView query={tiersQuery} skeleton={<Skeleton blocks={['card']} />}>
              {(tiers) => <BenefitCard tiers={tiers} />}
            </QueryView>
            <HeaderRow>
              <AppText role="heading" variant="heading">
                {t('benefitCard.shops')}
              </AppText>
              <MunicipalityFilter municipalityId={municipalityId} onChange={setMunicipalityId} />
            </HeaderRow>
            <CachedCopyNotice query={shopsQuery} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={shopsQuery} skeleton={<Skeleton blocks={['row', 'row', 'row']} />}>
            {() => (
              <EmptyState
                illustration="shop"
                title={t('benefitCard.noShopsTitle')}
                message={t('benefitCard.noShopsMessage')}
                action={isFiltered ? showAllAction : undefined}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  content: { paddingBottom: SPACING.lg },
});
