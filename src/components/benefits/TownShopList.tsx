import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shop } from '../../domain/benefits/shop';
import { useShops } from '../../hooks/benefits/useShops';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CachedCopyNotice } from '../ui/CachedCopyNotice';
import { ListGroup } from '../ui/ListGroup';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';
import { ShopRow } from './ShopRow';
import { ShopSheet } from './ShopSheet';

const MAX_ROW_COUNT = 5;

/** The first shops of one municipality, for a screen that scrolls by itself. */
export function TownShopList({ municipalityId }: { municipalityId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, shops } = useShops({ municipalityId, searchText: '' });
  const [openShop, setOpenShop] = useState<Shop | null>(null);
  return (
    <QueryView query={query} skeleton={<Skeleton blocks={['row', 'row']} />}>
      {() => (
        <>
          <CachedCopyNotice query={query} />
          {shops.length === 0 ? (
            <AppText color="onSurfaceVariant">{t('shops.emptyTitle')}</AppText>
          ) : (
            <ListGroup>
              {shops.slice(0, MAX_ROW_COUNT).map((shop) => (
                <ShopRow key={shop.id} shop={shop} onPress={setOpenShop} />
              ))}
            </ListGroup>
          )}
          {shops.length > MAX_ROW_COUNT && (
            <Button
              variant="secondary"
              label={t('shops.showAll')}
              onPress={() => navigation.navigate('Shops', { municipalityId })}
            />
          )}
          {openShop && <ShopSheet shop={openShop} onClose={() => setOpenShop(null)} />}
        </>
      )}
    </QueryView>
  );
}
