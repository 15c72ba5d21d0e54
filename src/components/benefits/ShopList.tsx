import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import type { Shop } from '../../domain/benefits/shop';
import type { ShopFilter } from '../../domain/benefits/shopSearch';
import { useShops } from '../../hooks/benefits/useShops';
import { useTiers } from '../../hooks/benefits/useTiers';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { useSearchScroll } from '../../hooks/ui/useSearchScroll';
import { SPACING } from '../../theme/dimensions';
import { MunicipalityFilter } from '../municipalities/MunicipalityFilter';
import { AppText } from '../ui/AppText';
import { CachedCopyNotice } from '../ui/CachedCopyNotice';
import { SearchField } from '../ui/form/SearchField';
import { HeaderRow } from '../ui/HeaderRow';
import { ListGroupItem } from '../ui/ListGroup';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';
import { ShopRow } from './ShopRow';
import { ShopsEmptyState } from './ShopsEmptyState';
import { ShopSheet } from './ShopSheet';

interface ShopListProps {
  initialMunicipalityId: string;
  /** Scrolls with the list, above its controls. */
  children?: ReactNode;
}

/** A virtualised list of the partner shops, with an area filter and a search field. */
export function ShopList({ initialMunicipalityId, children }: ShopListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ShopFilter>({
    municipalityId: initialMunicipalityId,
    searchText: '',
  });
  const [openShop, setOpenShop] = useState<Shop | null>(null);
  const { query, shops } = useShops(filter);
  const tiersQuery = useTiers();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([tiersQuery.refetch(), query.refetch()]),
  );
  const listRef = useRef<FlatList<Shop>>(null);
  const searchScroll = useSearchScroll(listRef, filter.searchText);
  const openSheet = useCallback((shop: Shop) => {
    Keyboard.dismiss();
    setOpenShop(shop);
  }, []);

  return (
    <>
      <FlatList
        ref={listRef}
        data={shops}
        keyExtractor={({ id }) => id}
        renderItem={({ item: shop, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === shops.length - 1}>
            <ShopRow
              shop={shop}
              hasMunicipalityName={filter.municipalityId === null}
              onPress={openSheet}
            />
          </ListGroupItem>
        )}
        windowSize={7}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        showsVerticalScrollIndicator={false}
        onLayout={searchScroll.onListLayout}
        contentContainerStyle={[styles.content, { minHeight: searchScroll.minContentHeight }]}
        ListHeaderComponent={
          <>
            {children && (
              <View style={styles.section} onLayout={searchScroll.onHeaderLayout}>
                {children}
              </View>
            )}
            <View style={styles.section}>
              <HeaderRow>
                <AppText role="heading" variant="heading">
                  {t('shops.title')}
                </AppText>
                <MunicipalityFilter
                  municipalityId={filter.municipalityId}
                  onChange={(municipalityId) => setFilter({ ...filter, municipalityId })}
                />
              </HeaderRow>
              <SearchField
                label={t('shops.search')}
                value={filter.searchText}
                onChangeText={(searchText) => setFilter({ ...filter, searchText })}
                onFocusChange={searchScroll.onFocusChange}
              />
              <CachedCopyNotice query={query} />
            </View>
          </>
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={<Skeleton blocks={['row', 'row', 'row']} />}>
            {() => (
              <View>
                <ShopsEmptyState filter={filter} onChange={setFilter} />
              </View>
            )}
          </QueryView>
        }
      />
      {openShop && <ShopSheet shop={openShop} onClose={() => setOpenShop(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingBottom: SPACING.md },
  content: { paddingBottom: SPACING.lg },
});
