import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DAILY_RECORD_POINTS } from '../../domain/points/pointValues';
import type { RecordType } from '../../domain/records/healthRecord';
import { EmptyState } from '../ui/EmptyState';

interface RecordsEmptyStateProps {
  typeFilter: RecordType | null;
  /** Months that are not downloaded may hold records. */
  hasEarlierPage: boolean;
  onAdd: () => void;
}

export function RecordsEmptyState({
  typeFilter,
  hasEarlierPage,
  onAdd,
}: RecordsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  if (typeFilter === null && !hasEarlierPage) {
    return (
      <EmptyState
        illustration="records"
        title={t('records.emptyTitle')}
        message={t('records.emptyMessage', { points: MAX_DAILY_RECORD_POINTS })}
        action={{ label: t('records.addFirst'), icon: Plus, onPress: onAdd }}
      />
    );
  }
  const title = typeFilter
    ? t('records.emptyTypeTitle', { type: t(`recordTypes.${typeFilter}`) })
    : t('records.noRecentTitle');
  return (
    <EmptyState
      illustration="records"
      title={title}
      message={t('records.emptyTypeMessage')}
      action={{ label: t('recordForm.addTitle'), icon: Plus, onPress: onAdd }}
    />
  );
}
