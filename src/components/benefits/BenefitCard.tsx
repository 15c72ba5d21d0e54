import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalizedName } from '../../domain/language';
import { useTierStatus } from '../../hooks/benefits/useTierStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { CardFace, SampleCardFace } from './CardFace';
import { CardProgress } from './CardProgress';
import { ExpiryWarning } from './ExpiryWarning';
import { LiveClock } from './LiveClock';

/** The resident's card, or the reason that there is none. */
export function BenefitCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currentTier, expiredTier, progress } = useTierStatus();

  if (currentTier) {
    return (
      <>
        <CardFace tier={currentTier} />
        <LiveClock />
        <ExpiryWarning />
      </>
    );
  }

  const expiryNotice = expiredTier && {
    title: t('benefitCard.expiredTitle'),
    message: t('benefitCard.expiredMessage', {
      name: getLocalizedName(expiredTier, formatter.language),
      date: formatter.formatDate(expiredTier.validUntil, 'yearMonthDay'),
    }),
  };
  if (progress) {
    return (
      <>
        {expiryNotice && <Banner icon={CalendarX} {...expiryNotice} />}
        <Card>
          <SampleCardFace tier={progress.nextTier} />
          <CardProgress progress={progress} />
        </Card>
      </>
    );
  }
  return (
    <EmptyState
      illustration="points"
      title={expiryNotice?.title ?? t('benefitCard.notReachedTitle')}
      message={[expiryNotice?.message, t('benefitCard.noTiersMessage')].filter(Boolean).join('\n')}
    />
  );
}
