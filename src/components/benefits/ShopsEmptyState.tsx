import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopFilter } from '../../domain/benefits/shopSearch';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ShopsEmptyStateProps {
  filter: ShopFilter;
  onChange: (filter: ShopFilter) => void;
}

/** Offers to widen the filter: first to every area, then to every shop. */
export function ShopsEmptyState({ filter, onChange }: ShopsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const isSearching = filter.searchText.trim() !== '';

  function getAction(): ButtonProps | undefined {
    if (filter.municipalityId !== null) {
      return {
        label: t('shops.showAllAreas'),
        onPress: () => onChange({ ...filter, municipalityId: null }),
      };
    }
    if (!isSearching) return undefined;
    return { label: t('shops.showAll'), onPress: () => onChange({ ...filter, searchText: '' }) };
  }

  return (
    <EmptyState
      illustration="shop"
      title={t(isSearching ? 'shops.noMatchTitle' : 'shops.emptyTitle')}
      message={t(isSearching ? 'shops.noMatchMessage' : 'shops.emptyMessage')}
      action={getAction()}
    />
  );
}
