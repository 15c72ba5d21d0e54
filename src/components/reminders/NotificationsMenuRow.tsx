import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listRemindedDayParts } from '../../domain/reminders/reminderPreferences';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

function useReminderSummary(): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { permission, preferences, remindedEvents } = useReminders();
  if (permission === 'denied') return t('reminders.summary.denied');
  if (permission === 'undetermined') return t('reminders.summary.off');

  const times = listRemindedDayParts(preferences)
    .map((dayPart) => formatter.formatTimeOfDay(preferences[dayPart].time))
    .join(t('reminders.summary.timeSeparator'));
  const parts: string[] = [];
  if (times !== '') parts.push(t('reminders.summary.bloodPressure', { times }));
  if (preferences.hasMunicipalityEvents || remindedEvents.length > 0) parts.push(t('tabs.Events'));
  if (preferences.hasWeeklySummary) parts.push(t('reminders.weeklySummary'));
  return parts.length > 0 ? parts.join(' · ') : t('reminders.summary.off');
}

export function NotificationsMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Bell} color="points" />}
      title={t('reminders.title')}
      subtitle={useReminderSummary()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
