import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBloodPressure, type BloodPressure } from '../../domain/records/bloodPressure';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { SourcesLink } from '../menu/SourcesLink';
import { Banner } from '../ui/Banner';

export function HighPressureAdvice({ reading }: { reading: BloodPressure }): ReactNode {
  const { t } = useTranslation();
  const title = t('highPressureAdvice.title', { value: formatBloodPressure(reading) });
  const message = t('highPressureAdvice.message');
  useAnnouncement(`${title} ${message}`);
  return (
    <Banner color="bloodPressure" title={title} message={message}>
      <SourcesLink topic="bloodPressure" />
    </Banner>
  );
}
