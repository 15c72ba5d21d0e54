import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LinePoint from 'lucide-react-native/icons/git-commit-horizontal';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculateBloodPressureAverages,
  formatBloodPressure,
  HOME_BLOOD_PRESSURE_THRESHOLD,
  isBloodPressureRecord,
  type BloodPressure,
} from '../../../domain/records/bloodPressure';
import type { ChartDayCount } from '../../../domain/records/chartSeries';
import type { HealthRecord } from '../../../domain/records/healthRecord';
import { SPACING } from '../../../theme/dimensions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { StatusLine } from '../../ui/StatusLine';
import { ChartEmptyState } from './ChartEmptyState';
import { StatisticCard } from './StatisticCard';
import { TrendChart, type TrendSeries } from './TrendChart';

const SERIES: TrendSeries<BloodPressure>[] = [
  {
    color: 'bloodPressure',
    guideValue: HOME_BLOOD_PRESSURE_THRESHOLD.systolic,
    getValue: ({ systolic }) => systolic,
  },
  {
    color: 'blue',
    guideValue: HOME_BLOOD_PRESSURE_THRESHOLD.diastolic,
    getValue: ({ diastolic }) => diastolic,
  },
];

interface BloodPressureTrendProps {
  records: HealthRecord[];
  dayCount: ChartDayCount;
}

export function BloodPressureTrend({ records, dayCount }: BloodPressureTrendProps): ReactNode {
  const { t } = useTranslation();
  const readings = records.filter(isBloodPressureRecord);
  const { overall, morning, evening } = calculateBloodPressureAverages(readings);
  if (overall === null) return <ChartEmptyState type="bp" dayCount={dayCount} />;

  const guide = t('recordChart.guide', {
    value: formatBloodPressure(HOME_BLOOD_PRESSURE_THRESHOLD),
  });
  return (
    <>
      <Card>
        <TrendChart
          name={t('recordTypes.bp')}
          unit={t('units.mmHg')}
          fractionDigits={0}
          dayCount={dayCount}
          records={readings}
          series={SERIES}
          headline={{
            label: t('recordChart.average', { days: dayCount }),
            value: formatBloodPressure(overall),
          }}
        />
        <View style={styles.legend}>
          <StatusLine icon={LinePoint} color="bloodPressure" message={t('recordChart.systolic')} />
          <StatusLine icon={LinePoint} color="blue" message={t('recordChart.diastolic')} />
          <StatusLine icon={Ellipsis} message={guide} />
        </View>
      </Card>
      <Columns>
        <StatisticCard
          label={t('recordChart.dayPartAverages.morning')}
          value={morning && formatBloodPressure(morning)}
          iconStyle={{ icon: Sunrise, color: 'points' }}
        />
        <StatisticCard
          label={t('recordChart.dayPartAverages.evening')}
          value={evening && formatBloodPressure(evening)}
          iconStyle={{ icon: Moon, color: 'purple' }}
        />
      </Columns>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('recordChart.dayPartNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
