import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tier } from '../../domain/benefits/tier';
import { getLocalizedName } from '../../domain/language';
import { useTierStatus } from '../../hooks/benefits/useTierStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CenteredMessage } from '../ui/CenteredMessage';
import { IconHalo } from '../ui/IconHalo';
import { CardFace } from './CardFace';
import { LiveClock } from './LiveClock';
import { TierProgressBar } from './TierProgressBar';

/** The resident's card, or the reason that there is none. */
export function BenefitCard({ tiers }: { tiers: Tier[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currentTier, expiredTier, progress } = useTierStatus(tiers);

  if (currentTier) {
    return (
      <>
        <CardFace tier={currentTier} />
        <LiveClock />
      </>
    );
  }

  const title = t(expiredTier ? 'benefitCard.expiredTitle' : 'benefitCard.notReachedTitle');
  const message = expiredTier
    ? t('benefitCard.expiredMessage', {
        name: getLocalizedName(expiredTier, formatter.language),
        date: formatter.formatDate(expiredTier.validUntil, 'yearMonthDay'),
      })
    : t('benefitCard.notReachedMessage');
  return (
    <Card>
      <IconHalo icon={expiredTier ? CalendarX : Lock} color="points" />
      <CenteredMessage title={title} titleVariant="heading" message={message} />
      {progress ? (
        <TierProgressBar progress={progress} />
      ) : (
        <AppText color="onSurfaceVariant" align="center">
          {t('benefitCard.noTiersMessage')}
        </AppText>
      )}
    </Card>
  );
}
