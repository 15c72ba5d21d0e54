import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isInRange, type DateKey } from '../../domain/dates';
import { getEntryDateRange } from '../../domain/entryDates';
import { DAILY_STEP_LIMIT, type DailySteps } from '../../domain/steps/dailySteps';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SourcesLink } from '../menu/SourcesLink';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { Quantity } from '../ui/Quantity';
import { StepMetrics } from './StepMetrics';

interface SelectedDayCardProps {
  date: DateKey;
  day: DailySteps | undefined;
  goal: number;
}

export function SelectedDayCard({ date, day, goal }: SelectedDayCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isEditable = isInRange(date, getEntryDateRange(useToday())) && day?.source === 'manual';
  const heading = (
    <AppText role="heading" variant="heading">
      {formatter.formatRelativeDate(date)}
    </AppText>
  );

  if (day === undefined) {
    return (
      <Card>
        {heading}
        <AppText color="onSurfaceVariant">{t('stepHistory.emptyDay')}</AppText>
      </Card>
    );
  }

  const percent = Math.floor((day.steps * 100) / goal);
  return (
    <Card tint="primary" hasGradient>
      <HeaderRow>
        {heading}
        {day.steps >= goal ? (
          <Badge icon={Check} color="primary" label={t('stepHistory.goalMet')} />
        ) : (
          <Badge color="onSurface" label={t('stepHistory.goalPercent', { percent })} />
        )}
      </HeaderRow>
      <Quantity
        variant="display"
        value={formatter.formatNumber(day.steps)}
        unit={t('units.steps')}
      />
      <StepMetrics metrics={day} />
      <SourcesLink topic="estimates" />
      {day.source === 'manual' && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('home.manualSteps')}
        </AppText>
      )}
      {isEditable && (
        <Button
          variant="secondary"
          label={t('stepHistory.editManualSteps')}
          onPress={() => navigation.navigate('ManualSteps', { date })}
        />
      )}
      {day.exceedsStepLimit && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('stepHistory.exceedsLimit', { limit: DAILY_STEP_LIMIT })}
        </AppText>
      )}
    </Card>
  );
}
