import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminders } from '../../hooks/reminders/useReminders';
import { Banner } from '../ui/Banner';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';

/** Renders nothing unless the permission was refused. */
export function NotificationsDeniedBanner(): ReactNode {
  const { t } = useTranslation();
  if (useReminders().permission !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      title={t('reminders.deniedTitle')}
      message={t('reminders.deniedMessage')}
    >
      <OpenSettingsButton />
    </Banner>
  );
}
