import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CHART_DAY_COUNTS,
  listBloodPressureSeries,
  listWeightSeries,
  type ChartSeries,
  type ChartType,
} from '../../../domain/records/chartSeries';
import { calculateSlotAverage, listDisplayedSlots } from '../../../domain/records/recordDays';
import { formatWeightChange, summarizeWeights } from '../../../domain/records/weight';
import { useRecordPeriod } from '../../../hooks/records/useRecordPeriod';
import { useThreshold } from '../../../hooks/records/useThreshold';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { describePressure } from '../../../i18n/describeRecord';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { Icon } from '../../ui/Icon';
import { Quantity } from '../../ui/Quantity';
import { PressureValue } from '../PressureValue';
import { Sparkline } from './Sparkline';

const PRESSURE_DAY_COUNT = 7;
const [WEIGHT_DAY_COUNT] = CHART_DAY_COUNTS;
/** In mmHg and kg. */
const MIN_SPARKLINE_SPANS: Record<ChartType, number> = { bp: 20, weight: 1 };

interface TrendCardProps {
  type: ChartType;
  title: string;
  /** What `children` shows, for screen readers. */
  valueText: string | null;
  series: ChartSeries | undefined;
  children: ReactNode;
}

function TrendCard({ type, title, valueText, series, children }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  // In half of a narrow window, the title and the value need the width of the chevron and padding.
  const isCompact = useIsNarrowWindow() && !isLargeText;
  const chevron = <Icon icon={ChevronRight} color="onSurfaceVariant" size="sm" />;
  const emptyText = t('recordTrends.empty');
  const label = [t(`recordTrends.open.${type}`), title, valueText ?? emptyText].join(', ');
  const openChart = (): void => navigation.navigate('RecordChart', { type });
  return (
    <Card
      style={[styles.card, isCompact && styles.compactCard]}
      action={{ label, onPress: openChart }}
    >
      <View style={styles.row}>
        <AppText variant="caption" color="onSurfaceVariant">
          {title}
        </AppText>
        {!isCompact && chevron}
      </View>
      <View style={styles.value}>{children}</View>
      <View style={styles.row}>
        <View style={styles.trend}>
          {series ? (
            <Sparkline series={series} minSpan={MIN_SPARKLINE_SPANS[type]} />
          ) : (
            <AppText variant="caption" color="onSurfaceVariant">
              {emptyText}
            </AppText>
          )}
        </View>
        {isCompact && chevron}
      </View>
    </Card>
  );
}

/** Shows the mornings, or else the first time slot that has a reading. */
function BloodPressureCard(): ReactNode {
  const { t } = useTranslation();
  const threshold = useThreshold();
  const period = useRecordPeriod(PRESSURE_DAY_COUNT);
  const [series] = listBloodPressureSeries(period);
  const slot = listDisplayedSlots(period.days).find((name) => name === series?.name) ?? 'morning';
  const average = calculateSlotAverage(period.days, slot);
  return (
    <TrendCard
      type="bp"
      title={t('recordTrends.pressure', {
        slot: t(`seriesNames.${slot}`),
        days: PRESSURE_DAY_COUNT,
      })}
      valueText={average && describePressure(average, threshold, t)}
      series={series}
    >
      <PressureValue pressure={average} variant="value" />
    </TrendCard>
  );
}

function WeightCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const period = useRecordPeriod(WEIGHT_DAY_COUNT);
  const summary = summarizeWeights(period.days);
  const value = summary && formatter.formatNumber(summary.latest.weightKg, 1);
  const changeKg = summary?.changeKg ?? null;
  const title =
    changeKg === null
      ? t('recordTypes.weight')
      : t('recordTrends.weight', { days: WEIGHT_DAY_COUNT, change: formatWeightChange(changeKg) });
  return (
    <TrendCard
      type="weight"
      title={title}
      valueText={value && `${value} ${t('units.kg')}`}
      series={listWeightSeries(period).at(-1)}
    >
      <Quantity value={value ?? undefined} unit={t('units.kg')} />
    </TrendCard>
  );
}

export function TrendCards(): ReactNode {
  return (
    <Columns>
      <BloodPressureCard />
      <WeightCard />
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: SPACING.md },
  compactCard: { paddingHorizontal: SPACING.sm },
  value: { flexGrow: 1 },
  trend: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
