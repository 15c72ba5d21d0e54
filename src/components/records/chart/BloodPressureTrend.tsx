import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAtOrAboveThreshold } from '../../../domain/records/bloodPressure';
import { listBloodPressureSeries, type ChartDayCount } from '../../../domain/records/chartSeries';
import {
  calculateSlotAverage,
  listDisplayedSlots,
  type RecordDay,
  type TimeSlot,
} from '../../../domain/records/recordDays';
import { DAY_PARTS } from '../../../domain/records/recordTime';
import { useRecordPeriod } from '../../../hooks/records/useRecordPeriod';
import { useThreshold } from '../../../hooks/records/useThreshold';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { describePressure, describeThreshold } from '../../../i18n/describeRecord';
import { SourcesLink } from '../../menu/SourcesLink';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { HeaderRow } from '../../ui/HeaderRow';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { TextLink } from '../../ui/TextLink';
import { PressureValue } from '../PressureValue';
import { ChartEmptyState } from './ChartEmptyState';
import { LegendItem } from './LegendItem';
import { SeriesFigure } from './SeriesFigure';
import { TrendChart } from './TrendChart';

function SlotAverage({ days, slot }: { days: RecordDay[]; slot: TimeSlot }): ReactNode {
  const { t } = useTranslation();
  const variant = useIsNarrowWindow() ? 'value' : 'title';
  return (
    <SeriesFigure name={slot} label={t(`recordChart.slotAverages.${slot}`)}>
      <PressureValue pressure={calculateSlotAverage(days, slot)} variant={variant} />
    </SeriesFigure>
  );
}

function HighAverageNotice({ days }: { days: RecordDay[] }): ReactNode {
  const { t } = useTranslation();
  const threshold = useThreshold();
  const [firstPart, secondPart] = DAY_PARTS.filter((dayPart) => {
    const average = calculateSlotAverage(days, dayPart);
    return average !== null && isAtOrAboveThreshold(average, threshold);
  });
  if (firstPart === undefined) return null;

  const subject = t(`highAverage.subjects.${secondPart ? 'both' : firstPart}`);
  return (
    <Banner
      icon={Info}
      color="info"
      title={t(`highAverage.titles.${threshold.source}`, { subject })}
      message={t('highAverage.message')}
    />
  );
}

export function BloodPressureTrend({ dayCount }: { dayCount: ChartDayCount }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threshold = useThreshold();
  const period = useRecordPeriod(dayCount);
  const series = listBloodPressureSeries(period);
  const thresholdText = describeThreshold(threshold, t);
  const targetLabel = t(`bloodPressureTarget.open.${threshold.source}`);
  const openTargetForm = (): void => navigation.navigate('BloodPressureTarget');
  if (series.length === 0) {
    return (
      <>
        <ChartEmptyState type="bp" dayCount={dayCount} />
        <ListGroup>
          <ListRow title={thresholdText} highlight={targetLabel} onPress={openTargetForm} />
        </ListGroup>
        <SourcesLink topic="bloodPressure" />
      </>
    );
  }

  const slots = listDisplayedSlots(period.days).filter((slot) =>
    series.some(({ name }) => name === slot),
  );
  const averageTexts = slots.flatMap((slot) => {
    const average = calculateSlotAverage(period.days, slot);
    return average ? `${t(`seriesNames.${slot}`)} ${describePressure(average, threshold, t)}` : [];
  });
  return (
    <>
      <TrendChart
        range={period.range}
        series={series}
        thresholdValues={[threshold.systolic, threshold.diastolic]}
        summary={t('recordChart.pressureSummary', {
          days: dayCount,
          averages: averageTexts.join('; '),
        })}
        renderFigures={(bucket) =>
          slots.map((slot) => <SlotAverage key={slot} days={(bucket ?? period).days} slot={slot} />)
        }
      >
        <HeaderRow>
          <LegendItem name="threshold" label={thresholdText} />
          <TextLink label={targetLabel} onPress={openTargetForm} />
        </HeaderRow>
      </TrendChart>
      <HighAverageNotice days={period.days} />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('recordChart.dayPartNote')}
      </AppText>
      <SourcesLink topic="bloodPressure" />
    </>
  );
}
