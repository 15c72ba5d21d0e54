import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EpochMs } from '../../domain/dates';
import type { Period } from '../../domain/periods';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { AppText } from '../ui/AppText';

interface RankingCaptionProps {
  period: Period;
  computedAt: EpochMs | undefined;
}

export function RankingCaption({ period, computedAt }: RankingCaptionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <AppText variant="bodyStrong">{formatter.formatDateRange(period, 'monthDay')}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {computedAt === undefined
          ? t('rankings.metric')
          : t('rankings.metricWithTime', { time: formatter.formatTimestamp(computedAt) })}
      </AppText>
    </>
  );
}
