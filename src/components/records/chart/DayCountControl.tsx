import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_DAY_COUNTS, type ChartDayCount } from '../../../domain/records/chartSeries';
import { SegmentedControl } from '../../ui/form/SegmentedControl';

interface DayCountControlProps {
  value: ChartDayCount;
  onChange: (dayCount: ChartDayCount) => void;
}

export function DayCountControl({ value, onChange }: DayCountControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      variant="secondary"
      label={t('recordChart.period')}
      options={CHART_DAY_COUNTS.map((days) => ({
        value: days,
        label: t('recordChart.dayCount', { days }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
