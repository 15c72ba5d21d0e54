import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DailyReminderGroup } from '../../components/reminders/DailyReminderGroup';
import { NotificationsDeniedBanner } from '../../components/reminders/NotificationsDeniedBanner';
import { RemindedEventList } from '../../components/reminders/RemindedEventList';
import { ReminderSwitchRow } from '../../components/reminders/ReminderSwitchRow';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StackHeader } from '../../components/ui/StackHeader';
import { EVENT_REMINDER_TIME } from '../../domain/reminders';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useFormatter } from '../../hooks/ui/useFormatter';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const eventReminderTime = useFormatter().formatTimeOfDay(EVENT_REMINDER_TIME);
  const { permission, preferences, updatePreferences } = useReminders();

  return (
    <Screen header={<StackHeader title={t('reminders.title')} />}>
      <NotificationsDeniedBanner />
      <SectionLabel>{t('reminders.bloodPressure')}</SectionLabel>
      <DailyReminderGroup slot="first" />
      {preferences.first.isEnabled && permission === 'granted' && (
        <DailyReminderGroup slot="evening" />
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('reminders.delayHint')}
      </AppText>

      <SectionLabel>{t('tabs.Events')}</SectionLabel>
      <ListGroup>
        <ReminderSwitchRow
          leading={<IconTile icon={CalendarDays} color="primary" />}
          title={t('reminders.municipalityEvents')}
          subtitle={t('reminders.municipalityEventsHint', { time: eventReminderTime })}
          isOn={preferences.hasMunicipalityEvents}
          onChange={(hasMunicipalityEvents) => updatePreferences({ hasMunicipalityEvents })}
        />
      </ListGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('reminders.markEventHint')}
      </AppText>
      <RemindedEventList />
    </Screen>
  );
}
