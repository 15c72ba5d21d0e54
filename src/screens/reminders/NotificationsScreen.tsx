import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { DailyReminderGroup } from '../../components/reminders/DailyReminderGroup';
import { NotificationsDeniedBanner } from '../../components/reminders/NotificationsDeniedBanner';
import { RemindedEventList } from '../../components/reminders/RemindedEventList';
import { ReminderSwitchRow } from '../../components/reminders/ReminderSwitchRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { EVENT_REMINDER_TIME } from '../../domain/reminders';
import { useFormatter } from '../../hooks/useFormatter';
import { useReminders } from '../../hooks/useReminders';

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
