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
  return (
    <>
      {expiredTier && (
        <Banner
          icon={CalendarX}
          title={t('benefitCard.expiredTitle')}
          message={t('benefitCard.expiredMessage', {
            name: getLocalizedName(expiredTier, formatter.language),
            date: formatter.formatDate(expiredTier.validUntil, 'yearMonthDay'),
          })}
        />
      )}
      <Card>
        {progress ? (
          <>
            <SampleCardFace tier={progress.nextTier} />
            <CardProgress progress={progress} />
          </>
        ) : (
          <EmptyState
            illustration="points"
            title={t('benefitCard.noTiersTitle')}
            message={t('benefitCard.noTiersMessage')}
          />
        )}
      </Card>
    </>
  );
}
