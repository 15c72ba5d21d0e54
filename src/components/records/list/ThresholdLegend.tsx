import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreshold } from '../../../hooks/records/useThreshold';
import { describeThreshold } from '../../../i18n/describeRecord';
import { SourcesLink } from '../../menu/SourcesLink';
import { AppText } from '../../ui/AppText';
import { HeaderRow } from '../../ui/HeaderRow';

/** States the value from which a reading is marked as high. */
export function ThresholdLegend(): ReactNode {
  const { t } = useTranslation();
  const threshold = useThreshold();
  return (
    <HeaderRow>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('records.highLegend', { threshold: describeThreshold(threshold, t) })}
      </AppText>
      {threshold.source === 'guide' && <SourcesLink topic="bloodPressure" />}
    </HeaderRow>
  );
}
