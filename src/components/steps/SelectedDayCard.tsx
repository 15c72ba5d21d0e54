import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateKey } from '../../domain/dates';
import { DAILY_STEP_LIMIT, type DailySteps } from '../../domain/steps/dailySteps';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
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
      {day.source === 'manual' && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('home.manualSteps')}
        </AppText>
      )}
      {day.exceedsStepLimit && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('stepHistory.exceedsLimit', { limit: DAILY_STEP_LIMIT })}
        </AppText>
      )}
    </Card>
  );
}
