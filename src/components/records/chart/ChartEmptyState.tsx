import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartDayCount, ChartType } from '../../../domain/records/chartSeries';
import { EmptyState } from '../../ui/EmptyState';

interface ChartEmptyStateProps {
  type: ChartType;
  dayCount: ChartDayCount;
}

export function ChartEmptyState({ type, dayCount }: ChartEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="chart"
      title={t('recordChart.emptyTitle', { days: dayCount })}
      message={t('recordChart.emptyMessage')}
      action={{
        label: t('recordForm.addTitle'),
        icon: Plus,
        onPress: () => navigation.navigate('AddRecord', { type }),
      }}
    />
  );
}
