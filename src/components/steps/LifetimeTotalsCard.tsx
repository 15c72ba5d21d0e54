import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toDateKey } from '../../domain/dates';
import { useUser } from '../../hooks/account/useAccount';
import { useWalkTotals } from '../../hooks/course/useCourseProgress';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { CheckpointDownloadState } from '../course/CheckpointDownloadState';
import { SourcesLink } from '../menu/SourcesLink';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Quantity } from '../ui/Quantity';
import { StepMetrics } from './StepMetrics';

export function LifetimeTotalsCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const signUpDate = toDateKey(useUser().createdAt);
  const totals = useWalkTotals(useToday());
  if (totals === null) return <CheckpointDownloadState />;

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('stepHistory.lifetimeTitle')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('stepHistory.lifetimeCaption', {
            date: formatter.formatDate(signUpDate, 'yearMonthDay'),
          })}
        </AppText>
      </View>
      <Quantity
        variant="display"
        value={formatter.formatNumber(totals.steps)}
        unit={t('units.steps')}
      />
      <StepMetrics metrics={totals} />
      <SourcesLink topic="estimates" />
    </Card>
  );
}
