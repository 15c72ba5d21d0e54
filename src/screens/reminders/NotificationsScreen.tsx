import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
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
import { DAY_PARTS } from '../../domain/records/recordTime';
import { EVENT_REMINDER_TIME } from '../../domain/reminders/eventReminders';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { WEEKLY_SUMMARY_TIME } from '../../services/reminders/recurringNotifications';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { preferences, updatePreferences } = useReminders();

  return (
    <Screen header={<StackHeader title={t('reminders.title')} />}>
      <NotificationsDeniedBanner />
      <SectionLabel>{t('reminders.bloodPressure')}</SectionLabel>
      {DAY_PARTS.map((dayPart) => (
        <DailyReminderGroup key={dayPart} dayPart={dayPart} />
      ))}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('reminders.delayHint')}
      </AppText>

      <SectionLabel>{t('reminders.walking')}</SectionLabel>
      <ListGroup>
        <ReminderSwitchRow
          leading={<IconTile icon={Footprints} color="primary" />}
          title={t('reminders.weeklySummary')}
          subtitle={t('reminders.weeklySummaryHint', {
            time: formatter.formatTimeOfDay(WEEKLY_SUMMARY_TIME),
          })}
          isOn={preferences.hasWeeklySummary}
          onChange={(hasWeeklySummary) => updatePreferences({ hasWeeklySummary })}
        />
      </ListGroup>

      <SectionLabel>{t('tabs.Events')}</SectionLabel>
      <ListGroup>
        <ReminderSwitchRow
          leading={<IconTile icon={CalendarDays} color="cyan" />}
          title={t('reminders.municipalityEvents')}
          subtitle={t('reminders.municipalityEventsHint', {
            time: formatter.formatTimeOfDay(EVENT_REMINDER_TIME),
          })}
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
