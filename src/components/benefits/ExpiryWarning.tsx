import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalizedName } from '../../domain/language';
import { useTierStatus } from '../../hooks/benefits/useTierStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { Banner } from '../ui/Banner';

/** Renders nothing until 30 days before the resident's card expires. */
export function ExpiryWarning(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currentTier, isExpiringSoon } = useTierStatus();
  if (currentTier === null || !isExpiringSoon) return null;
  return (
    <Banner
      icon={CalendarClock}
      title={t('benefitCard.expiringTitle')}
      message={t('benefitCard.expiringMessage', {
        name: getLocalizedName(currentTier, formatter.language),
        date: formatter.formatDate(currentTier.validUntil, 'monthDay'),
      })}
    />
  );
}
